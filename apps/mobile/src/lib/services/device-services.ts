import * as SecureStore from 'expo-secure-store'
import { Appearance } from 'react-native'

import { deviceFileServices } from './device-file-services'
import { deviceNotifications } from './device-notifications'
import type { DeviceServices } from './services-context'

// With the default, a background start on a locked iPhone would read no token and sign out.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

// React Native's WebSocket takes a third argument that the DOM type declarations lack.
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket

function openSocket(url: string, token: string): WebSocket {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket
  return new NativeWebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } })
}

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    apiUrl,
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: SecureStore.deleteItemAsync,
    },
    files: deviceFileServices,
    notifications: deviceNotifications,
    openSocket,
    setNativeTheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  }
}
