import { clearQueries, persistQuery, restoreQueries, startQueryPersistence } from './persistence'
import { queryClient } from './query-client'

let stopPersistence: () => void

beforeEach(() => {
  jest.useFakeTimers()
  stopPersistence = startQueryPersistence()
})
afterEach(() => stopPersistence())

async function fetchQueries(names: string[], options = {}, data: object = { value: 1 }) {
  for (const name of names) {
    await queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, ...options })
    await jest.advanceTimersByTimeAsync(1000)
  }
}

async function restartApp() {
  queryClient.clear()
  await restoreQueries()
}

const listCachedNames = () =>
  queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0])

it('restores only the queries that ask for it', async () => {
  await fetchQueries(['inbox'], persistQuery('always'))
  await fetchQueries(['search'])

  await restartApp()

  expect(listCachedNames()).toEqual(['inbox'])
})

it('restores only the first page of a list', async () => {
  await fetchQueries(['chat'], persistQuery('recent'), { pages: ['a', 'b'], pageParams: [1, 2] })

  await restartApp()

  expect(queryClient.getQueryData(['chat'])).toEqual({ pages: ['a'], pageParams: [1] })
})

it('keeps the 60 most recent queries beside the permanent ones', async () => {
  const chatNames = Array.from({ length: 61 }, (_, index) => `chat-${index}`)
  await fetchQueries(['inbox'], persistQuery('always'))
  await fetchQueries(chatNames, persistQuery('recent'))

  await restartApp()

  expect(listCachedNames()).toEqual(['inbox', ...chatNames.slice(1)])
})

it('keeps a restored query that is not used before the next restart', async () => {
  await fetchQueries(['chat'], persistQuery('recent'))
  await restartApp()
  await fetchQueries(['inbox'], persistQuery('always'))

  await restartApp()

  expect(listCachedNames()).toEqual(['chat', 'inbox'])
})

it('restores nothing after the cache is cleared', async () => {
  await fetchQueries(['inbox'], persistQuery('always'))

  await clearQueries()
  await restartApp()

  expect(listCachedNames()).toEqual([])
})
