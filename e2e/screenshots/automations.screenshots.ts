import { takeOverConversation } from '../support/app'
import { test } from '../support/fixtures'
import { signInWithEmail } from '../support/workspace'
import { captureScreen } from './capture-screen'

test('automations', async ({ openApp }) => {
  const page = await openApp('admin')
  await page.goto('/settings/automations')
  await page.getByRole('switch', { name: 'Remind' }).click()
  await captureScreen(page, 'automations')
  await page.getByRole('switch', { name: 'Away message' }).click()
  await page.getByLabel('Monday closes').fill('2:00')
  await page.getByLabel('Tuesday opens').fill('early')
  await page.getByRole('button', { name: 'Save' }).click()
  await captureScreen(page, 'automations-business-hours-error')
  await page.getByRole('button', { name: 'Time zone' }).click()
  await page.getByPlaceholder('Search for a large city').fill('lon')
  await captureScreen(page, 'automations-time-zone')
})

test('snooze', async ({ openApp, workspace }) => {
  const page = await openApp('agent')
  await workspace.receiveText('When are you open?')
  await takeOverConversation(page)
  await page.getByRole('button', { name: 'More' }).click()
  await page.getByRole('button', { name: 'Snooze' }).click()
  await captureScreen(page, 'snooze')
  await page.getByRole('button', { name: 'Choose a time' }).click()
  await captureScreen(page, 'snooze-custom-time')
  await page.getByRole('button', { name: 'Snooze', exact: true }).click()
  await page.getByRole('button', { name: 'Snoozed until' }).waitFor()
  await captureScreen(page, 'snooze-banner')
})

test('reports', async ({ page, openApp }) => {
  await signInWithEmail(page, 'admin@example.com')
  await page.goto('/settings/reports')
  await page.getByText('Per day').waitFor()
  await captureScreen(page, 'reports-7-days')
  await page.getByRole('radio', { name: '30 days' }).click()
  await captureScreen(page, 'reports-30-days')

  await page.getByRole('radio', { name: 'Today' }).click()
  await page.getByText('Per hour').waitFor()
  await captureScreen(page, 'reports-today')

  const emptyPage = await openApp('admin')
  await emptyPage.goto('/settings/reports')
  await emptyPage.getByText('No conversations in this period').waitFor()
  await captureScreen(emptyPage, 'reports-empty')
})
