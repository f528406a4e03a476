import { useEffect, useState } from 'react'

import { DiscardChangesGuard } from '@/components/common/DiscardChangesGuard'
import { enqueueMessage } from '@/features/send-queue/send-queue-store'
import { navigateBack } from '@/lib/navigation'

import type { TemplateMessage } from './template-rendering'
import { TemplatePicker } from './TemplatePicker'
import { useTemplateDraft } from './use-template-draft'

export function SendTemplateContainer({ conversationId }: { conversationId: string }) {
  const draft = useTemplateDraft()
  const [isQueued, setIsQueued] = useState(false)

  // The sheet closes in an effect, because the guard must first render without changes.
  useEffect(() => {
    if (isQueued) navigateBack()
  }, [isQueued])

  function sendTemplate(message: TemplateMessage): void {
    enqueueMessage(conversationId, message)
    setIsQueued(true)
  }

  return (
    <>
      <TemplatePicker draft={draft} isSending={isQueued} onSend={sendTemplate} />
      <DiscardChangesGuard hasChanges={draft.hasInput && !isQueued} />
    </>
  )
}
