import type { CaptureDevice } from '@/services/capture-permissions'
import { type HubStore, NO_CAPTURE_CONSENT } from '@/stores/hub-store'

import type { HubDependencies } from './hub-dependencies'

export interface CaptureConsentWatcher {
  /** Resolves to false when the system's permission is refused, which leaves `device` off. */
  setCaptureConsent(device: CaptureDevice, isEnabled: boolean): Promise<boolean>
  /** Reads the system's permissions again, since they change without an event. */
  refreshAvailability(): void
  dispose(): void
}

/** Keeps `device.isCameraAvailable` and `device.isMicrophoneAvailable` up to date. */
export function watchCaptureConsent(
  store: HubStore,
  { capturePermissions, reportError }: HubDependencies,
): CaptureConsentWatcher {
  const granted = { camera: false, microphone: false }

  function publishAvailability() {
    const { captureConsent, device } = store.getState()
    const isCameraAvailable = captureConsent.camera && granted.camera
    const isMicrophoneAvailable = captureConsent.microphone && granted.microphone
    if (
      isCameraAvailable !== device.isCameraAvailable ||
      isMicrophoneAvailable !== device.isMicrophoneAvailable
    ) {
      store.setState({ device: { ...device, isCameraAvailable, isMicrophoneAvailable } })
    }
  }

  async function readPermissions() {
    const { captureConsent } = store.getState()
    if (captureConsent.camera) granted.camera = await capturePermissions.isGranted('camera')
    if (captureConsent.microphone) {
      granted.microphone = await capturePermissions.isGranted('microphone')
    }
    publishAvailability()
  }

  function refreshAvailability() {
    readPermissions().catch(reportError)
  }

  const getNurseryId = (state = store.getState()) => state.config?.nursery?.id

  const dispose = store.subscribe((state, previous) => {
    if (getNurseryId(state) === getNurseryId(previous)) return
    store.setState({ captureConsent: NO_CAPTURE_CONSENT })
    publishAvailability()
  })
  refreshAvailability()

  return {
    async setCaptureConsent(device, isEnabled) {
      const nurseryId = getNurseryId()
      if (isEnabled) {
        granted[device] = await capturePermissions.request(device)
        if (!granted[device]) return false
      }
      // The consent is for the Nursery that the Hub belonged to when the prompt opened.
      if (nurseryId === undefined || nurseryId !== getNurseryId()) return true
      store.setState({
        captureConsent: { ...store.getState().captureConsent, [device]: isEnabled },
      })
      publishAvailability()
      return true
    },
    refreshAvailability,
    dispose,
  }
}
