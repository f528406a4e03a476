import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useEffect, useRef } from 'react'

/** FlashList reports changes of the visible indexes, but not of the items at those indexes. */
export function useViewabilityRefresh<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  lastKey: string | undefined,
  itemCount: number,
): void {
  const previous = useRef({ lastKey, itemCount })

  useEffect(() => {
    // `recomputeViewableItems` reads the previous visible indexes, and throws for a removed one.
    const hasShrunk = itemCount < previous.current.itemCount
    if (lastKey !== previous.current.lastKey && !hasShrunk)
      listRef.current?.recomputeViewableItems()
    previous.current = { lastKey, itemCount }
  }, [listRef, lastKey, itemCount])
}
