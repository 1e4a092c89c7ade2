import { AppState } from 'react-native'

import type {
  HubStatusEvent,
  NurseryChangedEvent,
  PlaybackStateEvent,
} from '@/api/generated/types.gen'
import { openSocket, type SocketConnection } from '@/api/socket'
import {
  applyHubStatus,
  applyPlaybackState,
  markConnected,
  markConnectionLost,
  resetLiveNurseries,
} from '@/stores/live-nursery-store'

/** Longer than the server's ping interval, so only a suspended or dead socket is this silent. */
const MAX_SOCKET_SILENCE_MS = 15_000

type ServerEvents = {
  'hub:status': (event: HubStatusEvent) => void
  'playback:state': (event: PlaybackStateEvent) => void
  'nursery:changed': (event: NurseryChangedEvent) => void
}

type RemoteConnection = SocketConnection<ServerEvents, Record<never, never>>

type RemoteConnectionOptions = Parameters<typeof openSocket>[0] & {
  /** The fetched Nursery list may be out of date. */
  onNurseriesChanged: () => void
}

/** Feeds the live Nursery store from the user's socket. Returns the function that closes it. */
export function openRemoteConnection({
  onNurseriesChanged,
  ...socketOptions
}: RemoteConnectionOptions): () => void {
  const connection: RemoteConnection = openSocket(socketOptions)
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
  const stopWatchingResume = reconnectAfterSuspension(connection)

  return () => {
    stopWatchingResume()
    connection.close()
    resetLiveNurseries()
  }
}

/** A suspended app hears no heartbeats, and that silence must not be shown as "Hub offline". */
function reconnectAfterSuspension({ socket }: RemoteConnection): () => void {
  let lastHeardAtMs = Date.now()
  const recordActivity = () => {
    lastHeardAtMs = Date.now()
  }
  socket.on('connect', recordActivity)
  socket.io.on('ping', recordActivity)

  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active' || Date.now() - lastHeardAtMs <= MAX_SOCKET_SILENCE_MS) return
    markConnectionLost('connecting')
    if (socket.connected) socket.disconnect().connect()
  })
  return () => subscription.remove()
}
