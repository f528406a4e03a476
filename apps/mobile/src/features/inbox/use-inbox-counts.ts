import { useQuery } from '@tanstack/react-query'

import type { InboxCounts } from '@/api/generated'
import { getInboxCountsOptions } from '@/api/generated/@tanstack/react-query.gen'
import { persistQuery } from '@/lib/query/persistence'

/** Returns the unread and waiting counts, or undefined until they have loaded. */
export function useInboxCounts(): InboxCounts | undefined {
  return useQuery({ ...getInboxCountsOptions(), ...persistQuery('always') }).data
}
