import type { QueryClient } from '@tanstack/react-query'

import { listNurseriesQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import type { NurseryDetails } from '@/api/generated/types.gen'
import { useSessionStore } from '@/stores/session-store'
import { useSettingsStore } from '@/stores/settings-store'

import { findDefaultNursery, useQuickActionStore } from './quick-action-store'

export type SurfaceNursery = { id: string; name: string; quickRoutineId: string | null }

/** Everything that a surface outside the app needs in order to act by itself. */
export type SurfaceSettings = {
  token: string
  nurseries: SurfaceNursery[]
  defaultNurseryId: string | null
  addStepMin: number
  isNotificationEnabled: boolean
}

/** Null unless a user is signed in and that session's extension token has been fetched. */
export function getSurfaceSettings(queryClient: QueryClient): SurfaceSettings | null {
  const { credential, chosenNurseryId, isNotificationEnabled } = useQuickActionStore.getState()
  if (!credential || credential.parentToken !== useSessionStore.getState().session?.token) {
    return null
  }
  const { addStepMin, quickRoutineIds } = useSettingsStore.getState()
  const nurseries = queryClient.getQueryData<NurseryDetails[]>(listNurseriesQueryKey()) ?? []
  return {
    token: credential.token,
    nurseries: nurseries.map(({ id, name }) => ({
      id,
      name,
      quickRoutineId: quickRoutineIds[id] ?? null,
    })),
    defaultNurseryId: findDefaultNursery(nurseries, chosenNurseryId)?.id ?? null,
    addStepMin,
    isNotificationEnabled,
  }
}
