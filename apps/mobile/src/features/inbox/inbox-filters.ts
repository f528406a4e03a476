import type { AccountResponse, ConversationResponse, ListConversationsData } from '@/api/generated'

export type InboxFilters = Omit<NonNullable<ListConversationsData['query']>, 'cursor' | 'limit'>

export function hasActiveFilter(filters: InboxFilters): boolean {
  return Object.values(filters).some(Boolean)
}

function isAwaitingMember(conversation: ConversationResponse, account: AccountResponse): boolean {
  if (!conversation.awaiting_reply_since || conversation.snoozed_until) return false
  return conversation.mode === 'human' || !account.workspace.assistant_enabled
}

/** The server's filters except search, so that an event updates a list without a request. */
export function matchesFilters(
  conversation: ConversationResponse,
  filters: InboxFilters,
  account: AccountResponse,
): boolean {
  return (
    (!filters.source || conversation.source === filters.source) &&
    (!filters.status || conversation.status === filters.status) &&
    (!filters.mode || conversation.mode === filters.mode) &&
    (!filters.assigned_to_me || conversation.assignee_member_id === account.member.id) &&
    (!filters.awaiting_reply || isAwaitingMember(conversation, account))
  )
}
