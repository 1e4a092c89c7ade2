import type { KeyValueStorage } from '@/services/key-value-storage'

/** Keeps values per browser tab, so that one browser can be both Hub and Remote. */
export function createTabStorage(namespace: string): KeyValueStorage {
  return {
    getItem: async (key) => sessionStorage.getItem(`${namespace}.${key}`),
    setItem: async (key, value) => sessionStorage.setItem(`${namespace}.${key}`, value),
    removeItem: async (key) => sessionStorage.removeItem(`${namespace}.${key}`),
  }
}
