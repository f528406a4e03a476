import { randomUUID } from 'expo-crypto'
import { useShallow } from 'zustand/react/shallow'

import type { SendMessageRequest } from '@/api/generated'
import { createMemberStore } from '@/features/session/member-store'

/** A message that the server has not yet acknowledged. */
export interface QueuedMessage {
  conversationId: string
  request: SendMessageRequest
  queuedAt: string
  attemptCount: number
  /** The server's error code, or `network`. An entry with a code waits for an explicit retry. */
  failureCode: string | null
}

export const useSendQueueStore = createMemberStore<{ entries: QueuedMessage[] }>('send-queue', {
  entries: [],
})

export function useQueuedMessages(conversationId: string): QueuedMessage[] {
  return useSendQueueStore(
    useShallow((state) => state.entries.filter((entry) => entry.conversationId === conversationId)),
  )
}

export function enqueueMessage(
  conversationId: string,
  content: Omit<SendMessageRequest, 'id'>,
): void {
  const entry: QueuedMessage = {
    conversationId,
    request: { ...content, id: randomUUID() },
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

export function removeQueuedMessage(messageId: string): void {
  useSendQueueStore.setState((state) => ({
    entries: state.entries.filter((entry) => entry.request.id !== messageId),
  }))
}
