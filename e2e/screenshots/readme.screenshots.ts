import type { APIRequestContext, Page } from '@playwright/test'

import { getBubbles, getConversationRow, sendReply, takeOverConversation } from '../support/app'
import { test } from '../support/fixtures'
import { openNoteComposer } from '../support/human-chat'
import { readSampleFile } from '../support/media'
import { signInWithEmail } from '../support/workspace'
import { captureImageTag, saveMontage } from './capture-screen'

// A figure's padding replaces the status bar and the home indicator of an 844 pt phone.
const MONTAGE_STYLE = `
  main { display: flex; gap: 28px; width: max-content; padding: 40px; background: #e4e0ee }
  figure { margin: 0; padding: 28px 0 20px; border-radius: 44px; outline: 1px solid #cfc9dd }
  figure.light { background: #f5f5f5 }
  figure.dark { background: #0c0c0c }
  figure, img { display: block; width: 390px; overflow: hidden }`

test.use({ viewport: { width: 390, height: 796 }, deviceScaleFactor: 2 })

async function captureFigure(page: Page, colorScheme: 'light' | 'dark'): Promise<string> {
  await page.emulateMedia({ colorScheme })
  return `<figure class="${colorScheme}">${await captureImageTag(page)}</figure>`
}

/** Adds a photo, a note and a reply to the sample chat that the assistant has answered. */
async function continueBotChat(page: Page, simulator: APIRequestContext): Promise<void> {
  const customer = { name: 'Tomás Barros', phone: '+12025550143' }
  await takeOverConversation(page, customer.name)
  await simulator.post('/whatsapp/inbound-media', {
    multipart: {
      ...customer,
      file: readSampleFile('coffee-bag.jpg'),
      text: 'Is this one in stock?',
    },
  })
  await page.getByRole('button', { name: 'Open photo' }).waitFor()
  await sendReply(page, 'It is. I’ll keep a bag for you.')
  await getBubbles(page, 'agent').getByRole('img', { name: 'Read' }).waitFor()
  await (await openNoteComposer(page)).fill('@Jonas can you set one aside?')
  await page.getByRole('button', { name: 'Add note' }).click()
  await getBubbles(page, 'note').waitFor()
  await page.reload()
  await page.getByRole('button', { name: 'Open photo' }).locator('img').waitFor()
}

// docs/images/screens.png is this montage after Pillow's `quantize(method=MAXCOVERAGE, kmeans=3)`.
test('README image', async ({ page, simulator }) => {
  await signInWithEmail(page, 'admin@example.com')
  await getConversationRow(page).waitFor()
  const inbox = await captureFigure(page, 'light')

  await continueBotChat(page, simulator)
  const conversation = await captureFigure(page, 'dark')

  await page.goto('/settings/assistant')
  await page.getByLabel('Question to try').fill('open on saturday?')
  await page.getByRole('button', { name: 'Ask', exact: true }).click()
  await page.getByText(/^Monday to Friday/).waitFor()
  await page.getByLabel('Question to try').clear()
  const assistant = await captureFigure(page, 'light')

  await page.goto('/settings/reports')
  await page.getByText('Per day').waitFor()
  const reports = await captureFigure(page, 'dark')

  await saveMontage(page, 'readme', [inbox, conversation, assistant, reports], MONTAGE_STYLE)
})
