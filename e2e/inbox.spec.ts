import { randomUUID } from 'node:crypto'

import type { APIRequestContext, Page } from '@playwright/test'

import { getBubbles, getConversationRow } from './support/app'
import { expect, test } from './support/fixtures'
import { dragRow, selectFilter } from './support/inbox'

function getConversationRows(page: Page) {
  return page.getByTestId('conversation-list').getByRole('button')
}

async function receiveWebText(adminApi: APIRequestContext, body: string): Promise<void> {
  const { workspace } = await (await adminApi.get('/me')).json()
  const visitorResponse = await adminApi.post(`/widget/workspaces/${workspace.id}/visitors`)
  await adminApi.post('/widget/messages', {
    headers: { Authorization: `Bearer ${(await visitorResponse.json()).token}` },
    data: { client_id: randomUUID(), body },
  })
}

async function closeConversationWithText(adminApi: APIRequestContext, text: string): Promise<void> {
  const response = await adminApi.get('/conversations', { params: { search_query: text } })
  const [conversation] = (await response.json()).items
  await adminApi.patch(`/conversations/${conversation.id}`, { data: { status: 'closed' } })
}

async function openAssignSheet(page: Page): Promise<void> {
  await getConversationRow(page).click()
  await page.getByRole('button', { name: 'Assign', exact: true }).click()
  await page.getByRole('radio', { name: 'Maya Okafor' }).waitFor()
}

async function claimAndReadOutcome(page: Page): Promise<string | null> {
  await page.getByRole('button', { name: 'Claim for me' }).click()
  return page.getByLabel(/^(Assignee: You|Already claimed by)/).getAttribute('aria-label')
}

test('Acceptance check 4: claim race', async ({ openApp, workspace }) => {
  await workspace.receiveText('When are you open?')
  const pages = await Promise.all([openApp('agent'), openApp('agent2')])
  await Promise.all(pages.map(openAssignSheet))

  const outcomes = await Promise.all(pages.map(claimAndReadOutcome))

  expect([
    ['Assignee: You', 'Already claimed by Jonas Lind'],
    ['Already claimed by Sofia Rossi', 'Assignee: You'],
  ]).toContainEqual(outcomes)
})

test('Acceptance check 8: filters', async ({ openApp, workspace, adminApi }) => {
  await workspace.receiveText('When are you open today?')
  await receiveWebText(adminApi, 'When are you open tomorrow?')
  await receiveWebText(adminApi, 'When are you open?')
  await closeConversationWithText(adminApi, 'open today')
  await closeConversationWithText(adminApi, 'open tomorrow')
  const page = await openApp('agent')
  await expect(getConversationRows(page)).toHaveCount(3)

  await selectFilter(page, 'Source', 'Web')
  await selectFilter(page, 'Status', 'Closed')

  await expect(getConversationRows(page)).toHaveCount(1)
  await expect(getConversationRows(page)).toHaveAccessibleName(/, Web, Closed,/)
})

test('Acceptance check 9: search', async ({ openApp, workspace }) => {
  await workspace.receiveText('When are you open?')
  await workspace.receiveText('When are you open?', { name: 'Tomás Barros', phone: '+12025550143' })
  const page = await openApp('agent')

  await page.getByRole('searchbox').fill('555-0143')

  await expect(page.getByTestId('search-highlight')).toHaveText('555 0143')
  await expect(getConversationRows(page)).toHaveText([/Tomás Barros/])
})

test('a swipe closes a waiting chat and Undo returns it to Waiting', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  await adminApi.patch('/workspace', { data: { assistant_enabled: false } })
  await workspace.receiveText('Where is my order?')
  const page = await openApp('agent')
  await page.getByRole('button', { name: 'Waiting 1' }).click()

  await dragRow(getConversationRow(page), 'left')
  await page.mouse.up()
  await expect(page.getByText('No one is waiting for a reply.')).toBeVisible()
  await page.getByRole('button', { name: 'Undo' }).click()

  await expect(getConversationRow(page)).toContainText('Waiting 1 min')
})

test('an edited contact name appears in the chat that a past conversation opens', async ({
  openApp,
  workspace,
}) => {
  await workspace.receiveText('When are you open?')
  const page = await openApp('agent')
  await getConversationRow(page).click()
  await page.getByRole('link', { name: 'Priya Nair' }).click()

  await page.getByRole('button', { name: 'Edit', exact: true }).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Priya Menon')
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await page.getByRole('button', { name: 'When are you open?, Today' }).click()

  await expect(page.getByRole('link', { name: 'Priya Menon' })).toBeVisible()
  await expect(getBubbles(page, 'customer')).toBeVisible()
})
