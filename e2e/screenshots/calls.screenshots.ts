import { getConversationRow } from '../support/app'
import { test } from '../support/fixtures'
import { signInWithEmail } from '../support/workspace'
import { captureScreen } from './capture-screen'

test('call sheet', async ({ openApp, workspace, simulator, adminApi }) => {
  await adminApi.patch('/me', { data: { callback_phone: null } })
  await simulator.put('/calls', { data: { outcome: 'agent_no_answer' } })
  await workspace.receiveText('When are you open?')
  const page = await openApp('admin')
  const callButton = page.getByRole('button', { name: 'Call', exact: true })
  await getConversationRow(page).click()
  await callButton.click()
  await page.getByLabel('Callback phone').fill('+447700900456')
  await captureScreen(page, 'call-callback-phone')

  await page.getByRole('button', { name: 'Save and call' }).click()
  await page.getByRole('button', { name: 'End call', disabled: false }).waitFor()
  await captureScreen(page, 'call-dialing-agent')
  await page.getByRole('button', { name: 'End call' }).click()
  await page.getByText('Call cancelled').waitFor()
  await captureScreen(page, 'call-cancelled')
  await page.getByRole('button', { name: 'Done' }).click()

  await simulator.put('/calls', { data: { outcome: 'customer_busy' } })
  await callButton.click()
  await page.getByText('Call could not be placed').waitFor()
  await captureScreen(page, 'call-failed')

  await simulator.put('/calls', { data: { outcome: 'connected' } })
  await page.getByRole('button', { name: 'Try again' }).click()
  await page.getByRole('timer').waitFor()
  await captureScreen(page, 'call-connected')
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } })
  await captureScreen(page, 'call-sheet-dismissed')
})

test('disabled phone icon', async ({ page }) => {
  await signInWithEmail(page, 'admin@example.com')
  await getConversationRow(page, 'Hana Kim').click()
  await page.getByText('No number').waitFor()
  await captureScreen(page, 'call-disabled')
})
