import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildConversation, buildMessage } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { receiveEvent } from '@/testing/render-app'
import { CONVERSATION_PATH, renderConversation } from '@/testing/render-conversation'
import { createErrorResponse } from '@/testing/stub-api'

it('shows the composer after Take over', async () => {
  await renderConversation({
    handlers: {
      [`POST ${CONVERSATION_PATH}/take-over`]: () => buildConversation({ mode: 'human' }),
    },
  })

  await pressButton('Take over')

  expect(await screen.findByPlaceholderText('Reply to Priya')).toBeOnTheScreen()
})

it('names the assignee when Take over is refused', async () => {
  const details = { assignee_member_id: 'member-jonas', assignee_name: 'Jonas Lind' }
  await renderConversation({
    handlers: {
      [`POST ${CONVERSATION_PATH}/take-over`]: () =>
        createErrorResponse(409, 'already_claimed', details),
    },
  })

  await pressButton('Take over')

  expect(await screen.findByText('Already claimed by Jonas Lind')).toBeOnTheScreen()
})

it('sends the last customer message id when closing', async () => {
  const requests = await renderConversation()

  await pressButton('Status: Open')
  fireEvent.press(screen.getByRole('radio', { name: 'Closed' }))

  const body = { status: 'closed', expected_last_customer_message_id: 'message-1' }
  await waitFor(() => expect(requests).toContainEqual(expect.objectContaining({ body })))
})

it('marks the displayed customer message as read', async () => {
  const requests = await renderConversation()

  const expectedRequest = {
    route: `POST ${CONVERSATION_PATH}/read`,
    query: {},
    body: { message_id: 'message-1' },
  }
  await waitFor(() => expect(requests).toContainEqual(expectedRequest))
})

it('reports a message that was read in Bot Mode again in Human Mode', async () => {
  const message = buildMessage()
  const requests = await renderConversation({
    conversation: { mode: 'human', last_read_at: message.created_at },
    messages: [message],
  })

  const route = `POST ${CONVERSATION_PATH}/read`
  await waitFor(() => expect(requests).toContainEqual(expect.objectContaining({ route })))
})

it('advances the delivery indicator on a delivery event', async () => {
  const reply = buildMessage({ sender: 'bot', delivery: 'sent' })
  await renderConversation({ messages: [reply] })
  await screen.findByLabelText('Sent')

  receiveEvent({ type: 'message.delivery', message: { ...reply, delivery: 'read' } })

  expect(await screen.findByLabelText('Read')).toBeOnTheScreen()
})

it('shows the reason for a handoff', async () => {
  const event = buildMessage({
    sender: 'system',
    type: 'event',
    body: 'Assistant unavailable',
    details: { handoff_reason: 'timed_out' },
  })

  await renderConversation({ messages: [event] })

  expect(await screen.findByText(/It took too long to answer/)).toBeOnTheScreen()
})

it('states how many characters exceed the text limit', async () => {
  await renderConversation({ conversation: { mode: 'human' } })

  fireEvent.changeText(await screen.findByLabelText('Message'), 'a'.repeat(4098))

  expect(screen.getByText('Too long to send. Remove 2 characters.')).toBeOnTheScreen()
})
