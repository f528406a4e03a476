import type { DeviceServices } from '@/lib/services/services-context'

import { browserFileServices } from './browser-file-services'
import { createBrowserNotifications } from './browser-notifications'

export function createBrowserServices(apiUrl: string): DeviceServices {
  return {
    apiUrl,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    files: browserFileServices,
    notifications: createBrowserNotifications(),
    // A browser cannot set the header; the dev API converts these subprotocols to it.
    openSocket: (url, token) => new WebSocket(url, ['bearer', token]),
    setNativeTheme: (preference) => {
      document.documentElement.style.colorScheme =
        preference === 'system' ? 'light dark' : preference
    },
  }
}
