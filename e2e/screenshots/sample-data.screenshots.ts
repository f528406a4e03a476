import { getConversationRow } from '../support/app'
import { test } from '../support/fixtures'
import { signInWithEmail } from '../support/workspace'
import { captureScreen } from './capture-screen'
import { SAMPLE_CHATS } from './sample-screens'

const SAMPLE_SETTINGS = [
  { name: 'assistant', loadedText: 'Add answer' },
  { name: 'team', loadedText: 'Jonas Lind' },
  { name: 'saved-replies', loadedText: 'Your team shares this list' },
]

// Opening a chat marks it as read, and the other montages show the admin's unread counts.
test('sample chats', async ({ page }) => {
  await signInWithEmail(page, 'agent2@example.com')
  for (const { name, contactName } of SAMPLE_CHATS) {
    await getConversationRow(page, contactName).click()
    await page
      .getByTestId(/-bubble$/)
      .first()
      .waitFor()
    await captureScreen(page, `sample-${name}`)
    await page.getByRole('button', { name: 'Back', exact: true }).click()
  }
})

test('sample contact', async ({ page }) => {
  await signInWithEmail(page, 'agent2@example.com')
  await getConversationRow(page).click()
  await page.getByRole('link', { name: 'Priya Nair' }).click()
  await page.getByRole('button', { name: /^Can you grind the beans/ }).waitFor()
  await captureScreen(page, 'sample-contact')
})

test('sample settings', async ({ page }) => {
  await signInWithEmail(page, 'admin@example.com')
  for (const { name, loadedText } of SAMPLE_SETTINGS) {
    await page.goto(`/settings/${name}`)
    await page.getByText(loadedText).first().waitFor()
    await captureScreen(page, `sample-${name}`)
  }
})
