import { useQuery } from '@tanstack/react-query'

import type { MemberResponse } from '@/api/generated'
import { listMembersOptions } from '@/api/generated/@tanstack/react-query.gen'
import { persistQuery } from '@/lib/query/persistence'

/** Events refresh the list, so mounting another note requests nothing. */
export function useMembers(): MemberResponse[] {
  const { data } = useQuery({
    ...listMembersOptions(),
    ...persistQuery('always'),
    staleTime: Infinity,
  })
  return data?.items ?? []
}
