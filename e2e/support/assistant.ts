import type { Locator, Page } from '@playwright/test'

export function getKnowledgeInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Knowledge' })
}

export async function openAssistantScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: 'Assistant, On' }).click()
  await getKnowledgeInput(page).waitFor()
}
