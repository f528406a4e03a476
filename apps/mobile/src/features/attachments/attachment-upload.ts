import { create } from 'zustand'

import { ApiError } from '@/api/errors'
import type { ErrorResponse, MediaResponse, SendMessageRequest } from '@/api/generated'
import {
  isMessageQueued,
  type QueuedMessage,
  updateQueuedMessage,
  useSendQueueStore,
} from '@/features/send-queue/send-queue-store'
import { expireSession, useSessionStore } from '@/features/session/session-store'
import type { DeviceServices } from '@/lib/services/services-context'

import { findFileFormat } from './attachment-rules'
import type { QueuedAttachment } from './queued-attachment'

// The server deletes an unsent upload after 24 hours.
const UPLOAD_REUSE_DURATION_MS = 12 * 60 * 60 * 1000

const useProgressStore = create<Record<string, number | undefined>>(() => ({}))

/** Returns the uploaded fraction of an attachment, from 0 to 1. */
export function useUploadProgress(storageKey: string): number {
  return useProgressStore((fractions) => fractions[storageKey] ?? 0)
}

function parseErrorBody(body: string): ErrorResponse | undefined {
  try {
    return JSON.parse(body)
  } catch {
    // A proxy answers with HTML or plain text.
    return undefined
  }
}

async function uploadStoredFile(
  services: DeviceServices,
  { storageKey, name }: QueuedAttachment,
  signal: AbortSignal,
): Promise<MediaResponse> {
  const fileUri = await services.files.getAttachmentUri(storageKey)
  if (fileUri === null) {
    const message = `storageKey=${storageKey} has no file`
    throw new ApiError(410, { code: 'attachment_missing', message })
  }
  const { token } = useSessionStore.getState()
  const { status, body } = await services.files.uploadFile({
    url: `${services.apiUrl}/media`,
    headers: { Authorization: `Bearer ${token}` },
    fileUri,
    fileName: name,
    signal,
    onProgress: (fraction) => useProgressStore.setState({ [storageKey]: fraction }),
  })
  if (signal.aborted) throw new Error(`upload of storageKey=${storageKey} was cancelled`)
  if (status === 401 && token === useSessionStore.getState().token) await expireSession(services)
  if (status !== 200) throw new ApiError(status, parseErrorBody(body))
  return JSON.parse(body)
}

/**
 * Uploads the entry's attachment, if it has one, and returns the request that sends the message.
 * Removing the entry from the queue cancels the upload.
 */
export async function prepareSendRequest(
  services: DeviceServices,
  { request, attachment }: QueuedMessage,
): Promise<SendMessageRequest> {
  if (!attachment) return request
  if (Date.now() - (attachment.uploadedAt ?? 0) < UPLOAD_REUSE_DURATION_MS) return request

  const controller = new AbortController()
  const unsubscribe = useSendQueueStore.subscribe(() => {
    if (!isMessageQueued(request.id)) controller.abort()
  })
  try {
    const media = await uploadStoredFile(services, attachment, controller.signal)
    // The server decides the type from the content, which can contradict the file's name.
    const type = findFileFormat({ mime: media.mime, name: media.file_name })?.type ?? request.type
    const completedRequest = { ...request, type, media_id: media.id }
    updateQueuedMessage(request.id, {
      request: completedRequest,
      attachment: { ...attachment, uploadedAt: Date.now() },
    })
    return completedRequest
  } finally {
    unsubscribe()
    useProgressStore.setState({ [attachment.storageKey]: undefined })
  }
}
