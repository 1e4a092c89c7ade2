import type { Clock } from '@/hub/clock'
import { clamp } from '@/lib/clamp'
import type { Peer } from '@/services/web-rtc'

const POLL_INTERVAL_MS = { starting: 50, visible: 200, hidden: 1000 }
const STALL_TIMEOUT_MS = 2000
const METER_RANGE_DB = 60

export interface IncomingMedia {
  isVideoLive: boolean
  isAudioLive: boolean
  /** Recent sound levels from 0 to 1, oldest first. */
  soundLevels: number[]
}

export const SOUND_LEVEL_COUNT = 40
export const NO_INCOMING_MEDIA: IncomingMedia = {
  isVideoLive: false,
  isAudioLive: false,
  soundLevels: [],
}

function convertToMeterLevel(amplitude: number): number {
  return clamp(1 + (20 * Math.log10(amplitude)) / METER_RANGE_DB, 0, 1)
}

/** Derives "live" from counters that advance. Returns the function that stops watching. */
export function watchIncomingMedia(
  peer: Peer,
  clock: Clock,
  isVisible: boolean,
  onChange: (media: IncomingMedia) => void,
): () => void {
  // Frames that arrived before this call say nothing about the present.
  let previous: { frameCount: number; audioPacketCount: number } | null = null
  const startMs = clock.getMonotonicMs()
  let frameMs = -Infinity
  let audioPacketMs = -Infinity
  let soundLevels = NO_INCOMING_MEDIA.soundLevels
  let cancelPoll: (() => void) | undefined

  async function readStats() {
    // A failed read counts as nothing received.
    const stats = await peer.getIncomingStats().catch(() => null)
    if (!stats) return
    const nowMs = clock.getMonotonicMs()
    if (previous && stats.frameCount > previous.frameCount) frameMs = nowMs
    if (previous && stats.audioPacketCount > previous.audioPacketCount) {
      audioPacketMs = nowMs
      soundLevels = [...soundLevels, convertToMeterLevel(stats.audioLevel)].slice(
        -SOUND_LEVEL_COUNT,
      )
    }
    previous = stats
    publishMediaState()
  }

  function publishMediaState() {
    if (!cancelPoll) return
    const nowMs = clock.getMonotonicMs()
    const isAudioLive = nowMs - audioPacketMs < STALL_TIMEOUT_MS
    if (!isAudioLive) soundLevels = NO_INCOMING_MEDIA.soundLevels
    onChange({
      isVideoLive: isVisible && nowMs - frameMs < STALL_TIMEOUT_MS,
      isAudioLive,
      soundLevels,
    })
  }

  function getPollIntervalMs() {
    if (!isVisible) return POLL_INTERVAL_MS.hidden
    const isStarting = frameMs < startMs && clock.getMonotonicMs() - startMs < STALL_TIMEOUT_MS
    return isStarting ? POLL_INTERVAL_MS.starting : POLL_INTERVAL_MS.visible
  }

  function pollStats() {
    cancelPoll = clock.schedule(pollStats, getPollIntervalMs())
    // Also before the read, so that a read that never returns cannot keep a picture live.
    publishMediaState()
    void readStats()
  }

  pollStats()
  return () => {
    cancelPoll?.()
    cancelPoll = undefined
  }
}
