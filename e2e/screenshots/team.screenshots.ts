import { SIMULATOR_URL } from '../support/environment'
import { test } from '../support/fixtures'
import { submitLinkPassword, waitForMailedLink } from '../support/mail'
import { captureScreen } from './capture-screen'

test('team', async ({ adminApi, openApp }) => {
  await adminApi.post('/invitations', { data: { email: 'erin@example.com' } })
  await adminApi.post('/invitations', {
    data: { email: 'alexandra.konstantinopoulou@wholesale.example.com', role: 'admin' },
  })
  const page = await openApp('admin')
  await page.goto('/settings/team')
  await page.getByText('Pending invitations').waitFor()
  await captureScreen(page, 'team')

  await page.getByRole('button', { name: /Maya Okafor/ }).click()
  await captureScreen(page, 'team-last-admin')
  await page.reload()

  await page.getByRole('button', { name: /Jonas Lind/ }).click()
  await page.getByRole('button', { name: 'Remove from team' }).click()
  await captureScreen(page, 'team-removal')
  await page.reload()

  await page.getByRole('button', { name: /alexandra/ }).click()
  await captureScreen(page, 'team-invitation-menu')

  // The dev server has mail, so this adds the link that a server without mail returns.
  await page.route('**/invitations/*/resend', async (route) => {
    const response = await route.fetch()
    const link = 'https://baton.example.com/join?token=Zk3v9QpX2mT7cLr8WbN4yHs6JdE1uAo5GiK0fVxRnMw'
    await route.fulfill({ response, json: { ...(await response.json()), link } })
  })
  await page.getByRole('button', { name: /Resend invitation/ }).click()
  await page.getByText('Share the invitation').waitFor()
  await captureScreen(page, 'team-invitation-link')
  await page.getByRole('button', { name: 'Done' }).click()

  await page.getByRole('button', { name: 'Invite a teammate' }).click()
  await page.getByLabel('Email').fill('erin@example.com')
  await page.getByRole('button', { name: 'Invite', exact: true }).click()
  await page.getByText(/Already invited/).waitFor()
  await captureScreen(page, 'team-invite-error')
})

test('invitation page', async ({ adminApi, page, simulator, workspace }) => {
  const email = workspace.getEmail('erin')
  await adminApi.post('/invitations', { data: { email } })
  const link = await waitForMailedLink(simulator, email)
  await page.goto(link)
  await captureScreen(page, 'page-invitation')

  await page.getByLabel('Your name').fill('Erin Walsh')
  await submitLinkPassword(page, 'a new password')
  await page.getByRole('link', { name: 'Open Baton' }).waitFor()
  await captureScreen(page, 'page-invitation-accepted')

  await page.goto(link)
  await captureScreen(page, 'page-invalid-link')

  await page.goto(SIMULATOR_URL)
  await page.getByRole('link', { name: 'Open the link' }).first().scrollIntoViewIfNeeded()
  await captureScreen(page, 'simulator-mail')
})
