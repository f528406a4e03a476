import { router } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Phone from 'lucide-react-native/icons/phone'
import { useWindowDimensions } from 'react-native'

import type { AccountResponse } from '@/api/generated'
import { Avatar } from '@/components/ui/Avatar'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { ROLE_LABELS } from '@/features/team/roles'
import { formatPhone } from '@/lib/format/phones'

import { ProfileSwitch } from './ProfileSwitch'

// Below this width, the number and its label do not fit on one line.
const MIN_INLINE_PHONE_WIDTH = 370

export function ProfileGroup({ account: { member, workspace } }: { account: AccountResponse }) {
  const { width, fontScale } = useWindowDimensions()
  const isNarrow = width / fontScale < MIN_INLINE_PHONE_WIDTH
  const phoneText = member.callback_phone ? formatPhone(member.callback_phone) : 'Not set'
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
        {...(isNarrow ? { subtitle: phoneText } : { value: phoneText })}
        icon={Phone}
        hasChevron
        onPress={() => router.navigate('/settings/callback-phone')}
      />
      <ProfileSwitch
        field="available"
        title="Available"
        subtitle="For automatic assignment"
        icon={CircleCheck}
      />
    </ListGroup>
  )
}
