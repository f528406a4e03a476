import { router } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Phone from 'lucide-react-native/icons/phone'

import type { AccountResponse } from '@/api/generated'
import { Avatar } from '@/components/ui/Avatar'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { ROLE_LABELS } from '@/features/team/roles'
import { formatPhone } from '@/lib/format/phones'

import { ProfileSwitch } from './ProfileSwitch'

export function ProfileGroup({ account: { member, workspace } }: { account: AccountResponse }) {
  return (
    <ListGroup>
      <ListRow
        title={member.display_name}
        subtitle={`${ROLE_LABELS[member.role]} · ${workspace.name}`}
        leading={<Avatar name={member.display_name} isInverted />}
        hasChevron
        onPress={() => router.navigate('/settings/profile')}
      />
      <ListRow
        title="Callback phone"
        value={member.callback_phone ? formatPhone(member.callback_phone) : 'Not set'}
        icon={Phone}
        hasChevron
        onPress={() => router.navigate('/settings/callback-phone')}
      />
      <ProfileSwitch
        field="available"
        title="Available"
        subtitle="Get automatically assigned chats"
        icon={CircleCheck}
      />
    </ListGroup>
  )
}
