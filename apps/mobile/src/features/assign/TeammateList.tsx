import Check from 'lucide-react-native/icons/check'
import Users from 'lucide-react-native/icons/users'
import { ActivityIndicator } from 'react-native'

import type { MemberResponse } from '@/api/generated'
import { Avatar } from '@/components/ui/Avatar'
import { Dot } from '@/components/ui/Dot'
import { EmptyState } from '@/components/ui/EmptyState'
import { Icon } from '@/components/ui/Icon'
import { ListRow } from '@/components/ui/ListRow'
import { useTheme } from '@/theme/theme-context'

import { describeTeammate } from './assign-rules'

interface TeammateListProps {
  teammates: MemberResponse[]
  assigneeId: string | null
  /** The teammate whose assignment is being saved. */
  pendingMemberId: string | null | undefined
  isDisabled: boolean
  onSelect: (memberId: string) => void
}

export function TeammateList({
  teammates,
  assigneeId,
  pendingMemberId,
  isDisabled,
  onSelect,
}: TeammateListProps) {
  const { colors } = useTheme()
  if (teammates.length === 0) {
    return <EmptyState icon={Users} message="No teammates yet. Invite them in Settings." />
  }
  return teammates.map((teammate) => (
    <ListRow
      key={teammate.id}
      role="radio"
      title={teammate.display_name}
      subtitle={describeTeammate(teammate)}
      leading={
        <Avatar
          name={teammate.display_name}
          badge={<Dot color={teammate.online ? 'whatsapp' : 'textDisabled'} size={10} />}
        />
      }
      trailing={
        teammate.id === pendingMemberId ? (
          <ActivityIndicator color={colors.textSecondary} />
        ) : (
          teammate.id === assigneeId && <Icon icon={Check} />
        )
      }
      isChecked={teammate.id === assigneeId}
      isDisabled={isDisabled}
      onPress={() => onSelect(teammate.id)}
    />
  ))
}
