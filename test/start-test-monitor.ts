import type { Socket } from 'socket.io'

import { openSocket } from '@/api/socket'
import { startHubMonitor } from '@/features/monitor/hub-monitor'
import { createRemoteMonitor, type RemoteMonitor } from '@/features/monitor/remote-monitor'

import { createErrorBody } from '../dev/in-memory-server/http-routes'
import { HUB_TOKEN, NURSERY } from '../dev/in-memory-server/start-in-memory-server'
import { createFakeAlertNotifications } from './fakes/alert-notifications'
import { createFakeAudioSession } from './fakes/audio-session'
import { createFakeCapturePermissions } from './fakes/capture-permissions'
import { createFakeMediaNetwork, createFakeWebRtc } from './fakes/web-rtc'
import { startTestHub, waitUntil } from './start-test-hub'

export type TestMonitor = Awaited<ReturnType<typeof startTestMonitor>>
export type TestViewer = ReturnType<TestMonitor['createViewer']>

/**
 * A Hub with camera and microphone enabled, and real Remotes on fake devices and the Hub's clock.
 * The in-memory server relays their signalling. A viewer's token is its name.
 */
export async function startTestMonitor() {
  const network = createFakeMediaNetwork()
  const hubWebRtc = createFakeWebRtc(network)
  const hub = await startTestHub({ webRtc: hubWebRtc }, [startHubMonitor])
  const { io } = hub.server
  const monitors: RemoteMonitor[] = []
  const signalling = {
    leaseMode: 'renew' as 'renew' | 'fail' | 'ignore',
    removedNames: new Set<string>(),
  }

  const findSocket = (token: string) =>
    [...io.sockets.sockets.values()].find(({ handshake }) => handshake.auth.token === token)
  const isAuthorized = (viewerId: string) =>
    !signalling.removedNames.has(io.sockets.sockets.get(viewerId)?.handshake.auth.token)

  function relayHub(socket: Socket) {
    for (const name of ['monitor:answer', 'monitor:refusal']) {
      socket.on(name, (message) => io.to(message.viewerId).emit(name, message))
    }
    socket.on('monitor:lease', ({ viewerIds }, acknowledge) => {
      if (signalling.leaseMode === 'fail') acknowledge(createErrorBody('serviceUnavailable'))
      if (signalling.leaseMode !== 'renew') return
      acknowledge({ viewerIds: viewerIds.filter(isAuthorized) })
    })
  }

  function relayViewer(socket: Socket) {
    socket.on('monitor:join', (_, acknowledge) => {
      if (!isAuthorized(socket.id)) return acknowledge(createErrorBody('nurseryNotFound'))
      acknowledge(findSocket(HUB_TOKEN) ? { iceServers: [] } : createErrorBody('hubUnreachable'))
    })
    socket.on('monitor:offer', (offer) => {
      const viewer = { viewerId: socket.id, viewerName: socket.handshake.auth.token }
      findSocket(HUB_TOKEN)?.emit('monitor:offer', { ...offer, ...viewer, iceServers: [] })
    })
  }

  relayHub(findSocket(HUB_TOKEN)!)
  io.on('connection', (socket) =>
    socket.handshake.auth.token === HUB_TOKEN ? relayHub(socket) : relayViewer(socket),
  )
  await hub.runtime.setCaptureConsent('camera', true)
  await hub.runtime.setCaptureConsent('microphone', true)

  /** A Remote that has just opened the Monitor tab. */
  function createViewer(name = 'Parent') {
    const devices = {
      webRtc: createFakeWebRtc(network),
      alertNotifications: createFakeAlertNotifications(),
      audioSession: createFakeAudioSession(),
      capturePermissions: createFakeCapturePermissions(),
    }
    const monitor = createRemoteMonitor({
      ...devices,
      nurseryId: NURSERY.id,
      clock: hub.clock,
      reportError: (error) => hub.errors.push(error),
      openViewerSocket: () =>
        openSocket({
          apiUrl: hub.server.url,
          token: name,
          onSessionRefused() {},
          reconnectDelayMs: 20,
        }),
    })
    monitors.push(monitor)
    monitor.setVisible(true)
    const { getState } = monitor.store

    return {
      ...monitor,
      ...devices,
      getState,
      async confirmListening(isListening: boolean) {
        monitor.setListening(isListening)
        await waitUntil(() => getState().report?.isListening === isListening)
      },
      async confirmTalking(isTalking: boolean) {
        monitor.setTalkHeld(isTalking)
        await waitUntil(() => getState().report?.isTalking === isTalking)
      },
    }
  }

  return {
    hub,
    hubWebRtc,
    network,
    signalling,
    createViewer,
    /** The kinds of the Hub's open capture devices, sorted. */
    getHubCapture: () => [...hubWebRtc.openTracks].map(({ kind }) => kind).sort(),
    async connectViewer(name?: string) {
      const viewer = createViewer(name)
      await waitUntil(() => viewer.getState().report !== null)
      return viewer
    },
    revokeViewer(name: string) {
      signalling.removedNames.add(name)
      findSocket(HUB_TOKEN)?.emit('monitor:revoke', { viewerId: findSocket(name)?.id })
    },
    async close() {
      monitors.forEach((monitor) => monitor.stop())
      await hub.close()
    },
  }
}
