import { onlineManager } from '@tanstack/react-query'

import { getMessage } from '@/api/generated'
import { cacheNewMessage, listCachedMessages } from '@/features/messages/message-cache'
import { queryClient } from '@/lib/query/query-client'

import { type QueuedMessage, removeQueuedMessage, useSendQueueStore } from './send-queue-store'

function removeCachedEntries(): void {
  for (const { conversationId, request } of useSendQueueStore.getState().entries) {
    const isStored = listCachedMessages(conversationId).some(({ id }) => id === request.id)
    if (isStored) removeQueuedMessage(request.id)
  }
}

/** Rejects if the server has not stored the message or cannot be reached. */
async function removeStoredEntry({ request }: QueuedMessage): Promise<void> {
  const { data: message } = await getMessage({ path: { message_id: request.id } })
  cacheNewMessage(message)
  removeQueuedMessage(request.id)
}

function checkFailedEntries(): void {
  if (!onlineManager.isOnline()) return
  const failedEntries = useSendQueueStore.getState().entries.filter((entry) => entry.failureCode)
  void Promise.allSettled(failedEntries.map(removeStoredEntry))
}

/**
 * Removes entries that the server stored although its response was lost, until the returned
 * function is called.
 */
export function startQueueReconciliation(): () => void {
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') removeCachedEntries()
  })
  const unsubscribeFromNetwork = onlineManager.subscribe(checkFailedEntries)
  checkFailedEntries()
  return () => {
    unsubscribeFromCache()
    unsubscribeFromNetwork()
  }
}
