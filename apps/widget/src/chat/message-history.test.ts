import { expect, it, vi } from 'vitest'

import { MessageHistory } from './message-history'

/** Each number is both a message's id and its second of arrival. */
function buildPage(messageNumbers: number[], nextCursor: string | null = null) {
  const items = messageNumbers.map((number) => ({
    id: String(number),
    created_at: new Date(number * 1000).toISOString(),
  }))
  return { items, next_cursor: nextCursor, state: {} }
}

function createHistory(...pages: ReturnType<typeof buildPage>[]) {
  const listMessages = vi.fn().mockImplementation(async () => pages.shift())
  return { history: new MessageHistory({ listMessages }), listMessages }
}

function listIds(history: MessageHistory) {
  return history.messages.value.map((message) => message.id)
}

it('merges an overlapping page without duplicates', async () => {
  const { history } = createHistory(buildPage([2, 1]), buildPage([4, 3, 2], 'before-2'))
  await history.refresh()

  await history.refresh()

  expect(listIds(history)).toEqual(['1', '2', '3', '4'])
})

it('leaves no gap when more than a page was missed', async () => {
  const { history } = createHistory(buildPage([1]), buildPage([5, 4], 'before-4'))
  await history.refresh()

  await history.refresh()

  expect([listIds(history), history.earlierCursor.value]).toEqual([['4', '5'], 'before-4'])
})

it('puts earlier messages first', async () => {
  const { history } = createHistory(buildPage([3], 'before-3'), buildPage([2, 1]))
  await history.refresh()

  await history.loadEarlierMessages()

  expect(listIds(history)).toEqual(['1', '2', '3'])
})

it('refreshes once more for the changes during a request', async () => {
  const { history, listMessages } = createHistory(buildPage([1]), buildPage([3, 2, 1]))

  await Promise.all([history.refresh(), history.refresh(), history.refresh()])

  expect(listMessages).toHaveBeenCalledTimes(2)
})

it('keeps its messages when a refresh fails', async () => {
  const { history, listMessages } = createHistory(buildPage([1]))
  await history.refresh()
  listMessages.mockRejectedValue(new TypeError('Failed to fetch'))

  await history.refresh()

  expect(listIds(history)).toEqual(['1'])
})
