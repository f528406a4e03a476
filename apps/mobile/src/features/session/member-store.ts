import { createPersistedStore } from '@/lib/persisted-store'

const resetFunctions: (() => void)[] = []

/** Creates a persisted store that is cleared on sign-out and when another member signs in. */
export function createMemberStore<State extends object>(name: string, initialState: State) {
  const store = createPersistedStore(name, initialState)
  resetFunctions.push(() => store.setState(initialState, true))
  return store
}

export function clearMemberStores(): void {
  resetFunctions.forEach((resetStore) => resetStore())
}
