import { persist } from 'zustand/middleware'
import { createStore } from 'zustand/vanilla'

import type { Services } from '@/services/services'
import { createPersistOptions, restoreStore } from '@/stores/store-persistence'

/** More than can be unexpired at one time. */
const MAX_ID_COUNT = 100

export interface ShownAlerts {
  /** Calls `showAlert`, unless that has succeeded for `id` in this or an earlier process. */
  showOnce(id: string, showAlert: () => Promise<void>): Promise<void>
}

/** The server sends an unexpired alert again on each connection, with the same id. */
export function createShownAlerts({ reportError, storage }: Services): ShownAlerts {
  const store = createStore<{ ids: string[] }>()(
    persist((): { ids: string[] } => ({ ids: [] }), createPersistOptions('shown-alerts', 1)),
  )
  const restoration = restoreStore(store, storage, reportError)
  const pendingAlerts = new Map<string, Promise<void>>()

  async function storeId(id: string) {
    await store.setState(({ ids }) => ({ ids: [...ids, id].slice(-MAX_ID_COUNT) }))
  }

  async function showIfNew(id: string, showAlert: () => Promise<void>) {
    await restoration
    if (store.getState().ids.includes(id)) return
    await showAlert()
    storeId(id).catch(reportError)
  }

  return {
    showOnce(id, showAlert) {
      const pendingAlert =
        pendingAlerts.get(id) ?? showIfNew(id, showAlert).finally(() => pendingAlerts.delete(id))
      pendingAlerts.set(id, pendingAlert)
      return pendingAlert
    },
  }
}
