import { useInfiniteQuery } from '@tanstack/react-query'

import type { ConversationResponse } from '@/api/generated'
import { QueryFallback } from '@/components/common/QueryFallback'
import { useQueuedMessages } from '@/features/send-queue/send-queue-store'
import { listPageItems } from '@/lib/query/pagination'

import { getMessagesQuery } from './message-cache'
import { MessageList } from './MessageList'
import { MessageListSkeleton } from './MessageListSkeleton'
import { buildTimeline } from './timeline'
import { useReadMark } from './use-read-mark'

export function MessageListContainer({ conversation }: { conversation: ConversationResponse }) {
  const messagesQuery = useInfiniteQuery(getMessagesQuery(conversation.id))
  const queuedMessages = useQueuedMessages(conversation.id)
  const messages = listPageItems(messagesQuery.data?.pages ?? [])
  useReadMark(conversation, messages)

  if (!messagesQuery.data && queuedMessages.length === 0) {
    return <QueryFallback query={messagesQuery} skeleton={<MessageListSkeleton />} />
  }
  return (
    <MessageList
      items={buildTimeline(messages, queuedMessages)}
      onLoadOlder={() =>
        messagesQuery.hasNextPage && messagesQuery.fetchNextPage({ cancelRefetch: false })
      }
    />
  )
}
