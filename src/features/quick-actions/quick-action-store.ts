import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { createPersistOptions } from '@/stores/store-persistence'

/** Smaller changes are latency, and are not worth a write to the keychain. */
const CLOCK_TOLERANCE_MS = 250

type QuickActionState = {
  /** The extension token, with the token of the user session that it belongs to. */
  credential: { token: string; parentToken: string } | null
  /** Server time minus this phone's time, for the deadline of a command. */
  clockOffsetMs: number
  /** Null until the user chooses, which stands for the first Nursery. */
  chosenNurseryId: string | null
  isNotificationEnabled: boolean
}

/** Kept in the keychain, because it holds a token. */
export const useQuickActionStore = create<QuickActionState>()(
  persist(
    (): QuickActionState => ({
      credential: null,
      clockOffsetMs: 0,
      chosenNurseryId: null,
      isNotificationEnabled: false,
    }),
    createPersistOptions('quick-actions', 1),
  ),
)

/** `serverTime` is from a response that has just arrived. Latency only brings deadlines forward. */
export function saveServerTime(serverTime: string): void {
  const clockOffsetMs = Date.parse(serverTime) - Date.now()
  const changeMs = Math.abs(clockOffsetMs - useQuickActionStore.getState().clockOffsetMs)
  if (changeMs > CLOCK_TOLERANCE_MS) useQuickActionStore.setState({ clockOffsetMs })
}

export function findDefaultNursery<Nursery extends { id: string }>(
  nurseries: Nursery[],
  chosenNurseryId: string | null,
): Nursery | undefined {
  return nurseries.find(({ id }) => id === chosenNurseryId) ?? nurseries[0]
}
