import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

import { Server, type Socket } from 'socket.io'

import type {
  CommandAction,
  CommandEvent,
  CommandRequest,
  ErrorCode,
  HubConfig,
  HubHeartbeat,
  HubStatus,
  NurseryDetails,
  PlaybackState,
} from '@/api/generated/types.gen'
import type { CommandAnswer } from '@/hub/hub-socket'
import { DEFAULT_FADE_SEC, FREE_LIMITS } from '@/playback/playback-state'

import { type CommandMode, createCommandRelay } from './command-relay'
import { createErrorBody, createRequestListener, type RouteResponse } from './http-routes'
import { createVirtualHub } from './virtual-hub'

/** A socket with this token is the Hub. A socket with any other token is a Remote. */
export const HUB_TOKEN = 'in-memory-hub-token'
export const NURSERY = { id: '00000000-0000-4000-8000-000000000001', name: 'Nursery A' }

const INITIAL_HUB: HubStatus = {
  hubId: '00000000-0000-4000-8000-000000000002',
  platform: 'phone',
  online: true,
  lastSeenAt: null,
  batteryPct: 80,
  charging: true,
  output: 'speaker',
  isMuted: false,
}

interface InMemoryServerOptions {
  ackTimeoutMs?: number
  getNow?: () => number
}

export interface InMemoryServer {
  url: string
  io: Server
  /** Every request to the commands route, retries included. */
  commandRequests: CommandRequest[]
  /** Every answer from the Hub, late ones included. */
  commandAnswers: CommandAnswer[]
  getState(): { config: HubConfig; hub: HubStatus; playback: PlaybackState }
  setCommandMode(mode: CommandMode): void
  updateConfig(changes: Partial<HubConfig>): void
  updateHub(changes: Partial<HubStatus>): void
  /** Acts as a person at the virtual Hub. */
  dispatchOnHub(action: CommandAction): void
  /** While false, open sockets are cut and new connections fail. */
  setReachable(isReachable: boolean): void
  revokeHub(): void
  close(): Promise<void>
}

/**
 * Serves one paired Nursery on loopback. Commands go to a virtual Hub until a real one has
 * connected with `HUB_TOKEN`.
 */
