import type { NotificationEvent, PushTokenRequest } from '@/api/generated'

/** `blocked` means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked'

/** The data of a push, which a local notification repeats. */
export interface NotificationData {
  notification_id?: string
  conversation_id?: string
}

type Unsubscribe = () => void

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>
  requestPermission: () => Promise<NotificationPermission>
  /** Reports the current token and each replacement. A build without push support reports none. */
  observePushToken: (listener: (pushToken: PushTokenRequest) => void) => Unsubscribe
  /** Reports taps on notifications, starting with the tap that launched the app. */
  observeTaps: (listener: (data: NotificationData) => void) => Unsubscribe
  /** Decides which pushes and local notifications appear while the app is in the foreground. */
  setDisplayFilter: (shouldDisplay: (data: NotificationData) => boolean) => Unsubscribe
  showNotification: (event: NotificationEvent) => Promise<void>
  dismissNotification: (conversationId: string) => Promise<void>
  /** Removes every notification and the icon badge. */
  clearNotifications: () => Promise<void>
  setBadgeCount: (count: number) => Promise<void>
}
