import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { QueryFallback } from '@/components/common/QueryFallback'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { useAccount } from '@/features/session/account-context'
import { openConversation } from '@/lib/navigation'
import { listPageItems } from '@/lib/query/pagination'

import { ConversationList } from './ConversationList'
import { getInboxQuery } from './inbox-cache'
import { InboxView } from './InboxView'

export function InboxContainer() {
  const { member, workspace } = useAccount()
  const inboxQuery = useInfiniteQuery(getInboxQuery())
  const [isRefreshRequested, setIsRefreshRequested] = useState(false)

  async function refreshInbox(): Promise<void> {
    setIsRefreshRequested(true)
    await inboxQuery.refetch()
    setIsRefreshRequested(false)
  }

  return (
    <InboxView workspaceName={workspace.name}>
      {inboxQuery.data ? (
        <ConversationList
          conversations={listPageItems(inboxQuery.data.pages)}
          memberId={member.id}
          hasMore={inboxQuery.hasNextPage}
          isRefreshing={isRefreshRequested && inboxQuery.isFetching}
          onRefresh={refreshInbox}
          onLoadMore={() => inboxQuery.fetchNextPage({ cancelRefetch: false })}
          onOpen={openConversation}
        />
      ) : (
        <QueryFallback query={inboxQuery} skeleton={<SkeletonRows rowCount={9} />} />
      )}
    </InboxView>
  )
}
