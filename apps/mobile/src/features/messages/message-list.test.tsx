import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { router } from 'expo-router'
import { Linking } from 'react-native'

import { buildConversation, buildMessage, buildPage } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { receiveEvent, renderApp } from '@/testing/render-app'
import { CONVERSATION_PATH, renderConversation } from '@/testing/render-conversation'
import { createErrorResponse, stubApi } from '@/testing/stub-api'

import { listCachedMessages } from './message-cache'
import * as senderLabels from './sender-labels'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))

const HISTORY_ROUTE = `GET ${CONVERSATION_PATH}/messages`
const latestMessage = buildMessage({ body: 'Latest', created_at: '2026-06-01T12:00:00Z' })
const oldMessage = buildMessage({ id: 'old', body: 'Old', created_at: '2025-06-01T12:00:00Z' })

function renderTwoPages(getOlderPage: () => unknown) {
  return renderConversation({
    conversation: { last_read_at: latestMessage.created_at },
    handlers: {
      [HISTORY_ROUTE]: ({ query }) =>
        query.cursor ? getOlderPage() : buildPage([latestMessage], 'older'),
    },
  })
}

/** The history between `oldMessage` and the latest page never loads. */
async function renderWithGap(path: string, latestMessages = [latestMessage]) {
  const requests = stubApi({
    [`GET ${CONVERSATION_PATH}`]: () => buildConversation(),
    [HISTORY_ROUTE]: ({ query }) => {
      if (query.newer_cursor) return createErrorResponse(422, 'invalid_request')
      if (!query.around_message_id) return buildPage(latestMessages)
      if (query.around_message_id !== oldMessage.id) return createErrorResponse(404, 'not_found')
      return { ...buildPage([oldMessage]), newer_cursor: 'newer' }
    },
  })
  await renderApp(path)
  return requests
}

describe('a bubble', () => {
  it('names its sender for screen readers', async () => {
    await renderConversation()

    expect(await screen.findByLabelText(/^From Priya Nair at/)).toBeOnTheScreen()
  })

  it('aligns right-to-left text to the right', async () => {
    await renderConversation({ messages: [buildMessage({ body: '4821 مرحبا' })] })

    expect(await screen.findByText('4821 مرحبا')).toHaveStyle({ textAlign: 'right' })
  })

  it('opens a tapped link', async () => {
    await renderConversation({ messages: [buildMessage({ body: 'See example.com/lid' })] })

    fireEvent.press(await screen.findByRole('link', { name: 'example.com/lid' }))

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/lid')
  })

  it('copies its text from its menu', async () => {
    await renderConversation()

    fireEvent(await screen.findByLabelText(/^From Priya/), 'accessibilityAction')
    fireEvent.press(screen.getByRole('button', { name: /^Copy text/ }))

    expect(setStringAsync).toHaveBeenCalledWith('The lid arrived cracked.')
  })

  it('says that an unknown quoted message is unavailable', async () => {
    await renderConversation({ messages: [buildMessage({ is_quote_unavailable: true })] })

    expect(await screen.findByText('The quoted message is unavailable')).toBeOnTheScreen()
  })

  it('does not render again while the member types', async () => {
    const getSenderLabel = jest.spyOn(senderLabels, 'getSenderLabel')
    await renderConversation({ conversation: { mode: 'human' }, messages: [oldMessage] })
    await waitFor(() => expect(getSenderLabel).toHaveBeenCalled())
    const renderCount = getSenderLabel.mock.calls.length

    fireEvent.changeText(screen.getByLabelText('Message'), 'Sorry about that')

    expect(getSenderLabel).toHaveBeenCalledTimes(renderCount)
  })
})

describe('the unread divider', () => {
  it('stays after the read mark has moved', async () => {
    await renderConversation({ messages: [latestMessage, oldMessage] })
    await screen.findByText('Latest')

    const conversation = buildConversation({
      last_read_at: latestMessage.created_at,
      mode: 'human',
    })
    receiveEvent({ type: 'conversation.updated', conversation })
    await screen.findByLabelText('Message')

    expect(screen.getByText('Unread messages')).toBeOnTheScreen()
  })

  it('is removed by a reply', async () => {
    await renderConversation({ conversation: { mode: 'human' } })
    await screen.findByText('Unread messages')

    fireEvent.changeText(screen.getByLabelText('Message'), 'Sorry about that')
    fireEvent.press(screen.getByRole('button', { name: 'Send' }))

    expect(screen.queryByText('Unread messages')).toBeNull()
  })

  it('is not added for a message that arrives in an open chat', async () => {
    await renderConversation({ messages: [oldMessage] })
    await screen.findByText('Old')

    receiveEvent({ type: 'message.new', message: latestMessage })
    await screen.findByText('Latest')

    expect(screen.queryByText('Unread messages')).toBeNull()
  })
})

it('sends the read mark of a chat that was read offline and closed', async () => {
  const handleRead = jest.fn().mockReturnValue(buildConversation())
  await renderConversation({
    messages: [oldMessage],
    handlers: { [`POST ${CONVERSATION_PATH}/read`]: handleRead },
  })
  await screen.findByText('Old')
  act(() => onlineManager.setOnline(false))
  receiveEvent({ type: 'message.new', message: latestMessage })
  await screen.findByText('Latest')
  act(() => router.replace('/'))

  act(() => onlineManager.setOnline(true))

  await waitFor(() =>
    expect(handleRead).toHaveBeenCalledWith(
      expect.objectContaining({ body: { message_id: latestMessage.id } }),
    ),
  )
})

describe('older pages', () => {
  it('load on Retry after a failure', async () => {
    await renderTwoPages(
      jest
        .fn()
        .mockReturnValueOnce(createErrorResponse(422, 'invalid_request'))
        .mockReturnValue(buildPage([oldMessage])),
    )

    await pressButton('Retry')

    await waitFor(() => expect(listCachedMessages('conversation-priya')).toHaveLength(2))
  })

  it('are discarded when the chat closes', async () => {
    await renderTwoPages(() => buildPage([oldMessage]))
    await waitFor(() => expect(listCachedMessages('conversation-priya')).toHaveLength(2))

    act(() => router.replace('/'))

    await waitFor(() => expect(listCachedMessages('conversation-priya')).toEqual([latestMessage]))
  })
})

describe('a linked message', () => {
  it('is highlighted', async () => {
    await renderWithGap(`${CONVERSATION_PATH}?messageId=old`)

    expect(await screen.findByTestId('message-highlight')).toBeOnTheScreen()
  })

  it('leaves the latest message unread', async () => {
    const requests = await renderWithGap(`${CONVERSATION_PATH}?messageId=old`)

    await screen.findByRole('button', { name: 'Jump to latest' })

    expect(requests.map(({ route }) => route)).not.toContain(`POST ${CONVERSATION_PATH}/read`)
  })

  it('is replaced by the latest messages on Jump to latest', async () => {
    await renderWithGap(`${CONVERSATION_PATH}?messageId=old`)

    await pressButton('Jump to latest')

    expect(await screen.findByText('Latest')).toBeOnTheScreen()
  })

  it('is replaced by the latest messages when it does not exist', async () => {
    await renderWithGap(`${CONVERSATION_PATH}?messageId=unknown`)

    expect(await screen.findByText('Latest')).toBeOnTheScreen()
  })

  it('opens from a quote', async () => {
    await renderWithGap(CONVERSATION_PATH, [{ ...latestMessage, quoted_message: oldMessage }])

    fireEvent.press(await screen.findByText('Old'))

    expect(await screen.findByTestId('message-highlight')).toBeOnTheScreen()
  })
})