export async function startInMemoryServer({
  ackTimeoutMs = 4000,
  getNow = Date.now,
}: InMemoryServerOptions = {}): Promise<InMemoryServer> {
  const nurseryId = NURSERY.id
  const getServerTime = () => new Date(getNow()).toISOString()
  const commandRequests: CommandRequest[] = []
  const commandAnswers: CommandAnswer[] = []
  const virtualHub = createVirtualHub(() => config, getNow)
  const relay = createCommandRelay({ ackTimeoutMs, getNow, deliverCommand })

  let config: HubConfig = {
    nursery: NURSERY,
    limits: { ...FREE_LIMITS, maxNurseryCount: 1 },
    fadeSec: DEFAULT_FADE_SEC,
    volumeLimit: 1,
    autoSootheEnabled: false,
    goToSoundId: null,
    routines: [],
    cryAlertsEnabled: false,
    crySensitivity: 'med',
    insightsEnabled: false,
  }
  let hub: HubStatus = { ...INITIAL_HUB, lastSeenAt: getServerTime() }
  let playback = virtualHub.getPlayback()
  let hubSocket: Socket | null = null
  let isReachable = true
  let isHubRevoked = false

  const httpServer = createServer(
    createRequestListener({
      'GET /nurseries': () => ({ status: 200, body: [getNurseryDetails()] }),
      [`GET /nurseries/${nurseryId}/state`]: () => ({
        status: 200,
        body: { hub, playback, serverTime: getServerTime() },
      }),
      [`POST /nurseries/${nurseryId}/commands`]: (body) => handleCommand(JSON.parse(body)),
      'POST /pair/unpair': () => {
        updateConfig({ nursery: null })
        return { status: 204 }
      },
    }),
  )
  const io = new Server(httpServer, { transports: ['websocket'], serveClient: false })

  function getNurseryDetails(): NurseryDetails {
    const { nursery, routines: _routines, ...settings } = config
    return { ...NURSERY, ...settings, role: 'owner', hasHub: nursery !== null }
  }

  function updateConfig(changes: Partial<HubConfig>) {
    config = { ...config, ...changes }
    hubSocket?.emit('hub:config', config)
    io.to(nurseryId).emit('nursery:changed', { nurseryId })
  }

  function updateHub(changes: Partial<HubStatus>) {
    hub = { ...hub, lastSeenAt: getServerTime(), ...changes }
    io.to(nurseryId).emit('hub:status', { nurseryId, hub })
  }

  function publishPlayback(state: PlaybackState) {
    playback = state
    io.to(nurseryId).emit('playback:state', { nurseryId, playback, serverTime: getServerTime() })
  }

  async function deliverCommand(event: CommandEvent) {
    const answer: CommandAnswer = hubSocket
      ? await hubSocket.emitWithAck('command', event)
      : virtualHub.applyCommand(event)
    commandAnswers.push(answer)
    return answer
  }

  async function handleCommand(request: CommandRequest): Promise<RouteResponse> {
    commandRequests.push(request)
    const answer = hub.online ? await relay.relayCommand(request) : null
    if (answer === null) return refuseCommand(request, 'hubUnreachable')
    if ('errorCode' in answer) return refuseCommand(request, answer.errorCode)
    const ackEvent = { nurseryId, commandId: request.id, status: 'acked', errorCode: null }
    io.to(nurseryId).emit('command:ack', ackEvent)
    if (answer.playback.revision >= playback.revision) publishPlayback(answer.playback)
    return { status: 200, body: { hub, playback: answer.playback, serverTime: getServerTime() } }
  }

  function refuseCommand({ id }: CommandRequest, errorCode: ErrorCode): RouteResponse {
    const ackEvent = { nurseryId, commandId: id, status: 'failed', errorCode }
    io.to(nurseryId).emit('command:ack', ackEvent)
    const isTimeout = errorCode === 'hubUnreachable' || errorCode === 'commandExpired'
    return { status: isTimeout ? 504 : 409, body: createErrorBody(errorCode) }
  }

  function acceptHub(socket: Socket) {
    hubSocket = socket
    socket.on('hub:status', (heartbeat: HubHeartbeat) => updateHub({ ...heartbeat, online: true }))
    socket.on('playback:state', publishPlayback)
    socket.emit('hub:config', config)
  }

  function acceptRemote(socket: Socket) {
    void socket.join(nurseryId)
    socket.emit('hub:status', { nurseryId, hub })
    socket.emit('playback:state', { nurseryId, playback, serverTime: getServerTime() })
  }

  httpServer.on('connection', (connection) => {
    if (!isReachable) connection.destroy()
  })
  io.use((socket, next) => {
    if (!isHubRevoked || socket.handshake.auth.token !== HUB_TOKEN) return next()
    const data = createErrorBody('unauthenticated')
    next(Object.assign(new Error(data.message), { data }))
  })
  io.on('connection', (socket) => {
    socket.on('clock:sync', (acknowledge) => acknowledge({ serverTime: getServerTime() }))
    if (socket.handshake.auth.token === HUB_TOKEN) acceptHub(socket)
    else acceptRemote(socket)
  })
  await once(httpServer.listen(0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    io,
    commandRequests,
    commandAnswers,
    getState: () => ({ config, hub, playback }),
    setCommandMode: relay.setMode,
    updateConfig,
    updateHub,
    dispatchOnHub(action) {
      virtualHub.dispatch(action)
      publishPlayback(virtualHub.getPlayback())
    },
    setReachable(value) {
      isReachable = value
      if (isReachable) return
      io.sockets.sockets.forEach((socket) => socket.conn.close(true))
      httpServer.closeAllConnections()
    },
    revokeHub() {
      isHubRevoked = true
      hubSocket?.disconnect(true)
    },
    async close() {
      httpServer.closeAllConnections()
      await io.close()
    },
  }
}
