import { getBubbles, getConversationRow, sendReply } from './support/app'
import { API_URL } from './support/environment'
import { expect, test } from './support/fixtures'
import { createHumanChat } from './support/human-chat'

test('discarding the last message leaves the chat open', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  await createHumanChat({ workspace, adminApi })
  const page = await openApp('admin')
  await getConversationRow(page).click()
  await getBubbles(page, 'customer').waitFor()
  await page.route(`${API_URL}/conversations/*/messages`, (route) => route.fulfill({ status: 422 }))
  await sendReply(page, 'A new lid goes out today.')

  await page.getByRole('button', { name: 'Discard' }).click()
  await page.getByRole('button', { name: 'Discard message' }).click()

  await expect(getBubbles(page, 'agent')).toBeHidden()
  await expect(getBubbles(page, 'customer')).toBeVisible()
})
