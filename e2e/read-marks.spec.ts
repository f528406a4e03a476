import { getConversationRow } from './support/app'
import { expect, test } from './support/fixtures'
import { createHumanChat, getMessageText } from './support/human-chat'

test('a chat that was read offline is read after a restart', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  const chatPath = await createHumanChat({ workspace, adminApi })
  const getUnreadCount = async () => (await (await adminApi.get(chatPath)).json()).unread_count
  const page = await openApp('admin')
  const device = page.context()
  const row = getConversationRow(page)
  await row.click()
  await expect.poll(getUnreadCount).toBe(0)
  await page.getByRole('button', { name: 'Back' }).click()
  await workspace.receiveText('Any news?')
  await expect(row).toHaveAccessibleName(/1 unread/)
  await device.setOffline(true)
  await page.getByText('You’re offline').waitFor()
  await row.click()
  await getMessageText(page, 'Any news?').waitFor()
  await page.getByRole('button', { name: 'Back' }).click()
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, value]) =>
        key.includes('listConversations') &&
        /Any news/.test(value) &&
        /"unread_count":0/.test(value),
    ),
  )

  await page.close()
  await device.setOffline(false)
  await (await device.newPage()).goto('/')

  await expect.poll(getUnreadCount).toBe(0)
})
