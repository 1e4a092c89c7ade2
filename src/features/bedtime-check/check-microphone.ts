import type { CryDetectionStatus, MicrophoneResult } from '@/api/generated/types.gen'
import type { HubDependencies } from '@/hub/hub-dependencies'
import { openMicrophoneStream } from '@/hub/microphone-stream'
import { isPlaybackActive } from '@/playback/playback-state'
import type { HubState } from '@/stores/hub-store'

/** Leaves half of the server's 4 s for the network. */
export const PROBE_TIMEOUT_MS = 2000

const RESULTS_BY_DETECTION: Record<Exclude<CryDetectionStatus, 'off'>, MicrophoneResult> = {
  listening: 'working',
  starting: 'starting',
  lost: 'silent',
  unavailable: 'disabled',
  paused: 'busy',
}

/** A working microphone always picks up some noise. The samples are discarded. */
function probeMicrophone(dependencies: HubDependencies): Promise<MicrophoneResult> {
  return new Promise((resolve) => {
    const cancelTimeout = dependencies.clock.schedule(() => finishProbe('silent'), PROBE_TIMEOUT_MS)
    const stream = openMicrophoneStream(dependencies, (samples) => {
      if (samples.some((sample) => sample !== 0)) finishProbe('working')
    })

    function finishProbe(result: MicrophoneResult) {
      cancelTimeout()
      stream.close()
      resolve(result)
    }
  })
}

export async function checkMicrophone(
  { captureConsent, device, isMonitorUsingMicrophone, playback }: HubState,
  dependencies: HubDependencies,
): Promise<MicrophoneResult> {
  if (device.cryDetection !== 'off') return RESULTS_BY_DETECTION[device.cryDetection]
  if (!captureConsent.microphone) return 'unused'
  if (!device.isMicrophoneAvailable) return 'silent'
  // Opening a recorder changes the iOS audio category, which can be heard in a playing sound.
  if (isMonitorUsingMicrophone || isPlaybackActive(playback)) return 'busy'
  return probeMicrophone(dependencies)
}
