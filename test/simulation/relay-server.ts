import type {
  CommandAction,
  CommandRequest,
  ErrorCode,
  HubConfig,
  HubHeartbeat,
  PlaybackState,
} from '@/api/generated/types.gen'
import type { CommandAnswer } from '@/hub/hub-socket'

import { createServerSocket, type ServerSocket, type Wire } from './server-socket'
import type { Simulation } from './simulation'

export const NURSERY_ID = 'nursery'

const ACK_TIMEOUT_MS = 4000
const COMMAND_LIFETIME_MS = 3500
const OFFLINE_TIMEOUT_MS = 30_000
const REPEAT_PROBABILITY = 0.1

export type RelayServer = ReturnType<typeof createRelayServer>

const createError = (code: ErrorCode) => ({ code, message: code, details: {} })

/** A model of the server's command, state and presence rules for one Nursery. */
export function createRelayServer(simulation: Simulation, initialConfig: HubConfig) {
  const { loop, random } = simulation
  const sockets = new Set<ServerSocket>()
  const remoteSockets = new Set<ServerSocket>()
  const commands = new Map<string, { action: CommandAction; outcome: Promise<ErrorCode | null> }>()
  let config = initialConfig
  let hubSocket: ServerSocket | null = null
  let heartbeat: HubHeartbeat | null = null
  let lastSeenTime = 0
  let playback: PlaybackState | null = null
  let reportedRevision = -1
  let databaseRecoveryMs = -Infinity

  const formatTime = (time = simulation.getTime()) => new Date(time).toISOString()
  const isOnline = () => simulation.getTime() - lastSeenTime <= OFFLINE_TIMEOUT_MS
  const getHub = () => ({ ...heartbeat, online: isOnline(), lastSeenAt: formatTime(lastSeenTime) })
  const sendHubStatus = (socket: ServerSocket) =>
    socket.emit('hub:status', { nurseryId: NURSERY_ID, hub: getHub() })
  const sendPlayback = (socket: ServerSocket) =>
    socket.emit('playback:state', { nurseryId: NURSERY_ID, playback })

  function storeReport(socket: ServerSocket, report: PlaybackState) {
    if (socket !== hubSocket || report.revision < reportedRevision) return
    reportedRevision = report.revision
    playback = { ...report, revision: (playback?.revision ?? 0) + 1 }
    remoteSockets.forEach(sendPlayback)
  }

  function handleConnect(socket: ServerSocket, token: string) {
    if (token === 'hub') {
      hubSocket?.close()
      hubSocket = socket
      reportedRevision = -1
      lastSeenTime = simulation.getTime()
      socket.emit('hub:config', config)
    } else {
      remoteSockets.add(socket)
      sendHubStatus(socket)
      sendPlayback(socket)
    }
  }

  function handleEvent(socket: ServerSocket, name: string, payload: never) {
    if (name === 'clock:sync') return { serverTime: formatTime() }
    if (name === 'hub:status') {
      heartbeat = payload
      lastSeenTime = simulation.getTime()
      return remoteSockets.forEach(sendHubStatus)
    }
    if (loop.nowMs < databaseRecoveryMs) return socket.close()
    return storeReport(socket, payload)
  }

  function callHub({ id, action, deadline }: CommandRequest) {
    const socket = hubSocket
    const requestedTime = deadline ? Date.parse(deadline) : Infinity
    const deadlineTime = Math.min(simulation.getTime() + COMMAND_LIFETIME_MS, requestedTime)
    return new Promise<ErrorCode | null>((resolve) => {
      if (!socket || !isOnline() || deadlineTime <= simulation.getTime())
        return resolve('hubUnreachable')
      const event = { id, action, deadline: formatTime(deadlineTime) }
      const timeout = loop.schedule(() => resolve('hubUnreachable'), ACK_TIMEOUT_MS)
      socket.call('command', event, (answer: CommandAnswer) => {
        if (loop.nowMs >= timeout.dueMs) return
        if ('errorCode' in answer) {
          return resolve(
            answer.errorCode === 'commandExpired' ? 'hubUnreachable' : answer.errorCode,
          )
        }
        storeReport(socket, answer.playback)
        resolve(null)
      })
      if (!random.hasChance(REPEAT_PROBABILITY)) return
      simulation.recordEvent('command repeated')
      loop.schedule(() => socket.call('command', event, () => {}), random.getInteger(0, 5000))
    })
  }

  return {
    getConfig: () => config,
    getAction: (commandId: string) => commands.get(commandId)!.action,
    closeSockets: () => sockets.forEach((socket) => socket.close()),
    refuseReports: (durationMs: number) => void (databaseRecoveryMs = loop.nowMs + durationMs),

    updateConfig(changes: Partial<HubConfig>) {
      config = { ...config, ...changes }
      hubSocket?.emit('hub:config', config)
    },

    acceptSocket(wire: Wire): ServerSocket {
      const socket: ServerSocket = createServerSocket(loop, wire, {
        onConnect: (token) => handleConnect(socket, token),
        onEvent: (name, payload) => handleEvent(socket, name, payload),
        onClose() {
          sockets.delete(socket)
          remoteSockets.delete(socket)
          if (hubSocket === socket) hubSocket = null
        },
      })
      sockets.add(socket)
      return socket
    },

    /** A request with a body is a command, and one without reads the state. */
    async handleRequest(body?: string): Promise<Response> {
      if (body) {
        const request: CommandRequest = JSON.parse(body)
        const command = commands.get(request.id) ?? { ...request, outcome: callHub(request) }
        commands.set(request.id, command)
        const errorCode = await command.outcome
        if (errorCode) return Response.json(createError(errorCode), { status: 409 })
      }
      return Response.json({ hub: getHub(), playback, serverTime: formatTime() })
    },
  }
}
