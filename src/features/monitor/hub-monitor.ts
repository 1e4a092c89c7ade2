import { isErrorResponse } from '@/api/api-error'
import type { MonitorOfferEvent, MonitorRefusalReason } from '@/api/generated/types.gen'
import type { HubExtension } from '@/hub/hub-runtime'

import { parseViewerRequest } from './control-messages'
import { createHubMedia, type HubViewer } from './hub-media'

const MAX_VIEWER_COUNT = 2
const LEASE_MS = 15_000
const LEASE_RENEWAL_INTERVAL_MS = 5000

/**
 * The Hub's side of the monitor. A viewer stays only while the server keeps confirming its access:
 * a lost socket, a revocation or an unrenewed lease each end the connection.
 */
export const startHubMonitor: HubExtension = (runtime, dependencies) => {
  const { store, hubSocket } = runtime
  const { clock, reportError, webRtc } = dependencies
  const { socket } = hubSocket
  const viewers = new Map<string, HubViewer>()
  const media = createHubMedia(viewers, runtime, dependencies)
  let cancelRenewal: (() => void) | undefined

  function removeViewer(viewerId: string) {
    viewers.get(viewerId)?.peer.close()
    if (viewers.delete(viewerId)) media.update()
  }

  function removeAllViewers() {
    for (const viewerId of viewers.keys()) removeViewer(viewerId)
  }

  function isCaptureAvailable() {
    const { isCameraAvailable, isMicrophoneAvailable } = store.getState().device
    return isCameraAvailable || isMicrophoneAvailable
  }

  function renewLeases() {
    cancelRenewal?.()
    cancelRenewal = undefined
    const requestedMs = clock.getMonotonicMs()
    for (const [viewerId, { leaseEndMs }] of viewers) {
      if (leaseEndMs <= requestedMs) removeViewer(viewerId)
    }
    if (viewers.size === 0) return

    const viewerIds = [...viewers.keys()]
    hubSocket.emitIfConnected('monitor:lease', { viewerIds }, (reply) => {
      if (!reply || isErrorResponse(reply)) return
      for (const viewerId of viewerIds) {
        const viewer = viewers.get(viewerId)
        if (viewer && reply.viewerIds.includes(viewerId)) viewer.leaseEndMs = requestedMs + LEASE_MS
        else removeViewer(viewerId)
      }
    })
    // Also opens again a device that has failed or was taken by another app.
    media.update()
    cancelRenewal = clock.schedule(renewLeases, LEASE_RENEWAL_INTERVAL_MS)
  }

  function getRefusalReason(): MonitorRefusalReason | null {
    if (!isCaptureAvailable()) return 'captureDisabled'
    return viewers.size >= MAX_VIEWER_COUNT ? 'viewerLimit' : null
  }

  async function handleOffer(offer: MonitorOfferEvent) {
    const { viewerId, peerId, viewerName, isWatching, sdp, iceServers } = offer
    removeViewer(viewerId)
    const reason = getRefusalReason()
    if (reason) return hubSocket.emitIfConnected('monitor:refusal', { viewerId, peerId, reason })

    const peer = webRtc.createPeer({
      iceServers,
      onCandidate: (candidate) =>
        hubSocket.emitIfConnected('monitor:ice', { viewerId, peerId, candidate }),
      onOpen: media.update,
      onMessage(message) {
        viewer.request = parseViewerRequest(message) ?? viewer.request
        if (viewer.request.facing) media.setFacing(viewer.request.facing)
        media.update()
      },
      onLost: () => removeViewer(viewerId),
    })
    const leaseEndMs = clock.getMonotonicMs() + LEASE_MS
    const request = { isWatching, isListening: false, isTalking: false }
    const viewer: HubViewer = { peerId, name: viewerName, peer, request, leaseEndMs }
    viewers.set(viewerId, viewer)
    cancelRenewal ??= clock.schedule(renewLeases, LEASE_RENEWAL_INTERVAL_MS)

    try {
      const answer = await peer.acceptOffer(sdp)
      hubSocket.emitIfConnected('monitor:answer', { viewerId, peerId, sdp: answer })
      media.update()
    } catch (error) {
      if (viewers.get(viewerId) !== viewer) return
      removeViewer(viewerId)
      reportError(error)
    }
  }

  socket.on('monitor:offer', (offer) => void handleOffer(offer).catch(reportError))
  socket.on('monitor:ice', ({ viewerId, peerId, candidate }) => {
    const viewer = viewers.get(viewerId)
    // One unusable candidate is harmless: the connection uses the others, or is lost.
    if (viewer?.peerId === peerId) viewer.peer.addCandidate(candidate).catch(() => {})
  })
  socket.on('monitor:revoke', ({ viewerId }) => removeViewer(viewerId))
  socket.on('disconnect', removeAllViewers)
  // Pings arrive while Android suspends the timers of an app in the background.
  socket.io.on('ping', renewLeases)

  const unsubscribe = store.subscribe(({ device, playback }, previous) => {
    const hasLimitChanged = playback.volumeLimit !== previous.playback.volumeLimit
    if (viewers.size === 0 || (device === previous.device && !hasLimitChanged)) return
    if (isCaptureAvailable()) media.update()
    else removeAllViewers()
  })

  return () => {
    unsubscribe()
    cancelRenewal?.()
    removeAllViewers()
  }
}
