import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import type { NotificationEvent } from '@/api/generated'
import { endSession } from '@/features/session/session-store'
import { deviceNotifications } from '@/lib/services/device-notifications'
import { buildConversation, buildMessage, buildPage } from '@/testing/fixtures'
import { receiveEvent, renderApp } from '@/testing/render-app'
import { CONVERSATION_PATH } from '@/testing/render-conversation'
import { stubApi } from '@/testing/stub-api'
import { createTestServices } from '@/testing/test-services'

// The Jest preset reports Expo Go, which has no push token.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }))

const EVENT: NotificationEvent = {
  type: 'notification',
  id: 'notification-1',
  kind: 'message',
  android_channel: 'messages',
  conversation_id: 'conversation-priya',
  message_id: 'message-1',
  title: 'Priya Nair',
  body: 'The lid arrived cracked.',
}
const PUSH_DATA = { notification_id: 'notification-1', conversation_id: 'conversation-priya' }

const mockedNotifications = jest.mocked(Notifications)
const registerToken = jest.fn()
const showBanner = jest.fn()

function buildNotification(data: unknown, identifier = 'conversation-priya') {
  return { request: { identifier, content: { data } } } as Notifications.Notification
}

function buildTap(): Notifications.NotificationResponse {
  return { actionIdentifier: 'default', notification: buildNotification(PUSH_DATA) }
}

function stubPermission(permission: { granted: boolean; canAskAgain: boolean }): void {
  mockedNotifications.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  )
}

/** Does what a phone does with a push or a local notification while the app is open. */
async function deliverNotification(data: unknown): Promise<void> {
  const handler = mockedNotifications.setNotificationHandler.mock.lastCall?.[0]
  const behavior = await handler?.handleNotification(buildNotification(data))
  if (behavior?.shouldShowBanner) showBanner()
}

async function renderRegisteredApp(path: string): Promise<void> {
  await renderApp(path)
  await waitFor(() => expect(registerToken).toHaveBeenCalled())
}

beforeEach(() => {
  jest.clearAllMocks()
  stubPermission({ granted: true, canAskAgain: true })
  mockedNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token-1' })
  mockedNotifications.scheduleNotificationAsync.mockImplementation(async ({ content }) => {
    await deliverNotification(content.data)
    return 'identifier'
  })
  stubApi({
    'PUT /me/push-token': ({ body }) => registerToken(body),
    'PUT /me/password': () => new Response(null, { status: 204 }),
    'GET /inbox/counts': () => ({ unread_conversation_count: 3, awaiting_reply_count: 0 }),
    [`GET ${CONVERSATION_PATH}`]: () => buildConversation(),
    [`GET ${CONVERSATION_PATH}/messages`]: () => buildPage([buildMessage()]),
  })
})

describe('permission', () => {
  it('is not requested before the member taps the prompt', async () => {
    stubPermission({ granted: false, canAskAgain: true })

    await renderApp('/')
    await screen.findByText(/Turn on notifications/)

    expect(mockedNotifications.requestPermissionsAsync).not.toHaveBeenCalled()
  })

  it('leads to registration of the token once granted', async () => {
    stubPermission({ granted: false, canAskAgain: true })
    await renderApp('/')

    fireEvent.press(await screen.findByText(/Turn on notifications/))

    await waitFor(() =>
      expect(registerToken).toHaveBeenCalledWith({ token: 'token-1', platform: 'ios' }),
    )
  })

  it('shows a hint in Settings when denied', async () => {
    stubPermission({ granted: false, canAskAgain: false })

    await renderApp('/settings')

    expect(
      await screen.findByText('Allow them for Baton in your phone’s settings'),
    ).toBeOnTheScreen()
  })
})

describe('push token', () => {
  it('is registered again when the phone replaces it', async () => {
    await renderRegisteredApp('/')

    act(() =>
      mockedNotifications.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data: 'token-2' }),
    )

    await waitFor(() =>
      expect(registerToken).toHaveBeenLastCalledWith({ token: 'token-2', platform: 'ios' }),
    )
  })

  it('is registered again after a password change', async () => {
    await renderRegisteredApp('/settings/password')

    fireEvent.changeText(await screen.findByLabelText('Current password'), 'the old password')
    fireEvent.changeText(screen.getByLabelText('New password'), 'a new password')
    fireEvent.press(screen.getByRole('button', { name: 'Save' }))

    await waitFor(() => expect(registerToken).toHaveBeenCalledTimes(2))
  })
})

describe('while the app is open', () => {
  it('shows a socket event without a push', async () => {
    await renderRegisteredApp('/')

    receiveEvent(EVENT)

    await waitFor(() => expect(showBanner).toHaveBeenCalledTimes(1))
  })

  it('shows one banner when the socket event precedes the push', async () => {
    await renderRegisteredApp('/')

    receiveEvent(EVENT)
    await deliverNotification(PUSH_DATA)

    expect(showBanner).toHaveBeenCalledTimes(1)
  })

  it('schedules nothing when the push precedes the socket event', async () => {
    await renderRegisteredApp('/')

    await deliverNotification(PUSH_DATA)
    receiveEvent(EVENT)

    expect(mockedNotifications.scheduleNotificationAsync).not.toHaveBeenCalled()
  })

  it.each([
    ['conversation-priya', 0],
    ['conversation-ben', 1],
  ])('in Priya’s chat, a push for %s shows %i banners', async (conversationId, expectedCount) => {
    await renderRegisteredApp(CONVERSATION_PATH)

    await deliverNotification({ ...PUSH_DATA, conversation_id: conversationId })

    expect(showBanner).toHaveBeenCalledTimes(expectedCount)
  })

  it('dismisses only the notification of the opened chat', async () => {
    mockedNotifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
      buildNotification({}, 'conversation-priya'),
      buildNotification({}, 'conversation-ben'),
    ])

    await renderRegisteredApp(CONVERSATION_PATH)

    expect(mockedNotifications.dismissNotificationAsync.mock.calls).toEqual([
      ['conversation-priya'],
    ])
  })

  it('sets the icon badge to the number of unread chats', async () => {
    const setBadgeCount = jest.spyOn(deviceNotifications, 'setBadgeCount')

    await renderApp('/')

    await waitFor(() => expect(setBadgeCount).toHaveBeenCalledWith(3))
  })
})

describe('a tap on a notification', () => {
  it('opens its chat in a running app', async () => {
    await renderRegisteredApp('/settings')

    act(() =>
      mockedNotifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildTap()),
    )

    expect(await screen.findByText('The lid arrived cracked.')).toBeOnTheScreen()
  })

  it('opens its chat from a cold start', async () => {
    mockedNotifications.getLastNotificationResponse.mockReturnValueOnce(buildTap())

    await renderApp('/')

    expect(await screen.findByText('The lid arrived cracked.')).toBeOnTheScreen()
  })
})

it('creates the channels that pushes name on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android')

  await deviceNotifications.getPermission()
  platform.restore()

  const channelIds = mockedNotifications.setNotificationChannelAsync.mock.calls.map(
    ([channelId]) => channelId,
  )
  expect(channelIds).toEqual(['messages', 'assignments', 'alerts'])
})

it('removes displayed notifications at sign-out', async () => {
  await endSession(createTestServices())

  expect(mockedNotifications.dismissAllNotificationsAsync).toHaveBeenCalled()
})
