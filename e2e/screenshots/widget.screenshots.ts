import path from 'node:path'

import type { Page } from '@playwright/test'

import { REPOSITORY_DIRECTORY } from '../support/environment'
import { MEGABYTE, readSampleFile } from '../support/media'
import {
  attachVisitorFile,
  getLauncher,
  openWidget,
  sendVisitorText,
  submitVisitorText,
  test,
} from '../support/widget'
import { captureScreen } from './capture-screen'

const PDF_FILE = { ...readSampleFile('document.pdf'), name: 'Return label for order 4821.pdf' }

async function captureDesktop(page: Page, name: string): Promise<void> {
  await page.setViewportSize({ width: 1100, height: 800 })
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    const imagePath = path.join(REPOSITORY_DIRECTORY, 'screenshots', `${name}-${colorScheme}.png`)
    await page.screenshot({ path: imagePath, animations: 'disabled' })
  }
}

test('widget assistant and handoff', async ({ page, shopUrl, simulator }) => {
  await openWidget(page, shopUrl)
  await captureScreen(page, 'widget-empty')

  await sendVisitorText(page, 'When are you open?')
  await page.getByText('Monday to Friday').waitFor()
  await simulator.put('/assistant', { data: { mode: 'handoff', delay_seconds: 8 } })
  await sendVisitorText(page, 'The lid of my cup arrived cracked.')
  await page.getByText('The assistant is answering').waitFor()
  await captureScreen(page, 'widget-answering')

  await page.getByText('Would you like a call?').waitFor()
  await captureScreen(page, 'widget-handoff')

  await page.getByRole('button', { name: 'Leave details' }).click()
  await page.getByLabel('Name').fill('Ana Silva')
  await page.getByLabel('Phone number').fill('07700 900')
  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByText('Enter the full number').waitFor()
  await captureScreen(page, 'widget-contact-form')

  await page.getByLabel('Phone number').fill('+44 7700 900123')
  await page.getByRole('button', { name: 'Save' }).click()
  await attachVisitorFile(page, readSampleFile('photo.jpg'))
  await page.getByLabel('Message').fill('Here is a photo.\nIt was like this when I opened the box.')
  await captureScreen(page, 'widget-attachment-selected')
})

test('widget agent replies', async ({ page, shopUrl, adminApi, sendAgentMessage }) => {
  await openWidget(page, shopUrl)
  await attachVisitorFile(page, readSampleFile('photo.jpg'))
  await page.getByRole('button', { name: 'Send', exact: true }).click()
  await page.getByRole('button', { name: 'No thanks' }).click()
  await sendVisitorText(page, 'The lid arrived cracked.')
  await page.getByRole('button', { name: 'Close chat' }).click()
  const { items } = await (await adminApi.get('/conversations')).json()
  const media = await (await adminApi.post('/media', { multipart: { file: PDF_FILE } })).json()
  await sendAgentMessage({
    body: 'Sorry about that! A new one goes out *today*.\nTrack it at https://example.com/orders/4821.',
    quoted_message_id: items[0].last_customer_message_id,
  })
  await sendAgentMessage({ type: 'document', media_id: media.id })
  await page.getByRole('button', { name: 'Chat, 2 unread' }).waitFor()
  await captureScreen(page, 'widget-launcher')

  await getLauncher(page).click()
  await captureScreen(page, 'widget-conversation')

  await page.getByRole('button', { name: 'View photo' }).click()
  await page.getByRole('img', { name: 'photo.jpg' }).waitFor()
  await captureScreen(page, 'widget-viewer')

  await page.keyboard.press('Escape')
  await captureDesktop(page, 'widget-desktop')
})

test('widget long history', async ({ page, shopUrl, sendAgentMessage }) => {
  await openWidget(page, shopUrl)
  await sendVisitorText(page, 'When are you open?')
  for (let index = 0; index < 11; index += 1) {
    await sendAgentMessage({ body: 'مرحبا، طلبك في الطريق إليك الآن.' })
    await sendAgentMessage({ body: 'Thanks ☕️🎉' })
    await sendAgentMessage({ body: 'W'.repeat(60) })
  }
  await page.reload()
  await page.getByRole('button', { name: 'Show earlier messages' }).scrollIntoViewIfNeeded()
  await sendAgentMessage({ body: 'One more thing' })
  await page.getByRole('button', { name: 'New messages' }).waitFor()
  await captureScreen(page, 'widget-long-history')
})

test('widget failures', async ({ page, context, shopUrl }) => {
  await openWidget(page, shopUrl)
  await sendVisitorText(page, 'When are you open?')
  await page.getByText('Monday to Friday').waitFor()
  const details = { limit_name: 'widget_message', retry_after_seconds: 40 }
  await page.route('**/widget/messages', (route) =>
    route.fulfill({ status: 429, json: { details } }),
  )
  await submitVisitorText(page, 'And on holidays?')
  await page.getByText('Too many messages').waitFor()
  await page.unrouteAll()
  await context.setOffline(true)
  await submitVisitorText(page, 'Hello?')
  await attachVisitorFile(page, readSampleFile('video.mp4', 17 * MEGABYTE))
  await captureScreen(page, 'widget-send-failures')

  await page.getByRole('button', { name: 'Discard' }).first().click()
  await page.getByRole('button', { name: 'Discard' }).click()
  await context.setOffline(false)
  await page.route('**/widget/messages*', () => {})
  await page.reload()
  await page.getByRole('progressbar').waitFor()
  await captureScreen(page, 'widget-loading')

  await page.route('**/widget/messages*', (route) => route.abort())
  await page.reload()
  await page.getByText('The chat didn’t load').waitFor()
  await captureScreen(page, 'widget-load-failure')
})

test('website channel', async ({ openApp }) => {
  const page = await openApp('admin')
  await page.goto('/settings/channels')
  await page.getByRole('button', { name: 'Add a website' }).click()
  await page.getByLabel('Website address').fill('my shop')
  await page.getByRole('button', { name: 'Allow website' }).click()
  await page.getByText('Enter one website’s full address').waitFor()
  await captureScreen(page, 'web-channel-add')

  await page.getByLabel('Website address').fill('www.Fernhill.example/shop')
  await page.getByRole('button', { name: 'Allow website' }).click()
  await page.getByText('The chat works only on these websites').scrollIntoViewIfNeeded()
  await captureScreen(page, 'web-channel')

  await page.getByRole('button', { name: 'Remove www.fernhill.example' }).click()
  await captureScreen(page, 'web-channel-remove')
})
