import { getBubbles, getConversationRow, takeOverConversation } from './support/app'
import { API_URL } from './support/environment'
import { expect, test } from './support/fixtures'
import {
  attachFile,
  confirmAttachment,
  MEGABYTE,
  readSampleFile,
  receiveFile,
} from './support/media'

const UPLOAD_URL = `${API_URL}/media`
// The start of a JPEG whose EXIF orientation is 6: a phone held upright.
const PORTRAIT_JPEG_HEADER = Buffer.from(
  'ffd8ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
)

test.beforeEach(({ workspace }) => workspace.receiveText('When are you open?'))

test('Acceptance check 7: media round trip', async ({ openApp, workspace }) => {
  const page = await openApp('agent')
  await takeOverConversation(page)
  const requestUrls: string[] = []
  page.on('request', (request) => requestUrls.push(request.url()))

  await attachFile(page, 'Gallery', readSampleFile('photo.jpg', 2 * MEGABYTE))
  await page.getByRole('textbox', { name: 'Caption' }).fill('This one?')
  await confirmAttachment(page)

  const photo = getBubbles(page, 'agent').getByRole('button', { name: 'Open photo' })
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 720)
  await expect
    .poll(async () => (await workspace.listOutboundMessages()).at(-1))
    .toMatchObject({ type: 'image', image: { caption: 'This one?' } })

  await attachFile(page, 'Gallery', readSampleFile('video.mp4', 20 * MEGABYTE))

  await expect(page.getByText('Videos can be up to 16 MB. This one is 20 MB.')).toBeVisible()
  expect(requestUrls.filter((url) => url === UPLOAD_URL)).toHaveLength(1)
})

test('a 9 MB camera photo is sent as an upright JPEG under 5 MB', async ({ openApp }) => {
  const page = await openApp('agent')
  await takeOverConversation(page)
  const photo = readSampleFile('photo.jpg', 9 * MEGABYTE)
  const buffer = Buffer.concat([PORTRAIT_JPEG_HEADER, photo.buffer.subarray(2)])

  await attachFile(page, 'Camera', { ...photo, buffer })
  const uploadResponse = page.waitForResponse(UPLOAD_URL)
  await confirmAttachment(page)

  const media = await (await uploadResponse).json()
  expect(media).toMatchObject({ mime: 'image/jpeg', width: 960, height: 1280 })
  expect(media.size_bytes).toBeLessThan(5 * MEGABYTE)
})

test('an attachment is sent after a restart interrupts its upload', async ({
  openApp,
  workspace,
}) => {
  const page = await openApp('agent')
  await takeOverConversation(page)
  await page.route(UPLOAD_URL, () => {}, { times: 1 })
  await attachFile(page, 'File', { ...readSampleFile('document.pdf'), name: 'Rücksendung.pdf' })
  const stalledUpload = page.waitForRequest(UPLOAD_URL)
  await confirmAttachment(page)
  await stalledUpload

  await page.reload()

  await expect
    .poll(async () => (await workspace.listOutboundMessages()).at(-1))
    .toMatchObject({ type: 'document', document: { filename: 'Rücksendung.pdf' } })
})

test('a customer’s voice note plays', async ({ openApp, simulator, workspace }) => {
  const page = await openApp('agent')
  await getConversationRow(page).click()
  await receiveFile(simulator, workspace, readSampleFile('voice-note.ogg'))

  await page.getByRole('button', { name: 'Play voice message' }).click()

  await expect(getBubbles(page, 'customer').getByText(/^0:0[1-6]$/)).toBeVisible()
})

test('a customer’s video plays full screen', async ({ openApp, simulator, workspace }) => {
  const page = await openApp('agent')
  await getConversationRow(page).click()
  await receiveFile(simulator, workspace, readSampleFile('video.mp4'))

  await page.getByRole('button', { name: 'Play video' }).click()

  await expect(page.locator('video')).toHaveJSProperty('ended', true)
})
