import { getBubbles, getConversationRow, sendReply, takeOverConversation } from '../support/app'
import { expect, test } from '../support/fixtures'
import { receiveSample, reportRevokedToken, submitAccessToken } from '../support/whatsapp'
import { captureScreen } from './capture-screen'

test('edit, reaction, deletion, button reply and placeholder', async ({
  openApp,
  simulator,
  workspace,
}) => {
  const page = await openApp('agent')
  await workspace.receiveText('When are you open?')
  await takeOverConversation(page)
  await receiveSample(simulator, workspace, 'edit')
  await sendReply(page, 'Yes, from 8:00 to 16:00.')
  await getBubbles(page, 'agent').getByRole('img', { name: 'Read' }).waitFor()
  await receiveSample(simulator, workspace, 'reaction')
  await workspace.receiveText('Wrong chat')
  await receiveSample(simulator, workspace, 'revoke')
  await receiveSample(simulator, workspace, 'button')
  await receiveSample(simulator, workspace, 'unsupported')
  await page.getByText('Ask them to send it another way.').waitFor()
  await captureScreen(page, 'rich-content-revisions')
})

test('location, contact card and order', async ({ openApp, simulator, workspace, adminApi }) => {
  await adminApi.patch('/workspace', { data: { assistant_enabled: false } })
  await receiveSample(simulator, workspace, 'location')
  await receiveSample(simulator, workspace, 'contacts')
  await receiveSample(simulator, workspace, 'order')
  const page = await openApp('agent')
  await getConversationRow(page).click()
  await page.getByText('£31.00').waitFor()
  await captureScreen(page, 'rich-content-cards')
})

test('WhatsApp channel', async ({ openApp, simulator, workspace }) => {
  await workspace.receiveText('When are you open?')
  const page = await openApp('admin')
  await expect.poll(() => workspace.listOutboundMessages()).toHaveLength(1)
  await reportRevokedToken(simulator, workspace)
  const banner = page.getByRole('button', { name: 'WhatsApp is disconnected. Tap to fix it.' })
  await banner.waitFor()
  await captureScreen(page, 'channels-inbox-banner')

  await banner.click()
  await page.getByText('The access token has expired').waitFor()
  await captureScreen(page, 'channels-outage')

  await page.getByRole('button', { name: 'Check connection' }).click()
  await page.getByText('Connected', { exact: true }).waitFor()
  await captureScreen(page, 'channels-connected')

  await page.getByRole('button', { name: 'Disconnect', exact: true }).click()
  await captureScreen(page, 'channels-disconnect')

  await page.getByRole('button', { name: 'Disconnect WhatsApp' }).click()
  const connectRow = page.getByRole('button', { name: /^Connect WhatsApp/ })
  await connectRow.waitFor()
  await captureScreen(page, 'channels-not-connected')

  await connectRow.click()
  await captureScreen(page, 'channels-form')

  await page.getByLabel('Phone number ID').fill(workspace.phoneNumberId)
  await page.getByLabel('Business account ID').fill('200000000000001')
  await submitAccessToken(page, 'expired-token')
  await page.getByText('WhatsApp refused this token').waitFor()
  await captureScreen(page, 'channels-form-refused')
})
