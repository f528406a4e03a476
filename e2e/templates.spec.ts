import { getBubbles, getConversationRow } from './support/app'
import { expect, test } from './support/fixtures'

const SECONDS_PER_HOUR = 3600

test('Acceptance check 6: expired window', async ({ openApp, workspace }) => {
  await workspace.receiveText('Is order 4821 ready?', { ageSeconds: 25 * SECONDS_PER_HOUR })
  const page = await openApp('agent')
  const sendButton = page.getByRole('button', { name: 'Send', exact: true })
  await getConversationRow(page).click()
  await expect(page.getByRole('button', { name: 'Send template' })).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeHidden()

  await page.getByRole('button', { name: 'Send template' }).click()
  await page.getByRole('button', { name: 'Order ready, English (UK)' }).click()
  await page.getByLabel('Variable 1').fill('Priya')
  await expect(sendButton).toBeDisabled()
  await page.getByLabel('Variable 2').fill('4821')
  await sendButton.click()

  await expect(getBubbles(page, 'agent')).toContainText('Hi Priya, your order 4821 is ready')
  await expect
    .poll(() => workspace.listOutboundMessages())
    .toMatchObject([{ type: 'template', template: { name: 'order_ready' } }])
})

test('the composer switches to Send template when the window expires', async ({
  openApp,
  workspace,
}) => {
  await workspace.receiveText('When are you open?', { ageSeconds: 23 * SECONDS_PER_HOUR })
  const page = await openApp('agent')
  await getConversationRow(page).click()
  await page.getByText(/left to reply/).waitFor()

  await page.clock.setFixedTime(Date.now() + SECONDS_PER_HOUR * 1000)

  await expect(page.getByRole('button', { name: 'Send template' })).toBeVisible()
})

test('New chat sends a template to a typed number and opens the chat', async ({
  openApp,
  workspace,
}) => {
  const page = await openApp('agent')

  await page.getByRole('button', { name: 'New chat' }).click()
  await page.getByLabel('Phone number').fill('0044 7700 900321')
  await page.getByLabel('Name (optional)').fill('Noor Haddad')
  await page.getByRole('button', { name: 'Choose template' }).click()
  await page.getByRole('button', { name: 'Continue conversation, English (UK)' }).click()
  await page.getByRole('button', { name: 'Send', exact: true }).click()

  await expect(page.getByText('Noor has not written yet')).toBeVisible()
  await expect(getBubbles(page, 'agent')).toContainText('Sorry we missed your message')
  await expect.poll(() => workspace.listOutboundMessages()).toMatchObject([{ to: '+447700900321' }])
})
