import {
  type APIRequestContext,
  type BrowserContext,
  type Page,
  test as baseTest,
} from '@playwright/test'

import { API_URL, SIMULATOR_URL } from './environment'
import { type Login, PASSWORD, signInWithEmail, TestWorkspace } from './workspace'

interface Fixtures {
  simulator: APIRequestContext
  workspace: TestWorkspace
  /** Calls the API as the workspace's admin. */
  adminApi: APIRequestContext
  /** Opens the app on a separate device and signs in to the workspace. */
  openApp: (login: Login) => Promise<Page>
}

export const test = baseTest.extend<Fixtures>({
  simulator: async ({ playwright }, provide) => {
    const simulator = await playwright.request.newContext({
      baseURL: SIMULATOR_URL,
      failOnStatusCode: true,
    })
    await provide(simulator)
    await simulator.put('/assistant', { data: { mode: 'knowledge' } })
    await simulator.dispose()
  },

  workspace: async ({ simulator }, provide) => {
    const { phone_number_id, email_domain } = await (await simulator.post('/workspaces')).json()
    await provide(new TestWorkspace(simulator, phone_number_id, email_domain))
  },

  adminApi: async ({ playwright, request, workspace }, provide) => {
    const data = { email: workspace.getEmail('admin'), password: PASSWORD }
    const { token } = await (await request.post(`${API_URL}/auth/login`, { data })).json()
    const adminApi = await playwright.request.newContext({
      baseURL: API_URL,
      extraHTTPHeaders: { Authorization: `Bearer ${token}` },
      failOnStatusCode: true,
    })
    await provide(adminApi)
    await adminApi.dispose()
  },

  openApp: async ({ browser, workspace }, provide) => {
    const contexts: BrowserContext[] = []
    await provide(async (login) => {
      const context = await browser.newContext()
      contexts.push(context)
      const page = await context.newPage()
      await signInWithEmail(page, workspace.getEmail(login))
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})

export { expect } from '@playwright/test'
