import type { InfiniteData } from '@tanstack/react-query'

import {
  type ConversationPage,
  type ConversationResponse,
  listConversations,
} from '@/api/generated'
import { listConversationsInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { updateCachedQuery } from '@/lib/query/cache-updates'
import { createPagedQuery, upsertPageItem } from '@/lib/query/pagination'
import { persistQuery } from '@/lib/query/persistence'

export function getInboxQuery() {
  return {
    ...createPagedQuery(listConversationsInfiniteQueryKey(), (cursor) =>
      listConversations({ query: { cursor } }),
    ),
    ...persistQuery('always'),
  }
}

export function cacheInboxConversation(conversation: ConversationResponse): void {
  updateCachedQuery<InfiniteData<ConversationPage>>(getInboxQuery().queryKey, (data) =>
    upsertPageItem(data, { ...conversation, search_match: null }, (item) => item.last_message_at),
  )
}
