import { test } from '../support/fixtures'
import { waitForMailedLink } from '../support/mail'
import { captureScreen } from './capture-screen'

test('sign-in', async ({ page }) => {
  await page.goto('/')
  await page.getByLabel('Email').fill('maya@example.com')
  await page.getByLabel('Password', { exact: true }).fill('wrong password')
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.getByText('Email or password is incorrect').waitFor()
  await captureScreen(page, 'sign-in-wrong-password')
})

test('password reset', async ({ page, simulator, workspace }) => {
  const email = workspace.getEmail('agent')
  await page.goto('/')
  await page.getByRole('button', { name: 'Forgot password?' }).click()
  await page.getByLabel('Your email').fill(email)
  await captureScreen(page, 'sign-in-forgot-password')

  await page.getByRole('button', { name: 'Send link' }).click()
  await page.getByText(/a link is on its way/).waitFor()
  await captureScreen(page, 'sign-in-link-sent')

  await page.goto(await waitForMailedLink(simulator, email))
  await page.getByLabel('New password').fill('a new password')
  await page.getByLabel('Repeat password').fill('a different one')
  await page.getByRole('button', { name: 'Save password' }).click()
  await page.getByRole('alert').waitFor()
  await captureScreen(page, 'page-password-reset-error')
})
