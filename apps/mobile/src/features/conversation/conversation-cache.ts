import type { InfiniteData } from '@tanstack/react-query'

import type { ConversationPage, ConversationResponse } from '@/api/generated'
import {
  getConversationOptions,
  listConversationsInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { cacheInboxConversation } from '@/features/inbox/inbox-cache'
import { updateCachedQuery } from '@/lib/query/cache-updates'
import { listPageItems } from '@/lib/query/pagination'
import { persistQuery } from '@/lib/query/persistence'
import { queryClient } from '@/lib/query/query-client'
import { compareTimestamps } from '@/lib/timestamps'

function findInboxConversation(conversationId: string): ConversationResponse | undefined {
  return queryClient
    .getQueriesData<InfiniteData<ConversationPage>>({
      queryKey: listConversationsInfiniteQueryKey(),
    })
    .flatMap(([, data]) => listPageItems(data?.pages ?? []))
    .find((conversation) => conversation.id === conversationId)
}

export function getConversationQuery(conversationId: string) {
  return {
    ...getConversationOptions({ path: { conversation_id: conversationId } }),
    ...persistQuery('recent'),
    initialData: () => findInboxConversation(conversationId),
  }
}

/** Stores a conversation from an event or a response in every query that shows it. */
export function cacheConversation(conversation: ConversationResponse): void {
  updateCachedQuery<ConversationResponse>(
    getConversationQuery(conversation.id).queryKey,
    (cached) =>
      // A response can arrive after the event of a later message.
      compareTimestamps(conversation.last_message_at, cached.last_message_at) < 0
        ? cached
        : conversation,
  )
  cacheInboxConversation(conversation)
}
