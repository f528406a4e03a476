import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { useSendQueueStore } from '@/features/send-queue/send-queue-store'
import { openConversation } from '@/lib/navigation'
import { account, buildConversation, buildMessage, buildPage } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { receiveEvent } from '@/testing/render-app'
import {
  CONVERSATION_PATH,
  type ConversationOptions,
  renderConversation,
} from '@/testing/render-conversation'

const jonas = { ...account.member, id: 'member-jonas', display_name: 'Jonas Lind' }
const greeting = { id: 'reply-1', shortcut: 'hello', body: 'Hi {name}, how can I help?' }
const typingEvent = {
  type: 'member.typing',
  conversation_id: 'conversation-priya',
  member_id: jonas.id,
  member_name: jonas.display_name,
} as const

async function renderComposer(options: ConversationOptions = {}) {
  const requests = await renderConversation({
    conversation: { mode: 'human' },
    handlers: {
      'GET /members': () => buildPage([account.member, jonas]),
      'GET /saved-replies': () => buildPage([greeting]),
    },
    ...options,
  })
  await screen.findByLabelText(/^From /)
  return requests
}

async function writeNote(text: string) {
  await pressButton('More actions')
  await pressButton(/^Add a note/)
  fireEvent.changeText(await screen.findByLabelText('Private note'), text)
}

function getQueuedRequest() {
  return useSendQueueStore.getState().entries[0]?.request
}

it('restores a draft when its chat opens again', async () => {
  await renderComposer()
  fireEvent.changeText(screen.getByLabelText('Message'), 'Sorry about')

  act(() => router.replace('/'))
  act(() => openConversation('conversation-priya'))

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Sorry about')
})

describe('a note', () => {
  it.each([
    ['Bot Mode', { mode: 'bot' as const }],
    ['an expired chat', { last_customer_message_at: '2026-01-01T00:00:00Z' }],
  ])('can be added in %s', async (_name, conversation) => {
    await renderComposer({ conversation })

    await writeNote('Lids are in stock')
    await pressButton('Add note')

    expect(getQueuedRequest()).toMatchObject({ type: 'note', body: 'Lids are in stock' })
  })

  it('mentions a suggested teammate', async () => {
    await renderComposer()

    await writeNote('Ask @li')
    await pressButton(/^Jonas Lind/)
    await pressButton('Add note')

    expect(getQueuedRequest()).toMatchObject({
      body: 'Ask @Jonas Lind',
      mentioned_member_ids: [jonas.id],
    })
  })

  it('does not become the reply draft', async () => {
    await renderComposer()

    await writeNote('Lids are in stock')
    await pressButton('Close note')

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
  })

  it('stays open when the mode changes', async () => {
    await renderComposer({ conversation: { mode: 'bot' } })
    await writeNote('Lids are in stock')

    const conversation = buildConversation({ mode: 'human', status: 'in_progress' })
    receiveEvent({ type: 'conversation.updated', conversation })
    await screen.findByRole('button', { name: 'Status: In-progress' })

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Lids are in stock')
  })

  it('cannot be quoted', async () => {
    await renderComposer({ messages: [buildMessage({ sender: 'agent', type: 'note' })] })

    fireEvent(screen.getByLabelText(/^From /), 'accessibilityAction')
    await screen.findByRole('button', { name: /^Copy text/ })

    expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull()
  })
})

describe('a quote', () => {
  beforeEach(async () => {
    await renderComposer()
    fireEvent(screen.getByLabelText(/^From /), 'accessibilityAction')
    await pressButton('Reply')
    fireEvent.changeText(screen.getByLabelText('Message'), 'Sorry')
  })

  it('is sent with the reply', async () => {
    await pressButton('Send')

    expect(getQueuedRequest()).toMatchObject({ quoted_message_id: 'message-1' })
  })

  it('can be removed', async () => {
    await pressButton('Remove quote')
    await pressButton('Send')

    expect(getQueuedRequest()).toMatchObject({ quoted_message_id: undefined })
  })
})

describe('typing', () => {
  it('is reported once for consecutive keystrokes', async () => {
    const requests = await renderComposer()
    const listReports = () => requests.filter(({ route }) => route.endsWith('/typing'))

    fireEvent.changeText(screen.getByLabelText('Message'), 'S')
    fireEvent.changeText(screen.getByLabelText('Message'), 'So')

    await waitFor(() =>
      expect(listReports()).toMatchObject([{ route: `POST ${CONVERSATION_PATH}/typing` }]),
    )
  })

  it('is shown until the colleague sends a message', async () => {
    await renderComposer()
    receiveEvent(typingEvent)
    await screen.findByText('Jonas is typing')

    const message = buildMessage({ id: 'message-2', sender: 'agent', member_id: jonas.id })
    receiveEvent({ type: 'message.new', message })

    expect(screen.queryByText('Jonas is typing')).toBeNull()
  })

  it('is not shown for another chat', async () => {
    await renderComposer()

    receiveEvent({ ...typingEvent, conversation_id: 'conversation-omar' })

    expect(screen.queryByText('Jonas is typing')).toBeNull()
  })
})

describe('a saved reply', () => {
  it('is inserted with the customer’s name while offline', async () => {
    await renderComposer()
    act(() => onlineManager.setOnline(false))

    fireEvent.changeText(screen.getByLabelText('Message'), '/he')
    await pressButton(/^\/hello/)

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi Priya, how can I help?')
  })

  it('is not suggested for a slash inside a word', async () => {
    await renderComposer()

    fireEvent.changeText(screen.getByLabelText('Message'), 'example.com/he')

    expect(screen.queryByText('/hello')).toBeNull()
  })
})
