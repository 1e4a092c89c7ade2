import { create } from 'zustand'

import { useSessionStore } from '@/stores/session-store'

/** Outlives the screen, so that going back loses no typed text. */
export const useMoodDraftStore = create<{ mood: string }>(() => ({ mood: '' }))

export function setMoodDraft(mood: string): void {
  useMoodDraftStore.setState({ mood })
}

useSessionStore.subscribe(({ session }) => {
  if (session === null) setMoodDraft('')
})
