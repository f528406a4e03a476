import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'

import {
  listInvitationsOptions,
  listMembersOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { QueryFallback } from '@/components/common/QueryFallback'
import { StackScreen } from '@/components/common/StackScreen'
import { EmptyState } from '@/components/ui/EmptyState'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { SkeletonGroups } from '@/components/ui/Skeleton'
import { useAccount } from '@/features/session/account-context'
import { useRealtimeEvents } from '@/lib/realtime/events'

import { TeamView } from './TeamView'

function TeamContent() {
  const membersQuery = useQuery(listMembersOptions())
  const invitationsQuery = useQuery(listInvitationsOptions())

  useRealtimeEvents((event) => {
    if (event.type === 'workspace.updated') void invitationsQuery.refetch()
  })

  if (!membersQuery.data || !invitationsQuery.data) {
    const emptyQuery = membersQuery.data ? invitationsQuery : membersQuery
    return <QueryFallback query={emptyQuery} skeleton={<SkeletonGroups heights={[62, 184]} />} />
  }
  return (
    <TeamView
      members={membersQuery.data.items}
      invitations={invitationsQuery.data.items}
      onInvite={() => router.navigate('/settings/invite')}
    />
  )
}

export function TeamContainer() {
  const isAdmin = useAccount().member.role === 'admin'
  return (
    <StackScreen title="Team">
      {isAdmin ? (
        <ScreenScrollView>
          <TeamContent />
        </ScreenScrollView>
      ) : (
        <EmptyState icon={Lock} message="Only admins can manage the team." />
      )}
    </StackScreen>
  )
}
