import type { MicrophoneResult } from '@/api/generated/types.gen'
import type { HubDependencies } from '@/hub/hub-dependencies'
import { openMicrophoneStream } from '@/hub/microphone-stream'
import { inferMicrophoneResult } from '@/playback/bedtime-check'
import type { HubState } from '@/stores/hub-store'

/** Leaves half of the server's 4 s for the network. */
export const PROBE_TIMEOUT_MS = 2000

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
  const inferredResult = inferMicrophoneResult({
    cryDetection: device.cryDetection,
    hasConsent: captureConsent.microphone,
    isAvailable: device.isMicrophoneAvailable,
    isUsedByMonitor: isMonitorUsingMicrophone,
    playback,
  })
  return inferredResult ?? probeMicrophone(dependencies)
}
