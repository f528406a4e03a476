import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useState } from 'react'

import type { ConversationResponse } from '@/api/generated'
import { QueryFallback } from '@/components/common/QueryFallback'
import { EmptyState } from '@/components/ui/EmptyState'
import { useQueuedMessages } from '@/features/send-queue/send-queue-store'
import { useEnqueueListener } from '@/features/send-queue/use-enqueue-listener'
import { listPageItems } from '@/lib/query/pagination'

import { JumpToLatestButton } from './JumpToLatestButton'
import { MessageList, type VisibleRange } from './MessageList'
import { MessageListProvider } from './MessageListProvider'
import { MessageListSkeleton } from './MessageListSkeleton'
import { buildTimeline, findLastCustomerMessage } from './timeline'
import { useFirstUnreadMessage } from './use-first-unread-message'
import { useHistoryEdge } from './use-history-edge'
import { useMessageAnnouncements } from './use-message-announcements'
import { useMessageHistory } from './use-message-history'
import { useReadMark } from './use-read-mark'

const PREFETCH_ITEM_COUNT = 5

interface MessageListContainerProps {
  conversation: ConversationResponse
  initialMessageId?: string
}

export function MessageListContainer({
  conversation,
  initialMessageId,
}: MessageListContainerProps) {
  const history = useMessageHistory(conversation.id, initialMessageId)
  const { historyQuery, scrollTarget, showMessage, showLatest } = history
  const queuedMessages = useQueuedMessages(conversation.id)
  const messages = listPageItems(historyQuery.data?.pages ?? [])
  const { hasUnread, firstUnreadMessageId, isLocating, canMarkRead } = useFirstUnreadMessage(
    conversation,
    messages,
    history,
  )
  const items = buildTimeline({
    messages,
    queuedMessages: historyQuery.hasPreviousPage ? [] : queuedMessages,
    firstUnreadMessageId,
    hasOlderPage: historyQuery.hasNextPage,
  })

  const [{ firstKey, lastKey }, setVisibleRange] = useState<VisibleRange>({})
  const isNearStart = items.slice(0, PREFETCH_ITEM_COUNT).some(({ key }) => key === firstKey)
  const isNearEnd = items.slice(-PREFETCH_ITEM_COUNT).some(({ key }) => key === lastKey)
  const lastVisibleIndex = items.findIndex(({ key }) => key === lastKey)
  const olderEdge = useHistoryEdge(historyQuery, 'older', isNearStart)
  const newerEdge = useHistoryEdge(historyQuery, 'newer', isNearEnd)
  useReadMark(
    conversation,
    canMarkRead ? findLastCustomerMessage(items, lastVisibleIndex) : undefined,
  )
  useEnqueueListener(conversation.id, showLatest)
  useMessageAnnouncements(conversation)

  if (!historyQuery.data && (historyQuery.isFetching || queuedMessages.length === 0)) {
    return <QueryFallback query={historyQuery} skeleton={<MessageListSkeleton />} />
  }
  if (isLocating) return <MessageListSkeleton />
  if (items.length === 0) return <EmptyState icon={MessageCircle} message="No messages yet." />
  return (
    <MessageListProvider conversation={conversation} showMessage={showMessage}>
      <MessageList
        // A new key makes the list choose its initial position again. `scrollToIndex` is not
        // used, because FlashList's automatic scroll to the end can override it.
        key={`${hasUnread}:${scrollTarget?.messageId ? scrollTarget.requestId : 'latest'}`}
        items={items}
        scrollTarget={scrollTarget}
        olderEdge={olderEdge}
        newerEdge={newerEdge}
        onChangeVisibleRange={setVisibleRange}
      />
      {(historyQuery.hasPreviousPage || lastVisibleIndex < items.length - 1) && (
        <JumpToLatestButton unreadCount={conversation.unread_count} onPress={showLatest} />
      )}
    </MessageListProvider>
  )
}
