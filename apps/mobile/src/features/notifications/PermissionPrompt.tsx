import Bell from 'lucide-react-native/icons/bell'

import { Banner } from '@/components/ui/Banner'
import { useServices } from '@/lib/services/services-context'

import {
  requestNotificationPermission,
  useNotificationPermission,
  usePermissionRequestStore,
} from './permission'

/** Gives the reason before the system's dialog, which iOS shows only once. */
export function PermissionPrompt() {
  const services = useServices()
  const permission = useNotificationPermission()
  const hasRequested = usePermissionRequestStore((state) => state.hasRequested)

  if (permission !== 'requestable' || hasRequested) return null
  return (
    <Banner
      icon={Bell}
      color="unread"
      message="Turn on notifications to know when a customer needs you."
      onPress={() => void requestNotificationPermission(services)}
    />
  )
}
