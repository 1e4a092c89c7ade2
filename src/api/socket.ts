import { AppState } from 'react-native'
import { io, type Socket } from 'socket.io-client'

import { ApiError, isErrorResponse } from './api-error'
import type { ClockSyncReply, ErrorResponse, SocketAuth } from './generated/types.gen'
import { createServerClock, type ServerClock } from './server-clock'

const RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 5000
const RESPONSE_TIMEOUT_MS = 8000
/** The first emit after a forward clock jump closes the connection, which must not be a command's. */
const CLOCK_CHECK_INTERVAL_MS = 250

type EventMap = Record<string, (...args: never[]) => void>

type SocketOptions = {
  apiUrl: string
  token: string
  /** The server no longer accepts `token`. The connection is closed for good by then. */
  onSessionRefused: () => void
  /** The device's wall clock, in epoch milliseconds. */
  getNow?: () => number
  getMonotonicMs?: () => number
  reconnectDelayMs?: number
  responseTimeoutMs?: number
}

export type SocketConnection<ServerEvents extends EventMap, ClientEvents extends EventMap> = {
  /** For adding listeners. Send through `emitIfConnected`. */
  socket: Socket<ServerEvents, ClientEvents>
  clock: ServerClock
  /** Resolves once `clock` has been measured if it was stale, or the attempt has failed. */
  refreshClock: () => Promise<void>
  /** Drops the event while disconnected. Nothing is sent later. */
  emitIfConnected: <Name extends keyof ClientEvents & string>(
    name: Name,
    ...args: Parameters<ClientEvents[Name]>
  ) => void
  /**
   * Call on receipt of an event that is answered asynchronously. The result drops the answer once
   * that connection has ended: ack ids restart with each one, so it would answer another request.
   */
  bindAck: <Args extends unknown[]>(acknowledge: (...args: Args) => void) => (...args: Args) => void
  close: () => void
}

/** Opens a connection that comes back after anything but `close` or a refused session. */
export function openSocket<ServerEvents extends EventMap, ClientEvents extends EventMap>({
  apiUrl,
  token,
  onSessionRefused,
  getNow,
  getMonotonicMs,
  reconnectDelayMs = RECONNECT_DELAY_MS,
  responseTimeoutMs = RESPONSE_TIMEOUT_MS,
}: SocketOptions): SocketConnection<ServerEvents, ClientEvents> {
  const socket = io(apiUrl, {
    auth: { token } satisfies SocketAuth,
    transports: ['websocket'],
    forceNew: true,
    timeout: responseTimeoutMs,
    reconnectionDelay: reconnectDelayMs,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  })
  const clock = createServerClock(getNow, getMonotonicMs)
  let pendingMeasurement: Promise<void> | null = null
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined
  let rejectionCount = 0

  function reconnectSocket() {
    clearTimeout(reconnectTimer)
    socket.disconnect().connect()
  }

  function scheduleReconnect(delayMs: number) {
    clearTimeout(reconnectTimer)
    reconnectTimer = setTimeout(reconnectSocket, delayMs)
  }

  // Socket.IO reconnects after a transport failure, but not after the server rejected or closed it.
  function handleRejection() {
    const delayMs = Math.min(reconnectDelayMs * 2 ** rejectionCount++, MAX_RECONNECT_DELAY_MS)
    scheduleReconnect(delayMs * (0.5 + Math.random()))
  }

  async function fetchServerTime() {
    const reply: ClockSyncReply | ErrorResponse = await socket
      .timeout(responseTimeoutMs)
      .emitWithAck('clock:sync')
    if (isErrorResponse(reply)) throw new ApiError(reply)
    return reply.serverTime
  }

  function measureClock() {
    pendingMeasurement ??= clock
      .measure(fetchServerTime)
      .catch(() => {
        // The connection is dead or refused, which the ping timeout would detect later.
        if (socket.connected) reconnectSocket()
      })
      .finally(() => {
        pendingMeasurement = null
      })
    return pendingMeasurement
  }

  async function refreshClock() {
    if (socket.connected && clock.isStale()) await measureClock()
  }

  socket.io.on('open', () => {
    // Drops what was emitted on `socket` directly while it was disconnected.
    socket.sendBuffer = []
    // Socket.IO has no timeout of its own for a handshake that the server never answers.
    scheduleReconnect(responseTimeoutMs)
  })
  // Pings arrive even while Android suspends the timers of an app in the background.
  socket.io.on('ping', refreshClock)

  socket.on('connect', () => {
    clearTimeout(reconnectTimer)
    rejectionCount = 0
    void measureClock()
  })
  socket.on('disconnect', (reason) => {
    // Socket.IO buffers what is emitted after a missed ping, while `connected` is still true. It
    // would replay those events, and leave their acks pending into the next connection.
    socket.sendBuffer = []
    if (reason === 'io server disconnect') handleRejection()
    // Engine.IO also takes a forward jump of the wall clock for a missed ping.
    if (reason === 'ping timeout') scheduleReconnect(0)
  })
  socket.on('connect_error', ({ data }: Error & { data?: unknown }) => {
    if (isErrorResponse(data) && data.code === 'unauthenticated') {
      close()
      onSessionRefused()
    } else if (!socket.active) {
      handleRejection()
    }
  })

  const clockTimer = setInterval(refreshClock, CLOCK_CHECK_INTERVAL_MS)
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return
    if (socket.connected) void measureClock()
    else reconnectSocket()
  })

  function close() {
    clearTimeout(reconnectTimer)
    clearInterval(clockTimer)
    appStateSubscription.remove()
    socket.disconnect()
  }

  return {
    socket: socket as Socket<ServerEvents, ClientEvents>,
    clock,
    refreshClock,
    emitIfConnected(name, ...args) {
      if (socket.connected) socket.emit<string>(name, ...args)
    },
    bindAck(acknowledge) {
      const connectionId = socket.id
      return (...args) => {
        if (socket.id === connectionId) acknowledge(...args)
      }
    },
    close,
  }
}
