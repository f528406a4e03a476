import { getBubbles, getConversationRow, sendReply } from './support/app'
import { getKnowledgeInput, openAssistantScreen } from './support/assistant'
import { expect, test } from './support/fixtures'

test('an unanswered question is answered after it is added to the knowledge', async ({
  openApp,
  workspace,
}) => {
  const page = await openApp('admin')
  await workspace.receiveText('Do you sell gift cards?')
  await getConversationRow(page).click()
  await sendReply(page, 'Yes Priya, from £10.')
  await getBubbles(page, 'agent').getByRole('img', { name: 'Read' }).waitFor()
  await page.getByRole('button', { name: 'Back' }).click()

  await openAssistantScreen(page)
  await page.getByRole('button', { name: 'Add answer: Do you sell gift cards?' }).click()
  const answerInput = page.getByRole('textbox', { name: 'Answer' })
  await expect(answerInput).toHaveValue('Yes Priya, from £10.')
  await answerInput.fill('Yes, from £10.')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByText('Nothing to answer')).toBeVisible()

  await workspace.receiveText('hi, do you have a gift card', { phone: '+447700900200' })
  await expect
    .poll(async () => (await workspace.listOutboundMessages()).at(-1))
    .toMatchObject({ text: { body: 'Yes, from £10.' } })
})

test('two admins’ edits to the knowledge are combined', async ({ openApp, adminApi }) => {
  const page = await openApp('admin')
  await openAssistantScreen(page)
  await getKnowledgeInput(page).fill('Dogs are welcome.')
  await adminApi.patch('/workspace', { data: { assistant_knowledge: 'Parking is free.' } })

  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByRole('button', { name: 'Combine and review' }).click()
  await page.getByRole('button', { name: 'Save' }).click()

  await expect
    .poll(async () => (await adminApi.get('/workspace')).json())
    .toMatchObject({ assistant_knowledge: 'Dogs are welcome.\n\nParking is free.' })
})

test('leaving with unsaved knowledge asks first', async ({ openApp }) => {
  const page = await openApp('admin')
  await openAssistantScreen(page)
  await getKnowledgeInput(page).fill('Dogs are welcome.')

  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Keep editing' }).click()

  await expect(getKnowledgeInput(page)).toHaveValue('Dogs are welcome.')
})
