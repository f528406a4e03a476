import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { subMinutes } from 'date-fns/subMinutes'

import type { ConversationResponse } from '@/api/generated'
import { enqueueMessage } from '@/features/send-queue/send-queue-store'
import { queryClient } from '@/lib/query/query-client'
import { account, buildConversation, buildPage } from '@/testing/fixtures'
import { receiveEvent, renderApp } from '@/testing/render-app'
import { CONVERSATION_PATH } from '@/testing/render-conversation'
import { createErrorResponse, type RouteHandlers, stubApi } from '@/testing/stub-api'
import { createTestServices } from '@/testing/test-services'

import * as conversationSummary from './conversation-summary'

const priya = buildConversation()
const ben = buildConversation({
  id: 'conversation-ben',
  source: 'web',
  contact: { id: 'contact-ben', name: 'Ben Ashdown', phone: null },
})

async function renderInbox(handlers: RouteHandlers = {}) {
  const requests = stubApi({ 'GET /conversations': () => buildPage([ben, priya]), ...handlers })
  await renderApp('/')
  await screen.findByText('Priya Nair')
  return requests
}

async function readStoredText(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
}

function runRowAction(actionName: string): void {
  fireEvent(screen.getByLabelText(/^Priya Nair,/), 'accessibilityAction', {
    nativeEvent: { actionName },
  })
}

it('shows the empty state', async () => {
  stubApi({ 'GET /conversations': () => buildPage([]) })

  await renderApp('/')

  expect(
    await screen.findByText('No conversations yet — messages will appear here.'),
  ).toBeOnTheScreen()
})

it('shows the admin of an empty workspace which setup steps remain', async () => {
  stubApi({
    'GET /conversations': () => buildPage([]),
    'GET /workspace': () => ({ ...account.workspace, assistant_knowledge: '' }),
    'GET /channels/web': () => ({ allowed_origins: [{ origin: 'https://shop.example.com' }] }),
  })

  await renderApp('/')

  expect(await screen.findByRole('button', { name: 'Connect a channel, Done' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^Teach the assistant, Opening/ })).toBeOnTheScreen()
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

it('marks a row whose queued message failed', async () => {
  await renderInbox({
    [`POST ${CONVERSATION_PATH}/messages`]: () => createErrorResponse(409, 'window_closed'),
  })

  act(() => enqueueMessage(priya.id, { type: 'text', body: 'Hello' }))

  expect(await screen.findByLabelText(/^Priya Nair,.*message not sent/)).toBeOnTheScreen()
})

it('renders one row for a new message', async () => {
  await renderInbox()
  const describeRow = jest.spyOn(conversationSummary, 'describeConversation')

  const conversation = buildConversation({ last_preview: 'Any news?' })
  receiveEvent({ type: 'conversation.updated', conversation })
  await screen.findByText('Any news?')

  expect(describeRow.mock.calls.map(([{ id }]) => id)).toEqual([priya.id])
})

it('shows the cached inbox on a cold start before any request returns', async () => {
  const services = createTestServices()
  stubApi({ 'GET /me': () => account, 'GET /conversations': () => buildPage([priya]) })
  const firstRun = await renderApp('/', { services })
  await waitFor(async () => expect(await readStoredText()).toContain('Priya Nair'))
  firstRun.unmount()
  queryClient.clear()
  globalThis.fetch = () => new Promise(() => undefined)

  await renderApp('/', { account: null, services })

  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen()
})

it('makes one request, for the counts, after a burst of events', async () => {
  await renderInbox()
  const requests = stubApi({
    'GET /inbox/counts': () => ({ unread_conversation_count: 2, awaiting_reply_count: 1 }),
  })

  receiveEvent({ type: 'conversation.updated', conversation: priya })
  receiveEvent({ type: 'conversation.updated', conversation: ben })
  await screen.findByLabelText('Inbox, 2 unread')

  expect(requests.map(({ route }) => route)).toEqual(['GET /inbox/counts'])
})

it('searches once after typing pauses', async () => {
  await renderInbox()
  const requests = stubApi({ 'GET /conversations': () => buildPage([]) })

  fireEvent.changeText(screen.getByLabelText('Search'), 'mu')
  fireEvent.changeText(screen.getByLabelText('Search'), 'mug ')
  await screen.findByText(/No results for “mug”/)

  expect(requests.map(({ query }) => query)).toEqual([{ search_query: 'mug' }])
})

it('continues a search after an empty page', async () => {
  await renderInbox()
  const match = { field: 'message', snippet: { prefix: 'Size ', match: 'XL', suffix: '' } }
  stubApi({
    'GET /conversations': jest
      .fn()
      .mockReturnValueOnce(buildPage([], 'second-page'))
      .mockReturnValueOnce(buildPage([], 'third-page'))
      .mockReturnValueOnce(buildPage([{ ...priya, search_match: match }])),
  })

  fireEvent.changeText(screen.getByLabelText('Search'), 'xl')

  expect(await screen.findByTestId('search-highlight')).toHaveTextContent('XL')
})

it('opens a search result at its message', async () => {
  const snippet = { prefix: 'The ', match: 'lid', suffix: '' }
  const result = { ...priya, search_match: { field: 'message', snippet, message_id: 'message-7' } }
  const requests = await renderInbox({ 'GET /conversations': () => buildPage([result]) })

  fireEvent.press(screen.getByText('Priya Nair'))

  await waitFor(() =>
    expect(requests.map(({ query }) => query.around_message_id)).toContain('message-7'),
  )
})

it('reloads the list on pull to refresh', async () => {
  await renderInbox()
  stubApi({ 'GET /conversations': () => buildPage([{ ...priya, last_preview: 'Any news?' }]) })

  fireEvent(screen.getByTestId('conversation-list'), 'refresh')

  expect(await screen.findByText('Any news?')).toBeOnTheScreen()
})

it('filters the saved chats while offline', async () => {
  await renderInbox()
  act(() => onlineManager.setOnline(false))

  fireEvent.press(screen.getByLabelText('Source filter'))
  fireEvent.press(screen.getByRole('radio', { name: 'Web' }))

  expect(await screen.findByText('Ben Ashdown')).toBeOnTheScreen()
  expect(screen.queryByText('Priya Nair')).toBeNull()
})

it('reports a close that an unseen message prevented', async () => {
  await renderInbox({
    [`PATCH ${CONVERSATION_PATH}`]: () => createErrorResponse(409, 'unseen_customer_message'),
  })

  runRowAction('Close')

  expect(await screen.findByText('Not closed. The customer just wrote again.')).toBeOnTheScreen()
})

it('returns a chat to the colleague who held it on Undo', async () => {
  const assignee = { assignee_member_id: 'member-jonas', assignee_name: 'Jonas Lind' }
  const handleAssign = jest.fn().mockReturnValue(priya)
  await renderInbox({
    [`POST ${CONVERSATION_PATH}/claim`]: jest
      .fn()
      .mockReturnValueOnce(createErrorResponse(409, 'already_claimed', assignee))
      .mockReturnValueOnce(priya),
    [`POST ${CONVERSATION_PATH}/assign`]: handleAssign,
  })

  runRowAction('Claim')
  fireEvent.press(await screen.findByText('Take it anyway'))
  fireEvent.press(await screen.findByText('Undo'))

  await waitFor(() =>
    expect(handleAssign).toHaveBeenCalledWith(
      expect.objectContaining({ body: { member_id: 'member-jonas' } }),
    ),
  )
})
