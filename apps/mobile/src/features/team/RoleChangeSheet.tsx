import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/errors'
import type { MemberResponse, MemberRole } from '@/api/generated'
import { updateMemberMutation } from '@/api/generated/@tanstack/react-query.gen'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { showToast } from '@/components/ui/toast-store'
import { navigateBack } from '@/lib/navigation'

import { refreshTeam } from './team-cache'
import { describeRoleChange, LAST_ADMIN_MESSAGE } from './team-texts'

interface RoleChangeSheetProps {
  member: MemberResponse
  role: MemberRole
  isSelf: boolean
  isOpen: boolean
  onClose: () => void
}

export function RoleChangeSheet({ member, role, isSelf, isOpen, onClose }: RoleChangeSheetProps) {
  const roleChange = useMutation({
    ...updateMemberMutation(),
    onSuccess: async () => {
      await refreshTeam()
      onClose()
      showToast(`${member.display_name} is now an ${role}`)
      if (isSelf) navigateBack()
    },
  })
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={`Make ${isSelf ? 'yourself' : member.display_name} an ${role}?`}
      message={describeRoleChange(role, isSelf)}
      confirmLabel="Change role"
      isLoading={roleChange.isPending}
      error={
        roleChange.error && getErrorMessage(roleChange.error, { last_admin: LAST_ADMIN_MESSAGE })
      }
      onConfirm={() => roleChange.mutate({ path: { member_id: member.id }, body: { role } })}
      onClose={onClose}
    />
  )
}
