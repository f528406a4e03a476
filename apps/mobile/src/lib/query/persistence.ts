import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query'

import { keepFirstPage } from './pagination'
import { queryClient } from './query-client'

// Android cannot read a value over 2 MB and stores 6 MB in total, so each query has its own key
// and the number of queries is limited. Increase the version when a cached response type changes.
const KEY_NAMESPACE = 'query:'
const KEY_PREFIX = `${KEY_NAMESPACE}v2:`
const MAX_RECENT_QUERY_COUNT = 60
const WRITE_DELAY_MS = 500
const CACHE_DURATION_MS = 7 * 24 * 60 * 60 * 1000

type Persistence = 'always' | 'recent'

/** Query options that keep a query for a cold start: always, or while it is recently updated. */
export function persistQuery(persistence: Persistence) {
  return { meta: { persistence }, gcTime: CACHE_DURATION_MS }
}

function listQueries(persistence: Persistence): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => query.meta?.persistence === persistence })
    .filter((query) => query.state.data !== undefined)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
}

function truncatePagedData(data: object | InfiniteData<unknown>): object {
  return 'pages' in data ? keepFirstPage(data) : data
}

function serializeQuery(query: Query): string {
  return JSON.stringify(
    dehydrate(queryClient, {
      shouldDehydrateQuery: (candidate) => candidate === query,
      // A restored mutation has no function, so it would block its scope forever.
      shouldDehydrateMutation: () => false,
      serializeData: truncatePagedData,
    }),
  )
}

async function listStoredKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))
}

async function writeQueries(changedQueries: Set<Query>): Promise<void> {
  const storedKeys = await listStoredKeys(KEY_NAMESPACE)
  const queries = [
    ...listQueries('always'),
    ...listQueries('recent').slice(0, MAX_RECENT_QUERY_COUNT),
  ]
  const keptKeys = new Set(queries.map((query) => KEY_PREFIX + query.queryHash))
  await Promise.all([
    ...storedKeys.filter((key) => !keptKeys.has(key)).map((key) => AsyncStorage.removeItem(key)),
    ...queries
      .filter((query) => changedQueries.has(query))
      .map((query) => AsyncStorage.setItem(KEY_PREFIX + query.queryHash, serializeQuery(query))),
  ])
}

/** Saves changed queries until the returned function is called. */
export function startQueryPersistence(): () => void {
  let changedQueries = new Set<Query>()
  let timeoutId: ReturnType<typeof setTimeout> | undefined

  function flushChanges(): void {
    void writeQueries(changedQueries)
    changedQueries = new Set()
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return
    if (changedQueries.size === 0) timeoutId = setTimeout(flushChanges, WRITE_DELAY_MS)
    changedQueries.add(event.query)
  })
  return () => {
    unsubscribe()
    clearTimeout(timeoutId)
  }
}

export async function restoreQueries(): Promise<void> {
  for (const [, value] of await AsyncStorage.multiGet(await listStoredKeys(KEY_PREFIX))) {
    if (value === null) continue
    const state: DehydratedState = JSON.parse(value)
    hydrate(queryClient, state, { defaultOptions: { queries: { gcTime: CACHE_DURATION_MS } } })
  }
}

export async function clearQueries(): Promise<void> {
  queryClient.clear()
  await writeQueries(new Set())
}
