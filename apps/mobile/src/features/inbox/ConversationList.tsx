import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { InboxConversation } from '@/api/generated'

import { ConversationRowContainer } from './ConversationRowContainer'
import type { RowActions } from './use-row-actions'

interface ConversationListProps extends RowActions {
  conversations: InboxConversation[]
  memberId: string
  isWaitTimeShown: boolean
  emptyState: ReactElement | null
  footer: ReactElement | null
  isRefreshing: boolean
  onRefresh: () => void
  onEndReached: () => void
}

export function ConversationList({
  conversations,
  emptyState,
  footer,
  isRefreshing,
  onRefresh,
  onEndReached,
  ...rowProps
}: ConversationListProps) {
  return (
    <FlashList
      testID="conversation-list"
      data={conversations}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => <ConversationRowContainer conversation={item} {...rowProps} />}
      // Keeping the scroll anchor would insert a new conversation above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
})
