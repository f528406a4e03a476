import { useInfiniteQuery } from '@tanstack/react-query'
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

/** A request to scroll. Each request is a new object, so that one message can be shown twice. */
export interface ScrollTarget {
  /** Null is the end of the conversation. */
  messageId: string | null
  /** Whether the message is outside the latest pages, and needs its own. */
  isAnchor: boolean
}

function createScrollTarget(conversationId: string, messageId: string | null): ScrollTarget {
  const isCached = listCachedMessages(conversationId).some(({ id }) => id === messageId)
  return { messageId, isAnchor: messageId !== null && !isCached }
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
    anchorMessageId,
    scrollTarget,
    showMessage: (messageId: string) =>
      setScrollTarget(createScrollTarget(conversationId, messageId)),
    showLatest: () => setScrollTarget(createScrollTarget(conversationId, null)),
  }
}
