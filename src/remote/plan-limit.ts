import type { Role } from '@/api/generated/types.gen'
import { showToast } from '@/lib/toast'

export type LockedFeature = 'longTimer' | 'allNight' | 'extraNursery'

const MESSAGES: Record<LockedFeature, string> = {
  longTimer: 'Longer timers come with Tiptoe Plus.',
  allNight: 'All Night comes with Tiptoe Plus.',
  extraNursery: 'More Nurseries come with Tiptoe Plus.',
}

/** Every padlock calls this. `role` is the user's role in the Nursery whose plan applies. */
export function showPlanLimit(feature: LockedFeature, role: Role): void {
  const message = MESSAGES[feature]
  showToast(role === 'owner' ? message : `${message} Ask the Nursery’s owner.`)
}
