import type { ConversationResponse } from '@/api/generated'
import { enqueueMessage } from '@/features/send-queue/send-queue-store'
import { getFirstName } from '@/lib/format/names'
import { playLightHaptic } from '@/lib/haptics'

import { ComposerView } from './ComposerView'
import { setDraft, useDraft } from './draft-store'

export function ComposerContainer({ conversation }: { conversation: ConversationResponse }) {
  const draft = useDraft(conversation.id)

  function sendDraft(): void {
    enqueueMessage(conversation.id, { type: 'text', body: draft.trim() })
    setDraft(conversation.id, '')
    playLightHaptic()
  }

  return (
    <ComposerView
      text={draft}
      placeholder={`Reply to ${getFirstName(conversation.contact.name)}`}
      onChangeText={(text) => setDraft(conversation.id, text)}
      onSend={sendDraft}
    />
  )
}
