import { useEffect, useRef } from 'react'

import {
  getInboxCountsQueryKey,
  listConversationsInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { queryClient } from '@/lib/query/query-client'
import { useRealtimeEvents } from '@/lib/realtime/events'

const COUNTS_THROTTLE_MS = 1000

/** Refetches the inbox data that cannot be derived from an event's content. */
export function useInboxRefresh(): void {
  const timeoutId = useRef<ReturnType<typeof setTimeout>>(undefined)

  function scheduleCountsRefetch(): void {
    if (timeoutId.current !== undefined) return
    timeoutId.current = setTimeout(() => {
      timeoutId.current = undefined
      void queryClient.invalidateQueries({ queryKey: getInboxCountsQueryKey() })
    }, COUNTS_THROTTLE_MS)
  }

  useEffect(() => () => clearTimeout(timeoutId.current), [])
  useRealtimeEvents((event) => {
    if (event.type === 'conversation.updated') scheduleCountsRefetch()
    if (event.type === 'workspace.updated') {
      // Turning the assistant on or off changes which conversations are waiting.
      scheduleCountsRefetch()
      const queryKey = listConversationsInfiniteQueryKey({ query: { awaiting_reply: true } })
      void queryClient.invalidateQueries({ queryKey })
    }
  })
}
