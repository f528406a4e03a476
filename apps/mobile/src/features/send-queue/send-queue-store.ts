import { randomUUID } from 'expo-crypto'
import { useShallow } from 'zustand/react/shallow'

import type { QuotedMessage, SendMessageRequest } from '@/api/generated'
import type { QueuedAttachment } from '@/features/attachments/queued-attachment'
import { popDraftQuote } from '@/features/quotes/quote-store'
import { createMemberStore } from '@/features/session/member-store'

import { getLastSeenMessageTime } from './last-seen-message'

/** A message that the server has not yet acknowledged. */
export interface QueuedMessage {
  conversationId: string
  request: SendMessageRequest
  attachment?: QueuedAttachment
  quotedMessage?: QuotedMessage
  queuedAt: string
  attemptCount: number
  /** The server's error code, or `network`. An entry with a code waits for an explicit retry. */
  failureCode: string | null
  failureDetails?: Record<string, unknown>
}

export const useSendQueueStore = createMemberStore<{ entries: QueuedMessage[] }>('send-queue', {
  entries: [],
})

export function useQueuedMessages(conversationId: string): QueuedMessage[] {
  return useSendQueueStore(
    useShallow((state) => state.entries.filter((entry) => entry.conversationId === conversationId)),
  )
}

export function isMessageQueued(messageId: string): boolean {
  return useSendQueueStore.getState().entries.some(({ request }) => request.id === messageId)
}

export function enqueueMessage(
  conversationId: string,
  content: Omit<SendMessageRequest, 'id'>,
  attachment?: QueuedAttachment,
): void {
  // WhatsApp shows no quote on a template.
  const canQuote = content.type !== 'note' && content.type !== 'template'
  const quotedMessage = canQuote ? popDraftQuote(conversationId) : undefined
  const entry: QueuedMessage = {
    conversationId,
    request: {
      ...content,
      id: randomUUID(),
      quoted_message_id: quotedMessage?.id,
      last_seen_message_at: getLastSeenMessageTime(conversationId),
    },
    attachment,
    quotedMessage,
    queuedAt: new Date().toISOString(),
    attemptCount: 0,
    failureCode: null,
  }
  useSendQueueStore.setState((state) => ({ entries: [...state.entries, entry] }))
}

export function updateQueuedMessage(messageId: string, changes: Partial<QueuedMessage>): void {
  useSendQueueStore.setState((state) => ({
    entries: state.entries.map((entry) =>
      entry.request.id === messageId ? { ...entry, ...changes } : entry,
    ),
  }))
}

export function retryQueuedMessage(messageId: string): void {
  updateQueuedMessage(messageId, { attemptCount: 0, failureCode: null })
}

/** Sends a message that was refused because another person had replied meanwhile. */
export function confirmQueuedMessage({ request }: QueuedMessage): void {
  updateQueuedMessage(request.id, { request: { ...request, last_seen_message_at: null } })
  retryQueuedMessage(request.id)
}

export function removeQueuedMessage(messageId: string): void {
  useSendQueueStore.setState((state) => ({
    entries: state.entries.filter((entry) => entry.request.id !== messageId),
  }))
}
