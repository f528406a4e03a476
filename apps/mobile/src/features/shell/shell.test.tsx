import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { showToast } from '@/components/ui/toast-store'
import { getDraft, setDraft } from '@/features/composer/draft-store'
import { openConversation } from '@/lib/navigation'
import { account, buildMessage, buildPage } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { receiveEvent, renderApp } from '@/testing/render-app'
import { renderConversation } from '@/testing/render-conversation'

function findPresentation(element: ReturnType<typeof screen.getByText> | null): unknown {
  return element && (element.props.stackPresentation ?? findPresentation(element.parent))
}

describe('a render error', () => {
  let consoleError: jest.SpyInstance

  async function renderBrokenConversation() {
    await renderConversation({
      messages: [buildMessage({ created_at: 'invalid' })],
      handlers: { 'GET /me': () => account, 'GET /conversations': () => buildPage([]) },
    })
    await screen.findByRole('button', { name: 'Reload Baton' })
  }

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation()
  })
  afterEach(() => consoleError.mockRestore())

  it('shows the recovery screen', async () => {
    await renderBrokenConversation()

    expect(screen.getByText(/Your drafts and unsent messages are safe/)).toBeOnTheScreen()
  })

  it('reloads at the inbox, not at the screen that failed', async () => {
    await renderBrokenConversation()

    fireEvent.press(screen.getByRole('button', { name: 'Reload Baton' }))

    expect(await screen.findByText(/No conversations yet/)).toBeOnTheScreen()
  })

  it('keeps a draft through the reload', async () => {
    await renderBrokenConversation()
    setDraft('conversation-priya', 'We will replace it')

    fireEvent.press(screen.getByRole('button', { name: 'Reload Baton' }))
    await screen.findByText(/No conversations yet/)

    expect(getDraft('conversation-priya')).toBe('We will replace it')
  })
})

describe('a chat that a notification opens', () => {
  it('hides the sheet of the screen below it', async () => {
    await renderApp('/settings')
    await pressButton('Sign out')
    await screen.findByText('Sign out?')

    act(() => openConversation('conversation-priya'))

    await waitFor(() =>
      expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull(),
    )
  })

  it.each([
    ['/settings', 'push'],
    ['/sheets/new-chat', 'fullScreenModal'],
  ])('above %s has the presentation %s', async (path, expectedPresentation) => {
    await renderApp(path)
    await screen.findAllByRole('heading')

    act(() => openConversation('conversation-priya'))

    expect(findPresentation(await screen.findByText('Chat'))).toBe(expectedPresentation)
  })
})

it('shows a toast inside an open sheet route', async () => {
  await renderApp('/')
  await pressButton('New chat')
  await screen.findByText('Choose template')

  act(() => showToast('Copied'))

  expect(findPresentation(screen.getByText('Copied'))).toBe('transparentModal')
})

it('announces a customer message that arrives in the open chat', async () => {
  await renderConversation()
  await screen.findByText('The lid arrived cracked.')

  receiveEvent({ type: 'message.new', message: buildMessage({ id: 'message-2', body: 'Hello?' }) })

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'New message from Priya Nair. Hello?',
  )
})
