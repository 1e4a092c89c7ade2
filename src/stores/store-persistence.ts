import { createJSONStorage, type PersistOptions, type PersistStorage } from 'zustand/middleware'

import type { KeyValueStorage } from '@/services/key-value-storage'

type PersistedStore<State> = {
  persist: {
    setOptions: (options: { storage: PersistStorage<State> | undefined }) => void
    rehydrate: () => Promise<void> | void
  }
}

/** Options for zustand's `persist`. The store stays in memory until `restoreStore` is called. */
export function createPersistOptions<State>(name: string, version: number): PersistOptions<State> {
  return {
    name,
    version,
    skipHydration: true,
    storage: { getItem: () => null, setItem: () => {}, removeItem: () => {} },
  }
}

/** Loads the store from `storage` and saves every later change there. */
export async function restoreStore<State>(
  store: PersistedStore<State>,
  storage: KeyValueStorage,
): Promise<void> {
  store.persist.setOptions({ storage: createJSONStorage(() => storage) })
  await store.persist.rehydrate()
}
