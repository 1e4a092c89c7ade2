import { randomUUID } from 'expo-crypto'

import { isErrorResponse } from '@/api/api-error'
import type {
  ErrorCode,
  ErrorResponse,
  HubStatusEvent,
  IceCandidate,
  MonitorAnswer,
  MonitorGrant,
  MonitorIce,
  MonitorIceEvent,
  MonitorJoin,
  MonitorOffer,
  MonitorRefusal,
  MonitorRefusalReason,
} from '@/api/generated/types.gen'
import type { SocketConnection } from '@/api/socket'
import type { Clock } from '@/hub/clock'
import type { Peer, WebRtc } from '@/services/web-rtc'

const ATTEMPT_TIMEOUT_MS = 10_000
const RETRY_DELAY_MS = 3000

export type ViewerSocket = SocketConnection<
  {
    'hub:status': (event: HubStatusEvent) => void
    'monitor:answer': (answer: MonitorAnswer) => void
    'monitor:ice': (ice: MonitorIceEvent) => void
    'monitor:refusal': (refusal: MonitorRefusal) => void
  },
  {
    'monitor:join': (join: MonitorJoin, onAck: (ack: MonitorGrant | ErrorResponse) => void) => void
    'monitor:offer': (offer: MonitorOffer, onAck: (ack?: ErrorResponse) => void) => void
    'monitor:ice': (ice: MonitorIce) => void
  }
>

/** `noRoute`: the Hub answered, but no media path was found. `lost` covers everything else. */
export type ConnectionFailure = MonitorRefusalReason | ErrorCode | 'noRoute' | 'lost'

export interface ViewerConnectionOptions {
  nurseryId: string
  viewerSocket: ViewerSocket
  clock: Clock
  webRtc: WebRtc
  reportError(error: unknown): void
  isWatching(): boolean
  onOpen(peer: Peer): void
  onMessage(message: string): void
  onFailure(failure: ConnectionFailure): void
}

interface Attempt {
  peerId: string
  peer?: Peer
  isOpen: boolean
  /** Candidates wait for the answer, because the server does not keep messages in order. */
  pendingTasks: (() => void)[] | null
}

/** Connects to the Hub, and again after every failure. Returns the function that ends it. */
export function openViewerConnection(options: ViewerConnectionOptions): () => void {
  const { nurseryId, viewerSocket, clock, webRtc, reportError } = options
  const { socket } = viewerSocket
  let attempt: Attempt | null = null
  let cancelTimer: (() => void) | undefined

  function endAttempt() {
    cancelTimer?.()
    attempt?.peer?.close()
    attempt = null
  }

  function failAttempt(failedAttempt: Attempt | null, failure: ConnectionFailure) {
    if (failedAttempt === null || failedAttempt !== attempt) return
    endAttempt()
    cancelTimer = clock.schedule(startAttempt, RETRY_DELAY_MS)
    options.onFailure(failure)
  }

  function handleAttemptFailure(lostAttempt: Attempt) {
    failAttempt(
      lostAttempt,
      !lostAttempt.isOpen && lostAttempt.pendingTasks === null ? 'noRoute' : 'lost',
    )
  }

  function handleError(failedAttempt: Attempt, error: unknown) {
    if (failedAttempt === attempt) reportError(error)
    failAttempt(failedAttempt, 'lost')
  }

  function runAfterAnswer({ pendingTasks }: Attempt, task: () => void) {
    if (pendingTasks) pendingTasks.push(task)
    else task()
  }

  async function sendOffer(current: Attempt, { iceServers }: MonitorGrant) {
    const { peerId } = current
    const sendCandidate = (candidate: IceCandidate) =>
      viewerSocket.emitIfConnected('monitor:ice', { nurseryId, peerId, candidate })
    const peer = webRtc.createPeer({
      iceServers,
      onCandidate: (candidate) => runAfterAnswer(current, () => sendCandidate(candidate)),
      onOpen() {
        cancelTimer?.()
        current.isOpen = true
        options.onOpen(peer)
      },
      onMessage: options.onMessage,
      onLost: () => handleAttemptFailure(current),
    })
    current.peer = peer
    const sdp = await peer.createOffer()
    if (current !== attempt) return
    const offer = { nurseryId, peerId, sdp, isWatching: options.isWatching() }
    viewerSocket.emitIfConnected('monitor:offer', offer, (error) => {
      if (error) failAttempt(current, error.code)
    })
  }

  function startAttempt() {
    if (attempt || !socket.connected) return
    const current: Attempt = { peerId: randomUUID(), isOpen: false, pendingTasks: [] }
    attempt = current
    cancelTimer?.()
    cancelTimer = clock.schedule(() => handleAttemptFailure(current), ATTEMPT_TIMEOUT_MS)
    viewerSocket.emitIfConnected('monitor:join', { nurseryId }, (ack) => {
      if (current !== attempt) return
      if (isErrorResponse(ack)) return failAttempt(current, ack.code)
      sendOffer(current, ack).catch((error) => handleError(current, error))
    })
  }

  async function acceptAnswer(current: Attempt, sdp: string) {
    await current.peer?.acceptAnswer(sdp)
    const tasks = current.pendingTasks
    current.pendingTasks = null
    tasks?.forEach((task) => task())
  }

  socket.on('connect', startAttempt)
  socket.on('disconnect', () => failAttempt(attempt, 'lost'))
  // A Hub reports as soon as it is back. This also works while Android suspends timers.
  socket.on('hub:status', (event) => event.nurseryId === nurseryId && startAttempt())
  socket.on('monitor:refusal', ({ peerId, reason }) => {
    if (attempt?.peerId === peerId) failAttempt(attempt, reason)
  })
  socket.on('monitor:answer', ({ peerId, sdp }) => {
    const current = attempt
    if (current?.peerId !== peerId) return
    acceptAnswer(current, sdp).catch((error) => handleError(current, error))
  })
  socket.on('monitor:ice', ({ peerId, candidate }) => {
    if (attempt?.peerId !== peerId) return
    const { peer } = attempt
    // One unusable candidate is harmless: the connection uses the others, or is lost.
    runAfterAnswer(attempt, () => void peer?.addCandidate(candidate).catch(() => {}))
  })

  return () => {
    endAttempt()
    viewerSocket.close()
  }
}
