import { listConversationPeriods } from '@/api/generated'
import {
  getContactOptions,
  listConversationPeriodsInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { createPagedQuery } from '@/lib/query/pagination'
import { persistQuery } from '@/lib/query/persistence'

const PERIOD_PAGE_SIZE = 10

export function getContactQuery(contactId: string) {
  return { ...getContactOptions({ path: { contact_id: contactId } }), ...persistQuery('recent') }
}

export function getPeriodsQuery(contactId: string) {
  const path = { contact_id: contactId }
  return createPagedQuery(listConversationPeriodsInfiniteQueryKey({ path }), (cursor) =>
    listConversationPeriods({ path, query: { cursor, limit: PERIOD_PAGE_SIZE } }),
  )
}
