import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'

import { App } from '@/App'
import { createDeviceServices } from '@/lib/services/device-services'

const apiUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl
if (!apiUrl) throw new Error('extra.apiUrl is missing from the app config')

const services = createDeviceServices(apiUrl)

registerRootComponent(() => <App services={services} />)
