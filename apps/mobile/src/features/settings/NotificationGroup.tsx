import MessageSquare from 'lucide-react-native/icons/message-square'
import UserRoundCheck from 'lucide-react-native/icons/user-round-check'

import { ListGroup } from '@/components/ui/ListGroup'
import { useNotificationPermission } from '@/features/notifications/permission'
import { PermissionRow } from '@/features/notifications/PermissionRow'

import { ProfileSwitch } from './ProfileSwitch'

export function NotificationGroup() {
  const permission = useNotificationPermission()
  return (
    <ListGroup title="Notifications">
      {permission && permission !== 'granted' && (
        <PermissionRow isBlocked={permission === 'blocked'} />
      )}
      <ProfileSwitch field="notify_messages" title="New messages" icon={MessageSquare} />
      <ProfileSwitch field="notify_assignments" title="Assignments" icon={UserRoundCheck} />
    </ListGroup>
  )
}
