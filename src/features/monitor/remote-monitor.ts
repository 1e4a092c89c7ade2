import { randomUUID } from 'expo-crypto'
import { createStore, type StoreApi } from 'zustand'
import { shallow } from 'zustand/vanilla/shallow'

import type { Clock } from '@/hub/clock'
import type { Services } from '@/services/services'
import type { CameraFacing, Peer } from '@/services/web-rtc'

import type { HubReport, ViewerRequest } from './control-messages'
import { createMicrophoneSlot, createSpeakerSlot } from './media-slots'
import { createSerialTask } from './serial-task'
import {
  type ConnectionFailure,
  openViewerConnection,
  type ViewerSocket,
} from './viewer-connection'
import { type IncomingMedia, NO_INCOMING_MEDIA, watchIncomingMedia } from './watch-incoming-media'
import { watchListeningOutage } from './watch-listening-outage'

export interface MonitorState extends IncomingMedia {
  isListenRequested: boolean
  isTalkHeld: boolean
  /** Why this phone's microphone did not open at the latest press. */
  talkFailure: 'permissionDenied' | 'microphoneBusy' | null
  /** The facing that was asked for and is not yet reported. */
  pendingFacing: CameraFacing | null
  /** Null while not connected. */
  report: HubReport | null
  videoTrack: MediaStreamTrack | null
  /** The end of the latest attempt, until one succeeds. */
  failure: ConnectionFailure | null
}

const DISCONNECTED = { ...NO_INCOMING_MEDIA, report: null, videoTrack: null, pendingFacing: null }

export const INITIAL_MONITOR_STATE: MonitorState = {
  ...DISCONNECTED,
  isListenRequested: false,
  isTalkHeld: false,
  talkFailure: null,
  failure: null,
}

export interface RemoteMonitor {
  store: StoreApi<MonitorState>
  /** The picture is sent only while it is visible. Listening continues without it. */
  setVisible(isVisible: boolean): void
  setListening(isListening: boolean): void
  setTalkHeld(isTalkHeld: boolean): void
  switchCamera(): void
  /** Ends picture and sound. */
  stop(): void
}

interface RemoteMonitorDependencies extends Pick<
  Services,
  'alertNotifications' | 'audioSession' | 'capturePermissions' | 'reportError' | 'webRtc'
> {
  nurseryId: string
  clock: Clock
  /** The server identifies a viewer by its socket, so closing that socket frees the Hub's slot. */
  openViewerSocket(): ViewerSocket
}

/** The Remote's side of the monitor. It is connected only while visible or listening. */
export function createRemoteMonitor(dependencies: RemoteMonitorDependencies): RemoteMonitor {
  const { alertNotifications, audioSession, capturePermissions, clock, reportError, webRtc } =
    dependencies
  const store = createStore<MonitorState>(() => INITIAL_MONITOR_STATE)
  const microphone = createMicrophoneSlot(webRtc, audioSession)
  const speaker = createSpeakerSlot(audioSession)
  let isVisible = false
  let peer: Peer | null = null
  let closeConnection: (() => void) | null = null
  let stopWatching: (() => void) | null = null

  // A parent who sleeps beside the phone would take the silence for a quiet room.
  watchListeningOutage(store, clock, () => {
    const notification = {
      id: randomUUID(),
      title: 'You can’t hear the nursery',
      body: 'Listen has lost the Hub’s sound. Tiptoe keeps trying.',
      target: { nurseryId: dependencies.nurseryId, kind: 'monitor' },
    }
    alertNotifications.present(notification).catch(reportError)
  })

  async function requestNotificationPermission() {
    const permission = await alertNotifications.getPermission()
    if (permission === 'required') await alertNotifications.requestPermission()
  }

  function setState(changes: Partial<MonitorState>) {
    const state = store.getState()
    if (!shallow(state, { ...state, ...changes })) store.setState(changes)
  }

  async function updateMicrophone() {
    if (store.getState().isTalkHeld && !microphone.track) {
      const isGranted =
        (await capturePermissions.isGranted('microphone')) ||
        (await capturePermissions.request('microphone'))
      if (!isGranted) setState({ isTalkHeld: false, talkFailure: 'permissionDenied' })
    }
    await microphone.update(store.getState().isTalkHeld ? 'on' : null)
    if (microphone.hasFailed) setState({ isTalkHeld: false, talkFailure: 'microphoneBusy' })
  }

  const scheduleMediaUpdate = createSerialTask(async () => {
    await speaker.update(store.getState().isListenRequested ? 'listening' : null)
    await updateMicrophone()
    await peer?.sendTrack('audio', microphone.track)
    const { isListenRequested, isTalkHeld, pendingFacing } = store.getState()
    const request: ViewerRequest = {
      isWatching: isVisible,
      isListening: isListenRequested,
      isTalking: isTalkHeld && microphone.track !== null,
      facing: pendingFacing ?? undefined,
    }
    peer?.setIncomingAudioMuted(!isListenRequested || isTalkHeld || microphone.track !== null)
    peer?.sendMessage(JSON.stringify(request))
  }, reportError)

  function handleReport(message: string) {
    const report: HubReport = JSON.parse(message)
    if (report.facing === store.getState().pendingFacing) setState({ pendingFacing: null })
    setState({ report, failure: null })
  }

  function handleFailure(failure: ConnectionFailure) {
    peer = null
    restartWatcher()
    setState({ ...DISCONNECTED, failure })
    updateState({
      isTalkHeld: false,
      ...(failure === 'nurseryNotFound' && { isListenRequested: false }),
    })
  }

  function updateConnection() {
    if (isVisible || store.getState().isListenRequested) {
      closeConnection ??= openViewerConnection({
        ...dependencies,
        viewerSocket: dependencies.openViewerSocket(),
        isWatching: () => isVisible,
        onOpen(openPeer) {
          peer = openPeer
          restartWatcher()
          updateState({ videoTrack: peer.getIncomingVideo() })
        },
        onMessage: handleReport,
        onFailure: handleFailure,
      })
    } else {
      closeConnection?.()
      closeConnection = peer = null
      restartWatcher()
      setState(INITIAL_MONITOR_STATE)
    }
  }

  function restartWatcher() {
    stopWatching?.()
    setState(NO_INCOMING_MEDIA)
    stopWatching = peer && watchIncomingMedia(peer, clock, isVisible, setState)
  }

  function updateState(changes: Partial<MonitorState>) {
    setState(changes)
    const { isListenRequested, isTalkHeld } = store.getState()
    // At once, so that the Hub's sound is silent before this phone's microphone opens.
    if (isTalkHeld || !isListenRequested) peer?.setIncomingAudioMuted(true)
    updateConnection()
    scheduleMediaUpdate()
  }

  return {
    store,
    setVisible(isNowVisible) {
      isVisible = isNowVisible
      restartWatcher()
      updateState({ isTalkHeld: false })
    },
    setListening(isListenRequested) {
      updateState({ isListenRequested })
      if (isListenRequested) requestNotificationPermission().catch(reportError)
    },
    setTalkHeld(isTalkHeld) {
      if (isTalkHeld && peer) updateState({ isTalkHeld, talkFailure: null })
      else updateState({ isTalkHeld: false })
    },
    switchCamera() {
      const { report } = store.getState()
      if (report) updateState({ pendingFacing: report.facing === 'user' ? 'environment' : 'user' })
    },
    stop() {
      isVisible = false
      updateState({ isListenRequested: false })
    },
  }
}
