import type { PlaybackState } from '@/playback/playback-state'
import type { HubStore } from '@/stores/hub-store'

import type { HubSocket } from './hub-socket'
import type { PlaybackEngine } from './playback-engine'
import { serializePlayback } from './serialize-playback'

/** A larger change of the server offset is a clock change, which moves `endsAt` for Remotes. */
const MAX_OFFSET_DRIFT_MS = 1000

/**
 * Keeps the server's copy of the playback state current. It also sends a state that an ack has
 * carried, because the server discards an ack that is late.
 */
export interface PlaybackReporter {
  /** Sends the state if it differs from the last one sent. */
  reportChange(): Promise<void>
  /** Sends the state in any case. */
  reportSnapshot(): Promise<void>
}

export function createPlaybackReporter(
  store: HubStore,
  engine: PlaybackEngine,
  hubSocket: HubSocket,
): PlaybackReporter {
  let lastReport: { playback: PlaybackState; offsetMs: number } | null = null

  function isReported(playback: PlaybackState, offsetMs: number) {
    if (playback !== lastReport?.playback) return false
    return Math.abs(offsetMs - lastReport.offsetMs) <= MAX_OFFSET_DRIFT_MS
  }

  async function reportChange() {
    if (!hubSocket.socket.connected) return
    await hubSocket.refreshClock()
    await engine.waitUntilSettled()

    const { config, playback } = store.getState()
    const offsetMs = hubSocket.clock.getOffsetMs()
    if (config === null || hubSocket.clock.isStale() || isReported(playback, offsetMs)) return
    lastReport = { playback, offsetMs }
    hubSocket.emitIfConnected('playback:state', serializePlayback(playback, offsetMs))
  }

  return {
    reportChange,
    reportSnapshot() {
      lastReport = null
      return reportChange()
    },
  }
}
