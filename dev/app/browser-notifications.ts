import type {
  NotificationData,
  NotificationPermission,
  NotificationService,
} from '@/lib/services/notification-service'

const PERMISSION_KEY = 'dev-notification-permission'
const TOKEN_KEY = 'dev-push-token'

/** The phone's permission is simulated: it is granted unless `localStorage` has another state. */
function getStoredPermission(): NotificationPermission {
  const permission = localStorage.getItem(PERMISSION_KEY)
  return permission === 'requestable' || permission === 'blocked' ? permission : 'granted'
}

function getOrCreateToken(): string {
  const token = localStorage.getItem(TOKEN_KEY) ?? `browser-${Math.random().toString(36).slice(2)}`
  localStorage.setItem(TOKEN_KEY, token)
  return token
}

/**
 * Registers a token, so that this browser's pushes appear on the simulator's page. If the site may
 * show notifications, socket events appear as browser notifications.
 */
export function createBrowserNotifications(): NotificationService {
  const displayedNotifications = new Map<string, Notification>()
  let displayFilter: ((data: NotificationData) => boolean) | undefined
  let tapListener: ((data: NotificationData) => void) | undefined

  return {
    getPermission: async () => getStoredPermission(),
    async requestPermission() {
      localStorage.removeItem(PERMISSION_KEY)
      return getStoredPermission()
    },
    observePushToken(listener) {
      listener({ token: getOrCreateToken(), platform: 'android' })
      return () => {}
    },
    observeTaps(listener) {
      tapListener = listener
      return () => (tapListener = undefined)
    },
    setDisplayFilter(shouldDisplay) {
      displayFilter = shouldDisplay
      return () => (displayFilter = undefined)
    },
    async showNotification({ id, conversation_id, title, body }) {
      const data = { notification_id: id, conversation_id: conversation_id ?? undefined }
      if (window.Notification?.permission !== 'granted' || !displayFilter?.(data)) return
      const notification = new Notification(title, { body, tag: conversation_id ?? id })
      notification.addEventListener('click', () => tapListener?.(data))
      displayedNotifications.set(notification.tag, notification)
    },
    dismissNotification: async (conversationId) =>
      displayedNotifications.get(conversationId)?.close(),
    clearNotifications: async () => displayedNotifications.forEach((item) => item.close()),
    setBadgeCount: async () => {},
  }
}
