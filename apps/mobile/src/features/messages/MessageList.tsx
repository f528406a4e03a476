import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'

import { spacing } from '@/theme/tokens'

import { DaySeparator } from './DaySeparator'
import { MessageBubble } from './MessageBubble'
import { QueuedBubble } from './QueuedBubble'
import { SystemEvent } from './SystemEvent'
import type { TimelineItem } from './timeline'

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 }

function renderTimelineItem({ item }: ListRenderItemInfo<TimelineItem>) {
  switch (item.kind) {
    case 'day':
      return <DaySeparator timestamp={item.timestamp} />
    case 'event':
      return <SystemEvent message={item.message} />
    case 'message':
      return <MessageBubble message={item.message} />
    case 'queued':
      return <QueuedBubble entry={item.entry} />
  }
}

export function MessageList({
  items,
  onLoadOlder,
}: {
  items: TimelineItem[]
  onLoadOlder: () => void
}) {
  return (
    <FlashList
      testID="message-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={renderTimelineItem}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={onLoadOlder}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
})
