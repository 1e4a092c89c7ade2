import { getErrorCode } from '@/api/api-error'
import type { HubConfig, PairRequestEvent } from '@/api/generated/types.gen'
import type { HubStore } from '@/stores/hub-store'

import { createCommandHandler } from './command-handler'
import type { HubDependencies } from './hub-dependencies'
import type { HubSocket } from './hub-socket'
import type { PlaybackEngine } from './playback-engine'
import { createPlaybackReporter } from './playback-reporter'

/** The Hub's side of the server protocol. Playback never waits for it. */
export interface HubConnection {
  hubSocket: HubSocket
  /** Sends the device status, and repeats whatever the server may have missed. */
  sendHeartbeat(): void
  unpair(): void
  dispose(): void
}

export function openHubConnection(
  store: HubStore,
  engine: PlaybackEngine,
  { clock, openHubSocket, requestUnpair, soundLibrary, reportError }: HubDependencies,
): HubConnection {
  const hubSocket = openHubSocket(handleRevocation)
  const { socket } = hubSocket
  const handleCommand = createCommandHandler({ store, engine, hubSocket, soundLibrary })
  const reporter = createPlaybackReporter(store, engine, hubSocket)
  let cancelRequestExpiry: (() => void) | undefined

  function handleRevocation() {
    store.setState({ connection: 'revoked', config: null, isUnpairPending: false })
  }

  function sendDeviceStatus() {
    hubSocket.emitIfConnected('hub:status', store.getState().device)
  }

  function sendSnapshot() {
    sendDeviceStatus()
    void reporter.reportSnapshot()
  }

  /** A failed request is repeated with the next heartbeat. */
  async function completeUnpairing() {
    if (!store.getState().isUnpairPending || !socket.connected) return
    try {
      await requestUnpair()
    } catch (error) {
      if (getErrorCode(error) !== 'hubNotPaired') return
    }
    store.setState({ isUnpairPending: false })
  }

  function handleConfig(config: HubConfig) {
    if (config.nursery === null) return store.setState({ config: null, isUnpairPending: false })
    const previous = store.getState()
    if (previous.isUnpairPending) return
    store.setState({ config, pairingRequest: null })
    if (config.nursery.id !== previous.config?.nursery?.id) sendSnapshot()
  }

  function handlePairingRequest(pairingRequest: PairRequestEvent) {
    const lifetimeMs = Date.parse(pairingRequest.expiresAt) - hubSocket.clock.getServerNow()
    cancelRequestExpiry?.()
    cancelRequestExpiry = clock.schedule(() => store.setState({ pairingRequest: null }), lifetimeMs)
    store.setState({ pairingRequest })
  }

  socket.on('connect', () => {
    store.setState({ connection: 'online' })
    sendSnapshot()
    void completeUnpairing()
  })
  socket.on('disconnect', () => store.setState({ connection: 'offline' }))
  socket.on('hub:config', handleConfig)
  socket.on('pair:request', handlePairingRequest)
  socket.on('command', (command, acknowledge) => {
    handleCommand(command).then(hubSocket.bindAck(acknowledge), reportError)
  })
  // A change of the Hub's clock moves the end time, in the Hub's state or on the wire.
  hubSocket.clock.addListener(() => {
    engine.tick()
    void reporter.reportChange()
  })

  const unsubscribe = store.subscribe((state, previous) => {
    if (state.device !== previous.device) sendDeviceStatus()
    if (state.playback !== previous.playback) void reporter.reportChange()
  })

  return {
    hubSocket,
    sendHeartbeat() {
      sendDeviceStatus()
      void reporter.reportChange()
      void completeUnpairing()
    },
    unpair() {
      if (store.getState().config === null) return
      store.setState({ config: null, isUnpairPending: true })
      void completeUnpairing()
    },
    dispose() {
      unsubscribe()
      cancelRequestExpiry?.()
      hubSocket.close()
    },
  }
}
