import type { FlashListRef } from '@shopify/flash-list'
import { renderHook } from '@testing-library/react-native'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

import { useEndAnchor } from './use-end-anchor'

/** A viewport of 500 points on 2,000 points of content. */
function renderList({ initialOffset = 1500, isEndLoaded = true } = {}) {
  const scrollToEnd = jest.fn()
  const list = {
    getFirstItemOffset: () => 0,
    getChildContainerDimensions: () => ({ height: 2000 }),
    getWindowSize: () => ({ height: 500 }),
    getAbsoluteLastScrollOffset: () => initialOffset,
    getNativeScrollRef: () => ({ scrollToEnd }),
  } as unknown as FlashListRef<unknown>
  const listProps = renderHook(() => useEndAnchor({ current: list }, isEndLoaded)).result.current

  function reportScroll({ offset = initialOffset, contentHeight = 2000, viewportHeight = 500 }) {
    const nativeEvent = {
      contentOffset: { y: offset },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: viewportHeight },
    }
    listProps.onScroll({ nativeEvent } as NativeSyntheticEvent<NativeScrollEvent>)
  }
  listProps.onLoad()
  reportScroll({})
  return { listProps, reportScroll, scrollToEnd }
}

it('follows each frame of the keyboard although the scroll offset lags', () => {
  const { listProps, reportScroll, scrollToEnd } = renderList()

  listProps.onLayout()
  reportScroll({ offset: 1650, viewportHeight: 200 })
  listProps.onLayout()

  expect(scrollToEnd).toHaveBeenCalledTimes(2)
})

it('follows messages that arrive faster than the list scrolls', () => {
  const { listProps, reportScroll, scrollToEnd } = renderList()
  reportScroll({ offset: 2100, contentHeight: 3200 })

  listProps.onContentSizeChange()

  expect(scrollToEnd).toHaveBeenCalled()
})

it('keeps following when the offset is corrected for taller rows', () => {
  const { listProps, reportScroll, scrollToEnd } = renderList()
  reportScroll({ offset: 1499, contentHeight: 2031 })

  listProps.onContentSizeChange()

  expect(scrollToEnd).toHaveBeenCalled()
})

it('stops following after a scroll up', () => {
  const { listProps, reportScroll, scrollToEnd } = renderList()
  reportScroll({ offset: 1480 })

  listProps.onContentSizeChange()

  expect(scrollToEnd).not.toHaveBeenCalled()
})

it('does not move a list that shows older messages', () => {
  const { listProps, scrollToEnd } = renderList({ initialOffset: 600 })

  listProps.onLayout()

  expect(scrollToEnd).not.toHaveBeenCalled()
})

it('does not skip a newer page', () => {
  const { listProps, scrollToEnd } = renderList({ isEndLoaded: false })

  listProps.onContentSizeChange()

  expect(scrollToEnd).not.toHaveBeenCalled()
})
