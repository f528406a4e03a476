import { useInfiniteQuery } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useEffect, useState } from 'react'

import { getErrorMessage } from '@/api/errors'
import { showToast } from '@/components/ui/toast-store'
import { queryClient } from '@/lib/query/query-client'

import {
  discardOlderPages,
  getAnchoredMessagesQuery,
  getMessagesQuery,
  listCachedMessages,
} from './message-cache'

const ERROR_MESSAGES = { not_found: 'That message is no longer available.' }

export interface ScrollTarget {
  /** Differs between two requests for the same position. */
  requestId: string
  /** Null is the end of the conversation. */
  messageId: string | null
  /** Whether the message is outside the latest pages, and needs its own. */
  isAnchor: boolean
}

function createScrollTarget(conversationId: string, messageId: string | null): ScrollTarget {
  const isCached = listCachedMessages(conversationId).some(({ id }) => id === messageId)
  return { requestId: randomUUID(), messageId, isAnchor: messageId !== null && !isCached }
}

/** Loads the part of the history that contains the scroll target. */
export function useMessageHistory(conversationId: string, initialMessageId?: string) {
  const [scrollTarget, setScrollTarget] = useState(() =>
    initialMessageId ? createScrollTarget(conversationId, initialMessageId) : null,
  )
  const anchorMessageId = scrollTarget?.isAnchor ? scrollTarget.messageId : null
  const latestQuery = useInfiniteQuery(getMessagesQuery(conversationId))
  const anchoredQuery = useInfiniteQuery(getAnchoredMessagesQuery(conversationId, anchorMessageId))

  useEffect(() => () => discardOlderPages(conversationId), [conversationId])

  useEffect(() => {
    if (anchorMessageId === null) return
    queryClient
      .ensureInfiniteQueryData(getAnchoredMessagesQuery(conversationId, anchorMessageId))
      .catch((error: unknown) => {
        showToast(getErrorMessage(error, ERROR_MESSAGES))
        setScrollTarget(null)
      })
  }, [conversationId, anchorMessageId])

  return {
    historyQuery: anchorMessageId === null ? latestQuery : anchoredQuery,
    scrollTarget,
    showMessage: (messageId: string) =>
      setScrollTarget(createScrollTarget(conversationId, messageId)),
    showLatest: () => setScrollTarget(createScrollTarget(conversationId, null)),
  }
}
