import type { NurseryDetails } from '@/api/generated/types.gen'
import type { NurseryStatus } from '@/remote/nursery-status'

/** Why the Hub's music cannot be listed. */
export type MusicBlocker =
  'tablet' | 'locked' | 'unpaired' | 'connecting' | 'hubOffline' | 'phoneOffline' | 'notAuthorized'

/** A tablet Hub comes before the plan, so that nobody pays for music that their Hub cannot play. */
export function findMusicBlocker(
  { limits }: NurseryDetails,
  { hub, reachability }: NurseryStatus,
): MusicBlocker | null {
  if (hub?.platform === 'tablet') return 'tablet'
  if (!limits.isMusicAllowed) return 'locked'
  return reachability === 'online' ? null : reachability
}
