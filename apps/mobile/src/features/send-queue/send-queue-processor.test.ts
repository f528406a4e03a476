import { onlineManager } from '@tanstack/react-query'

import { buildMessage } from '@/testing/fixtures'
import { createErrorResponse, stubApi } from '@/testing/stub-api'
import { createTestServices } from '@/testing/test-services'

import { startSendQueue } from './send-queue-processor'
import { enqueueMessage, useSendQueueStore } from './send-queue-store'

const handleSend = jest.fn()
let stopSendQueue: () => void

beforeEach(() => {
  jest.useFakeTimers()
  handleSend.mockReset().mockImplementation(({ body }) => buildMessage(body))
  stubApi({ 'POST /conversations/conversation-priya/messages': handleSend })
  stopSendQueue = startSendQueue(createTestServices())
})
afterEach(() => stopSendQueue())

async function enqueueTexts(...texts: string[]) {
  texts.forEach((body) => enqueueMessage('conversation-priya', { type: 'text', body }))
  await jest.advanceTimersByTimeAsync(60_000)
}

const listSentTexts = () => handleSend.mock.calls.map(([request]) => request.body.body)
const listEntries = () => useSendQueueStore.getState().entries

it('retries a message before sending the next one', async () => {
  handleSend.mockRejectedValueOnce(new TypeError('Network request failed'))

  await enqueueTexts('first', 'second')

  expect(listSentTexts()).toEqual(['first', 'first', 'second'])
})

it('fails a message after 3 attempts', async () => {
  handleSend.mockRejectedValue(new TypeError('Network request failed'))

  await enqueueTexts('first')

  expect(listEntries()).toMatchObject([{ attemptCount: 3, failureCode: 'network' }])
})

it('fails a refused message on its first attempt', async () => {
  handleSend.mockReturnValue(createErrorResponse(409, 'window_closed'))

  await enqueueTexts('first')

  expect(listEntries()).toMatchObject([{ attemptCount: 1, failureCode: 'window_closed' }])
})

it('sends the next message after a failed one', async () => {
  handleSend.mockReturnValueOnce(createErrorResponse(422, 'invalid_request'))

  await enqueueTexts('first', 'second')

  expect(listSentTexts()).toEqual(['first', 'second'])
})

it('uses no attempt while offline', async () => {
  onlineManager.setOnline(false)

  await enqueueTexts('first')

  expect(listEntries()).toMatchObject([{ attemptCount: 0, failureCode: null }])
})

it('sends on reconnection', async () => {
  onlineManager.setOnline(false)
  await enqueueTexts('first')

  onlineManager.setOnline(true)
  await jest.advanceTimersByTimeAsync(100)

  expect(listSentTexts()).toEqual(['first'])
})
