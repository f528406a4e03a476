import { test } from '../support/fixtures'
import { captureScreen } from './capture-screen'

test('settings', async ({ openApp }) => {
  const page = await openApp('admin')
  await page.getByRole('tab', { name: 'Settings' }).click()
  await captureScreen(page, 'settings')

  await page.getByRole('button', { name: /Maya Okafor/ }).click()
  await captureScreen(page, 'settings-profile')

  await page.getByRole('button', { name: 'Change password' }).click()
  await page.getByLabel('Current password').fill('wrong password')
  await page.getByLabel('New password').fill('a new password')
  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByText('That isn’t your current password').waitFor()
  await captureScreen(page, 'settings-password-error')

  await page.goto('/settings/callback-phone')
  await page.getByLabel('Phone number').fill('07700 900456')
  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByText(/Enter the full number/).waitFor()
  await captureScreen(page, 'settings-callback-phone-error')
})

test('notification permission', async ({ openApp, workspace }) => {
  const page = await openApp('agent')
  await workspace.receiveText('When are you open?')
  await page.evaluate(() => localStorage.setItem('dev-notification-permission', 'requestable'))
  await page.reload()
  await page.getByText(/Turn on notifications/).waitFor()
  await captureScreen(page, 'notifications-prompt')

  await page.evaluate(() => localStorage.setItem('dev-notification-permission', 'blocked'))
  await page.goto('/settings')
  await page.getByText('Notifications are off').waitFor()
  await captureScreen(page, 'notifications-blocked')
})

test('sign-out', async ({ openApp }) => {
  const page = await openApp('agent')
  await page.getByRole('tab', { name: 'Settings' }).click()
  await captureScreen(page, 'settings-agent')

  await page.getByRole('button', { name: 'Sign out' }).click()
  await captureScreen(page, 'settings-sign-out')
})
