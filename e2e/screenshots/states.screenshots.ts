import type { Page, Route } from '@playwright/test'

import { API_URL } from '../support/environment'
import { test } from '../support/fixtures'
import { signInWithEmail } from '../support/workspace'
import { captureScreen } from './capture-screen'

const PLACEHOLDER_ID = '00000000-0000-4000-8000-000000000000'

const SCREEN_PATHS = {
  inbox: '/',
  conversation: `/conversations/${PLACEHOLDER_ID}`,
  contact: `/contacts/${PLACEHOLDER_ID}`,
  assistant: '/settings/assistant',
  channels: '/settings/channels',
  reports: '/settings/reports',
}

/** Intercepts every API request except those that sign-in needs. */
async function interceptQueries(page: Page, handleRoute: (route: Route) => unknown): Promise<void> {
  await page.route(
    ({ origin, pathname }) => origin === API_URL && !/^\/(auth|me)\b/.test(pathname),
    handleRoute,
  )
}

test('skeletons', async ({ page, workspace }) => {
  await interceptQueries(page, () => {})
  await signInWithEmail(page, workspace.getEmail('admin'))
  for (const [name, path] of Object.entries(SCREEN_PATHS)) {
    await page.goto(path)
    await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor()
    await captureScreen(page, `${name}-loading`)
  }
})

test('load errors', async ({ page, workspace }) => {
  await interceptQueries(page, (route) => route.abort())
  await signInWithEmail(page, workspace.getEmail('admin'))
  for (const name of ['inbox', 'conversation', 'assistant', 'channels'] as const) {
    await page.goto(SCREEN_PATHS[name])
    await page.getByRole('button', { name: 'Retry' }).last().waitFor()
    await captureScreen(page, `${name}-load-error`)
  }
})

test('offline settings', async ({ openApp }) => {
  const page = await openApp('admin')
  await page.context().setOffline(true)
  await page.getByRole('tab', { name: 'Settings' }).click()
  await captureScreen(page, 'settings-offline')

  await page.getByRole('button', { name: 'Automations' }).click()
  await captureScreen(page, 'automations-offline')
})

test('failed save', async ({ openApp }) => {
  const page = await openApp('agent')
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: /Jonas Lind/ }).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Jonas Lindqvist')
  await page.route(`${API_URL}/me`, (route) => route.abort())
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await page.getByText('Check your connection').waitFor()
  await captureScreen(page, 'form-save-error')

  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await captureScreen(page, 'form-discard-changes')
})

test('render error', async ({ openApp }) => {
  const page = await openApp('admin')
  await page.route(`${API_URL}/automations`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  )
  await page.goto('/settings/automations')
  await page.getByRole('button', { name: 'Reload Baton' }).waitFor()
  await captureScreen(page, 'recovery')
})
