import type {
  HubStatusEvent,
  NurseryChangedEvent,
  PlaybackStateEvent,
  PushMessage,
} from '@/api/generated/types.gen'
import { openSocket, type SocketConnection } from '@/api/socket'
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
  /** `acknowledge` is passed only when the server would otherwise push a copy. */
  'cry:alert': (message: PushMessage, acknowledge?: () => void) => void
  'status:alert': (message: PushMessage, acknowledge?: () => void) => void
}

export type RemoteSocket = SocketConnection<ServerEvents, Record<never, never>>

type RemoteConnectionOptions = Parameters<typeof openSocket>[0] & {
  /** The fetched Nursery list may be out of date. */
  onNurseriesChanged: () => void
}

/** Feeds the live Nursery store from the user's socket. */
export function openRemoteConnection({
  onNurseriesChanged,
  ...socketOptions
}: RemoteConnectionOptions): RemoteSocket {
  const connection: RemoteSocket = openSocket(socketOptions)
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

  return {
    ...connection,
    close() {
      connection.close()
      resetLiveNurseries()
    },
  }
}
