import type { NurseryDetails } from '@/api/generated/types.gen'
import { describePlayback } from '@/remote/describe-playback'
import type { NurseryStatus } from '@/remote/nursery-status'
import { getSoundTitle } from '@/remote/sound-title'

export const MAX_NURSERY_COUNT = 5

/** `locked`: paid access would allow another Nursery. `full`: no plan would. */
export type AddAvailability = 'available' | 'locked' | 'full'

/** Only owned Nurseries count, and their limits are those of the user's own plan. */
export function getAddAvailability(nurseries: NurseryDetails[]): AddAvailability {
  const ownedNurseries = nurseries.filter(({ role }) => role === 'owner')
  if (ownedNurseries.length >= MAX_NURSERY_COUNT) return 'full'
  const planLimit = Math.max(1, ...ownedNurseries.map(({ limits }) => limits.maxNurseryCount))
  return ownedNurseries.length < planLimit ? 'available' : 'locked'
}

/** The Nursery whose Player opens at launch, if there is only one to choose from. */
export function findLaunchNursery(nurseries: NurseryDetails[]): NurseryDetails | undefined {
  return nurseries.length === 1 ? nurseries.find(({ hasHub }) => hasHub) : undefined
}

/** "Ocean waves · 24 min left". The sound is named only while the Hub confirms it. */
export function getCardSummary(status: NurseryStatus): string {
  const summary = describePlayback(status)
  if (status.reachability !== 'online') return summary
  return `${getSoundTitle(status)} · ${summary}`
}
