import { listSavedRepliesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { persistQuery } from '@/lib/query/persistence'
import { queryClient } from '@/lib/query/query-client'

export function getSavedRepliesQuery() {
  return { ...listSavedRepliesOptions(), ...persistQuery('always') }
}

export function refetchSavedReplies(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getSavedRepliesQuery().queryKey })
}
