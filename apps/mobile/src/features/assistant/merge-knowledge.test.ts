import { mergeKnowledge } from './merge-knowledge'

it.each([
  ['keeps additions from both sides', 'A\n\nB\n\nL', 'A\n\nB\n\nR', 'A\n\nB\n\nL\n\nR'],
  ['keeps removals from both sides', 'B', 'A', ''],
  ['keeps both edits of one paragraph', 'A\n\nB1', 'A\n\nB2', 'A\n\nB1\n\nB2'],
])('%s', (_name, local, remote, expectedText) => {
  expect(mergeKnowledge({ base: 'A\n\nB', local, remote })).toBe(expectedText)
})
