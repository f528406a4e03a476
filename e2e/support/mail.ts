import { type APIRequestContext, expect, type Page } from '@playwright/test'

/** Waits for a mail to `email` and returns the link in it. */
export async function waitForMailedLink(
  simulator: APIRequestContext,
  email: string,
): Promise<string> {
  async function findLink(): Promise<string> {
    const mail: { to: string; body: string }[] = await (await simulator.get('/mail')).json()
    return mail.findLast(({ to }) => to === email)?.body.match(/http\S+/)?.[0] ?? ''
  }
  await expect.poll(findLink).not.toBe('')
  return findLink()
}

export async function submitLinkPassword(page: Page, password: string): Promise<void> {
  await page.getByLabel(/^(New password|Password)$/).fill(password)
  await page.getByLabel('Repeat password').fill(password)
  await page.getByRole('button').click()
}
