import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio'

import type { MediaResponse, MessageType } from '@/api/generated'
import { buildMessage } from '@/testing/fixtures'
import { buildMedia } from '@/testing/media-fixtures'
import { receiveEvent } from '@/testing/render-app'
import { renderConversation } from '@/testing/render-conversation'
import { createTestFileServices } from '@/testing/test-file-services'
import { createTestServices } from '@/testing/test-services'

const DOCUMENT = { mime: 'application/pdf', file_name: 'Return-label.pdf', width: null }
const DOCUMENT_LABEL = 'Open Return-label.pdf, PDF · 84 KB'
const VOICE_NOTE = { mime: 'audio/mp4', width: null, duration_s: 18 }

function renderMedia(
  type: MessageType,
  media: Partial<MediaResponse> = {},
  files = createTestFileServices(),
) {
  return renderConversation({
    messages: [buildMessage({ type, media: buildMedia(media) })],
    services: createTestServices({ files }),
  })
}

it('loads the thumbnail of a photo in the list', async () => {
  await renderMedia('image')

  expect(await screen.findByLabelText('Photo')).toHaveProp('source', [
    expect.objectContaining({ uri: 'http://api.test/media/media-1/thumbnail' }),
  ])
})

it('loads the original in the photo viewer', async () => {
  await renderMedia('image')

  fireEvent.press(await screen.findByLabelText('Open photo'))

  expect(await screen.findByLabelText('Full-size photo')).toHaveProp('source', [
    expect.objectContaining({ uri: 'http://api.test/media/media-1' }),
  ])
})

it('replaces the loading state when the server has copied a photo', async () => {
  await renderMedia('image', { state: 'pending' })
  await screen.findByText('Loading photo…')

  const message = buildMessage({ type: 'image', media: buildMedia() })
  receiveEvent({ type: 'message.updated', message })

  expect(await screen.findByLabelText('Open photo')).toBeVisible()
})

it('retries media that could not be fetched', async () => {
  const requests = await renderMedia('video', { state: 'failed' })

  fireEvent.press(await screen.findByText('Could not be fetched. Tap to try again.'))

  await waitFor(() =>
    expect(requests.map((request) => request.route)).toContain('POST /media/media-1/retry'),
  )
})

it('shows a photo that the server could not decode as a file', async () => {
  await renderMedia('image', { width: null, height: null })

  expect(await screen.findByText('photo.jpg')).toBeVisible()
})

it('shows the duration of a voice note', async () => {
  await renderMedia('audio', VOICE_NOTE)

  expect(await screen.findByText('0:18')).toBeVisible()
})

it('reports a voice note that cannot be played', async () => {
  const mockPlayerHook = useAudioPlayer as jest.Mock
  const mockStatusHook = useAudioPlayerStatus as jest.Mock
  mockPlayerHook.mockReturnValue({ play: jest.fn() })
  mockStatusHook.mockReturnValue({ error: 'Source error' })
  await renderMedia('audio', VOICE_NOTE)

  fireEvent.press(await screen.findByLabelText('Play voice message'))

  expect(await screen.findByText(/voice message could not be played/)).toBeVisible()
})

it('opens a document under its own name', async () => {
  const files = createTestFileServices()
  await renderMedia('document', DOCUMENT, files)

  fireEvent.press(await screen.findByLabelText(DOCUMENT_LABEL))

  await waitFor(() =>
    expect(files.openFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Return-label.pdf' }),
    ),
  )
})

it('reports a document that cannot be downloaded', async () => {
  const openFile = jest.fn().mockRejectedValue(new Error('connection lost'))
  await renderMedia('document', DOCUMENT, createTestFileServices({ openFile }))

  fireEvent.press(await screen.findByLabelText(DOCUMENT_LABEL))

  expect(await screen.findByText(/file could not be downloaded/)).toBeVisible()
})
