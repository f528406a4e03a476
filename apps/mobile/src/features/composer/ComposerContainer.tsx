import { useEffect, useRef } from 'react'
import type { TextInput } from 'react-native'

import type { ConversationResponse } from '@/api/generated'
import { DraftButton } from '@/features/assistant/DraftButton'
import { AttachmentButton } from '@/features/attachments/AttachmentButton'
import { DraftQuote } from '@/features/quotes/DraftQuote'
import { popDraftQuote, useDraftQuote } from '@/features/quotes/quote-store'
import { SavedReplySuggestions } from '@/features/saved-replies/SavedReplySuggestions'
import { enqueueMessage } from '@/features/send-queue/send-queue-store'
import { useTypingReport } from '@/features/typing/use-typing-report'
import { playLightHaptic } from '@/lib/haptics'

import { ComposerView } from './ComposerView'
import { setDraft, useDraft } from './draft-store'
import { useAutocomplete } from './use-autocomplete'
import { usePlaceholder } from './use-placeholder'

export function ComposerContainer({ conversation }: { conversation: ConversationResponse }) {
  const draft = useDraft(conversation.id)
  const quotedMessage = useDraftQuote(conversation.id)
  const reportTyping = useTypingReport(conversation.id)
  const inputRef = useRef<TextInput>(null)
  const contactName = conversation.contact.name
  const placeholder = usePlaceholder(contactName)

  useEffect(() => {
    if (quotedMessage) inputRef.current?.focus()
  }, [quotedMessage])

  function changeDraft(text: string): void {
    setDraft(conversation.id, text)
    reportTyping()
  }

  function sendDraft(): void {
    enqueueMessage(conversation.id, { type: 'text', body: draft.trim() })
    setDraft(conversation.id, '')
    playLightHaptic()
  }

  const { searchQuery, replaceToken, setCursorIndex } = useAutocomplete('/', draft, changeDraft)
  return (
    <>
      {searchQuery !== null && (
        <SavedReplySuggestions
          searchQuery={searchQuery}
          contactName={contactName}
          onSelect={replaceToken}
        />
      )}
      <ComposerView
        text={draft}
        placeholder={placeholder}
        inputRef={inputRef}
        header={
          quotedMessage && (
            <DraftQuote
              message={quotedMessage}
              contactName={contactName}
              onRemove={() => popDraftQuote(conversation.id)}
            />
          )
        }
        leadingActions={<AttachmentButton conversationId={conversation.id} />}
        trailingActions={<DraftButton conversationId={conversation.id} />}
        onChangeText={changeDraft}
        onMoveCursor={setCursorIndex}
        onSend={sendDraft}
      />
    </>
  )
}
