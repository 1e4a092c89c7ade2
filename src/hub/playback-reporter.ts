import type { PlaybackState } from '@/playback/playback-state'
import type { HubStore } from '@/stores/hub-store'

import type { CommandAnswer, HubSocket } from './hub-socket'
import type { PlaybackEngine } from './playback-engine'
import { serializePlayback } from './serialize-playback'

/** A larger change of the server offset is a clock change, which moves `endsAt` for Remotes. */
const MAX_OFFSET_DRIFT_MS = 1000

/** Keeps the server's copy of the playback state current. */
export interface PlaybackReporter {
  /** Sends the state unless the server has been told it. */
  reportChange(): Promise<void>
  /** Sends the state in any case. */
  reportSnapshot(): Promise<void>
  /** Sends the state unless it went out as an event: the server discards an ack that is late. */
  reportUnconfirmed(): Promise<void>
  /** Holds reports back until `answerCommand` has sent its ack, which carries the state. */
  trackCommand(answerCommand: () => Promise<CommandAnswer>): Promise<void>
}

export function createPlaybackReporter(
  store: HubStore,
  engine: PlaybackEngine,
  hubSocket: HubSocket,
): PlaybackReporter {
  let lastReport: { playback: PlaybackState; offsetMs: number } | null = null
  let ackedRevision: number | null = null
  let pendingCommandCount = 0

  function isReported(playback: PlaybackState, offsetMs: number) {
    if (playback.revision === ackedRevision) return true
    if (playback !== lastReport?.playback) return false
    return Math.abs(offsetMs - lastReport.offsetMs) <= MAX_OFFSET_DRIFT_MS
  }

  async function reportChange() {
    if (!hubSocket.socket.connected) return
    await hubSocket.refreshClock()
    await engine.waitUntilSettled()

    const { config, playback } = store.getState()
    const offsetMs = hubSocket.clock.getOffsetMs()
    if (config === null || pendingCommandCount > 0 || hubSocket.clock.isStale()) return
    if (isReported(playback, offsetMs)) return
    lastReport = { playback, offsetMs }
    hubSocket.emitIfConnected('playback:state', serializePlayback(playback, offsetMs))
  }

  function reportUnconfirmed() {
    ackedRevision = null
    return reportChange()
  }

  return {
    reportChange,
    reportUnconfirmed,
    reportSnapshot() {
      lastReport = null
      return reportUnconfirmed()
    },
    async trackCommand(answerCommand) {
      pendingCommandCount += 1
      try {
        const answer = await answerCommand()
        if ('playback' in answer) ackedRevision = answer.playback.revision
      } finally {
        pendingCommandCount -= 1
      }
      await reportChange()
    },
  }
}
