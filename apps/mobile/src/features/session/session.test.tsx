import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { enqueueMessage, useSendQueueStore } from '@/features/send-queue/send-queue-store'
import { account, buildConversation, buildPage, loginResponse } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { renderApp } from '@/testing/render-app'
import { type ReplayServer, startReplayServer } from '@/testing/replay-server'
import { createErrorResponse, stubApi } from '@/testing/stub-api'
import { createTestServices } from '@/testing/test-services'

import { expireSession, startSession } from './session-store'

let replayServer: ReplayServer

beforeAll(async () => {
  replayServer = await startReplayServer()
})
afterAll(() => replayServer.stopServer())

async function submitCredentials(email: string, password: string) {
  await renderApp('/', { account: null })
  fireEvent.changeText(await screen.findByLabelText('Email'), email)
  fireEvent.changeText(screen.getByLabelText('Password'), password)
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }))
}

describe('sign-in', () => {
  it('opens the inbox for valid credentials', async () => {
    stubApi({ 'POST /auth/login': replayServer.handleRequest })

    await submitCredentials('admin@example.com', 'baton-dev-password')

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen()
  })

  it.each([
    ['admin@example.com', 'wrong', 'Email or password is incorrect'],
    ['noworkspace@example.com', 'baton-dev-password', 'This account has no workspace'],
    ['', 'baton-dev-password', 'Enter your email'],
  ])('refuses email=%s, password=%s with "%s"', async (email, password, expectedMessage) => {
    stubApi({ 'POST /auth/login': replayServer.handleRequest })

    await submitCredentials(email, password)

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  })

  it('shows a retry message when the server is unreachable', async () => {
    stubApi({ 'POST /auth/login': () => Promise.reject(new TypeError('Network request failed')) })

    await submitCredentials('admin@example.com', 'baton-dev-password')

    expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen()
  })
})

describe('forgot password', () => {
  it.each([
    [/maya@example.com has an account/, new Response(null, { status: 204 })],
    [/Ask the person who runs it/, createErrorResponse(409, 'mail_not_configured')],
    [/Enter an email like/, createErrorResponse(422, 'invalid_request')],
  ])('shows %s', async (expectedMessage, response) => {
    stubApi({ 'POST /auth/password-resets': () => response })
    await renderApp('/', { account: null })

    fireEvent.changeText(await screen.findByLabelText('Email'), 'maya@example.com')
    fireEvent.press(screen.getByRole('button', { name: 'Forgot password?' }))
    await pressButton('Send link')

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  })
})

describe('end of a session', () => {
  it('returns to sign-in after sign-out is confirmed', async () => {
    stubApi({ 'POST /auth/logout': () => new Response(null, { status: 204 }) })
    await renderApp('/settings')

    await pressButton('Sign out')
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!)

    expect(await screen.findByText('Sign in to Baton')).toBeOnTheScreen()
  })

  it('returns to sign-in when the token is rejected', async () => {
    stubApi({ 'GET /me': () => createErrorResponse(401, 'unauthenticated') })

    await renderApp('/')

    expect(await screen.findByText(/You were signed out. Sign in again/)).toBeOnTheScreen()
  })

  it.each([
    ['member-maya', 1],
    ['member-jonas', 0],
  ])('after expiry, a sign-in by %s leaves %i queued messages', async (memberId, expectedCount) => {
    const services = createTestServices()
    await startSession(services, loginResponse)
    enqueueMessage('conversation-priya', { type: 'text', body: 'Unsent' })
    await expireSession(services)

    await startSession(services, { ...loginResponse, member: { ...account.member, id: memberId } })

    expect(useSendQueueStore.getState().entries).toHaveLength(expectedCount)
  })
})

describe('socket', () => {
  async function renderConnectedApp() {
    const listConversations = jest.fn(() => buildPage<unknown>([]))
    stubApi({ 'GET /me': () => account, 'GET /conversations': listConversations })
    await renderApp('/', { services: createTestServices({ openSocket: replayServer.openSocket }) })
    // The second request is the refetch that follows the socket's handshake.
    await waitFor(() => expect(listConversations).toHaveBeenCalledTimes(2))
    return listConversations
  }

  it('adds a conversation from an event to the inbox', async () => {
    await renderConnectedApp()

    void replayServer.replayEvents([
      { type: 'conversation.updated', conversation: buildConversation() },
    ])

    expect(await screen.findByText('Priya Nair')).toBeOnTheScreen()
  })

  it('refetches the inbox after a reconnection', async () => {
    const listConversations = await renderConnectedApp()
    listConversations.mockReturnValue(buildPage([buildConversation()]))

    void replayServer.closeSockets()

    expect(await screen.findByText('Priya Nair')).toBeOnTheScreen()
  })
})
