import type { CommandAction } from '@/api/generated/types.gen'
import { formatClockTime, formatCountdown, formatPastTime } from '@/lib/format-time'
import { MAX_SOOTHE_TRY_COUNT } from '@/playback/auto-soothe'
import { hasVolumeControl } from '@/playback/music-sound'
import { describeFailedSound } from '@/remote/describe-playback'
import type { NurseryStatus } from '@/remote/nursery-status'

export interface PlayerNotice {
  kind:
    | 'phoneOffline'
    | 'hubOffline'
    | 'pausedOnHub'
    | 'interrupted'
    | 'soundFailed'
    | 'timerShortened'
    | 'autoSoothe'
    | 'autoSootheExhausted'
    | 'muted'
  title: string
  message?: string
}

function getHubOfflineNotice({ lastSeenAtMs, nowMs, isPlaying }: NurseryStatus): PlayerNotice {
  return {
    kind: 'hubOffline',
    title:
      lastSeenAtMs === null
        ? 'No word from the Hub yet'
        : `Last heard from the Hub ${formatPastTime(lastSeenAtMs, nowMs)}`,
    message: isPlaying
      ? 'It may still be playing. Check its power.'
      : 'Check its power, and that Tiptoe is open on it.',
  }
}

/** A connection problem hides the other notices, which would rest on stale state. */
export function getPlayerNotices(status: NurseryStatus): PlayerNotice[] {
  const { reachability, hub, playback } = status
  if (reachability === 'hubOffline') return [getHubOfflineNotice(status)]
  if (reachability === 'phoneOffline') {
    const message = 'Check its connection. The Hub carries on.'
    return [{ kind: 'phoneOffline', title: 'This phone can’t connect', message }]
  }
  if (reachability !== 'online') return []

  const notices: PlayerNotice[] = []
  if (playback?.status === 'paused' && playback.pausedBy === 'hub') {
    notices.push({ kind: 'pausedOnHub', title: 'Paused on Hub' })
  }
  if (playback?.isInterrupted) {
    const message = 'A call, an alarm or slow Wi-Fi. The Hub keeps trying.'
    notices.push({ kind: 'interrupted', title: 'The sound is interrupted', message })
  }
  if (playback?.failedSoundTitle && playback.status !== 'idle') {
    const message = playback.pendingSoundId
      ? 'The Hub uses white noise until it’s ready.'
      : 'The Hub switched to white noise. Choose the sound again to retry.'
    notices.push({ kind: 'soundFailed', title: describeFailedSound(playback), message })
  }
  if (playback?.isTimerShortened) {
    const title = `This routine plays for ${playback.timerMin} min`
    notices.push({ kind: 'timerShortened', title, message: 'Its full timer needs Tiptoe Plus.' })
  }
  if (status.isPlaying && playback?.startReason === 'autoSoothe' && playback.startedAt) {
    const cryTime = formatPastTime(
      Date.parse(playback.startedAt) - status.clockOffsetMs,
      status.nowMs,
    )
    const message = `The Hub heard crying ${cryTime}.`
    notices.push({ kind: 'autoSoothe', title: 'Auto-soothe started this sound', message })
  }
  if (hub?.autoSoothe === 'exhausted') {
    const message = `The crying came back after ${MAX_SOOTHE_TRY_COUNT} tries. Please check the room.`
    notices.push({ kind: 'autoSootheExhausted', title: 'Auto-soothe has stopped trying', message })
  }
  if (hub?.isMuted) {
    const message = 'Turn it up with its volume buttons.'
    notices.push({ kind: 'muted', title: 'The Hub is muted', message })
  }
  return notices
}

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
  if (!playback) return '–:––'
  return remainingMs === null ? 'All Night' : formatCountdown(remainingMs)
}

/** The share of the timer that is left, from 0 to 1. */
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
