import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'

import type {
  AccountResponse,
  MemberRole,
  WhatsAppChannelResponse,
  WhatsAppConnection,
} from '@/api/generated'
import { account, buildPage } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { receiveEvent, renderApp } from '@/testing/render-app'
import { createErrorResponse, stubApi } from '@/testing/stub-api'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))

const CONNECTION: WhatsAppConnection = {
  phone_number_id: '100000000000001',
  business_account_id: '200000000000001',
  display_phone_number: '+1 202-555-0100',
  verified_name: 'Fernhill Coffee',
  failure: null,
  last_received_at: null,
}
const CHANNEL: WhatsAppChannelResponse = {
  connection: CONNECTION,
  webhook_url: 'https://baton.example.com/webhooks/whatsapp',
  is_webhook_configured: true,
}

async function renderChannels(channel: Partial<WhatsAppChannelResponse> = {}) {
  stubApi({ 'GET /channels/whatsapp': () => ({ ...CHANNEL, ...channel }) })
  await renderApp('/settings/channels')
}

async function submitForm(phoneNumberId: string, handleRequest: () => unknown = () => CHANNEL) {
  const requests = stubApi({
    'GET /channels/whatsapp': () => CHANNEL,
    'PUT /channels/whatsapp': handleRequest,
  })
  await renderApp('/settings/whatsapp')
  fireEvent.changeText(await screen.findByLabelText('Phone number ID'), phoneNumberId)
  fireEvent.changeText(screen.getByLabelText('Access token'), 'new-token\n')
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }))
  return requests
}

async function renderInboxDuringOutage(role: MemberRole) {
  const failingAccount: AccountResponse = {
    ...account,
    member: { ...account.member, role },
    workspace: { ...account.workspace, whatsapp_failure: 'channel_disconnected' },
  }
  stubApi({ 'GET /conversations': () => buildPage([]), 'GET /me': () => failingAccount })
  await renderApp('/', { account: failingAccount })
}

it('copies the webhook address', async () => {
  await renderChannels()

  await pressButton(/Copy webhook address/)

  await screen.findByText('Webhook address copied')
  expect(setStringAsync).toHaveBeenCalledWith(CHANNEL.webhook_url)
})

it('says how to fix a revoked token', async () => {
  await renderChannels({ connection: { ...CONNECTION, failure: 'channel_disconnected' } })

  expect(await screen.findByText(/access token has expired/)).toBeOnTheScreen()
})

it('warns when the server cannot verify webhooks', async () => {
  await renderChannels({ is_webhook_configured: false })

  expect(await screen.findByText('Messages can’t arrive yet')).toBeOnTheScreen()
})

it('removes invisible characters from pasted values', async () => {
  const requests = await submitForm('\u200e100 000 000 000 002')

  const body = {
    phone_number_id: '100000000000002',
    business_account_id: '200000000000001',
    access_token: 'new-token',
  }
  await screen.findByText('WhatsApp is connected')
  expect(requests).toContainEqual(expect.objectContaining({ body }))
})

it('refuses a phone number in place of its id', async () => {
  await submitForm('+1 202-555-0100')

  expect(screen.getByText('Enter the ID’s digits, not the phone number')).toBeOnTheScreen()
})

it('says when another workspace uses the number', async () => {
  await submitForm('100000000000002', () => createErrorResponse(409, 'phone_number_in_use'))

  expect(await screen.findByText('Another workspace already uses this number')).toBeOnTheScreen()
})

it('opens Channels from an admin’s outage banner', async () => {
  await renderInboxDuringOutage('admin')

  fireEvent.press(await screen.findByText('WhatsApp is disconnected. Tap to fix it.'))

  expect(await screen.findByRole('heading', { name: 'Channels' })).toBeOnTheScreen()
})

it('removes an agent’s outage banner when the channel recovers', async () => {
  await renderInboxDuringOutage('agent')
  await screen.findByText('WhatsApp is disconnected. Ask an admin to reconnect it.')

  stubApi({ 'GET /me': () => account })
  receiveEvent({ type: 'workspace.updated' })

  await waitFor(() => expect(screen.queryByText(/WhatsApp is disconnected/)).not.toBeOnTheScreen())
})
