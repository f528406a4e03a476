import { onlineManager } from '@tanstack/react-query'

import { startSendQueue } from '@/features/send-queue/send-queue-processor'
import {
  enqueueMessage,
  removeQueuedMessage,
  useSendQueueStore,
} from '@/features/send-queue/send-queue-store'
import { endSession, expireSession, useSessionStore } from '@/features/session/session-store'
import type { DeviceServices } from '@/lib/services/services-context'
import { buildMessage } from '@/testing/fixtures'
import { buildMedia } from '@/testing/media-fixtures'
import { createErrorResponse, stubApi } from '@/testing/stub-api'
import { createTestFileServices } from '@/testing/test-file-services'
import { createTestServices } from '@/testing/test-services'

import { enqueueAttachment, startFileCleanup } from './attachment-queue'
import type { Attachment } from './attachment-rules'

const PHOTO: Attachment = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  mime: 'image/jpeg',
  type: 'image',
  sizeBytes: 86_000,
  width: 1280,
  height: 960,
}

const handleSend = jest.fn()
const uploadFile = jest.fn()
let services: DeviceServices
let stopFunctions: (() => void)[]

beforeEach(() => {
  jest.useFakeTimers()
  handleSend.mockReset().mockImplementation(({ body }) => buildMessage(body))
  uploadFile.mockReset().mockResolvedValue({ status: 200, body: JSON.stringify(buildMedia()) })
  stubApi({ 'POST /conversations/conversation-priya/messages': handleSend })
  useSessionStore.setState({ token: 'token' })
  services = createTestServices({ files: createTestFileServices({ uploadFile }) })
  stopFunctions = [startSendQueue(services), startFileCleanup(services.files)]
})
afterEach(() => stopFunctions.forEach((stopFunction) => stopFunction()))

async function enqueuePhoto() {
  await enqueueAttachment(services.files, 'conversation-priya', PHOTO, 'This one?')
  await jest.advanceTimersByTimeAsync(0)
}

function listSentRequests() {
  return handleSend.mock.calls.map(([request]) => request.body)
}

function getQueuedPhoto() {
  return useSendQueueStore.getState().entries[0]!
}

it('sends the message with the id of its upload', async () => {
  await enqueuePhoto()

  expect(listSentRequests()).toMatchObject([
    { type: 'image', media_id: 'media-1', body: 'This one?' },
  ])
})

it('keeps a later text behind an upload that is retried', async () => {
  uploadFile.mockRejectedValueOnce(new Error('connection lost'))
  await enqueuePhoto()
  enqueueMessage('conversation-priya', { type: 'text', body: 'Or another?' })

  await jest.advanceTimersByTimeAsync(2000)

  expect(listSentRequests()).toMatchObject([{ type: 'image' }, { type: 'text' }])
})

it('reuses the upload when only the send is retried', async () => {
  handleSend.mockReturnValueOnce(createErrorResponse(503, 'http_503'))
  await enqueuePhoto()

  await jest.advanceTimersByTimeAsync(2000)

  expect(listSentRequests()).toMatchObject([{ media_id: 'media-1' }, { media_id: 'media-1' }])
  expect(uploadFile).toHaveBeenCalledTimes(1)
})

it.each([
  [415, '{"code":"unreadable_media"}', 'unreadable_media'],
  [413, 'Content Too Large', 'http_413'],
])('fails at once when the upload is refused with status %d', async (status, body, failureCode) => {
  uploadFile.mockResolvedValue({ status, body })

  await enqueuePhoto()

  expect(getQueuedPhoto()).toMatchObject({ failureCode, attemptCount: 1 })
})

it('aborts the upload of a cancelled message', async () => {
  uploadFile.mockReturnValue(new Promise(() => {}))
  await enqueuePhoto()

  removeQueuedMessage(getQueuedPhoto().request.id)

  expect(uploadFile.mock.lastCall[0].signal.aborted).toBe(true)
})

it('deletes the stored file after the send', async () => {
  await enqueuePhoto()

  expect(services.files.deleteAttachment).toHaveBeenCalledTimes(1)
})

it('deletes stored files and downloads on sign-out', async () => {
  onlineManager.setOnline(false)
  await enqueuePhoto()

  await endSession(services)

  expect(services.files.deleteAttachment).toHaveBeenCalledTimes(1)
  expect(services.files.clearDownloads).toHaveBeenCalledTimes(1)
})

it('keeps the stored file when the session expires', async () => {
  onlineManager.setOnline(false)
  await enqueuePhoto()

  await expireSession(services)

  expect(services.files.deleteAttachment).not.toHaveBeenCalled()
})
