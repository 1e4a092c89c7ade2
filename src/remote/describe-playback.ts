import type { PlaybackState } from '@/api/generated/types.gen'
import { formatTimeLeft } from '@/lib/format-time'

import type { NurseryStatus } from './nursery-status'

/** For a state in which white noise replaces `failedSoundTitle`. */
export function describeFailedSound({ failedSoundTitle, pendingSoundId }: PlaybackState): string {
  return pendingSoundId ? `Downloading ${failedSoundTitle}` : `Couldn’t play ${failedSoundTitle}`
}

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
  if (playback?.failedSoundTitle) return describeFailedSound(playback)
  if (playback?.status === 'fading') return 'Fading out'
  return remainingMs === null ? 'All Night' : formatTimeLeft(remainingMs)
}
