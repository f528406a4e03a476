import type { WorkspaceResponse } from '@/api/generated'
import { getAccountQueryKey, getWorkspaceQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/lib/query/query-client'

export async function cacheWorkspace(workspace: WorkspaceResponse): Promise<void> {
  // A request that started before the save would restore the old text.
  await queryClient.cancelQueries({ queryKey: getWorkspaceQueryKey() })
  queryClient.setQueryData(getWorkspaceQueryKey(), workspace)
  void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() })
}

export function refetchWorkspace(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getWorkspaceQueryKey() })
}
