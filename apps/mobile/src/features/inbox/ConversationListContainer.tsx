import { hashKey, useInfiniteQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { getInboxCountsQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { QueryFallback } from '@/components/common/QueryFallback'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { useAccount } from '@/features/session/account-context'
import { listPageItems } from '@/lib/query/pagination'
import { queryClient } from '@/lib/query/query-client'

import { ConversationList } from './ConversationList'
import { getInboxQuery, listCachedConversations } from './inbox-cache'
import type { InboxFilters } from './inbox-filters'
import { filterConversations } from './inbox-list'
import { InboxEmptyState } from './InboxEmptyState'
import type { RowActions } from './use-row-actions'

const SCREEN_ROW_COUNT = 9

interface ConversationListContainerProps extends RowActions {
  filters: InboxFilters
  onClearFilters: () => void
}

export function ConversationListContainer({
  filters,
  onClearFilters,
  ...rowActions
}: ConversationListContainerProps) {
  const account = useAccount()
  const inboxQuery = useInfiniteQuery(getInboxQuery(filters))
  const { data, hasNextPage, fetchNextPage } = inboxQuery
  const [isRefreshRequested, setIsRefreshRequested] = useState(false)

  const conversations = data
    ? listPageItems(data.pages)
    : filterConversations(inboxQuery.isPaused ? listCachedConversations() : [], filters, account)
  const canLoadMore = hasNextPage && inboxQuery.fetchStatus === 'idle' && !inboxQuery.isError
  // A search can return an empty page, and events remove rows. Neither causes a scroll event.
  const needsNextPage =
    canLoadMore &&
    (conversations.length < SCREEN_ROW_COUNT || data?.pages.at(-1)?.items.length === 0)
  const pageCount = data?.pages.length

  useEffect(() => {
    if (needsNextPage) void fetchNextPage({ cancelRefetch: false })
  }, [needsNextPage, pageCount, fetchNextPage])

  async function refreshInbox(): Promise<void> {
    setIsRefreshRequested(true)
    void queryClient.invalidateQueries({ queryKey: getInboxCountsQueryKey() })
    await inboxQuery.refetch()
    setIsRefreshRequested(false)
  }

  if (!data && conversations.length === 0) {
    return (
      <QueryFallback query={inboxQuery} skeleton={<SkeletonRows rowCount={SCREEN_ROW_COUNT} />} />
    )
  }
  return (
    <ConversationList
      // Another filter starts at the top of its list.
      key={hashKey([filters])}
      conversations={conversations}
      memberId={account.member.id}
      isWaitTimeShown={filters.awaiting_reply === true}
      emptyState={
        hasNextPage ? null : <InboxEmptyState filters={filters} onClearFilters={onClearFilters} />
      }
      footer={
        hasNextPage ? (
          <QueryFallback query={inboxQuery} skeleton={<SkeletonRows rowCount={1} />} />
        ) : null
      }
      isRefreshing={isRefreshRequested && inboxQuery.isFetching}
      onRefresh={refreshInbox}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      {...rowActions}
    />
  )
}
