import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

const restoreFunctions: (() => Promise<void> | void)[] = []

/** Creates a zustand store that is saved in AsyncStorage and restored before the first screen. */
export function createPersistedStore<State extends object>(name: string, initialState: State) {
  const store = create<State>()(
    persist(() => initialState, {
      name: `store:${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  )
  restoreFunctions.push(store.persist.rehydrate)
  return store
}

export async function restorePersistedStores(): Promise<void> {
  await Promise.all(restoreFunctions.map((restoreStore) => restoreStore()))
}
