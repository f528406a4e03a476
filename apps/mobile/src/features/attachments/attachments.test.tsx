import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { openSettings } from 'expo-linking'

import { MEGABYTE } from '@/lib/format/files'
import { pressButton } from '@/testing/press-button'
import { renderConversation } from '@/testing/render-conversation'
import { createTestFileServices } from '@/testing/test-file-services'
import { createTestServices } from '@/testing/test-services'

import { selectAttachment } from './selection'

jest.mock('expo-image-picker')
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}))

const FILE_SIZES: Record<string, number> = {
  'file:///large.jpg': 9 * MEGABYTE,
  'file:///empty.jpg': 0,
}
const files = createTestFileServices({ getFileSize: async (uri) => FILE_SIZES[uri] ?? MEGABYTE })

const saveAsync = jest.fn(async () => ({ uri: 'file:///copy.jpg', width: 1536, height: 2048 }))
const decodedPhoto = { width: 3024, height: 4032, saveAsync, release: jest.fn() }
const manipulatorContext = {
  renderAsync: async () => decodedPhoto,
  resize: jest.fn(),
  release: jest.fn(),
}

function stubGallery(fileName: string) {
  const launchGallery = launchImageLibraryAsync as jest.Mock
  const manipulate = ImageManipulator.manipulate as jest.Mock
  launchGallery.mockResolvedValue({ assets: [{ uri: `file:///${fileName}`, fileName }] })
  manipulate.mockReturnValue(manipulatorContext)
}

async function openGallery(fileServices = files) {
  await renderConversation({
    conversation: { mode: 'human' },
    services: createTestServices({ files: fileServices }),
  })
  await pressButton('Attach')
  fireEvent.press(await screen.findByText('Gallery'))
}

it('encodes a HEIC photo as a JPEG of at most 2,048 pixels', async () => {
  stubGallery('IMG_0412.HEIC')

  const selection = await selectAttachment(files, 'gallery')

  expect(manipulatorContext.resize).toHaveBeenCalledWith({ height: 2048 })
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }))
  expect(selection).toMatchObject({ attachment: { uri: 'file:///copy.jpg', name: 'IMG_0412.jpg' } })
})

it('offers a smaller copy of a photo over 5 MB', async () => {
  stubGallery('large.jpg')
  await openGallery()

  fireEvent.press(await screen.findByText('Send a smaller copy'))

  expect(await screen.findByLabelText('Photo to send')).toHaveProp('source', [
    { uri: 'file:///copy.jpg' },
  ])
})

it.each([
  ['clip.mov', /^You can send JPEG or PNG photos/],
  ['empty.jpg', /^It is empty or could not be opened/],
])('says why %s cannot be sent', async (fileName, expectedText) => {
  stubGallery(fileName)

  await openGallery()

  expect(await screen.findByText(expectedText)).toBeVisible()
})

it('links to the settings when photo access is denied', async () => {
  await openGallery({ ...files, requestPermission: async () => ({ granted: false }) })

  fireEvent.press(await screen.findByText('Open settings'))

  expect(openSettings).toHaveBeenCalled()
})

it('refuses a caption over 1,024 characters', async () => {
  stubGallery('photo.jpg')
  await openGallery()

  fireEvent.changeText(await screen.findByLabelText('Caption'), 'a'.repeat(1026))

  expect(await screen.findByText('Too long to send. Remove 2 characters.')).toBeVisible()
})

it('keeps the caption in the composer when the attachment is cancelled', async () => {
  stubGallery('photo.jpg')
  await openGallery()
  fireEvent.changeText(await screen.findByLabelText('Caption'), 'This one?')

  fireEvent.press(screen.getByText('Cancel'))

  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue('This one?'))
})
