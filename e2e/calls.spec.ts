import { getConversationRow } from './support/app'
import { expect, test } from './support/fixtures'
import { signInWithEmail } from './support/workspace'

// The simulator has one call outcome for all workspaces, so only this file places calls.
test.afterEach(async ({ simulator }) => {
  await simulator.put('/calls', { data: { outcome: 'connected' } })
})

test('Acceptance check 10: call order', async ({ page, workspace }) => {
  const states: (string | undefined)[] = []
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) =>
      states.push(JSON.parse(String(payload)).call?.state),
    ),
  )
  await signInWithEmail(page, workspace.getEmail('agent'))
  await workspace.receiveText('When are you open?')
  await getConversationRow(page).click()

  await page.getByRole('button', { name: 'Call', exact: true }).click()

  await expect(page.getByRole('heading', { name: 'Calling your phone…' })).toBeVisible()
  await expect(page.getByRole('timer')).toBeVisible({ timeout: 20_000 })
  expect(states.filter(Boolean)).toEqual([
    'dialing_agent',
    'agent_answered',
    'dialing_customer',
    'connected',
  ])
})

test('Acceptance check 10: a web contact without a phone number cannot be called', async ({
  page,
}) => {
  await signInWithEmail(page, 'admin@example.com')

  await getConversationRow(page, 'Hana Kim').click()

  await expect(page.getByRole('button', { name: 'Call: No number' })).toBeDisabled()
})

test('a busy call and its retry each leave an event', async ({ openApp, workspace, simulator }) => {
  await simulator.put('/calls', { data: { outcome: 'customer_busy' } })
  await workspace.receiveText('When are you open?')
  const page = await openApp('agent')
  await getConversationRow(page).click()
  await page.getByRole('button', { name: 'Call', exact: true }).click()
  await page.getByRole('heading', { name: 'Call could not be placed' }).waitFor()

  await simulator.put('/calls', { data: { outcome: 'connected' } })
  await page.getByRole('button', { name: 'Try again' }).click()
  await page.getByRole('timer').waitFor()
  await page.getByRole('button', { name: 'End call' }).click()
  await page.getByRole('button', { name: 'Done' }).click()

  await expect(page.getByText('Jonas Lind called: the line was busy')).toBeVisible()
  await expect(page.getByText(/Jonas Lind called and talked for \d+ s/)).toBeVisible()
})
