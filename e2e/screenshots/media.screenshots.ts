import { getConversationRow, takeOverConversation } from '../support/app'
import { API_URL } from '../support/environment'
import { test } from '../support/fixtures'
import {
  attachFile,
  confirmAttachment,
  MEGABYTE,
  readSampleFile,
  receiveFile,
} from '../support/media'
import { signInWithEmail } from '../support/workspace'
import { captureScreen } from './capture-screen'

const EXPIRED_MEDIA_CODE = 100
const TEMPORARY_ERROR_CODE = 131000

test('received media', async ({ page }) => {
  await signInWithEmail(page, 'agent@example.com')
  await getConversationRow(page, 'Amara Obi').click()
  await page.getByRole('button', { name: 'Play voice message' }).waitFor()
  await captureScreen(page, 'media-bubbles')

  await page.getByRole('button', { name: 'Play video' }).click()
  await captureScreen(page, 'media-video-player')

  await page.getByRole('button', { name: 'Close', exact: true }).click()
  await page.getByRole('button', { name: 'Open photo' }).click()
  await captureScreen(page, 'media-photo-viewer')

  await page.mouse.dblclick(195, 380, { delay: 30 })
  await captureScreen(page, 'media-photo-viewer-zoomed')
})

test('unavailable media', async ({ openApp, simulator, workspace }) => {
  const page = await openApp('agent')
  await simulator.put('/whatsapp/media-errors', { data: [EXPIRED_MEDIA_CODE] })
  await receiveFile(simulator, workspace, readSampleFile('video.mp4'))
  await getConversationRow(page).click()
  await page.getByText('Could not be fetched').waitFor()

  await simulator.put('/whatsapp/media-errors', { data: Array(20).fill(TEMPORARY_ERROR_CODE) })
  await receiveFile(simulator, workspace, readSampleFile('document.pdf'))
  await receiveFile(simulator, workspace, readSampleFile('photo.jpg'), 'The lid arrived cracked.')
  await page.getByText('Loading photo…').waitFor()
  await captureScreen(page, 'media-unavailable')
  await simulator.put('/whatsapp/media-errors', { data: [] })
})

test('choosing an attachment', async ({ openApp, workspace }) => {
  await workspace.receiveText('When are you open?')
  const page = await openApp('agent')
  await takeOverConversation(page)
  await page.getByRole('button', { name: 'Attach' }).click()
  await captureScreen(page, 'attachment-menu')

  await page.keyboard.press('Escape')
  await attachFile(page, 'Gallery', readSampleFile('photo.jpg', 9 * MEGABYTE))
  await page.getByText('Too large to send').waitFor()
  await captureScreen(page, 'attachment-too-large')

  await page.getByRole('button', { name: 'Send a smaller copy' }).click()
  await page.getByRole('textbox', { name: 'Caption' }).fill('Is the crack like this one?')
  await captureScreen(page, 'attachment-photo-preview')

  await page.getByRole('button', { name: 'Cancel' }).click()
  await attachFile(page, 'Gallery', readSampleFile('video.mp4'))
  await page.getByText('Send video').waitFor()
  await captureScreen(page, 'attachment-video-preview')

  await page.getByRole('button', { name: 'Cancel' }).click()
  await page.evaluate(() => localStorage.setItem('dev-media-permission', 'blocked'))
  await page.getByRole('button', { name: 'Attach' }).click()
  await page.getByRole('button', { name: 'Camera' }).click()
  await page.getByText('Allow camera access').waitFor()
  await captureScreen(page, 'attachment-permission-denied')
})

test('uploading attachments', async ({ openApp, workspace }) => {
  await workspace.receiveText('When are you open?')
  const page = await openApp('agent')
  await takeOverConversation(page)
  await attachFile(page, 'File', readSampleFile('video.mp4', 100))
  await confirmAttachment(page)
  await page.getByText('This file is damaged').waitFor()

  await page.route(`${API_URL}/media`, () => {})
  await attachFile(page, 'Gallery', readSampleFile('photo.jpg'))
  await page
    .getByRole('textbox', { name: 'Caption' })
    .fill('Is the crack in your lid like this one?')
  await confirmAttachment(page)
  const name = 'Return label for order 4821, travel mug.pdf'
  await attachFile(page, 'File', { ...readSampleFile('document.pdf', 86_000), name })
  await page.getByRole('textbox', { name: 'Caption' }).waitFor()
  await captureScreen(page, 'attachment-document-preview')

  await confirmAttachment(page)
  await captureScreen(page, 'attachment-uploading')
})

test('viewer error', async ({ openApp, simulator, workspace }) => {
  await receiveFile(simulator, workspace, readSampleFile('video.mp4'))
  const page = await openApp('agent')
  await page.route(`${API_URL}/media/*`, (route) => route.abort())
  await getConversationRow(page).click()
  await page.getByRole('button', { name: 'Play video' }).click()
  await page.getByText('This video could not be loaded').waitFor()
  await captureScreen(page, 'media-viewer-error')
})
