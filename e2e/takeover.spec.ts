import { getBubbles, getConversationRow, sendReply, takeOverConversation } from './support/app'
import { SIMULATOR_URL } from './support/environment'
import { expect, test } from './support/fixtures'
import { signInWithEmail } from './support/workspace'

test('Acceptance check 1: empty inbox', async ({ page }) => {
  await signInWithEmail(page, 'empty@example.com')

  await expect(page.getByText('No conversations yet — messages will appear here.')).toBeVisible()
})

test('Acceptance check 2: assistant reply', async ({ openApp, workspace }) => {
  const page = await openApp('agent')

  await workspace.receiveText('When are you open?')

  await expect(getConversationRow(page)).toHaveAccessibleName(
    /1 unread, Bot: Monday to Friday.*Open, Bot, unassigned/,
  )
})

test('Acceptance check 3: take over', async ({ openApp, workspace }) => {
  const page = await openApp('agent')
  await workspace.receiveText('When are you open?')
  await expect(getConversationRow(page)).toContainText('Bot: Monday')

  await takeOverConversation(page)
  await workspace.receiveText('Do you sell decaf beans?')
  // The answer to a later customer shows that the assistant had time to reply to the first.
  await workspace.receiveText('When are you open?', { name: 'Ben Ashdown', phone: '+447700900200' })
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(getConversationRow(page, 'Ben Ashdown')).toContainText('Bot: Monday')

  await expect(getConversationRow(page)).toHaveAccessibleName(
    /Do you sell decaf beans\?.*In-progress, Human, assigned to Jonas Lind/,
  )
})

test('a reply from the app reaches the customer on the simulator page', async ({
  page,
  context,
}) => {
  await signInWithEmail(page, 'admin@example.com')
  const customerPage = await context.newPage()
  await customerPage.goto(SIMULATOR_URL)
  const customerChat = customerPage.getByRole('list', { name: 'WhatsApp chat' })
  await customerPage.getByLabel('Message').fill('When are you open?')
  await customerPage.getByRole('button', { name: 'Send', exact: true }).click()
  await expect(customerChat).toContainText('Monday to Friday')

  await page.bringToFront()
  await takeOverConversation(page, 'Alex Morgan')
  await sendReply(page, 'Maya here. How can I help?')

  await expect(customerChat).toContainText('Maya here. How can I help?')
  await expect(getBubbles(page, 'agent').getByRole('img', { name: 'Read' })).toBeVisible()
})

test('opening a conversation clears its unread count', async ({ openApp, workspace }) => {
  const page = await openApp('agent')
  await workspace.receiveText('When are you open?')

  await getConversationRow(page).click()
  await getBubbles(page, 'customer').waitFor()
  await page.getByRole('button', { name: 'Back' }).click()

  await expect(getConversationRow(page)).not.toHaveAccessibleName(/unread/)
})
