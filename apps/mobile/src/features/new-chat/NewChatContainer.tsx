import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { getErrorCode, getErrorMessage } from '@/api/errors'
import { findOrCreateConversationMutation } from '@/api/generated/@tanstack/react-query.gen'
import { DiscardChangesGuard } from '@/components/common/DiscardChangesGuard'
import { SheetFrame } from '@/components/ui/SheetFrame'
import { enqueueMessage } from '@/features/send-queue/send-queue-store'
import type { TemplateMessage } from '@/features/templates/template-rendering'
import { TemplatePicker } from '@/features/templates/TemplatePicker'
import { useTemplateDraft } from '@/features/templates/use-template-draft'
import { formatPhone } from '@/lib/format/phones'
import { navigateBack, openConversation } from '@/lib/navigation'

import { type Recipient, RecipientForm } from './RecipientForm'

export function NewChatContainer() {
  const [recipient, setRecipient] = useState<Recipient>({ phone: '', name: '' })
  const [isRecipientConfirmed, setIsRecipientConfirmed] = useState(false)
  const draft = useTemplateDraft()
  const mutation = useMutation(findOrCreateConversationMutation())
  const conversationId = mutation.data?.id
  const isPhoneRejected = getErrorCode(mutation.error) === 'invalid_request'
  const hasInput = draft.hasInput || recipient.phone !== '' || recipient.name !== ''

  // The sheet closes in an effect, because the guard must first render without changes.
  useEffect(() => {
    if (!conversationId) return
    navigateBack()
    openConversation(conversationId)
  }, [conversationId])

  function changeRecipient(changedRecipient: Recipient): void {
    setRecipient(changedRecipient)
    setIsRecipientConfirmed(false)
    mutation.reset()
  }

  function startChat(message: TemplateMessage): void {
    mutation.mutate(
      { body: { phone: recipient.phone, name: recipient.name.trim() || null } },
      { onSuccess: (conversation) => enqueueMessage(conversation.id, message) },
    )
  }

  return (
    <>
      {isRecipientConfirmed && !isPhoneRejected ? (
        <TemplatePicker
          draft={draft}
          previewLabel={`Preview for ${formatPhone(recipient.phone)}`}
          isSending={mutation.isPending || mutation.isSuccess}
          error={mutation.error && getErrorMessage(mutation.error)}
          onBack={() => setIsRecipientConfirmed(false)}
          onSend={startChat}
        />
      ) : (
        <SheetFrame title="New chat" onClose={navigateBack}>
          <RecipientForm
            recipient={recipient}
            isPhoneRejected={isPhoneRejected}
            onChange={changeRecipient}
            onSubmit={() => setIsRecipientConfirmed(true)}
          />
        </SheetFrame>
      )}
      <DiscardChangesGuard hasChanges={hasInput && !mutation.isSuccess} />
    </>
  )
}
