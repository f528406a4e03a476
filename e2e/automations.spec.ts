import { getConversationRow, takeOverConversation } from './support/app'
import { expect, test } from './support/fixtures'

test('a handoff is assigned after an admin enables the automation', async ({
  openApp,
  workspace,
}) => {
  const page = await openApp('admin')
  await page.goto('/settings/automations')
  await page.getByRole('switch', { name: 'Assign handed-off chats' }).click()
  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByText('Automations saved').waitFor()
  await page.getByRole('button', { name: 'Back' }).click()

  await workspace.receiveText('I want to talk to a person')

  await expect(getConversationRow(page)).toHaveAccessibleName(/assigned to Jonas Lind/)
})

test('a snoozed conversation leaves Waiting', async ({ openApp, workspace, adminApi }) => {
  await adminApi.patch('/workspace', { data: { assistant_enabled: false } })
  await workspace.receiveText('Is my order ready?')
  await workspace.receiveText('Hello', { name: 'Ben Ashdown', phone: '+447700900200' })
  const page = await openApp('agent')
  await takeOverConversation(page)

  await page.getByRole('button', { name: 'More' }).click()
  await page.getByRole('button', { name: 'Snooze' }).click()
  await page.getByRole('button', { name: 'In 1 hour' }).click()
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: /^Waiting/ }).click()

  await expect(getConversationRow(page)).toBeHidden()
  await expect(getConversationRow(page, 'Ben Ashdown')).toBeVisible()
})

test('Reports counts a conversation that the assistant answered', async ({
  openApp,
  workspace,
}) => {
  const page = await openApp('admin')
  await workspace.receiveText('When are you open?')
  await expect(getConversationRow(page)).toContainText('Bot: Monday')

  await page.goto('/settings/reports')

  await expect(page.getByLabel('Handled by assistant: 100%')).toBeVisible()
})
