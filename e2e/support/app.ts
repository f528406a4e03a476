import type { Locator, Page } from '@playwright/test'

import { CUSTOMER } from './workspace'

export function getConversationRow(page: Page, contactName = CUSTOMER.name): Locator {
  return page.getByRole('button', { name: `${contactName},` })
}

export function getBubbles(
  page: Page,
  variant: 'customer' | 'bot' | 'agent' | 'system' | 'note',
): Locator {
  return page.getByTestId(`${variant}-bubble`)
}

export async function takeOverConversation(page: Page, contactName?: string): Promise<void> {
  await getConversationRow(page, contactName).click()
  await page.getByRole('button', { name: 'Take over' }).click()
  await page.getByRole('textbox', { name: 'Message' }).waitFor()
}

export async function sendReply(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text)
  await page.getByRole('button', { name: 'Send', exact: true }).click()
}
