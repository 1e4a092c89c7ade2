import { create } from 'zustand'

import type { HubStatus, PlaybackState } from '@/api/generated/types.gen'
import type { ServerClock } from '@/api/server-clock'

/** The state of this phone's own socket, as opposed to the Hub's. */
export type ConnectionStatus = 'connecting' | 'connected' | 'disconnected'

export interface LiveNursery {
  hub: HubStatus | null
  playback: PlaybackState | null
  /** False until the current socket connection has delivered the Hub's status. */
  isSynchronized: boolean
}

interface LiveNurseryState {
  connectionStatus: ConnectionStatus
  /** Null until the offset from server time has been measured. */
  clock: ServerClock | null
  nurseries: Record<string, LiveNursery>
}

const UNKNOWN_NURSERY: LiveNursery = { hub: null, playback: null, isSynchronized: false }

export const useLiveNurseryStore = create<LiveNurseryState>(() => ({
  connectionStatus: 'connecting',
  clock: null,
  nurseries: {},
}))

export function selectLiveNursery(state: LiveNurseryState, nurseryId: string): LiveNursery {
  return state.nurseries[nurseryId] ?? UNKNOWN_NURSERY
}

export function getLiveNursery(nurseryId: string): LiveNursery {
  return selectLiveNursery(useLiveNurseryStore.getState(), nurseryId)
}

function updateLiveNursery(nurseryId: string, changes: Partial<LiveNursery>): void {
  useLiveNurseryStore.setState(({ nurseries }) => ({
    nurseries: { ...nurseries, [nurseryId]: { ...getLiveNursery(nurseryId), ...changes } },
  }))
}

export function markConnected(clock: ServerClock): void {
  useLiveNurseryStore.setState({ connectionStatus: 'connected', clock })
}

/** Events may have been missed, so every Nursery awaits the next connection's snapshot. */
export function markConnectionLost(connectionStatus: 'connecting' | 'disconnected'): void {
  useLiveNurseryStore.setState(({ nurseries }) => ({
    connectionStatus,
    nurseries: Object.fromEntries(
      Object.entries(nurseries).map(([id, nursery]) => [id, { ...nursery, isSynchronized: false }]),
    ),
  }))
}

export function applyHubStatus(nurseryId: string, hub: HubStatus | null): void {
  updateLiveNursery(nurseryId, { hub, isSynchronized: true })
}

/** Socket events and HTTP responses can overtake each other, so a lower revision is ignored. */
export function applyPlaybackState(nurseryId: string, playback: PlaybackState | null): void {
  const current = getLiveNursery(nurseryId).playback
  if (playback && current && playback.revision < current.revision) return
  updateLiveNursery(nurseryId, { playback })
}

export function resetLiveNurseries(): void {
  useLiveNurseryStore.setState(useLiveNurseryStore.getInitialState())
}
