import { FlashList } from '@shopify/flash-list'
import Inbox from 'lucide-react-native/icons/inbox'
import { StyleSheet } from 'react-native'

import type { ConversationResponse } from '@/api/generated'
import { EmptyState } from '@/components/ui/EmptyState'
import { SkeletonRows } from '@/components/ui/Skeleton'

import { ConversationRow } from './ConversationRow'

interface ConversationListProps {
  conversations: ConversationResponse[]
  memberId: string
  hasMore: boolean
  isRefreshing: boolean
  onRefresh: () => void
  onLoadMore: () => void
  onOpen: (conversationId: string) => void
}

export function ConversationList({
  conversations,
  memberId,
  hasMore,
  isRefreshing,
  onRefresh,
  onLoadMore,
  onOpen,
}: ConversationListProps) {
  return (
    <FlashList
      data={conversations}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => (
        <ConversationRow conversation={item} memberId={memberId} onOpen={onOpen} />
      )}
      // Keeping the scroll anchor would insert a new conversation above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onEndReached={hasMore ? onLoadMore : undefined}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState icon={Inbox} message="No conversations yet — messages will appear here." />
      }
      ListFooterComponent={hasMore ? <SkeletonRows rowCount={1} /> : null}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
})
