import { shallow } from 'zustand/vanilla/shallow'

import type { AudioOutput, AudioSessionEvent } from '@/services/audio-session'
import type { HubDeviceStatus, HubStore } from '@/stores/hub-store'

import type { HubDependencies } from './hub-dependencies'
import type { PlaybackEngine } from './playback-engine'

/** Some Bluetooth devices send "play" by themselves when they connect. */
const AUTOPLAY_WINDOW_MS = 3000

const BATTERY_REFRESH_INTERVAL_MS = 60_000

export interface DeviceWatcher {
  /** Reads the battery again when due, since Android sends no changes in the background. */
  refreshBattery(): void
  dispose(): void
}

/** Passes battery and audio session events to the store and the engine. */
export function watchDevice(
  store: HubStore,
  engine: PlaybackEngine,
  { audioSession, battery, clock }: HubDependencies,
): DeviceWatcher {
  let outputChangedMs = -Infinity

  function updateDevice(changes: Partial<HubDeviceStatus>) {
    const previous = store.getState().device
    const device = { ...previous, ...changes }
    if (!shallow(previous, device)) store.setState({ device })
  }

  function handleOutputChange(output: AudioOutput) {
    if (output === store.getState().device.output) return
    outputChangedMs = clock.getMonotonicMs()
    updateDevice({ output })
    engine.restartAudio()
  }

  function handleSessionEvent(event: AudioSessionEvent): void {
    switch (event.type) {
      case 'interruptionBegan':
        return engine.beginInterruption()
      case 'interruptionEnded':
        return engine.retryAudio()
      case 'outputChanged':
        return handleOutputChange(event.output)
      case 'systemVolumeChanged':
        return updateDevice({ isMuted: event.systemVolume === 0 })
      case 'playRequested':
        if (clock.getMonotonicMs() - outputChangedMs < AUTOPLAY_WINDOW_MS) return
        engine.dispatch({ type: 'play' }, 'hub')
        return
      case 'pauseRequested':
        engine.dispatch({ type: 'pause' }, 'hub')
    }
  }

  const unsubscribeSession = audioSession.subscribe(handleSessionEvent)
  let unsubscribeBattery = battery.subscribe(updateDevice)
  let batteryReadMs = clock.getMonotonicMs()

  return {
    refreshBattery() {
      if (clock.getMonotonicMs() - batteryReadMs < BATTERY_REFRESH_INTERVAL_MS) return
      batteryReadMs = clock.getMonotonicMs()
      unsubscribeBattery()
      unsubscribeBattery = battery.subscribe(updateDevice)
    },
    dispose() {
      unsubscribeSession()
      unsubscribeBattery()
    },
  }
}
