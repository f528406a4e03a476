import { type Signal, signal } from '@preact/signals'
import { expect, it, vi } from 'vitest'

import { trackLostAttachments } from './lost-attachments'
import { type QueuedMessage, SendQueue } from './send-queue'

const photo = new File(['content'], 'receipt.jpg')

function loadPage(storedNotices: Signal<QueuedMessage[]>, sendAttachment = vi.fn()): SendQueue {
  const queue = new SendQueue({ sendText: vi.fn(), sendAttachment }, signal([]), vi.fn())
  trackLostAttachments(queue.attachments, storedNotices)
  return queue
}

it('names a file that was not sent before the reload', async () => {
  const storedNotices = signal<QueuedMessage[]>([])
  const failSend = vi.fn().mockRejectedValue(new TypeError('Failed to fetch'))
  await loadPage(storedNotices, failSend).enqueueMessage({ body: '', file: photo })

  const { messages } = loadPage(storedNotices)

  expect(messages.value).toMatchObject([{ body: 'receipt.jpg', failure: { kind: 'permanent' } }])
})

it('shows no notice for a file that was sent', async () => {
  const storedNotices = signal<QueuedMessage[]>([])
  await loadPage(storedNotices).enqueueMessage({ body: '', file: photo })

  expect(loadPage(storedNotices).messages.value).toEqual([])
})
