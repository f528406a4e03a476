import type { Signal } from '@preact/signals'

import type { Failure } from './failures'
import type { QueuedMessage } from './send-queue'

const LOST_FILE_FAILURE: Failure = {
  kind: 'permanent',
  text: 'The page closed before this file was sent. Attach it again.',
}

function convertToNotice({ file, ...message }: QueuedMessage): QueuedMessage {
  if (!file) return message
  const failure = message.failure?.kind === 'permanent' ? message.failure : LOST_FILE_FAILURE
  return { ...message, body: file.name, failure }
}

/**
 * Shows the notices that the previous page stored, and stores one for each queued file. Web Storage
 * cannot hold the file itself, and mobile browsers unload a page without `beforeunload`.
 */
export function trackLostAttachments(
  attachments: Signal<QueuedMessage[]>,
  storedNotices: Signal<QueuedMessage[]>,
): void {
  attachments.value = storedNotices.value
  attachments.subscribe((messages) => {
    storedNotices.value = messages.map(convertToNotice)
  })
}
