import type { CommandAction } from '@/api/generated/types.gen'
import { formatClockTime, formatCountdown, formatPastTime } from '@/lib/format-time'
import { hasVolumeControl } from '@/playback/music-sound'
import type { NurseryStatus } from '@/remote/nursery-status'

/** The line under the sound's title. */
export function getPlayerSubtitle(status: NurseryStatus): string {
  const { reachability, playback, isPlaying, endsAtMs, nowMs } = status
  const isOnline = reachability === 'online'
  if (reachability === 'connecting') return 'Checking the Hub…'
  if (!playback) return isOnline ? 'Ready' : 'Status unknown'
  if (playback.status === 'paused') return isOnline ? 'Paused' : 'Last seen paused'
  if (!isPlaying) {
    if (isOnline) return 'Ready'
    return endsAtMs === null
      ? 'Last seen quiet'
      : `Timer ran out ${formatPastTime(endsAtMs, nowMs)}`
  }
  if (!isOnline) {
    return endsAtMs === null ? 'Last seen playing' : `Due to end at ${formatClockTime(endsAtMs)}`
  }
  if (playback.isInterrupted) return 'Interrupted'
  if (playback.status === 'fading') return 'Fading out'
  if (endsAtMs === null) return 'Plays until you stop it'
  const ending = `${hasVolumeControl(status.soundId) ? 'Fades out' : 'Stops'} at ${formatClockTime(endsAtMs)}`
  return playback.startReason === 'schedule' ? `Scheduled · ${ending}` : ending
}

export function getTimeLeftText({ playback, remainingMs }: NurseryStatus): string {
  if (!playback) return '--:--'
  return remainingMs === null ? 'All Night' : formatCountdown(remainingMs)
}

/** The remaining fraction of the timer, from 0 to 1. */
export function getTimerProgress({ playback, remainingMs }: NurseryStatus): number {
  if (!playback || playback.status === 'idle') return 0
  return remainingMs === null || !playback.durationMs ? 1 : remainingMs / playback.durationMs
}

/** True while there is a sound, playing or paused, to stop or to add time to. */
export function hasStarted({ playback, isPlaying }: NurseryStatus): boolean {
  return isPlaying || playback?.status === 'paused'
}

export function isActionPending(actions: CommandAction[], type: CommandAction['type']): boolean {
  return actions.some((action) => action.type === type)
}
