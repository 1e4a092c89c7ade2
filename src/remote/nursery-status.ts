import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants'

import type { HubStatus, PlaybackState } from '@/api/generated/types.gen'
import { clamp } from '@/lib/clamp'
import { getRemainingMs } from '@/playback/get-remaining-ms'
import { INITIAL_PLAYBACK, isPlaybackActive } from '@/playback/playback-state'
import type { ConnectionStatus, LiveNursery } from '@/stores/live-nursery-store'

const HEARTBEAT_TIMEOUT_MS = 30_000
const LOW_BATTERY_PCT = 20

/** Only `online` means that the rest of a `NurseryStatus` is current. */
export type Reachability = 'online' | 'hubOffline' | 'phoneOffline' | 'connecting' | 'unpaired'

/** What a Remote may say about one Nursery at one instant. Times are on this phone's clock. */
export interface NurseryStatus {
  reachability: Reachability
  hub: HubStatus | null
  /** Null until the Hub has reported. */
  playback: PlaybackState | null
  soundId: string
  /** True while the last reported state is playing or fading and its timer has not run out. */
  isPlaying: boolean
  /** The chosen timer's full length while idle, and null in All Night. */
  remainingMs: number | null
  endsAtMs: number | null
  lastSeenAtMs: number | null
  nowMs: number
  /** Server time minus this phone's time. */
  clockOffsetMs: number
}

export interface NurseryStatusInput {
  hasHub: boolean
  live: LiveNursery
  connectionStatus: ConnectionStatus
  nowMs: number
  /** Server time minus this phone's time. */
  clockOffsetMs: number
}

function getReachability(input: NurseryStatusInput, lastSeenAtMs: number | null): Reachability {
  const { hasHub, live, connectionStatus, nowMs } = input
  if (!hasHub) return 'unpaired'
  if (connectionStatus === 'disconnected') return 'phoneOffline'
  if (connectionStatus === 'connecting' || !live.isSynchronized) return 'connecting'
  if (!live.hub) return 'unpaired'
  const isHeartbeatOverdue = lastSeenAtMs === null || nowMs - lastSeenAtMs > HEARTBEAT_TIMEOUT_MS
  return live.hub.online && !isHeartbeatOverdue ? 'online' : 'hubOffline'
}

function getTimerRemainingMs(playback: PlaybackState, serverNowMs: number): number | null {
  if (playback.status === 'idle') {
    return playback.timerMin === null ? null : playback.timerMin * millisecondsInMinute
  }
  // `serverNowMs` ticks once a second, so a state that just arrived can be newer than it.
  // The upper bound ignores an `updatedAt` that a change of the Hub's clock put in the future.
  const updatedAtMs = Date.parse(playback.updatedAt)
  return getRemainingMs(
    playback,
    clamp(updatedAtMs, serverNowMs, serverNowMs + millisecondsInSecond),
  )
}

export function getNurseryStatus(input: NurseryStatusInput): NurseryStatus {
  const { nowMs, clockOffsetMs } = input
  const { hub, playback } = input.hasHub ? input.live : { hub: null, playback: null }
  const convertToPhoneTime = (serverTime?: string | null) =>
    serverTime ? Date.parse(serverTime) - clockOffsetMs : null

  const lastSeenAtMs = convertToPhoneTime(hub?.lastSeenAt)
  const remainingMs = playback && getTimerRemainingMs(playback, nowMs + clockOffsetMs)
  return {
    reachability: getReachability(input, lastSeenAtMs),
    hub,
    playback,
    soundId: playback?.soundId ?? INITIAL_PLAYBACK.soundId,
    isPlaying: playback !== null && isPlaybackActive(playback) && remainingMs !== 0,
    remainingMs,
    endsAtMs: convertToPhoneTime(playback?.endsAt),
    lastSeenAtMs,
    nowMs,
    clockOffsetMs,
  }
}

/** True only while a reachable Hub confirms that the sound is coming out. */
export function isConfirmedPlaying({ reachability, isPlaying, playback }: NurseryStatus): boolean {
  return reachability === 'online' && isPlaying && !playback?.isInterrupted
}

export function isBatteryLow({ batteryPct, charging }: HubStatus): boolean {
  return batteryPct !== null && batteryPct < LOW_BATTERY_PCT && !charging
}

/** The explicit command behind the Play/Pause button. */
export function getTransportAction(status: NurseryStatus): { type: 'play' | 'pause' | 'resume' } {
  if (status.isPlaying) return { type: 'pause' }
  return { type: status.playback?.status === 'paused' ? 'resume' : 'play' }
}
