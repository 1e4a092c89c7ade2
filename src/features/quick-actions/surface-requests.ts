import { getNurseryState } from '@/api/generated/sdk.gen'
import type { CommandAction, NurseryState } from '@/api/generated/types.gen'
import { postCommand } from '@/remote/post-command'
import type { QuickAction } from '@/services/quick-action-host'

import { saveServerTime, useQuickActionStore } from './quick-action-store'
import type { SurfaceNursery, SurfaceSettings } from './surface-settings'

const STATE_TIMEOUT_MS = 4000

export type SurfaceTarget = { settings: SurfaceSettings; nursery: SurfaceNursery }

export async function fetchState({ settings, nursery }: SurfaceTarget): Promise<NurseryState> {
  const { data } = await getNurseryState({
    path: { nurseryId: nursery.id },
    auth: settings.token,
    timeout: STATE_TIMEOUT_MS,
    retry: 0,
    throwOnError: true,
  })
  saveServerTime(data.serverTime)
  return data
}

export async function sendAction(
  action: QuickAction,
  target: SurfaceTarget,
  tapAgeMs: number,
): Promise<NurseryState> {
  const result = await postCommand(target.nursery.id, createCommand(action, target), {
    token: target.settings.token,
    serverNowMs: Date.now() + useQuickActionStore.getState().clockOffsetMs,
    tapAgeMs,
  })
  saveServerTime(result.serverTime)
  return result
}

function createCommand(action: QuickAction, { settings, nursery }: SurfaceTarget): CommandAction {
  if (action === 'addTime') return { type: action, minutes: settings.addStepMin }
  if (action === 'startQuickTimer') return { type: action, routineId: nursery.quickRoutineId }
  return { type: action }
}
