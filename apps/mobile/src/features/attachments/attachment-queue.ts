import { randomUUID } from 'expo-crypto'

import {
  enqueueMessage,
  type QueuedMessage,
  useSendQueueStore,
} from '@/features/send-queue/send-queue-store'
import { useSessionStore } from '@/features/session/session-store'
import { getFileExtension } from '@/lib/format/files'
import type { FileServices } from '@/lib/services/file-services'

import type { Attachment } from './attachment-rules'

export async function enqueueAttachment(
  files: FileServices,
  conversationId: string,
  { uri, type, name, sizeBytes, width, height }: Attachment,
  caption: string,
): Promise<void> {
  const storageKey = `${randomUUID()}.${getFileExtension(name)}`
  await files.storeAttachment(uri, storageKey)
  const attachment = { storageKey, name, sizeBytes, width, height }
  enqueueMessage(conversationId, { type, body: caption }, attachment)
}

function listStorageKeys(entries: QueuedMessage[]): string[] {
  return entries.flatMap((entry) => entry.attachment?.storageKey ?? [])
}

/**
 * Deletes a stored attachment when its message leaves the queue (by a send, a discard or a
 * sign-out), and downloaded media when the session ends, until the returned function is called.
 */
export function startFileCleanup(files: FileServices): () => void {
  const unsubscribeFromQueue = useSendQueueStore.subscribe((queue, previousQueue) => {
    const queuedKeys = listStorageKeys(queue.entries)
    for (const storageKey of listStorageKeys(previousQueue.entries)) {
      if (!queuedKeys.includes(storageKey)) void files.deleteAttachment(storageKey)
    }
  })
  const unsubscribeFromSession = useSessionStore.subscribe((session, previousSession) => {
    if (previousSession.token && !session.token) void files.clearDownloads()
  })
  return () => {
    unsubscribeFromQueue()
    unsubscribeFromSession()
  }
}
