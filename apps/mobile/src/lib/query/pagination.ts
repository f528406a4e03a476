import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  replaceEqualDeep,
} from '@tanstack/react-query'

import { compareTimestamps } from '@/lib/timestamps'

interface Identified {
  id: string
}

interface Page<Item> {
  items: Item[]
  next_cursor: string | null
}

type PagedList<Item = Identified> = InfiniteData<Page<Item>>

/** Flattens the pages. An item that moved between two page requests is listed once. */
export function listPageItems<Item extends Identified>(pages: Page<Item>[]): Item[] {
  const items = pages.flatMap((page) => page.items)
  return [...new Map(items.map((item) => [item.id, item])).values()]
}

export function keepFirstPage<ListPage>(list: InfiniteData<ListPage>): InfiniteData<ListPage> {
  return { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) }
}

export function hasPageItem(list: PagedList, itemId: string): boolean {
  return list.pages.some((page) => page.items.some((item) => item.id === itemId))
}

export function removePageItem<Item extends Identified>(
  list: PagedList<Item>,
  itemId: string,
): PagedList<Item> {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== itemId),
  }))
  return { ...list, pages }
}

/** Puts `item` after the items for which `isPreceding` holds, unless that page is not loaded. */
export function insertPageItem<Item extends Identified, ListPage extends Page<Item>>(
  list: InfiniteData<ListPage>,
  item: Item,
  isPreceding: (other: Item) => boolean,
): InfiniteData<ListPage> {
  const targetPage = list.pages.find(
    (page) => page.next_cursor === null || !page.items.every(isPreceding),
  )
  const pages = list.pages.map((page) => {
    const items = page.items.filter(({ id }) => id !== item.id)
    if (page === targetPage) items.splice(items.filter(isPreceding).length, 0, item)
    return { ...page, items }
  })
  return { ...list, pages }
}

/**
 * Inserts, moves or replaces `item` in a list that is ordered newest first by `getTimestamp`.
 * It is ignored if the cached copy is newer, or if it belongs to a page that is not loaded.
 */
export function upsertPageItem<Item extends Identified, ListPage extends Page<Item>>(
  list: InfiniteData<ListPage>,
  item: Item,
  getTimestamp: (item: Item) => string,
): InfiniteData<ListPage> {
  const isNewer = (other: Item) => compareTimestamps(getTimestamp(other), getTimestamp(item)) > 0
  const cachedItem = listPageItems(list.pages).find(({ id }) => id === item.id)
  if (cachedItem && isNewer(cachedItem)) return list
  return insertPageItem(list, item, isNewer)
}

/** Reuses unchanged items by id. The default matches by index, so an insertion copies every row. */
export function shareUnchangedItems(previousData: unknown, nextData: unknown): PagedList {
  const previousItems = listPageItems((previousData as PagedList | undefined)?.pages ?? [])
  const previousItemsById = new Map(previousItems.map((item) => [item.id, item]))
  const nextList = nextData as PagedList
  const pages = nextList.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => replaceEqualDeep(previousItemsById.get(item.id), item)),
  }))
  return { ...nextList, pages }
}

/** Builds the `useInfiniteQuery` options of an `{items, next_cursor}` list. */
export function createPagedQuery<ListPage extends Page<Identified>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<{ data: ListPage }>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam ?? undefined)).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    structuralSharing: shareUnchangedItems,
  })
}
