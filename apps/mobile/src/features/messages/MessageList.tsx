import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { DaySeparator } from './DaySeparator'
import { HistoryEdgeStatus } from './HistoryEdgeStatus'
import { MessageBubble } from './MessageBubble'
import { MessageHighlight } from './MessageHighlight'
import { QueuedBubble } from './QueuedBubble'
import { SystemEvent } from './SystemEvent'
import type { TimelineItem } from './timeline'
import { UnreadDivider } from './UnreadDivider'
import { useEndAnchor } from './use-end-anchor'
import type { HistoryEdge } from './use-history-edge'
import type { ScrollTarget } from './use-message-history'
import { useViewabilityRefresh } from './use-viewability-refresh'

const CONTENT_POSITION = { startRenderingFromBottom: true }
// An item counts as displayed when about one line of it is on screen.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 4, minimumViewTime: 0 }

export interface VisibleRange {
  firstKey?: string
  lastKey?: string
}

interface MessageListProps {
  items: TimelineItem[]
  /** The list starts at the target, else the unread divider. A later target scrolls to the end. */
  scrollTarget: ScrollTarget | null
  olderEdge: HistoryEdge
  newerEdge: HistoryEdge
  onChangeVisibleRange: (range: VisibleRange) => void
}

function TimelineRow({ item }: { item: TimelineItem }) {
  switch (item.kind) {
    case 'day':
      return <DaySeparator timestamp={item.timestamp} />
    case 'unread':
      return <UnreadDivider />
    case 'event':
      return <SystemEvent message={item.message} />
    case 'message':
      return <MessageBubble message={item.message} />
    case 'queued':
      return <QueuedBubble entry={item.entry} />
  }
}

/** Returns undefined for the end of the list. */
function findTargetIndex(items: TimelineItem[], target: ScrollTarget | null): number | undefined {
  const index = items.findIndex(({ key, kind }) =>
    target ? key === target.messageId : kind === 'unread',
  )
  if (index === -1) return undefined
  return items[index - 1]?.kind === 'unread' ? index - 1 : index
}

export function MessageList({
  items,
  scrollTarget,
  olderEdge,
  newerEdge,
  onChangeVisibleRange,
}: MessageListProps) {
  const listRef = useRef<FlashListRef<TimelineItem>>(null)
  const [initialTarget] = useState(scrollTarget)
  const [initialIndex] = useState(() => findTargetIndex(items, scrollTarget))
  const hasNewerPage = newerEdge.status !== 'complete'
  const endAnchorProps = useEndAnchor(listRef, !hasNewerPage)

  useEffect(() => {
    if (scrollTarget !== initialTarget) listRef.current?.scrollToEnd({ animated: false })
  }, [scrollTarget, initialTarget])

  const lastKey = items.at(-1)?.key
  useViewabilityRefresh(listRef, lastKey, items.length)

  function reportVisibleRange({ viewableItems }: { viewableItems: ViewToken<TimelineItem>[] }) {
    if (viewableItems.length === 0) return
    onChangeVisibleRange({ firstKey: viewableItems[0]?.key, lastKey: viewableItems.at(-1)?.key })
  }

  return (
    <FlashList
      ref={listRef}
      testID="message-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => (
        <View style={item.key === lastKey && styles.lastRow}>
          {scrollTarget?.messageId === item.key && <MessageHighlight />}
          <TimelineRow item={item} />
        </View>
      )}
      initialScrollIndex={initialIndex}
      maintainVisibleContentPosition={CONTENT_POSITION}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleRange}
      {...endAnchorProps}
      ListHeaderComponent={<HistoryEdgeStatus edge={olderEdge} />}
      ListFooterComponent={hasNewerPage ? <HistoryEdgeStatus edge={newerEdge} /> : null}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  )
}

const styles = StyleSheet.create({
  // FlashList ignores the content container's padding when it aligns a short list to the bottom.
  lastRow: { paddingBottom: spacing.sm },
})
