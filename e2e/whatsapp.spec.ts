import { getBubbles, takeOverConversation } from './support/app'
import { expect, test } from './support/fixtures'
import {
  ACCESS_TOKEN,
  receiveSample,
  reportRevokedToken,
  submitAccessToken,
} from './support/whatsapp'

test('a new access token removes the outage banner for the team', async ({
  openApp,
  simulator,
  workspace,
}) => {
  const agentPage = await openApp('agent')
  const adminPage = await openApp('admin')
  await reportRevokedToken(simulator, workspace)
  await expect(agentPage.getByText('WhatsApp is disconnected')).toBeVisible()

  await adminPage.getByRole('button', { name: 'WhatsApp is disconnected. Tap to fix it.' }).click()
  await adminPage.getByRole('button', { name: 'Number and access token' }).click()
  await submitAccessToken(adminPage, ACCESS_TOKEN)

  await expect(adminPage.getByText('Connected', { exact: true })).toBeVisible()
  await expect(agentPage.getByText('WhatsApp is disconnected')).toBeHidden()
})

test('an edit changes the bubble in an open chat', async ({ openApp, simulator, workspace }) => {
  const page = await openApp('agent')
  await workspace.receiveText('When are you open?')
  await takeOverConversation(page)

  await receiveSample(simulator, workspace, 'edit')

  await expect(getBubbles(page, 'customer')).toHaveText(/Are you open on Saturday\?Edited/)
})
