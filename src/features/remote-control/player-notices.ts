import type { PlaybackState } from '@/api/generated/types.gen'
import { formatPastTime } from '@/lib/format-time'
import { MAX_SOOTHE_TRY_COUNT } from '@/playback/auto-soothe'
import { hasVolumeControl } from '@/playback/music-sound'
import { findCryDetectionFault } from '@/remote/describe-cry-detection'
import { describeFailedSound } from '@/remote/describe-playback'
import type { NurseryStatus } from '@/remote/nursery-status'

export interface PlayerNotice {
  kind:
    | 'phoneOffline'
    | 'hubOffline'
    | 'cryDetectionFault'
    | 'pausedOnHub'
    | 'interrupted'
    | 'soundFailed'
    | 'soundPending'
    | 'timerShortened'
    | 'autoSoothe'
    | 'autoSootheExhausted'
    | 'muted'
    | 'ducked'
  title: string
  message?: string
}

function getHubOfflineNotice(status: NurseryStatus, areCryAlertsEnabled: boolean): PlayerNotice {
  const { lastSeenAtMs, nowMs, isPlaying } = status
  const advice = isPlaying
    ? 'It may still be playing. Check its power and connection.'
    : 'Check its power, and that Tiptoe is open on it.'
  return {
    kind: 'hubOffline',
    title:
      lastSeenAtMs === null
        ? 'No word from the Hub yet'
        : `Last heard from the Hub ${formatPastTime(lastSeenAtMs, nowMs)}`,
    message: areCryAlertsEnabled ? `It can’t send cry alerts. ${advice}` : advice,
  }
}

function getFallbackNotice(playback: PlaybackState): PlayerNotice {
  const title = describeFailedSound(playback)
  if (playback.pendingSoundId) {
    return { kind: 'soundPending', title, message: 'The Hub uses white noise until it’s ready.' }
  }
  const message = 'The Hub switched to white noise. Choose the sound again to retry.'
  return { kind: 'soundFailed', title, message }
}

/** Warnings come first. A connection problem hides the other notices, which would rest on stale state. */
export function getPlayerNotices(
  status: NurseryStatus,
  areCryAlertsEnabled: boolean,
): PlayerNotice[] {
  const { reachability, hub, playback } = status
  if (reachability === 'hubOffline') return [getHubOfflineNotice(status, areCryAlertsEnabled)]
  if (reachability === 'phoneOffline') {
    const message = areCryAlertsEnabled
      ? 'Cry alerts can’t reach it. The Hub carries on.'
      : 'Check its connection. The Hub carries on.'
    return [{ kind: 'phoneOffline', title: 'This phone can’t connect', message }]
  }
  if (reachability !== 'online') return []

  const notices: PlayerNotice[] = []
  const cryDetectionFault = findCryDetectionFault(status)
  if (cryDetectionFault) {
    const { title, message } = cryDetectionFault
    notices.push({ kind: 'cryDetectionFault', title, message })
  }
  if (playback?.status === 'paused' && playback.pausedBy === 'hub') {
    notices.push({ kind: 'pausedOnHub', title: 'Paused on Hub' })
  }
  if (playback?.isInterrupted) {
    const message = 'A call, an alarm or slow Wi-Fi. The Hub keeps trying.'
    notices.push({ kind: 'interrupted', title: 'The sound is interrupted', message })
  }
  if (playback?.failedSoundTitle && playback.status !== 'idle') {
    notices.push(getFallbackNotice(playback))
  }
  if (hub?.autoSoothe === 'exhausted') {
    const message = `The crying came back after ${MAX_SOOTHE_TRY_COUNT} tries. Please check the room.`
    notices.push({ kind: 'autoSootheExhausted', title: 'Auto-soothe has stopped trying', message })
  }
  if (hub?.isMuted) {
    const message = 'Turn it up with its volume buttons.'
    notices.push({ kind: 'muted', title: 'The Hub is muted', message })
  }
  if (hub?.isDucked && status.isPlaying && hasVolumeControl(status.soundId)) {
    const message = 'The volume returns when nobody listens or talks.'
    notices.push({ kind: 'ducked', title: 'Lowered for the monitor', message })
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
  return notices
}
