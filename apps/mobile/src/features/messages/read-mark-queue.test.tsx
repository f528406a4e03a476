import { onlineManager } from '@tanstack/react-query'
import { act, screen, waitFor } from '@testing-library/react-native'

import { getConversationQuery } from '@/features/conversation/conversation-cache'
import { queryClient } from '@/lib/query/query-client'
import { buildConversation, buildMessage } from '@/testing/fixtures'
import { receiveEvent, renderApp } from '@/testing/render-app'
import { CONVERSATION_PATH, renderConversation } from '@/testing/render-conversation'
import { stubApi } from '@/testing/stub-api'

const READ_ROUTE = `POST ${CONVERSATION_PATH}/read`
const readMessage = buildMessage({ id: 'read', body: 'Old', created_at: '2025-06-01T12:00:00Z' })
const unreadMessage = buildMessage({ body: 'Latest', created_at: '2026-06-01T12:00:00Z' })
const conversation = buildConversation({
  unread_count: 1,
  last_read_at: readMessage.created_at,
  last_customer_message_id: unreadMessage.id,
})

function getCachedUnreadCount(): number | undefined {
  return queryClient.getQueryData(getConversationQuery(conversation.id).queryKey)?.unread_count
}

async function readMessageOffline(): Promise<void> {
  await renderConversation({ conversation, messages: [readMessage] })
  await screen.findByText('Old')
  act(() => onlineManager.setOnline(false))
  receiveEvent({ type: 'message.new', message: unreadMessage })
  await waitFor(() => expect(queryClient.isMutating()).toBe(1))
}

/** A restart keeps the persisted stores and loses every paused mutation. */
async function restartOnline() {
  screen.unmount()
  queryClient.clear()
  onlineManager.setOnline(true)
  const requests = stubApi({ [READ_ROUTE]: () => conversation })
  await renderApp('/')
  await waitFor(() => expect(requests.map(({ route }) => route)).toContain('GET /conversations'))
  await waitFor(() => expect(queryClient.isMutating()).toBe(0))
  return requests.filter(({ route }) => route === READ_ROUTE)
}

it('clears the unread count of a chat that is read offline', async () => {
  await readMessageOffline()

  expect(getCachedUnreadCount()).toBe(0)
})

it('sends an offline read mark after a restart', async () => {
  await readMessageOffline()

  expect(await restartOnline()).toMatchObject([{ body: { message_id: unreadMessage.id } }])
})

it('does not repeat a confirmed read mark after a restart', async () => {
  await readMessageOffline()
  await restartOnline()

  expect(await restartOnline()).toEqual([])
})
