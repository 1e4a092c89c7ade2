import { openSocket } from '@/api/socket'
import { runAutoSoothe } from '@/features/auto-soothe/run-auto-soothe'
import { driveBacklight } from '@/features/night-light/drive-backlight'
import { runSchedules } from '@/features/schedule/run-schedules'
import { systemClock } from '@/hub/clock'
import type { HubDependencies } from '@/hub/hub-dependencies'
import { type HubExtension, type HubRuntime, startHubRuntime } from '@/hub/hub-runtime'
import { bundledSoundLibrary } from '@/hub/sound-library'
import type { HubStore } from '@/stores/hub-store'

import { createFakeBattery } from '../fakes/battery'
import { createFakeMicrophone } from '../fakes/microphone'
import { createFakeWebRtc } from '../fakes/web-rtc'

type HubAppOptions = Pick<
  HubDependencies,
  'audioSession' | 'createSoundPlayer' | 'reportError' | 'storage'
> & {
  onStoreChange: Parameters<HubStore['subscribe']>[0]
  /** Called before the runtime handles what an extension dispatches. */
  onAutomaticStart: HubRuntime['dispatch']
}

/** The entry point of the simulated Hub process. */
export function startHubApp(options: HubAppOptions): Promise<HubRuntime> {
  function observeExtension(startExtension: HubExtension): HubExtension {
    return (runtime, dependencies) => {
      const dispatch: HubRuntime['dispatch'] = (action) => {
        options.onAutomaticStart(action)
        runtime.dispatch(action)
      }
      return startExtension({ ...runtime, dispatch }, dependencies)
    }
  }

  const dependencies: HubDependencies = {
    ...options,
    hubId: 'hub',
    clock: systemClock,
    battery: createFakeBattery(),
    capturePermissions: {
      isGranted: async () => false,
      request: async () => false,
      async openSettings() {},
    },
    microphone: createFakeMicrophone(),
    screenBrightness: {
      getBrightness: async () => 0.5,
      async setBrightness() {},
      async release() {},
    },
    webRtc: createFakeWebRtc(),
    soundLibrary: bundledSoundLibrary,
    openHubSocket: (onSessionRefused) =>
      openSocket({ apiUrl: 'http://api.test', token: 'hub', onSessionRefused }),
    async requestUnpair() {},
  }
  return startHubRuntime(dependencies, [
    ({ store }) => store.subscribe(options.onStoreChange),
    ...[driveBacklight, runAutoSoothe, runSchedules].map(observeExtension),
  ])
}
