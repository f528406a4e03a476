import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useIsOnline } from '@/lib/connectivity'

/** One end of the loaded history. `complete` means that no page lies beyond it. */
export interface HistoryEdge {
  direction: 'older' | 'newer'
  status: 'complete' | 'loading' | 'offline' | 'error'
  loadPage: () => void
}

/** Loads the next page in `direction` while the viewport is near that end of the history. */
export function useHistoryEdge(
  historyQuery: UseInfiniteQueryResult,
  direction: HistoryEdge['direction'],
  isNearViewport: boolean,
): HistoryEdge {
  const isOnline = useIsOnline()
  const { data, isError, isFetching } = historyQuery
  const [hasPage, fetchPage] =
    direction === 'older'
      ? [historyQuery.hasNextPage, historyQuery.fetchNextPage]
      : [historyQuery.hasPreviousPage, historyQuery.fetchPreviousPage]

  function getStatus(): HistoryEdge['status'] {
    if (!hasPage) return 'complete'
    if (!isOnline) return 'offline'
    return isError && !isFetching ? 'error' : 'loading'
  }

  const status = getStatus()
  const shouldFetch = status === 'loading' && isNearViewport && !isFetching
  // `data` is a dependency because a fast response can arrive before `isFetching` is rendered.
  useEffect(() => {
    if (shouldFetch) void fetchPage({ cancelRefetch: false })
  }, [shouldFetch, fetchPage, data])

  return { direction, status, loadPage: () => void fetchPage() }
}
