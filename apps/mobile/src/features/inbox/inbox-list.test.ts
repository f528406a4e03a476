import type { ConversationResponse } from '@/api/generated'
import { listPageItems } from '@/lib/query/pagination'
import { account, buildConversation, buildPage } from '@/testing/fixtures'

import type { InboxFilters } from './inbox-filters'
import { applyConversation, type InboxList } from './inbox-list'

const EARLIER = '2026-03-01T09:00:00Z'
const LATER = '2026-03-01T10:00:00Z'

function buildList(conversations: ConversationResponse[], nextCursor?: string): InboxList {
  const items = conversations.map((conversation) => ({ search_match: null, ...conversation }))
  return { pages: [buildPage(items, nextCursor)], pageParams: [null] }
}

function buildWaitingConversation(id: string, awaitingReplySince: string): ConversationResponse {
  return buildConversation({ id, mode: 'human', awaiting_reply_since: awaitingReplySince })
}

function listIds(list: InboxList): string[] {
  return listPageItems(list.pages).map(({ id }) => id)
}

it.each<[InboxFilters, Partial<ConversationResponse>]>([
  [{ source: 'web' }, { source: 'whatsapp' }],
  [{ status: 'open' }, { status: 'closed' }],
  [{ mode: 'bot' }, { mode: 'human' }],
  [{ assigned_to_me: true }, { assignee_member_id: 'member-jonas' }],
  [{ awaiting_reply: true }, { mode: 'human', awaiting_reply_since: null }],
  [{ awaiting_reply: true }, { mode: 'bot', awaiting_reply_since: EARLIER }],
  [
    { awaiting_reply: true },
    { mode: 'human', awaiting_reply_since: EARLIER, snoozed_until: LATER },
  ],
])('removes a row from the list %j when it changes to %j', (filters, fields) => {
  const list = buildList([buildConversation()])

  expect(listIds(applyConversation(list, buildConversation(fields), filters, account))).toEqual([])
})

it('puts a newly waiting conversation after those that waited longer', () => {
  const list = buildList([buildWaitingConversation('ana', EARLIER)])
  const conversation = buildWaitingConversation('ben', LATER)

  const updatedList = applyConversation(list, conversation, { awaiting_reply: true }, account)

  expect(listIds(updatedList)).toEqual(['ana', 'ben'])
})

it('leaves out a conversation that belongs to a page that is not loaded', () => {
  const list = buildList([buildWaitingConversation('ana', EARLIER)], 'next-page')
  const conversation = buildWaitingConversation('ben', LATER)

  const updatedList = applyConversation(list, conversation, { awaiting_reply: true }, account)

  expect(listIds(updatedList)).toEqual(['ana'])
})

it('ignores a response that is older than the cached row', () => {
  const list = buildList([buildConversation({ last_message_at: LATER })])
  const conversation = buildConversation({ status: 'closed', last_message_at: EARLIER })

  expect(applyConversation(list, conversation, { status: 'open' }, account)).toBe(list)
})

it('adds no row to search results', () => {
  const list = buildList([])

  expect(applyConversation(list, buildConversation(), { search_query: 'mug' }, account)).toBe(list)
})
