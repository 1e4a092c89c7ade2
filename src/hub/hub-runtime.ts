import type { AutomaticStart, PlaybackCommand } from '@/playback/playback-action'
import { createHubStore, type HubStore } from '@/stores/hub-store'

import { type CaptureConsentWatcher, watchCaptureConsent } from './capture-consent'
import { startHeartbeat } from './heartbeat'
import { openHubConnection } from './hub-connection'
import type { HubDependencies } from './hub-dependencies'
import { loadHubState, persistHubState } from './hub-persistence'
import type { HubSocket } from './hub-socket'
import { startPlaybackEngine } from './playback-engine'
import { watchDevice } from './watch-device'

/** The Hub's behaviour, which runs outside React and plays without a network. */
export interface HubRuntime {
  store: HubStore
  hubSocket: HubSocket
  /** Applies a command given on the Hub itself. */
  dispatch(command: PlaybackCommand | AutomaticStart): void
  /** Ramps the sound to `duckingGain` times its volume. A gain of 1 restores it. */
  setDuckingGain(duckingGain: number): void
  setCaptureConsent: CaptureConsentWatcher['setCaptureConsent']
  /** Takes effect at once; the server is told as soon as it can be reached. */
  unpair(): void
  clearPairingRequest(): void
  dispose(): void
}

/** Hub-side behaviour that a feature adds to the runtime. Returns a function that stops it. */
export type HubExtension = (runtime: HubRuntime, dependencies: HubDependencies) => () => void

/** Restores the stored state, so a sound that was playing when the app was killed continues. */
export async function startHubRuntime(
  dependencies: HubDependencies,
  extensions: readonly HubExtension[] = [],
): Promise<HubRuntime> {
  const store = createHubStore(await loadHubState(dependencies))
  const stopPersisting = persistHubState(store, dependencies)
  const engine = startPlaybackEngine(store, dependencies)
  const deviceWatcher = watchDevice(store, engine, dependencies)
  const consentWatcher = watchCaptureConsent(store, dependencies)
  const connection = openHubConnection(store, engine, dependencies)
  const stopHeartbeat = startHeartbeat(connection.hubSocket, dependencies.clock, () => {
    engine.tick()
    deviceWatcher.refreshBattery()
    consentWatcher.refreshAvailability()
    connection.sendHeartbeat()
  })

  const runtime: HubRuntime = {
    store,
    hubSocket: connection.hubSocket,
    dispatch: (command) => void engine.dispatch(command, 'hub'),
    setDuckingGain: engine.setDuckingGain,
    setCaptureConsent: consentWatcher.setCaptureConsent,
    unpair: connection.unpair,
    clearPairingRequest: () => store.setState({ pairingRequest: null }),
    dispose() {
      stopExtensions.forEach((stopExtension) => stopExtension())
      stopHeartbeat()
      connection.dispose()
      consentWatcher.dispose()
      deviceWatcher.dispose()
      engine.dispose()
      stopPersisting()
    },
  }
  const stopExtensions = extensions.map((startExtension) => startExtension(runtime, dependencies))
  return runtime
}
