import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/errors'
import type { MemberResponse } from '@/api/generated'
import { removeMemberMutation } from '@/api/generated/@tanstack/react-query.gen'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { showToast } from '@/components/ui/toast-store'
import { endSession } from '@/features/session/session-store'
import { useServices } from '@/lib/services/services-context'

import { refreshTeam } from './team-cache'
import { describeCompletedRemoval, describeRemoval, LAST_ADMIN_MESSAGE } from './team-texts'

interface RemoveMemberSheetProps {
  member: MemberResponse
  isSelf: boolean
  isOpen: boolean
  onClose: () => void
}

export function RemoveMemberSheet({ member, isSelf, isOpen, onClose }: RemoveMemberSheetProps) {
  const services = useServices()
  const removal = useMutation({
    ...removeMemberMutation(),
    onSuccess: async ({ waiting_conversation_count }) => {
      if (isSelf) return endSession(services)
      onClose()
      showToast(describeCompletedRemoval(member.display_name, waiting_conversation_count))
      await refreshTeam()
    },
  })
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={isSelf ? 'Leave the team?' : `Remove ${member.display_name}?`}
      message={describeRemoval(member, isSelf)}
      confirmLabel={isSelf ? 'Leave' : 'Remove'}
      isDestructive
      isLoading={removal.isPending}
      error={removal.error && getErrorMessage(removal.error, { last_admin: LAST_ADMIN_MESSAGE })}
      onConfirm={() => removal.mutate({ path: { member_id: member.id } })}
      onClose={onClose}
    />
  )
}
