import { createContext, use } from 'react'

import type { ThemePreference } from '@/theme/theme-store'

import type { FileServices } from './file-services'
import type { NotificationService } from './notification-service'

/** The capabilities that a phone has and a browser or a test lacks. The entry point supplies them. */
export interface DeviceServices {
  apiUrl: string
  secureStorage: {
    getItem: (key: string) => Promise<string | null>
    setItem: (key: string, value: string) => Promise<void>
    removeItem: (key: string) => Promise<void>
  }
  files: FileServices
  notifications: NotificationService
  openSocket: (url: string, token: string) => WebSocket
  /** Applies the theme to native interface elements, such as the keyboard. */
  setNativeTheme: (preference: ThemePreference) => void
}

export const ServicesContext = createContext<DeviceServices | null>(null)

export function useServices(): DeviceServices {
  const services = use(ServicesContext)
  if (!services) throw new Error('useServices requires a ServicesContext provider')
  return services
}
