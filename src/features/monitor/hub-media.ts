import { shallow } from 'zustand/vanilla/shallow'

import type { HubDependencies } from '@/hub/hub-dependencies'
import type { HubRuntime } from '@/hub/hub-runtime'
import type { CameraFacing, Peer } from '@/services/web-rtc'

import type { HubReport, ViewerRequest } from './control-messages'
import { createCameraSlot, createMicrophoneSlot, createSpeakerSlot } from './media-slots'
import { createSerialTask } from './serial-task'

const DUCKING_GAIN = 0.3

export interface HubViewer {
  peerId: string
  name: string
  peer: Peer
  request: ViewerRequest
  leaseEndMs: number
}

export interface HubMedia {
  /** Applies the viewers' requests to the devices, the ducking gain and `monitorViewers`. */
  update(): void
  setFacing(facing: CameraFacing): void
}

/** Camera and microphone are open only while a viewer asks for them. */
export function createHubMedia(
  viewers: ReadonlyMap<string, HubViewer>,
  { store, setDuckingGain }: HubRuntime,
  { audioSession, reportError, webRtc }: HubDependencies,
): HubMedia {
  const camera = createCameraSlot(webRtc)
  const microphone = createMicrophoneSlot(webRtc, audioSession)
  const speaker = createSpeakerSlot(audioSession)
  let facing: CameraFacing = 'environment'

  const listViewers = () => [...viewers.values()]
  const isRequested = (key: Exclude<keyof ViewerRequest, 'facing'>) =>
    listViewers().some(({ request }) => request[key])

  function getActivity({ request }: HubViewer) {
    return {
      isListening: request.isListening && microphone.track !== null,
      isTalking: request.isTalking,
    }
  }

  function publishActivity() {
    const monitorViewers = listViewers().map((viewer) => ({
      name: viewer.name,
      ...getActivity(viewer),
    }))
    const previous = store.getState().monitorViewers
    const isUnchanged =
      previous.length === monitorViewers.length &&
      previous.every((viewer, index) => shallow(viewer, monitorViewers[index]))
    if (isUnchanged) return
    store.setState({ monitorViewers })

    const isDucked = monitorViewers.some(({ isListening, isTalking }) => isListening || isTalking)
    const { device } = store.getState()
    if (isDucked === (device.isDucked ?? false)) return
    setDuckingGain(isDucked ? DUCKING_GAIN : 1)
    store.setState({ device: { ...device, isDucked } })
  }

  function setMicrophoneUse(isMonitorUsingMicrophone: boolean) {
    if (store.getState().isMonitorUsingMicrophone === isMonitorUsingMicrophone) return
    store.setState({ isMonitorUsingMicrophone })
  }

  async function updateDevices() {
    const { isCameraAvailable, isMicrophoneAvailable } = store.getState().device
    const needsMicrophone = isMicrophoneAvailable && isRequested('isListening')
    // Set first, so that cry detection knows the cause if it loses the microphone.
    if (needsMicrophone && !microphone.hasFailed) setMicrophoneUse(true)
    await Promise.all([
      camera.update(isCameraAvailable && isRequested('isWatching') ? facing : null),
      microphone.update(needsMicrophone ? 'on' : null),
    ])
    await speaker.update(isRequested('isTalking') ? 'playback' : null)
    setMicrophoneUse(microphone.track !== null)
    // A second viewer's phone may lie next to the talker's, and would feed the voice back.
    if (microphone.track) microphone.track.enabled = !isRequested('isTalking')
  }

  async function updateViewer(viewer: HubViewer) {
    const { peer, request } = viewer
    const activity = getActivity(viewer)
    peer.setIncomingVolume(store.getState().playback.volumeLimit)
    peer.setIncomingAudioMuted(!activity.isTalking)
    await peer.sendTrack('video', request.isWatching ? camera.track : null)
    await peer.sendTrack('audio', activity.isListening ? microphone.track : null)
    const report: HubReport = {
      ...activity,
      isOtherViewerTalking: isRequested('isTalking') && !activity.isTalking,
      facing,
      hasCameraFailed: camera.hasFailed,
      hasMicrophoneFailed: microphone.hasFailed,
    }
    peer.sendMessage(JSON.stringify(report))
  }

  const scheduleUpdate = createSerialTask(async () => {
    await updateDevices()
    publishActivity()
    await Promise.all(listViewers().map(updateViewer))
  }, reportError)

  return {
    update() {
      // At once, so that a slow device cannot delay the volume's return.
      publishActivity()
      scheduleUpdate()
    },
    setFacing(nextFacing) {
      facing = nextFacing
    },
  }
}
