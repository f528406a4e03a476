import { useQuery } from '@tanstack/react-query'
import { useNavigation } from 'expo-router'

import { getErrorMessage } from '@/api/errors'
import { listMembersOptions } from '@/api/generated/@tanstack/react-query.gen'
import { QueryFallback } from '@/components/common/QueryFallback'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { ClaimConflictSheet } from '@/features/conversation/ClaimConflictSheet'
import { getConversationQuery } from '@/features/conversation/conversation-cache'
import { useClaim } from '@/features/conversation/use-claim'
import { useAccount } from '@/features/session/account-context'
import { useIsOnline } from '@/lib/connectivity'
import { navigateBack } from '@/lib/navigation'

import { getAssignRestriction, listTeammates } from './assign-rules'
import { AssignView } from './AssignView'
import { TeammateList } from './TeammateList'
import { useAssignment } from './use-assignment'

const ERROR_MESSAGES = {
  forbidden: 'Only an admin or the current assignee can assign this chat.',
  not_found: 'That teammate is no longer on the team.',
}

export function AssignContainer({ conversationId }: { conversationId: string }) {
  const { member } = useAccount()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const conversationQuery = useQuery(getConversationQuery(conversationId))
  const membersQuery = useQuery(listMembersOptions())
  const assignment = useAssignment()

  function closeSheet(): void {
    // A response can arrive after the sheet was dismissed, and must not close the chat.
    if (navigation.isFocused()) navigateBack()
  }

  function assignConversation(memberId: string | null): void {
    assignment.mutate(
      { path: { conversation_id: conversationId }, body: { member_id: memberId } },
      { onSuccess: closeSheet },
    )
  }

  const claim = useClaim('claim', closeSheet)
  const conversation = conversationQuery.data
  const skeleton = <SkeletonRows rowCount={3} />
  if (!conversation) return <QueryFallback query={conversationQuery} skeleton={skeleton} />

  const assigneeId = conversation.assignee_member_id
  const restriction = getAssignRestriction(conversation, member)
  const pendingMemberId = assignment.isPending ? assignment.variables.body.member_id : undefined
  const claimButton = {
    isLoading: claim.isPending,
    onPress: () => claim.requestClaim(conversationId),
  }
  const releaseButton = {
    isLoading: pendingMemberId === null,
    onPress: () => assignConversation(null),
  }

  return (
    <AssignView
      claimButton={assigneeId === member.id ? null : claimButton}
      releaseButton={assigneeId && !restriction ? releaseButton : null}
      isOnline={isOnline}
      restriction={restriction}
      error={assignment.error && getErrorMessage(assignment.error, ERROR_MESSAGES)}
    >
      {membersQuery.data ? (
        <TeammateList
          teammates={listTeammates(membersQuery.data.items, member.id)}
          assigneeId={assigneeId}
          pendingMemberId={pendingMemberId}
          isDisabled={!isOnline || restriction !== null || assignment.isPending || claim.isPending}
          onSelect={assignConversation}
        />
      ) : (
        <QueryFallback query={membersQuery} skeleton={skeleton} />
      )}
      <ClaimConflictSheet claim={claim} />
    </AssignView>
  )
}
