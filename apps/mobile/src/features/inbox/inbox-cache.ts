import {
  type ConversationResponse,
  type InboxConversation,
  listConversations,
} from '@/api/generated'
import { listConversationsInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { getAccountQuery } from '@/features/session/account-context'
import { updateCachedQuery } from '@/lib/query/cache-updates'
import { createPagedQuery, listPageItems } from '@/lib/query/pagination'
import { persistQuery } from '@/lib/query/persistence'
import { queryClient } from '@/lib/query/query-client'

import { hasActiveFilter, type InboxFilters } from './inbox-filters'
import { applyConversation, type InboxList } from './inbox-list'

type InboxQueryKey = ReturnType<typeof listConversationsInfiniteQueryKey>

export function getInboxQuery(filters: InboxFilters = {}) {
  return {
    ...createPagedQuery(listConversationsInfiniteQueryKey({ query: filters }), (cursor) =>
      listConversations({ query: { ...filters, cursor } }),
    ),
    ...(!hasActiveFilter(filters) && persistQuery('always')),
  }
}

/** Returns the loaded rows of the unfiltered inbox, which are also available offline. */
export function listCachedConversations(): InboxConversation[] {
  return listPageItems(queryClient.getQueryData<InboxList>(getInboxQuery().queryKey)?.pages ?? [])
}

export function cacheInboxConversation(conversation: ConversationResponse): void {
  const account = queryClient.getQueryData(getAccountQuery().queryKey)
  if (!account) return
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: listConversationsInfiniteQueryKey() })
  for (const { queryKey } of queries) {
    const [{ query: filters = {} }] = queryKey as InboxQueryKey
    updateCachedQuery<InboxList>(queryKey, (list) =>
      applyConversation(list, conversation, filters, account),
    )
  }
}
