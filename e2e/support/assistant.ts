import type { Locator, Page } from '@playwright/test'

/** With this knowledge, dev/server/fake_assistant.py fails every request. */
export const FAILING_KNOWLEDGE = 'Simulate an assistant error.'

export function getKnowledgeInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Knowledge' })
}

export async function openAssistantScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: 'Assistant, On' }).click()
  await getKnowledgeInput(page).waitFor()
}
