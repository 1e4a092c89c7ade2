import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { createPersistOptions } from './store-persistence'

export const MIN_ADD_STEP_MIN = 5
export const MAX_ADD_STEP_MIN = 120

export type Appearance = 'dark' | 'light' | 'system'

type SettingsState = {
  addStepMin: number
  appearance: Appearance
  setAddStepMin: (minutes: number) => void
  setAppearance: (appearance: Appearance) => void
}

/** Settings of this device. They outlast a sign-out. */
export const useSettingsStore = create<SettingsState>()(
  persist(
    (set) => ({
      addStepMin: 15,
      appearance: 'dark',
      setAddStepMin: (minutes) =>
        set({ addStepMin: Math.min(Math.max(minutes, MIN_ADD_STEP_MIN), MAX_ADD_STEP_MIN) }),
      setAppearance: (appearance) => set({ appearance }),
    }),
    createPersistOptions('settings', 1),
  ),
)
