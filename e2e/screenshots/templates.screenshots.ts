import { getBubbles, getConversationRow } from '../support/app'
import { test } from '../support/fixtures'
import { captureScreen } from './capture-screen'

test('template picker', async ({ openApp, workspace }) => {
  await workspace.receiveText('Is order 4821 ready?', { ageSeconds: 25 * 3600 })
  const page = await openApp('agent')
  await getConversationRow(page).click()
  await page.getByRole('button', { name: 'Send template' }).click()
  await page.getByText('Order shipped').waitFor()
  await captureScreen(page, 'template-list')

  await page.getByPlaceholder('Search templates').fill('roast')
  await captureScreen(page, 'template-unsupported')
  await page.getByPlaceholder('Search templates').fill('invoice')
  await captureScreen(page, 'template-no-results')

  await page.getByPlaceholder('Search templates').fill('order')
  await page.getByRole('button', { name: 'Order ready, English (UK)' }).click()
  await page.getByLabel('Variable 1').fill('Priya')
  await page.getByLabel('Variable 2').focus()
  await page.getByLabel('Variable 2').blur()
  await captureScreen(page, 'template-empty-variable')

  await page.getByRole('button', { name: 'Previous step' }).click()
  await page.getByRole('button', { name: 'Order shipped' }).click()
  await page.getByLabel('Header variable 1').fill('4821')
  await page.getByLabel('Variable 1', { exact: true }).fill('Priya')
  await page.getByLabel('Variable 2').fill('Friday')
  await page.getByLabel('“Track parcel” link').fill('GB204481')
  await captureScreen(page, 'template-header-and-buttons')

  await page.getByRole('button', { name: 'Send', exact: true }).click()
  await getBubbles(page, 'agent').waitFor()
  await captureScreen(page, 'template-sent')
})

test('new chat', async ({ openApp }) => {
  const page = await openApp('agent')
  await page.route('**/templates', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], next_cursor: null } }),
  )
  await page.getByRole('button', { name: 'New chat' }).click()
  await page.getByLabel('Phone number').fill('07700 900321')
  await page.getByRole('button', { name: 'Choose template' }).click()
  await captureScreen(page, 'new-chat-invalid-phone')

  await page.getByLabel('Phone number').fill('+44 7700 900321')
  await page.getByRole('button', { name: 'Choose template' }).click()
  await page.getByText('No approved templates yet').waitFor()
  await captureScreen(page, 'new-chat-no-templates')
})
