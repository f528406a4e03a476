import type { MessageResponse, QuotedMessage } from '@/api/generated'
import { setNoteMode } from '@/features/notes/note-store'
import { createMemberStore } from '@/features/session/member-store'

/** The message that each conversation's next reply quotes. */
const useQuoteStore = createMemberStore<Record<string, QuotedMessage | undefined>>('quotes', {})

export function useDraftQuote(conversationId: string): QuotedMessage | undefined {
  return useQuoteStore((quotes) => quotes[conversationId])
}

export function quoteMessage(message: MessageResponse): void {
  useQuoteStore.setState({ [message.conversation_id]: message })
  setNoteMode(message.conversation_id, false)
}

/** Removes and returns the conversation's quote. */
export function popDraftQuote(conversationId: string): QuotedMessage | undefined {
  const message = useQuoteStore.getState()[conversationId]
  useQuoteStore.setState({ [conversationId]: undefined })
  return message
}
