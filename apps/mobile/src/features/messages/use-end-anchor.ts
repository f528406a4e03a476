import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useRef } from 'react'
import type { LayoutChangeEvent } from 'react-native'

const MAX_END_DISTANCE = 48
// The keyboard resizes the list on each frame, and the reported scroll offset lags behind.
const MAX_FRAME_INTERVAL_MS = 250

function getEndDistance<Item>(list: FlashListRef<Item>, viewportHeight: number): number {
  const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height
  return contentHeight - viewportHeight - list.getAbsoluteLastScrollOffset()
}

/**
 * Returns an `onLayout` handler that keeps a list at its end while the keyboard or the composer
 * takes space from it. FlashList does that only for a change within its autoscroll threshold.
 */
export function useEndAnchor<Item>(listRef: RefObject<FlashListRef<Item> | null>) {
  const lastLayout = useRef({ height: 0, timestamp: 0, isAtEnd: false })

  return ({ nativeEvent }: LayoutChangeEvent): void => {
    const list = listRef.current
    if (!list) return
    const { height } = nativeEvent.layout
    const previous = lastLayout.current
    const timestamp = Date.now()
    const isAtEnd =
      timestamp - previous.timestamp < MAX_FRAME_INTERVAL_MS
        ? previous.isAtEnd
        : previous.height > 0 && getEndDistance(list, previous.height) < MAX_END_DISTANCE
    lastLayout.current = { height, timestamp, isAtEnd }
    if (isAtEnd && height < previous.height) {
      list.getNativeScrollRef()?.scrollToEnd({ animated: false })
    }
  }
}
