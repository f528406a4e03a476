import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useRef } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

const MAX_END_DISTANCE = 48
const MAX_ROUNDING_ERROR = 2

/**
 * Returns the list props that keep a list at its end, until its user scrolls up, while messages
 * arrive or the keyboard takes space. FlashList's own autoscroll stops as soon as one change moves
 * the end beyond its threshold.
 */
export function useEndAnchor<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  isEndLoaded: boolean,
) {
  const isAnchored = useRef(false)
  const lastScroll = useRef({ offset: 0, contentHeight: 0 })

  function handleLoad(): void {
    const list = listRef.current
    if (!list) return
    const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height
    const viewportEnd = list.getAbsoluteLastScrollOffset() + list.getWindowSize().height
    isAnchored.current = isEndLoaded && contentHeight - viewportEnd < MAX_END_DISTANCE
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y
    const contentHeight = nativeEvent.contentSize.height
    const endDistance = contentHeight - offset - nativeEvent.layoutMeasurement.height
    // The offset can also decrease when FlashList measures items again and corrects it.
    const heightChange = Math.abs(contentHeight - lastScroll.current.contentHeight)
    const isScrollingUp = offset < lastScroll.current.offset - heightChange
    lastScroll.current = { offset, contentHeight }

    if (isScrollingUp && endDistance > MAX_ROUNDING_ERROR) isAnchored.current = false
    else if (endDistance < MAX_END_DISTANCE) isAnchored.current = isEndLoaded
  }

  function keepEndVisible(): void {
    if (isAnchored.current) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
  }

  return {
    onLoad: handleLoad,
    onScroll: handleScroll,
    onLayout: keepEndVisible,
    onContentSizeChange: keepEndVisible,
  }
}
