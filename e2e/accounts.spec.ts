import { takeOverConversation } from './support/app'
import { expect, test } from './support/fixtures'
import { submitLinkPassword, waitForMailedLink } from './support/mail'
import { signInWithEmail } from './support/workspace'

test('an invited teammate goes from the mail to a signed-in app', async ({
  openApp,
  page,
  simulator,
  workspace,
}) => {
  const email = workspace.getEmail('erin')
  const adminPage = await openApp('admin')
  await adminPage.getByRole('tab', { name: 'Settings' }).click()
  await adminPage.getByRole('button', { name: /^Team/ }).click()
  await adminPage.getByRole('button', { name: 'Invite a teammate' }).click()
  await adminPage.getByLabel('Email').fill(email)
  await adminPage.getByRole('button', { name: 'Invite', exact: true }).click()

  await page.goto(await waitForMailedLink(simulator, email))
  await page.getByLabel('Your name').fill('Erin Walsh')
  await submitLinkPassword(page, 'a new password')
  await page.getByRole('heading', { name: 'You’ve joined Fernhill Coffee' }).waitFor()
  await signInWithEmail(page, email, 'a new password')

  await expect(adminPage.getByRole('button', { name: `Erin Walsh, ${email}` })).toBeVisible()
})

test('a forgotten password is replaced through the mailed link', async ({
  page,
  simulator,
  workspace,
}) => {
  const email = workspace.getEmail('agent')
  await page.goto('/')
  await page.getByRole('button', { name: 'Forgot password?' }).click()
  await page.getByLabel('Your email').fill(email)
  await page.getByRole('button', { name: 'Send link' }).click()

  await page.goto(await waitForMailedLink(simulator, email))
  await submitLinkPassword(page, 'a new password')
  await page.getByRole('heading', { name: 'Password changed' }).waitFor()
  await signInWithEmail(page, email, 'a new password')

  await expect(page.getByText('Fernhill Coffee')).toBeVisible()
})

test('a removed member is signed out of an open chat', async ({ openApp, workspace }) => {
  const agentPage = await openApp('agent')
  await workspace.receiveText('When are you open?')
  await takeOverConversation(agentPage)
  const adminPage = await openApp('admin')

  await adminPage.goto('/settings/team')
  await adminPage.getByRole('button', { name: /^Jonas Lind/ }).click()
  await adminPage.getByRole('button', { name: 'Remove from team' }).click()
  await adminPage.getByRole('button', { name: 'Remove', exact: true }).click()

  await expect(agentPage.getByRole('heading', { name: 'Sign in to Baton' })).toBeVisible()
})
