import { openSettings } from 'expo-linking'
import BellOff from 'lucide-react-native/icons/bell-off'

import { ListRow } from '@/components/ui/ListRow'
import { useServices } from '@/lib/services/services-context'

import { requestNotificationPermission } from './permission'

export function PermissionRow({ isBlocked }: { isBlocked: boolean }) {
  const services = useServices()
  return (
    <ListRow
      title="Notifications are off"
      subtitle={isBlocked ? 'Allow them for Baton in your phone’s settings' : 'Tap to turn them on'}
      icon={BellOff}
      color="warning"
      hasChevron
      onPress={isBlocked ? openSettings : () => requestNotificationPermission(services)}
    />
  )
}
