import { getConversationRow } from './support/app'
import { expect, test } from './support/fixtures'
import { buildNumberedTexts, createHumanChat, getMessageText } from './support/human-chat'

// The browser has no soft keyboard, so a shorter viewport takes the same space from the list.
const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 500 }

test('the latest message stays visible when the keyboard opens', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  await createHumanChat({ workspace, adminApi }, buildNumberedTexts(20))
  const page = await openApp('admin')
  await getConversationRow(page).click()
  await page.getByRole('button', { name: 'Jump to latest' }).click()
  await expect(getMessageText(page, 'Question 20')).toBeInViewport()
  await page.getByRole('textbox', { name: 'Message' }).pressSequentially('Hello', { delay: 100 })

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD)

  await expect(getMessageText(page, 'Question 20')).toBeInViewport()
})
