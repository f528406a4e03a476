import { onlineManager } from '@tanstack/react-query'

import { ApiError, getErrorCode, isTransientError } from '@/api/errors'
import { sendMessage } from '@/api/generated'
import { prepareSendRequest } from '@/features/attachments/attachment-upload'
import { cacheNewMessage } from '@/features/messages/message-cache'
import type { DeviceServices } from '@/lib/services/services-context'

import { showSendFailureToast } from './send-failure-toast'
import { startQueueReconciliation } from './send-queue-reconciliation'
import {
  isMessageQueued,
  type QueuedMessage,
  removeQueuedMessage,
  updateQueuedMessage,
  useSendQueueStore,
} from './send-queue-store'

const MAX_ATTEMPT_COUNT = 3
const RETRY_DELAY_MS = 2000

function recordFailedAttempt(entry: QueuedMessage, error: unknown): void {
  // Neither time offline nor an expired session uses an attempt.
  if (!onlineManager.isOnline() || getErrorCode(error) === 'unauthenticated') return
  const attemptCount = entry.attemptCount + 1
  const canRetry = isTransientError(error) && attemptCount < MAX_ATTEMPT_COUNT
  const failureCode = canRetry ? null : (getErrorCode(error) ?? 'network')
  const failureDetails = error instanceof ApiError ? error.details : undefined
  updateQueuedMessage(entry.request.id, { attemptCount, failureCode, failureDetails })
  if (failureCode && isMessageQueued(entry.request.id)) showSendFailureToast(entry.conversationId)
}

async function attemptSend(services: DeviceServices, entry: QueuedMessage): Promise<void> {
  try {
    const path = { conversation_id: entry.conversationId }
    const body = await prepareSendRequest(services, entry)
    const { data: message } = await sendMessage({ path, body })
    cacheNewMessage(message)
    removeQueuedMessage(message.id)
  } catch (error) {
    recordFailedAttempt(entry, error)
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS * (entry.attemptCount + 1)))
  }
}

/** Sends queued messages, one at a time per conversation, until the returned function is called. */
export function startSendQueue(services: DeviceServices): () => void {
  const busyConversationIds = new Set<string>()
  let isRunning = true

  function sendNextEntries(): void {
    if (!isRunning || !onlineManager.isOnline()) return
    for (const entry of useSendQueueStore.getState().entries) {
      if (entry.failureCode !== null || busyConversationIds.has(entry.conversationId)) continue
      busyConversationIds.add(entry.conversationId)
      void attemptSend(services, entry).then(() => {
        busyConversationIds.delete(entry.conversationId)
        sendNextEntries()
      })
    }
  }

  const unsubscribeFromQueue = useSendQueueStore.subscribe(sendNextEntries)
  const unsubscribeFromNetwork = onlineManager.subscribe(sendNextEntries)
  const stopReconciliation = startQueueReconciliation()
  sendNextEntries()
  return () => {
    isRunning = false
    stopReconciliation()
    unsubscribeFromQueue()
    unsubscribeFromNetwork()
  }
}
