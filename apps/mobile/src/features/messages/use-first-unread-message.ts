import { useState } from 'react'

import type { ConversationResponse, MessageResponse } from '@/api/generated'
import { useEnqueueListener } from '@/features/send-queue/use-enqueue-listener'
import { compareTimestamps } from '@/lib/timestamps'

/**
 * Returns the id of the oldest message that was unread when the chat opened, from when its page is
 * loaded until the member sends a message. `hasUnread` is final after the first fetch, so a later
 * message adds no divider.
 */
export function useFirstUnreadMessage(
  conversation: ConversationResponse,
  messages: MessageResponse[],
  historyQuery: { hasNextPage: boolean; isFetchedAfterMount: boolean; isSuccess: boolean },
): { hasUnread: boolean; firstUnreadMessageId?: string } {
  const [lastReadAt] = useState(conversation.last_read_at)
  const [hadUnread, setHadUnread] = useState<boolean | null>(null)
  const [hasSent, setHasSent] = useState(false)
  useEnqueueListener(conversation.id, () => setHasSent(true))

  const laterMessages = messages.filter(
    (message) => compareTimestamps(message.created_at, lastReadAt) > 0,
  )
  const firstUnreadMessage = laterMessages.findLast((message) => message.sender === 'customer')
  const hasUnread = hadUnread ?? firstUnreadMessage !== undefined
  if (hadUnread === null && historyQuery.isFetchedAfterMount && historyQuery.isSuccess) {
    setHadUnread(hasUnread)
  }

  const isReadMarkLoaded = laterMessages.length < messages.length || !historyQuery.hasNextPage
  return {
    hasUnread,
    firstUnreadMessageId:
      hasUnread && isReadMarkLoaded && !hasSent ? firstUnreadMessage?.id : undefined,
  }
}
