import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { clamp } from '@/lib/clamp'

import { createPersistOptions } from './store-persistence'

export const MIN_ADD_STEP_MIN = 5
export const MAX_ADD_STEP_MIN = 120

export type Appearance = 'dark' | 'light' | 'system'

type SettingsState = {
  addStepMin: number
  appearance: Appearance
  /** This device's Quick Timer routine, by Nursery id. It may name a deleted routine. */
  quickRoutineIds: Record<string, string | null>
  hasSeenSetupAdvice: boolean
  dismissSetupAdvice: () => void
  /** Applies at once, and rejects if the value could not be written to storage. */
  setAddStepMin: (minutes: number) => Promise<void>
  setAppearance: (appearance: Appearance) => void
  setQuickRoutineId: (nurseryId: string, routineId: string | null) => Promise<void>
}

/** Settings of this device. They outlast a sign-out. */
export const useSettingsStore = create<SettingsState>()(
  persist(
    (set) => ({
      addStepMin: 15,
      appearance: 'dark',
      quickRoutineIds: {},
      hasSeenSetupAdvice: false,
      dismissSetupAdvice: () => set({ hasSeenSetupAdvice: true }),
      setAddStepMin: async (minutes) => {
        await set({ addStepMin: clamp(minutes, MIN_ADD_STEP_MIN, MAX_ADD_STEP_MIN) })
      },
      setAppearance: (appearance) => set({ appearance }),
      setQuickRoutineId: async (nurseryId, routineId) => {
        await set((state) => ({
          quickRoutineIds: { ...state.quickRoutineIds, [nurseryId]: routineId },
        }))
      },
    }),
    createPersistOptions('settings', 1),
  ),
)
