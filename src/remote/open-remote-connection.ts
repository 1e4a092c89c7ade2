import type {
  HubStatusEvent,
  NurseryChangedEvent,
  PlaybackStateEvent,
} from '@/api/generated/types.gen'
import { openSocket } from '@/api/socket'
import {
  applyHubStatus,
  applyPlaybackState,
  markConnected,
  markConnectionLost,
  resetLiveNurseries,
} from '@/stores/live-nursery-store'

type ServerEvents = {
  'hub:status': (event: HubStatusEvent) => void
  'playback:state': (event: PlaybackStateEvent) => void
  'nursery:changed': (event: NurseryChangedEvent) => void
}

type RemoteConnectionOptions = Parameters<typeof openSocket>[0] & {
  /** The fetched Nursery list may be out of date. */
  onNurseriesChanged: () => void
}

/** Feeds the live Nursery store from the user's socket. Returns the function that closes it. */
export function openRemoteConnection({
  onNurseriesChanged,
  ...socketOptions
}: RemoteConnectionOptions): () => void {
  const connection = openSocket<ServerEvents, Record<never, never>>(socketOptions)
  const { socket } = connection

  socket.on('connect', async () => {
    onNurseriesChanged()
    // The snapshot's times cannot be read before the offset from server time is known.
    await connection.refreshClock()
    if (socket.connected) markConnected(connection.clock)
  })
  socket.on('disconnect', () => markConnectionLost('connecting'))
  socket.on('connect_error', () => markConnectionLost('disconnected'))
  socket.on('hub:status', ({ nurseryId, hub }) => applyHubStatus(nurseryId, hub))
  socket.on('playback:state', ({ nurseryId, playback }) => applyPlaybackState(nurseryId, playback))
  socket.on('nursery:changed', onNurseriesChanged)

  return () => {
    connection.close()
    resetLiveNurseries()
  }
}
