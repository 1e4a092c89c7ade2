import { millisecondsInSecond } from 'date-fns/constants'

import { clamp } from '@/lib/clamp'
import { formatCountdown } from '@/lib/format-time'
import { getRemainingMs } from '@/playback/get-remaining-ms'
import { isPlaybackActive, type PlaybackState } from '@/playback/playback-state'
import type { HubState, MonitorViewer } from '@/stores/hub-store'

export type PlaybackSummary = {
  /** The countdown, or "Ready" or "All Night". */
  headline: string
  isCountdown: boolean
  soundTitle: string
  statusText: string | null
  /** The fraction of the ring that is drawn, from 0 to 1. */
  progress: number
}

export type TransportCommand = 'play' | 'pause' | 'resume'

function getStatusText({ status, isInterrupted }: PlaybackState): string | null {
  if (status === 'paused') return 'Paused'
  if (isInterrupted) return 'Interrupted'
  return status === 'fading' ? 'Fading out' : null
}

export function summarizePlayback(playback: PlaybackState, nowMs: number): PlaybackSummary {
  // `nowMs` advances once a second, so a state that has just changed can be up to that much newer.
  const displayTimeMs = clamp(playback.updatedAt, nowMs, nowMs + millisecondsInSecond)
  const remainingMs = getRemainingMs(playback, displayTimeMs)
  const summary = {
    soundTitle: playback.soundTitle,
    statusText: getStatusText(playback),
    isCountdown: false,
  }

  if (playback.status === 'idle') return { ...summary, headline: 'Ready', progress: 0 }
  if (remainingMs === null) return { ...summary, headline: 'All Night', progress: 1 }
  return {
    ...summary,
    headline: formatCountdown(remainingMs),
    isCountdown: true,
    progress: playback.durationMs ? clamp(remainingMs / playback.durationMs, 0, 1) : 0,
  }
}

export function getTransportCommand(playback: PlaybackState): TransportCommand {
  if (isPlaybackActive(playback)) return 'pause'
  return playback.status === 'paused' ? 'resume' : 'play'
}

/** For example "Nursery A · Connected · 64%". `nurseryName` is null after an unpairing. */
export function formatConnectionLine(
  nurseryName: string | null,
  connection: HubState['connection'],
  batteryPct: number | null,
): string {
  const linkParts =
    nurseryName === null || connection === 'revoked'
      ? ['Not paired']
      : [nurseryName, connection === 'online' ? 'Connected' : 'Reconnecting…']
  const batteryParts = batteryPct === null ? [] : [`${batteryPct}%`]
  return [...linkParts, ...batteryParts].join(' · ')
}

function getViewerActivity({ isTalking, isListening }: MonitorViewer): string {
  if (isTalking) return 'talking'
  return isListening ? 'listening' : 'watching'
}

export function describeViewers(viewers: MonitorViewer[]): string {
  return viewers.map((viewer) => `${viewer.name} is ${getViewerActivity(viewer)}`).join(' · ')
}
