import { listMentionedMemberIds } from './mentions'

const members = [
  { id: 'lind', display_name: 'Jonas Lind' },
  { id: 'berg', display_name: 'Jonas Berg' },
  { id: 'tomas', display_name: 'Tomás (Sales)' },
]

it.each([
  ['@Jonas Lind, can you look?', ['lind']],
  ['ask @jonas', ['lind', 'berg']],
  ['(@tomas)', ['tomas']],
  ['@Tomás (Sales) and @JONAS BERG', ['berg', 'tomas']],
  ['shop@jonas.example', []],
  ['@Jonasson', []],
  ['Jonas Lind', []],
])('finds the mentions in %j', (text, expectedIds) => {
  expect(listMentionedMemberIds(text, members)).toEqual(expectedIds)
})
