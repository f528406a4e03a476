import { isRunningInExpoGo } from 'expo'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import type { NotificationChannel } from '@/api/generated'

import type {
  NotificationData,
  NotificationPermission,
  NotificationService,
} from './notification-service'

const CHANNEL_NAMES: Record<NotificationChannel, string> = {
  messages: 'New messages',
  assignments: 'Assignments',
  alerts: 'Mentions, reminders and failures',
}

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return
  const importance = Notifications.AndroidImportance.HIGH
  await Promise.all(
    Object.entries(CHANNEL_NAMES).map(([channelId, name]) =>
      Notifications.setNotificationChannelAsync(channelId, { name, importance }),
    ),
  )
}

// Android reports the status `denied` before the first request too, so `status` is not used.
function convertPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) return 'granted'
  return response.canAskAgain ? 'requestable' : 'blocked'
}

function getNotificationData(notification: Notifications.Notification): NotificationData {
  return notification.request.content.data ?? {}
}

export const deviceNotifications: NotificationService = {
  async getPermission() {
    // This is the first call after sign-in, and Android needs channels before a request or a token.
    await createAndroidChannels()
    return convertPermission(await Notifications.getPermissionsAsync())
  },

  async requestPermission() {
    return convertPermission(await Notifications.requestPermissionsAsync())
  },

  observePushToken(listener) {
    // Expo Go has no remote push, and both calls throw there on Android.
    if (isRunningInExpoGo()) return () => {}
    const reportToken = ({ type, data }: Notifications.DevicePushToken) =>
      listener({ token: data, platform: type === 'ios' ? 'ios' : 'android' })
    const subscription = Notifications.addPushTokenListener(reportToken)
    // A build without APNs or Firebase credentials has no token, and shows local notifications.
    Notifications.getDevicePushTokenAsync().then(reportToken, () => {})
    return () => subscription.remove()
  },

  observeTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse()
      listener(getNotificationData(response.notification))
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap)
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) reportTap(launchResponse)
    return () => subscription.remove()
  },

  setDisplayFilter(shouldDisplay) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isDisplayed = shouldDisplay(getNotificationData(notification))
        return {
          shouldShowBanner: isDisplayed,
          shouldShowList: isDisplayed,
          shouldPlaySound: isDisplayed,
          shouldSetBadge: false,
        }
      },
    })
    return () => Notifications.setNotificationHandler(null)
  },

  async showNotification({ id, conversation_id, title, body, android_channel }) {
    const data = { notification_id: id, ...(conversation_id && { conversation_id }) }
    await Notifications.scheduleNotificationAsync({
      // A push has the same identifier, so each replaces the chat's previous notification.
      identifier: conversation_id ?? id,
      content: { title, body, data, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: android_channel } : null,
    })
  },

  async dismissNotification(conversationId) {
    const notifications = await Notifications.getPresentedNotificationsAsync()
    // The identifier of a push that Android displayed by itself is a URI that contains its tag.
    const identifiers = notifications
      .map(({ request }) => request.identifier)
      .filter((identifier) => identifier.includes(conversationId))
    await Promise.all(
      identifiers.map((identifier) => Notifications.dismissNotificationAsync(identifier)),
    )
  },

  async clearNotifications() {
    await Notifications.dismissAllNotificationsAsync()
    await Notifications.setBadgeCountAsync(0)
  },

  async setBadgeCount(count) {
    // Android derives the badge from the displayed notifications, and a count of 0 dismisses them.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count)
  },
}
