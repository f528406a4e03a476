import type { FlashListRef } from '@shopify/flash-list'
import { renderHook } from '@testing-library/react-native'
import type { LayoutChangeEvent } from 'react-native'

import { useEndAnchor } from './use-end-anchor'

/** A viewport of 500 points on 2,000 points of content. */
function renderList(scrollOffset: number) {
  const scrollToEnd = jest.fn()
  const list = {
    getFirstItemOffset: () => 0,
    getChildContainerDimensions: () => ({ height: 2000 }),
    getAbsoluteLastScrollOffset: () => scrollOffset,
    getNativeScrollRef: () => ({ scrollToEnd }),
  } as unknown as FlashListRef<unknown>
  const { result } = renderHook(() => useEndAnchor({ current: list }))

  function resizeList(height: number, timestamp: number): void {
    jest.spyOn(Date, 'now').mockReturnValueOnce(timestamp)
    result.current({ nativeEvent: { layout: { height } } } as LayoutChangeEvent)
  }
  resizeList(500, 1000)
  return { resizeList, scrollToEnd }
}

it('follows each frame of the keyboard although the scroll offset lags', () => {
  const { resizeList, scrollToEnd } = renderList(1500)

  resizeList(350, 5000)
  resizeList(200, 5016)

  expect(scrollToEnd).toHaveBeenCalledTimes(2)
})

it('does not move a list that shows older messages', () => {
  const { resizeList, scrollToEnd } = renderList(600)

  resizeList(200, 5000)

  expect(scrollToEnd).not.toHaveBeenCalled()
})
