import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { buildConversation } from '@/testing/fixtures'
import { CONVERSATION_PATH, renderConversation } from '@/testing/render-conversation'

import { openSnoozeSheet } from './snooze-navigation'

/** Returns a function that completes the request. */
async function requestSnooze() {
  let sendResponse = () => {}
  const response = new Promise((resolve) => {
    sendResponse = () => resolve(buildConversation({ snoozed_until: '2100-01-01T09:00:00Z' }))
  })
  await renderConversation({ handlers: { [`POST ${CONVERSATION_PATH}/snooze`]: () => response } })
  await screen.findByRole('button', { name: 'More actions' })
  act(() => openSnoozeSheet('conversation-priya'))
  await userEvent.press(await screen.findByRole('button', { name: /^In 1 hour/ }))
  return sendResponse
}

it('closes the sheet when the snooze is saved', async () => {
  const sendResponse = await requestSnooze()

  sendResponse()

  await waitFor(() => expect(screen.queryByText('Snooze this chat')).toBeNull())
})

it('keeps the chat open when the response arrives after the sheet was dismissed', async () => {
  const sendResponse = await requestSnooze()
  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }))

  sendResponse()

  expect(await screen.findByRole('button', { name: /^Snoozed until/ })).toBeOnTheScreen()
})
