import { router } from 'expo-router'

import type { Role } from '@/api/generated/types.gen'
import { showToast } from '@/lib/toast'

export type LockedFeature = 'longTimer' | 'allNight' | 'extraNursery' | 'music'

const MESSAGES: Record<LockedFeature, string> = {
  longTimer: 'Longer timers come with Tiptoe Plus.',
  allNight: 'All Night comes with Tiptoe Plus.',
  extraNursery: 'More Nurseries come with Tiptoe Plus.',
  music: 'Music comes with Tiptoe Plus.',
}

let lockedAction: (() => void) | undefined

/**
 * Every padlock calls this. `role` is the user's role in the Nursery whose plan applies. An owner
 * goes to the Store, which returns and calls `onUnlocked` after a purchase.
 */
export function showPlanLimit(feature: LockedFeature, role: Role, onUnlocked?: () => void): void {
  if (role !== 'owner') return showToast(`${MESSAGES[feature]} Ask the Nursery’s owner.`)
  lockedAction = onUnlocked
  router.push({ pathname: '/store', params: { feature } })
}

/** Calls the `onUnlocked` of the padlock that opened the Store, once. */
export function resumeLockedAction(): void {
  lockedAction?.()
  lockedAction = undefined
}
