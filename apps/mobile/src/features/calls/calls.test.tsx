import { focusManager } from '@tanstack/react-query'
import { act, fireEvent, screen } from '@testing-library/react-native'

import type { CallResponse } from '@/api/generated'
import { account } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { receiveEvent } from '@/testing/render-app'
import { CONVERSATION_PATH, renderConversation } from '@/testing/render-conversation'
import { createErrorResponse } from '@/testing/stub-api'

const START_ROUTE = `POST ${CONVERSATION_PATH}/calls`
const TIMESTAMP = '2027-01-09T10:00:00Z'

function buildCall(overrides: Partial<CallResponse> = {}): CallResponse {
  return {
    id: 'call-1',
    conversation_id: 'conversation-priya',
    member_id: account.member.id,
    state: 'dialing_agent',
    failure: null,
    provider_call_id: 'baton-1',
    started_at: TIMESTAMP,
    connected_at: null,
    ended_at: null,
    duration_s: null,
    ...overrides,
  }
}

function receiveCall(overrides: Partial<CallResponse>): void {
  receiveEvent({ type: 'call.state', call: buildCall(overrides) })
}

async function pressCallButton(handlers = {}): Promise<void> {
  await renderConversation({
    handlers: {
      [START_ROUTE]: () => buildCall(),
      'GET /calls/call-1': () => buildCall(),
      ...handlers,
    },
  })
  await pressButton('Call')
}

async function startCall(handlers = {}): Promise<void> {
  await pressCallButton(handlers)
  await screen.findByRole('button', { name: 'End call', busy: false })
}

it('disables the phone icon for a contact without a number', async () => {
  await renderConversation({
    conversation: { contact: { id: 'contact-hana', name: 'Hana Kim', phone: null } },
  })

  expect(await screen.findByRole('button', { name: 'Call: No number' })).toBeDisabled()
})

it('disables the phone icon when calling is not configured', async () => {
  await renderConversation({
    handlers: { 'GET /me/calling': () => ({ is_configured: false, active_call: null }) },
  })

  expect(await screen.findByRole('button', { name: 'Call: Not set up' })).toBeDisabled()
})

it('shows the callback phone while it rings', async () => {
  await startCall()

  expect(screen.getByText('+44 7700 900456')).toBeOnTheScreen()
})

it.each([
  ['agent_no_answer', 'You did not answer, so Priya was not called.'],
  ['customer_no_answer', 'Priya did not answer.'],
] as const)('names the side that did not answer for %s', async (failure, expectedText) => {
  await startCall()

  receiveCall({ state: 'failed', failure, ended_at: TIMESTAMP })

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('ignores an event for an earlier state', async () => {
  await startCall()

  receiveCall({ state: 'connected', connected_at: TIMESTAMP })
  receiveCall({ state: 'agent_answered' })

  expect(await screen.findByText('On a call with Priya')).toBeOnTheScreen()
})

it('shows the duration after End call', async () => {
  const times = { connected_at: TIMESTAMP, ended_at: TIMESTAMP, duration_s: 125 }
  await startCall({ 'POST /calls/call-1/end': () => buildCall({ state: 'completed', ...times }) })

  fireEvent.press(screen.getByRole('button', { name: 'End call' }))

  expect(await screen.findByRole('timer')).toHaveTextContent('2:05')
})

it('refetches the state on return to the foreground', async () => {
  const getCall = jest.fn(() => buildCall({ state: 'agent_answered' }))
  await startCall({ 'GET /calls/call-1': getCall })
  await screen.findByText('Stay on the line')
  act(() => focusManager.setFocused(false))
  getCall.mockReturnValue(buildCall({ state: 'dialing_customer' }))

  act(() => focusManager.setFocused(true))

  expect(await screen.findByText('Calling Priya…')).toBeOnTheScreen()
})

it('returns to the active call instead of placing another', async () => {
  const call = buildCall({ state: 'connected', connected_at: TIMESTAMP })
  await renderConversation({
    handlers: {
      'GET /me/calling': () => ({ is_configured: true, active_call: call }),
      'GET /calls/call-1': () => call,
    },
  })

  await pressButton('Call: On a call')

  expect(await screen.findByText('On a call with Priya')).toBeOnTheScreen()
})

it('places the call after the missing callback phone is saved', async () => {
  await pressCallButton({
    [START_ROUTE]: jest
      .fn()
      .mockReturnValueOnce(createErrorResponse(409, 'callback_phone_missing'))
      .mockReturnValue(buildCall()),
    'PATCH /me': () => account.member,
  })

  fireEvent.changeText(await screen.findByLabelText('Callback phone'), '+44 7700 900456')
  fireEvent.press(screen.getByRole('button', { name: 'Save and call' }))

  expect(await screen.findByRole('button', { name: 'End call', busy: false })).toBeOnTheScreen()
})

it.each([
  ['calling_unavailable', 'Try again'],
  ['call_in_progress', 'Open that chat'],
])('answers a call refused with %s by offering %s', async (code, expectedAction) => {
  await pressCallButton({ [START_ROUTE]: () => createErrorResponse(409, code) })

  expect(await screen.findByRole('button', { name: expectedAction })).toBeOnTheScreen()
})
