import { test } from '../support/fixtures'
import { captureScreen } from './capture-screen'

test('sign-in', async ({ page }) => {
  await page.goto('/')
  await page.getByLabel('Email').fill('maya@example.com')
  await page.getByLabel('Password', { exact: true }).fill('wrong password')
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.getByText('Email or password is incorrect').waitFor()
  await captureScreen(page, 'sign-in-wrong-password')
})
