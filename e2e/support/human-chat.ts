import type { APIRequestContext, Locator, Page } from '@playwright/test'

import type { TestWorkspace } from './workspace'

const LONG_PRESS_DURATION_MS = 900

/** Creates Priya's chat from `texts`, has the admin take it over, and returns its path. */
export async function createHumanChat(
  { workspace, adminApi }: { workspace: TestWorkspace; adminApi: APIRequestContext },
  texts = ['The lid arrived cracked.'],
  ageSeconds = 0,
): Promise<string> {
  await adminApi.patch('/workspace', { data: { assistant_enabled: false } })
  for (const text of texts) await workspace.receiveText(text, { ageSeconds })
  const { items } = await (await adminApi.get('/conversations')).json()
  const chatPath = `/conversations/${items[0].id}`
  await adminApi.post(`${chatPath}/take-over`)
  return chatPath
}

export async function markChatRead(api: APIRequestContext, chatPath: string): Promise<void> {
  const { last_customer_message_id } = await (await api.get(chatPath)).json()
  await api.post(`${chatPath}/read`, { data: { message_id: last_customer_message_id } })
}

/** Returns the latest 100 stored messages that have `body`. */
export async function listStoredMessages(
  api: APIRequestContext,
  chatPath: string,
  body: string,
): Promise<{ id: string; external_id: string }[]> {
  const { items } = await (await api.get(`${chatPath}/messages?limit=100`)).json()
  return items.filter((message: { body: string }) => message.body === body)
}

export function buildNumberedTexts(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Question ${index + 1}`)
}

export function getMessageText(page: Page, text: string): Locator {
  return page.getByTestId('message-list').getByText(text, { exact: true })
}

export async function longPressMessage(message: Locator): Promise<void> {
  await message.click({ delay: LONG_PRESS_DURATION_MS })
}

export async function swipeMessage(message: Locator): Promise<void> {
  const { mouse } = message.page()
  await message.hover()
  const { x, y, width, height } = await message.evaluate((node) =>
    node.getBoundingClientRect().toJSON(),
  )
  await mouse.down()
  await mouse.move(x + width / 2 + 100, y + height / 2, { steps: 10 })
  await mouse.up()
}

export async function openNoteComposer(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'More actions' }).click()
  await page.getByRole('button', { name: 'Add a note' }).click()
  await page.getByRole('dialog', { name: 'This chat' }).waitFor({ state: 'hidden' })
  return page.getByRole('textbox', { name: 'Private note' })
}
