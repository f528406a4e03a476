import Shield from 'lucide-react-native/icons/shield'
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus'
import { useState } from 'react'

import type { MemberResponse, MemberRole } from '@/api/generated'
import { Avatar } from '@/components/ui/Avatar'
import { ListRow } from '@/components/ui/ListRow'
import { MenuSheet } from '@/components/ui/MenuSheet'
import { useAccount } from '@/features/session/account-context'

import { RemoveMemberSheet } from './RemoveMemberSheet'
import { RoleChangeSheet } from './RoleChangeSheet'
import { LAST_ADMIN_MESSAGE } from './team-texts'

interface MemberRowProps {
  member: MemberResponse
  isLastAdmin: boolean
}

export function MemberRow({ member, isLastAdmin }: MemberRowProps) {
  const isSelf = useAccount().member.id === member.id
  const [openSheet, setOpenSheet] = useState<'menu' | 'role' | 'removal' | null>(null)
  // Fixed when the sheet opens, so that a concurrent role change cannot invert what is confirmed.
  const [newRole, setNewRole] = useState<MemberRole>(member.role)
  const otherRole = member.role === 'admin' ? 'agent' : 'admin'
  const restriction = isLastAdmin && { isDisabled: true, subtitle: LAST_ADMIN_MESSAGE }
  const closeSheet = () => setOpenSheet(null)

  function openRoleSheet(): void {
    setNewRole(otherRole)
    setOpenSheet('role')
  }

  return (
    <>
      <ListRow
        title={isSelf ? `${member.display_name} (you)` : member.display_name}
        subtitle={member.email}
        subtitleLineCount={1}
        leading={<Avatar name={member.display_name} size={40} isInverted={isSelf} />}
        hasChevron
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        title={member.display_name}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        items={[
          { title: `Make ${otherRole}`, icon: Shield, onSelect: openRoleSheet, ...restriction },
          {
            title: isSelf ? 'Leave the team' : 'Remove from team',
            icon: UserRoundMinus,
            color: isLastAdmin ? undefined : 'error',
            onSelect: () => setOpenSheet('removal'),
            ...restriction,
          },
        ]}
      />
      <RoleChangeSheet
        member={member}
        role={newRole}
        isSelf={isSelf}
        isOpen={openSheet === 'role'}
        onClose={closeSheet}
      />
      <RemoveMemberSheet
        member={member}
        isSelf={isSelf}
        isOpen={openSheet === 'removal'}
        onClose={closeSheet}
      />
    </>
  )
}
