import { buildPage } from '@/testing/fixtures'

import { listPageItems, upsertPageItem } from './pagination'

const buildItem = (id: string, seconds: string) => ({
  id,
  timestamp: `2027-01-09T12:00:${seconds}Z`,
})
const list = {
  pages: [
    buildPage([buildItem('a', '30')], 'cursor-1'),
    buildPage([buildItem('b', '20')], 'cursor-2'),
  ],
  pageParams: [null, 'cursor-1'],
}

it.each([
  ['inserts a newer item first', buildItem('c', '30.000001'), ['c', 'a', 'b']],
  ['inserts an item between pages', buildItem('c', '25'), ['a', 'c', 'b']],
  ['moves an updated item', buildItem('b', '40'), ['b', 'a']],
  ['ignores an item of an unloaded page', buildItem('c', '10'), ['a', 'b']],
  ['ignores an older copy of a cached item', buildItem('a', '10'), ['a', 'b']],
])('%s', (_name, item, expectedIds) => {
  const { pages } = upsertPageItem(list, item, ({ timestamp }) => timestamp)

  expect(listPageItems(pages).map(({ id }) => id)).toEqual(expectedIds)
})
