import { createDeviceServices } from '@/lib/services/device-services'
import type { DeviceServices } from '@/lib/services/services-context'

import { STUB_API_URL } from './stub-api'
import { createTestFileServices } from './test-file-services'

export function createIdleSocket(): WebSocket {
  return { send: jest.fn(), close: jest.fn() } as unknown as WebSocket
}

export function createTestServices(overrides: Partial<DeviceServices> = {}): DeviceServices {
  const secrets = new Map<string, string>()
  return {
    ...createDeviceServices(STUB_API_URL),
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    files: createTestFileServices(),
    openSocket: createIdleSocket,
    setNativeTheme: jest.fn(),
    ...overrides,
  }
}
