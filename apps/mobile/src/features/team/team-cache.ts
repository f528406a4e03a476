import {
  getAccountQueryKey,
  listInvitationsQueryKey,
  listMembersQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/lib/query/query-client'

export async function refreshTeam(): Promise<void> {
  const queryKeys = [listMembersQueryKey(), listInvitationsQueryKey(), getAccountQueryKey()]
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })))
}
