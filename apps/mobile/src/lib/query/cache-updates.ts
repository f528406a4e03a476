import type { QueryKey } from '@tanstack/react-query'

import { queryClient } from './query-client'

/**
 * Changes a query's cached data, if it has any.
 *
 * A response that is in flight can predate the change and would overwrite it, so `updateData` runs
 * again on that response. It must be idempotent.
 */
export function updateCachedQuery<Data>(
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  const query = queryClient.getQueryCache().find({ queryKey })
  if (!query) return

  function applyUpdate(): void {
    queryClient.setQueryData<Data>(queryKey, (data) => data && updateData(data))
  }

  applyUpdate()
  if (query.state.fetchStatus === 'fetching') void query.promise?.then(applyUpdate, applyUpdate)
}
