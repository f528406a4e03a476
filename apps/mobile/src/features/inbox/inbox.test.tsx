import { fireEvent, screen } from '@testing-library/react-native'
import { subMinutes } from 'date-fns/subMinutes'

import type { ConversationResponse } from '@/api/generated'
import { buildConversation, buildPage } from '@/testing/fixtures'
import { renderApp } from '@/testing/render-app'
import { stubApi } from '@/testing/stub-api'

it('shows the empty state', async () => {
  stubApi({ 'GET /conversations': () => buildPage([]) })

  await renderApp('/')

  expect(
    await screen.findByText('No conversations yet — messages will appear here.'),
  ).toBeOnTheScreen()
})

it('loads the list on Retry after an error', async () => {
  await renderApp('/')
  const retryButton = await screen.findByRole('button', { name: 'Retry' })
  stubApi({ 'GET /conversations': () => buildPage([buildConversation()]) })

  fireEvent.press(retryButton)

  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen()
})

it.each<[Partial<ConversationResponse>, string]>([
  [{ unread_count: 100 }, '99+'],
  [{ last_message_sender: 'bot', last_preview: 'We open at 8.' }, 'Bot: We open at 8.'],
  [{ last_customer_message_at: subMinutes(new Date(), 22.5 * 60).toISOString() }, '1 h left'],
  [{ has_failed_delivery: true }, 'Not sent'],
])('shows a row with %j as "%s"', async (fields, expectedText) => {
  stubApi({ 'GET /conversations': () => buildPage([buildConversation(fields)]) })

  await renderApp('/')

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})
