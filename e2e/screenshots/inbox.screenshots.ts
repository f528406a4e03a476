import { getConversationRow } from '../support/app'
import { test } from '../support/fixtures'
import { buildNumberedTexts } from '../support/human-chat'
import { dragRow, selectFilter } from '../support/inbox'
import { signInWithEmail } from '../support/workspace'
import { captureScreen } from './capture-screen'

test('inbox', async ({ page, context }) => {
  await signInWithEmail(page, 'admin@example.com')
  await getConversationRow(page).waitFor()
  await captureScreen(page, 'inbox')

  await page.getByRole('button', { name: /^Waiting/ }).click()
  await captureScreen(page, 'inbox-waiting')
  await selectFilter(page, 'Status', 'Closed')
  await captureScreen(page, 'inbox-no-filter-results')
  await page.getByRole('button', { name: 'Status filter' }).click()
  await captureScreen(page, 'inbox-filter-menu')
  await page.getByRole('radio', { name: 'All' }).click()
  await page.getByRole('button', { name: 'Clear filters' }).click()

  await page.getByRole('searchbox').fill('deliver')
  await page.getByTestId('search-highlight').first().waitFor()
  await captureScreen(page, 'inbox-search')
  await page.getByRole('searchbox').fill('espresso machine')
  await page.getByText('No results').waitFor()
  await captureScreen(page, 'inbox-no-search-results')

  await context.setOffline(true)
  await captureScreen(page, 'inbox-offline')
  await dragRow(getConversationRow(page), 'right')
  await captureScreen(page, 'inbox-swipe')
})

test('empty inbox', async ({ page }) => {
  await signInWithEmail(page, 'empty@example.com')
  await page.getByRole('button', { name: /^Teach the assistant/ }).waitFor()
  await captureScreen(page, 'inbox-empty')
})

test('assign', async ({ page }) => {
  await signInWithEmail(page, 'agent@example.com')
  await page.getByRole('searchbox').fill('Hana Kim')
  await page.getByTestId('search-highlight').click()
  await page.getByRole('button', { name: /^Assign/ }).click()
  await captureScreen(page, 'assign-restricted')

  await page.goto('/')
  await page.getByRole('searchbox').fill('Omar Aziz')
  await page.getByTestId('search-highlight').click()
  await page.getByRole('button', { name: /^Assign/ }).click()
  await captureScreen(page, 'assign')
})

test('contact', async ({ page }) => {
  await signInWithEmail(page, 'agent@example.com')
  await page.getByRole('searchbox').fill('Hana Kim')
  await page.getByTestId('search-highlight').click()
  await page.getByRole('link', { name: 'Hana Kim' }).click()
  await captureScreen(page, 'contact')

  await page.getByRole('button', { name: 'Edit', exact: true }).click()
  await page.getByRole('textbox', { name: 'Phone' }).fill('+44 77')
  await page.getByRole('textbox', { name: 'Notes' }).fill('Prefers a call before noon.')
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await captureScreen(page, 'contact-edit-error')
})

test('a long name and a count over 99', async ({ openApp, workspace, adminApi }) => {
  const name = 'Alexandra Konstantinopoulou-Featherstonehaugh (Harbourside Wholesale) ☕'
  await adminApi.patch('/workspace', { data: { assistant_enabled: false } })
  for (const text of buildNumberedTexts(100)) await workspace.receiveText(text, { name })
  const page = await openApp('admin')
  await page.getByText('99+').waitFor()
  await captureScreen(page, 'inbox-long-name')

  await getConversationRow(page, name).click()
  await page.getByRole('button', { name: /^Assign/ }).click()
  await captureScreen(page, 'assign-unassigned')

  await page.goBack()
  await page.getByRole('link', { name }).click()
  await captureScreen(page, 'contact-long-name')
})
