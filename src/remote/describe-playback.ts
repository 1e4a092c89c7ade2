import { formatTimeLeft } from '@/lib/format-time'

import type { NurseryStatus } from './nursery-status'

/** A few words for a card or the mini player, such as "24 min left" or "Paused on Hub". */
export function describePlayback(status: NurseryStatus): string {
  const { reachability, playback, isPlaying, remainingMs } = status
  if (reachability === 'unpaired') return 'Sounds play once a Hub is paired'
  if (reachability === 'connecting') return 'Checking the Hub…'
  if (reachability !== 'online') return isPlaying ? 'May still be playing' : 'Status unknown'
  if (playback?.status === 'paused') return playback.pausedBy === 'hub' ? 'Paused on Hub' : 'Paused'
  if (!isPlaying) return 'Ready'
  if (playback?.isInterrupted) return 'Interrupted'
  if (status.hub?.isMuted) return 'Hub is muted'
  if (playback?.failedSoundTitle) return `Couldn’t play ${playback.failedSoundTitle}`
  if (playback?.status === 'fading') return 'Fading out'
  return remainingMs === null ? 'All Night' : formatTimeLeft(remainingMs)
}
