import { signal } from '@preact/signals'
import { expect, it, vi } from 'vitest'

import { ApiError } from '../api/errors'
import { type QueuedMessage, SendQueue } from './send-queue'

function createQueue(storedTexts: QueuedMessage[] = []) {
  const sendText = vi.fn()
  const queue = new SendQueue({ sendText, sendAttachment: vi.fn() }, signal(storedTexts), vi.fn())
  const listRequests = () => sendText.mock.calls.map(([request]) => request)
  return { queue, sendText, listRequests }
}

it('waits for one send before it starts the next', () => {
  const { queue, sendText } = createQueue()
  sendText.mockReturnValue(new Promise(() => {}))

  void queue.enqueueMessage({ body: 'first' })
  void queue.enqueueMessage({ body: 'second' })

  expect(sendText).toHaveBeenCalledOnce()
})

it('repeats the same request after an outage', async () => {
  const { queue, sendText, listRequests } = createQueue()
  sendText.mockRejectedValueOnce(new TypeError('Failed to fetch'))
  await queue.enqueueMessage({ body: 'Hello' })

  await queue.resumeSending()

  const [firstRequest] = listRequests()
  expect(listRequests()).toEqual([firstRequest, firstRequest])
})

it('keeps a refused message and sends the next one', async () => {
  const { queue, sendText } = createQueue()
  sendText.mockRejectedValueOnce(new ApiError(429, {}))
  await queue.enqueueMessage({ body: 'refused' })

  await queue.enqueueMessage({ body: 'accepted' })

  expect(queue.messages.value.map((message) => message.body)).toEqual(['refused'])
})

it('sends a message that an earlier page left pending', async () => {
  const { queue, listRequests } = createQueue([{ clientId: '1', body: 'Hello', queuedAt: 0 }])

  await queue.resumeSending()

  expect(listRequests()).toEqual([{ client_id: '1', body: 'Hello' }])
})

it('leaves an old failed message for the visitor to retry', async () => {
  const failure = { kind: 'outage', text: 'Check your connection.' } as const
  const { queue, sendText } = createQueue([{ clientId: '1', body: 'Hello', queuedAt: 0, failure }])

  await queue.resumeSending()

  expect(sendText).not.toHaveBeenCalled()
})
