import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'

import { type DeviceServices, ServicesContext } from '@/lib/services/services-context'

const routes = require.context('../app', true, /\.tsx$/)

void preventAutoHideAsync()

export function App({ services }: { services: DeviceServices }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  )
}
