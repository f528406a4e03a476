import { fireEvent, screen } from '@testing-library/react-native'
import { openURL } from 'expo-linking'

import type { MessageResponse } from '@/api/generated'
import { buildMessage } from '@/testing/fixtures'
import { receiveEvent } from '@/testing/render-app'
import { renderConversation } from '@/testing/render-conversation'

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}))

const TUBES = { product_id: 'TUBE-700C', quantity: 2, unit_price: 6.5, currency: 'GBP' }
const PUMP = { product_id: 'PUMP-MINI', quantity: 1, unit_price: 18, currency: 'GBP' }

function renderMessage(message: Partial<MessageResponse>) {
  return renderConversation({ messages: [buildMessage(message)] })
}

it.each<[string, Partial<MessageResponse>]>([
  ['£31.00', { type: 'order', details: { order_items: [TUBES, PUMP] } }],
  ['This message cannot be shown', { type: 'unsupported', body: 'This message cannot be shown' }],
  ['Tapped a button', { details: { is_button_reply: true } }],
  ['Forwarded', { details: { is_forwarded: true } }],
  ['Edited', { edited_at: '2027-01-09T12:01:00Z' }],
  ['👍', { sender: 'agent', reaction: '👍' }],
])('shows "%s" in the bubble', async (expectedText, message) => {
  await renderMessage(message)

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('opens a location in the maps app', async () => {
  const location = { latitude: 51.5007, longitude: -0.1302, name: null, address: null }
  await renderMessage({ type: 'location', details: { location } })

  fireEvent.press(await screen.findByRole('link', { name: 'Open in Maps' }))

  expect(openURL).toHaveBeenCalledWith(expect.stringContaining('51.5007,-0.1302'))
})

it('keeps mail headers out of a contact card’s link', async () => {
  const email = 'desk@example.com?body=Hi'
  const card = { name: 'Front Desk', organization: null, phones: [], emails: [email] }
  await renderMessage({ type: 'contacts', details: { contact_cards: [card] } })

  fireEvent.press(await screen.findByRole('link', { name: email }))

  expect(openURL).toHaveBeenCalledWith('mailto:desk@example.com%3Fbody%3DHi')
})

it('replaces a displayed message when the customer deletes it', async () => {
  await renderMessage({ body: 'Wrong chat' })
  await screen.findByText('Wrong chat')

  const message = buildMessage({ body: '', deleted_at: '2027-01-09T12:15:30Z' })
  receiveEvent({ type: 'message.updated', message })

  expect(await screen.findByText('This message was deleted')).toBeOnTheScreen()
})
