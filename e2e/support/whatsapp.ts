import type { APIRequestContext, Page } from '@playwright/test'

import { CUSTOMER, type TestWorkspace } from './workspace'

export const ACCESS_TOKEN = 'dev-whatsapp-access-token'
const INVALID_TOKEN_CODE = 190

/** Priya sends the simulator's sample of `kind`, such as a location or an edit of her last text. */
export async function receiveSample(
  simulator: APIRequestContext,
  workspace: TestWorkspace,
  kind: string,
): Promise<void> {
  await simulator.post('/whatsapp/inbound-sample', {
    data: { kind, ...CUSTOMER, phone_number_id: workspace.phoneNumberId },
  })
}

export async function reportRevokedToken(
  simulator: APIRequestContext,
  workspace: TestWorkspace,
): Promise<void> {
  const value = {
    metadata: { phone_number_id: workspace.phoneNumberId },
    errors: [{ code: INVALID_TOKEN_CODE }],
  }
  await simulator.post('/whatsapp/webhook', {
    data: { entry: [{ changes: [{ field: 'messages', value }] }] },
  })
}

export async function submitAccessToken(page: Page, accessToken: string): Promise<void> {
  await page.getByLabel('Access token', { exact: true }).fill(accessToken)
  await page.getByRole('button', { name: 'Connect', exact: true }).click()
}
