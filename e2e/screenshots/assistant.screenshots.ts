import { takeOverConversation } from '../support/app'
import { getKnowledgeInput, openAssistantScreen } from '../support/assistant'
import { test } from '../support/fixtures'
import { captureScreen } from './capture-screen'

test('assistant and its unanswered questions', async ({ openApp, workspace }) => {
  await workspace.receiveText('Do you sell gift cards?')
  await workspace.receiveText('Do you sell gift cards?', { phone: '+447700900200' })
  await workspace.receiveText('Can I pause my subscription while I am away for the summer?', {
    phone: '+447700900201',
  })
  const page = await openApp('admin')
  await openAssistantScreen(page)
  await page.getByLabel('Question to try').fill('open on saturday?')
  await page.getByRole('button', { name: 'Ask', exact: true }).click()
  await page.getByText('Asked 2 times').waitFor()
  await captureScreen(page, 'assistant')

  await page.getByRole('button', { name: 'Add answer: Do you sell' }).click()
  await page.getByRole('textbox', { name: 'Answer' }).fill('Yes, from £10, in the shop and online.')
  await captureScreen(page, 'assistant-add-answer')

  await page.getByRole('radio', { name: 'Existing answer' }).click()
  await page.getByRole('radio', { name: 'Do you deliver abroad?' }).click()
  await captureScreen(page, 'assistant-existing-answer')

  await page.getByRole('button', { name: 'Dismiss question' }).click()
  await captureScreen(page, 'assistant-dismiss-question')
})

test('assistant editor states', async ({ openApp, adminApi }) => {
  const page = await openApp('admin')
  await openAssistantScreen(page)
  await page.getByRole('switch', { name: 'Answer customers' }).click()
  await getKnowledgeInput(page).fill('')
  await captureScreen(page, 'assistant-empty')

  await adminApi.patch('/workspace', { data: { assistant_knowledge: 'Parking is free.' } })
  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByText('The knowledge has changed').waitFor()
  await captureScreen(page, 'assistant-conflict')

  await page.getByRole('button', { name: 'Keep editing' }).click()
  await page.getByLabel('Question to try').fill('Do you sell tea?')
  await page.getByRole('button', { name: 'Ask', exact: true }).click()
  await page.getByText('would pass this chat').waitFor()
  await getKnowledgeInput(page).fill('Parking is free. '.repeat(1200))
  await page.context().setOffline(true)
  await captureScreen(page, 'assistant-too-long-offline')
})

test('assistant draft', async ({ openApp, workspace }) => {
  await workspace.receiveText('When are you open?')
  const page = await openApp('agent')
  await takeOverConversation(page)
  await page.getByRole('button', { name: 'Draft with assistant' }).click()
  await captureScreen(page, 'assistant-draft')

  await page.getByRole('button', { name: 'Draft with assistant' }).click()
  await page.getByText('Assistant’s draft').waitFor()
  await captureScreen(page, 'assistant-draft-over-text')
})
