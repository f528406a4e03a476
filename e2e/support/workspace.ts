import { type APIRequestContext, expect, type Page } from '@playwright/test'

export type Login = 'admin' | 'agent' | 'agent2'

export const PASSWORD = 'baton-dev-password'
export const CUSTOMER = { name: 'Priya Nair', phone: '+447700900123' }

interface CustomerOptions {
  name?: string
  phone?: string
  ageSeconds?: number
}

export async function signInWithEmail(
  page: Page,
  email: string,
  password = PASSWORD,
): Promise<void> {
  await page.goto('/')
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible()
}

/** A workspace that only one test uses: Maya Okafor (admin), Jonas Lind and Sofia Rossi. */
export class TestWorkspace {
  constructor(
    private readonly simulator: APIRequestContext,
    readonly phoneNumberId: string,
    private readonly emailDomain: string,
  ) {}

  getEmail(login: string): string {
    return `${login}@${this.emailDomain}`
  }

  async receiveText(
    text: string,
    { name = CUSTOMER.name, phone = CUSTOMER.phone, ageSeconds = 0 }: CustomerOptions = {},
  ): Promise<void> {
    await this.simulator.post('/whatsapp/inbound', {
      data: { text, name, phone, age_seconds: ageSeconds, phone_number_id: this.phoneNumberId },
    })
  }

  async listOutboundMessages(): Promise<Record<string, unknown>[]> {
    const params = { phone_number_id: this.phoneNumberId }
    return (await this.simulator.get('/whatsapp/outbound-messages', { params })).json()
  }
}
