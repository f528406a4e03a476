import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { App } from '@/App'
import type * as DeviceServicesModule from '@/lib/services/device-services'
import type { DeviceServices } from '@/lib/services/services-context'

import { createBrowserServices } from './browser-services'

const API_PORT = 8000

function createServices(): DeviceServices {
  if (Platform.OS === 'web') {
    // End-to-end tests store the address of their own server under this key.
    const apiUrl = localStorage.getItem('dev-api-url') ?? `http://${location.hostname}:${API_PORT}`
    return createBrowserServices(apiUrl)
  }
  // Importing expo-notifications registers a push token listener, which warns in a browser.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const deviceServices: typeof DeviceServicesModule = require('@/lib/services/device-services')
  // The API runs on the computer from which the phone loaded this bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`)
  return deviceServices.createDeviceServices(`http://${hostname}:${API_PORT}`)
}

const services = createServices()

registerRootComponent(() => <App services={services} />)
