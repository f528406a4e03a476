import type { APIRequestContext, Page } from '@playwright/test'

import { getConversationRow } from './support/app'
import { FAILING_KNOWLEDGE } from './support/assistant'
import { expect, test } from './support/fixtures'

/** Returns the token of the page's browser stand-in, once the server has stored it. */
async function waitForPushToken(page: Page): Promise<string> {
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/me/push-token') && response.status() === 204,
  )
  await page.reload()
  return (await registration).request().postDataJSON().token
}

async function listPushes(simulator: APIRequestContext, token: string): Promise<object[]> {
  const pushes: { token: string }[] = await (await simulator.get('/pushes')).json()
  return pushes.filter((push) => push.token === token)
}

test('Acceptance check 5: assignment push', async ({ openApp, simulator, workspace }) => {
  const agentToken = await waitForPushToken(await openApp('agent'))
  const adminPage = await openApp('admin')
  await workspace.receiveText('When are you open?')
  await getConversationRow(adminPage).click()

  await adminPage.getByRole('button', { name: 'Assign', exact: true }).click()
  await adminPage.getByRole('dialog').getByText('Jonas Lind').click()

  await expect
    .poll(() => listPushes(simulator, agentToken), { timeout: 5000 })
    .toMatchObject([
      {
        title: 'Priya Nair',
        body: 'Maya Okafor assigned this chat to you',
        data: { type: 'assignment' },
      },
    ])
})

test('Acceptance check 11: assistant failure', async ({
  openApp,
  simulator,
  workspace,
  adminApi,
}) => {
  const adminToken = await waitForPushToken(await openApp('admin'))
  const page = await openApp('agent')
  const agentToken = await waitForPushToken(page)
  await adminApi.patch('/workspace', { data: { assistant_knowledge: FAILING_KNOWLEDGE } })

  await workspace.receiveText('When are you open?')
  await getConversationRow(page).click()

  await expect(page.getByText('Assistant unavailable')).toBeVisible()
  await expect(page.getByRole('radio', { name: 'Human' })).toBeChecked()
  const expectedPushes = [{ title: 'Priya Nair', body: 'Needs a person: When are you open?' }]
  await expect.poll(() => listPushes(simulator, adminToken)).toMatchObject(expectedPushes)
  await expect.poll(() => listPushes(simulator, agentToken)).toMatchObject(expectedPushes)
})
