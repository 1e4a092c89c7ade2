import type { PlaybackState as WirePlaybackState } from '@/api/generated/types.gen'
import type { PlaybackState } from '@/playback/playback-state'

/** Converts the Hub's times to server time. `serverOffsetMs` is server time minus Hub time. */
export function serializePlayback(state: PlaybackState, serverOffsetMs: number): WirePlaybackState {
  const formatServerTime = (timeMs: number) => new Date(timeMs + serverOffsetMs).toISOString()
  const { isFadingIn: _isFadingIn, skippedStartIds: _skippedStartIds, ...shared } = state
  return {
    ...shared,
    silencedAt: state.silencedAt === null ? null : formatServerTime(state.silencedAt),
    startedAt: state.startedAt === null ? null : formatServerTime(state.startedAt),
    endsAt: state.endsAt === null ? null : formatServerTime(state.endsAt),
    updatedAt: formatServerTime(state.updatedAt),
  }
}
