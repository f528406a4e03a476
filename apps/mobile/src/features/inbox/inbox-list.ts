import type { InfiniteData } from '@tanstack/react-query'

import type {
  AccountResponse,
  ConversationPage,
  ConversationResponse,
  InboxConversation,
} from '@/api/generated'
import { insertPageItem, listPageItems, removePageItem } from '@/lib/query/pagination'
import { compareTimestamps } from '@/lib/timestamps'

import { type InboxFilters, matchesFilters } from './inbox-filters'

export type InboxList = InfiniteData<ConversationPage>

/** The server's order: longest wait first for Waiting, otherwise newest activity first. */
function compareConversations(
  first: ConversationResponse,
  second: ConversationResponse,
  filters: InboxFilters,
): number {
  if (filters.awaiting_reply && first.awaiting_reply_since && second.awaiting_reply_since)
    return compareTimestamps(first.awaiting_reply_since, second.awaiting_reply_since)
  return compareTimestamps(second.last_message_at, first.last_message_at)
}

/** Inserts, moves or removes `conversation` in a list that was requested with `filters`. */
export function applyConversation(
  list: InboxList,
  conversation: ConversationResponse,
  filters: InboxFilters,
  account: AccountResponse,
): InboxList {
  const cached = listPageItems(list.pages).find(({ id }) => id === conversation.id)
  // A response can arrive after the event of a later message.
  if (cached && compareTimestamps(cached.last_message_at, conversation.last_message_at) > 0)
    return list
  // Only the server can decide whether a conversation matches a search.
  if (!cached && filters.search_query) return list

  const remainingList = cached ? removePageItem(list, conversation.id) : list
  if (!matchesFilters(conversation, filters, account)) return remainingList
  const item = { ...conversation, search_match: cached?.search_match ?? null }
  return insertPageItem(list, item, (other) => compareConversations(other, item, filters) < 0)
}

export function filterConversations(
  conversations: InboxConversation[],
  filters: InboxFilters,
  account: AccountResponse,
): InboxConversation[] {
  return conversations
    .filter((conversation) => matchesFilters(conversation, filters, account))
    .sort((first, second) => compareConversations(first, second, filters))
}
