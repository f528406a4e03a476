import { useQuery } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'

import type { ConversationResponse, MessageResponse } from '@/api/generated'
import { getFirstUnreadMessageOptions } from '@/api/generated/@tanstack/react-query.gen'
import { useEnqueueListener } from '@/features/send-queue/use-enqueue-listener'
import { compareTimestamps } from '@/lib/timestamps'

import type { useMessageHistory } from './use-message-history'

interface FirstUnreadMessage {
  /** Final after the first fetch, so a later message adds no divider. */
  hasUnread: boolean
  /** Set from when the message is located until the member sends a message. */
  firstUnreadMessageId?: string
  isLocating: boolean
  /** False while moving the read mark could pass unread messages that are not loaded. */
  canMarkRead: boolean
}

/** Finds the oldest message that was unread when the chat opened, and loads its page. */
export function useFirstUnreadMessage(
  conversation: ConversationResponse,
  messages: MessageResponse[],
  { historyQuery, scrollTarget, showMessage }: ReturnType<typeof useMessageHistory>,
): FirstUnreadMessage {
  const [lastReadAt] = useState(conversation.last_read_at)
  const [hadUnread, setHadUnread] = useState<boolean | null>(null)
  const [hasSent, setHasSent] = useState(false)
  useEnqueueListener(conversation.id, () => setHasSent(true))

  const laterMessages = messages.filter(
    (message) => compareTimestamps(message.created_at, lastReadAt) > 0,
  )
  const oldestLoadedId = laterMessages.findLast((message) => message.sender === 'customer')?.id
  const isReadMarkLoaded = laterMessages.length < messages.length || !historyQuery.hasNextPage
  const hasUnloadedUnread = !isReadMarkLoaded && conversation.unread_count > 0
  const hasUnread = hadUnread ?? (oldestLoadedId !== undefined || hasUnloadedUnread)
  if (hadUnread === null && historyQuery.isFetchedAfterMount && historyQuery.isSuccess) {
    setHadUnread(hasUnread)
  }

  const needsLookup = hasUnread && !isReadMarkLoaded && scrollTarget === null
  const lookupQuery = useQuery({
    ...getFirstUnreadMessageOptions({ path: { conversation_id: conversation.id } }),
    enabled: needsLookup,
    staleTime: 'static',
    gcTime: 0,
  })
  const locatedId = lookupQuery.data?.message_id ?? undefined
  const showLocatedMessage = useEffectEvent(() => {
    // After an offline lookup resumes, the member may have chosen another position.
    if (locatedId && needsLookup) showMessage(locatedId)
  })
  useEffect(() => showLocatedMessage(), [locatedId])

  const firstUnreadMessageId = isReadMarkLoaded ? oldestLoadedId : locatedId
  return {
    hasUnread,
    firstUnreadMessageId: hasUnread && !hasSent ? firstUnreadMessageId : undefined,
    isLocating: needsLookup && lookupQuery.isLoading,
    canMarkRead: !needsLookup || lookupQuery.data?.message_id === null,
  }
}
