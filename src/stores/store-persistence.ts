import { createJSONStorage, type PersistOptions } from 'zustand/middleware'

import type { KeyValueStorage } from '@/services/key-value-storage'

type PersistedStore<State> = {
  persist: {
    setOptions: (options: Pick<PersistOptions<State>, 'onRehydrateStorage' | 'storage'>) => void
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

/**
 * Loads the store from `storage` and saves every later change there. After a failed read the store
 * keeps its initial state, and `reportError` gets the error, which `rehydrate` does not reject with.
 */
export async function restoreStore<State>(
  store: PersistedStore<State>,
  storage: KeyValueStorage,
  reportError?: (error: unknown) => void,
): Promise<void> {
  store.persist.setOptions({
    storage: createJSONStorage(() => storage),
    onRehydrateStorage: () => (_state, error) => {
      if (error) reportError?.(error)
    },
  })
  await store.persist.rehydrate()
}
