import { randomUUID } from 'node:crypto'

import type { Locator, Page } from '@playwright/test'

import { SIMULATOR_URL } from './environment'
import { test as appTest } from './fixtures'

interface WidgetFixtures {
  /** The sample shop, on the simulator's origin, with the widget of the test's workspace. */
  shopUrl: string
  /** Sends the admin's message to the latest conversation, through the API. */
  sendAgentMessage: (fields: Record<string, unknown>) => Promise<void>
}

export const test = appTest.extend<WidgetFixtures>({
  shopUrl: async ({ adminApi }, provide) => {
    const { id } = await (await adminApi.get('/workspace')).json()
    await provide(`${SIMULATOR_URL}/shop?workspace_id=${id}`)
  },

  sendAgentMessage: async ({ adminApi }, provide) => {
    await provide(async (fields) => {
      const { items } = await (await adminApi.get('/conversations')).json()
      const data = { id: randomUUID(), type: 'text', ...fields }
      await adminApi.post(`/conversations/${items[0].id}/messages`, { data })
    })
  },
})

export function getLauncher(page: Page): Locator {
  return page.getByRole('button', { name: /^Chat/ })
}

export function getStoredMessages(page: Page): Locator {
  return page.getByRole('log').getByRole('article')
}

/** Returns the position, size and every computed property of each element of the panel. */
export function listComputedStyles(page: Page): Promise<object[]> {
  return page.getByRole('dialog').evaluate(async (panel) => {
    await document.fonts.ready
    return [panel, ...panel.querySelectorAll('*')].map((element) => {
      const style = getComputedStyle(element)
      const properties = [...style].map((name) => [name, style.getPropertyValue(name)])
      return { ...element.getBoundingClientRect().toJSON(), ...Object.fromEntries(properties) }
    })
  })
}

export async function openWidget(page: Page, shopUrl: string): Promise<void> {
  await page.goto(shopUrl)
  await getLauncher(page).click()
}

export async function submitVisitorText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text)
  await page.keyboard.press('Enter')
}

/** Returns when the server has stored the message. */
export async function sendVisitorText(page: Page, text: string): Promise<void> {
  await submitVisitorText(page, text)
  await getStoredMessages(page).getByText(text, { exact: true }).waitFor()
}

export async function attachVisitorFile(
  page: Page,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Attach a file' }).click()
  await (await fileChooser).setFiles(file)
}
