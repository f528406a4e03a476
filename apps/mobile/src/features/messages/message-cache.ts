import type { InfiniteData } from '@tanstack/react-query'

import { listMessages, type MessagePage, type MessageResponse } from '@/api/generated'
import { listMessagesInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { updateCachedQuery } from '@/lib/query/cache-updates'
import { createPagedQuery, hasPageItem, upsertPageItem } from '@/lib/query/pagination'
import { persistQuery } from '@/lib/query/persistence'

type MessageHistory = InfiniteData<MessagePage>

export function getMessagesQuery(conversationId: string) {
  const path = { conversation_id: conversationId }
  return {
    ...createPagedQuery(listMessagesInfiniteQueryKey({ path }), (cursor) =>
      listMessages({ path, query: { cursor } }),
    ),
    ...persistQuery('recent'),
  }
}

function upsertMessage(history: MessageHistory, message: MessageResponse): MessageHistory {
  return upsertPageItem(history, message, (item) => item.created_at)
}

/** Keeps a cached copy: a send response can arrive after that message's delivery event. */
export function cacheNewMessage(message: MessageResponse): void {
  updateCachedQuery<MessageHistory>(
    getMessagesQuery(message.conversation_id).queryKey,
    (history) => (hasPageItem(history, message.id) ? history : upsertMessage(history, message)),
  )
}

export function replaceCachedMessage(message: MessageResponse): void {
  updateCachedQuery<MessageHistory>(getMessagesQuery(message.conversation_id).queryKey, (history) =>
    upsertMessage(history, message),
  )
}
