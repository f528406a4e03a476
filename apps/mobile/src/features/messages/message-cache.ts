import { type InfiniteData, infiniteQueryOptions } from '@tanstack/react-query'

import {
  listMessages,
  type ListMessagesData,
  type MessagePage,
  type MessageResponse,
} from '@/api/generated'
import { listMessagesInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { updateCachedQuery } from '@/lib/query/cache-updates'
import {
  hasPageItem,
  keepFirstPage,
  listPageItems,
  shareUnchangedItems,
  upsertPageItem,
} from '@/lib/query/pagination'
import { persistQuery } from '@/lib/query/persistence'
import { queryClient } from '@/lib/query/query-client'

type MessageHistory = InfiniteData<MessagePage>
type PagePosition = NonNullable<ListMessagesData['query']>

function createHistoryQuery(conversationId: string, startPosition?: PagePosition) {
  const path = { conversation_id: conversationId }
  return infiniteQueryOptions({
    queryKey: listMessagesInfiniteQueryKey({ path, query: startPosition }),
    queryFn: async ({ pageParam }) => (await listMessages({ path, query: pageParam })).data,
    initialPageParam: startPosition ?? {},
    getNextPageParam: (page): PagePosition | null =>
      page.next_cursor ? { cursor: page.next_cursor } : null,
    getPreviousPageParam: ({ newer_cursor }): PagePosition | null =>
      newer_cursor ? { newer_cursor } : null,
    structuralSharing: shareUnchangedItems,
  })
}

/** The history from its latest message backwards. */
export function getMessagesQuery(conversationId: string) {
  return { ...createHistoryQuery(conversationId), ...persistQuery('recent') }
}

/** The history on both sides of one message, which can be far from the latest. */
export function getAnchoredMessagesQuery(conversationId: string, anchorMessageId: string | null) {
  return {
    ...createHistoryQuery(conversationId, { around_message_id: anchorMessageId }),
    enabled: anchorMessageId !== null,
    // While offline it fails at once, so that the chat shows its cached latest messages instead.
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  } as const
}

/** Newest first. */
export function listCachedMessages(conversationId: string): MessageResponse[] {
  const history = queryClient.getQueryData(getMessagesQuery(conversationId).queryKey)
  return listPageItems(history?.pages ?? [])
}

/** A refetch requests every cached page, so a chat that is not displayed keeps only one. */
export function discardOlderPages(conversationId: string): void {
  updateCachedQuery<MessageHistory>(getMessagesQuery(conversationId).queryKey, keepFirstPage)
}

function updateHistories(
  conversationId: string,
  updateHistory: (history: MessageHistory) => MessageHistory,
): void {
  // The latest history's key is a partial match for the anchored ones.
  const { queryKey } = getMessagesQuery(conversationId)
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    updateCachedQuery(query.queryKey, updateHistory)
  }
}

function upsertMessage(history: MessageHistory, message: MessageResponse): MessageHistory {
  const isInUnloadedPage = history.pages[0]?.newer_cursor && !hasPageItem(history, message.id)
  return isInUnloadedPage ? history : upsertPageItem(history, message, (item) => item.created_at)
}

function replaceQuotes(history: MessageHistory, message: MessageResponse): MessageHistory {
  const pages = history.pages.map((page) => ({
    ...page,
    items: page.items.map((item) =>
      item.quoted_message_id === message.id ? { ...item, quoted_message: message } : item,
    ),
  }))
  return { ...history, pages }
}

/** Keeps a cached copy: a send response can arrive after that message's delivery event. */
export function cacheNewMessage(message: MessageResponse): void {
  updateHistories(message.conversation_id, (history) =>
    hasPageItem(history, message.id) ? history : upsertMessage(history, message),
  )
}

export function replaceCachedMessage(message: MessageResponse): void {
  updateHistories(message.conversation_id, (history) =>
    replaceQuotes(upsertMessage(history, message), message),
  )
}
