import { StyleSheet } from 'react-native'

import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { defineFixtures, noop } from '@/lib/fixtures'
import {
  createSampleStatus,
  LONGEST_NURSERY_NAME,
  SAMPLE_NURSERY,
  SAMPLE_STATUSES,
} from '@/remote/nursery-status.samples'

import type { HubReport } from './control-messages'
import { MonitorView, type MonitorViewProps } from './MonitorView'
import { INITIAL_MONITOR_STATE, type MonitorState } from './remote-monitor'
import { SOUND_LEVEL_COUNT } from './watch-incoming-media'

const REPORT: HubReport = {
  isListening: false,
  isTalking: false,
  isOtherViewerTalking: false,
  facing: 'environment',
  hasCameraFailed: false,
  hasMicrophoneFailed: false,
}

const LIVE = { report: REPORT, isVideoLive: true }
const LISTENING = {
  ...LIVE,
  report: { ...REPORT, isListening: true },
  isListenRequested: true,
  isAudioLive: true,
  soundLevels: Array.from({ length: SOUND_LEVEL_COUNT }, (_, index) =>
    Math.abs(Math.sin(index * 1.7) * Math.sin(index / 6)),
  ),
}

function createStatus(isCameraAvailable: boolean, isMicrophoneAvailable: boolean) {
  return createSampleStatus({ hub: { isCameraAvailable, isMicrophoneAvailable } })
}

function createProps(
  monitor: Partial<MonitorState>,
  status = createStatus(true, true),
): MonitorViewProps {
  return {
    nurseryName: SAMPLE_NURSERY.name,
    status,
    monitor: { ...INITIAL_MONITOR_STATE, ...monitor },
    video: <SoundArtwork soundId="brahms-lullaby" style={StyleSheet.absoluteFill} />,
    onListenChange: noop,
    onTalkHoldChange: noop,
    onSwitchCamera: noop,
    onOpenSettings: noop,
  }
}

export const monitor = defineFixtures(
  MonitorView,
  {
    live: createProps(LIVE),
    listening: createProps(LISTENING),
    longestText: { ...createProps(LISTENING), nurseryName: LONGEST_NURSERY_NAME },
    listenPending: createProps({ ...LIVE, isListenRequested: true, pendingFacing: 'user' }),
    talking: createProps({
      ...LISTENING,
      isTalkHeld: true,
      report: { ...LISTENING.report, isTalking: true },
    }),
    alertsPaused: createProps(
      LISTENING,
      createSampleStatus({
        hub: { isCameraAvailable: true, isMicrophoneAvailable: true, cryDetection: 'paused' },
      }),
    ),
    microphoneLost: createProps(
      LIVE,
      createSampleStatus({
        hub: { isCameraAvailable: true, isMicrophoneAvailable: true, cryDetection: 'lost' },
      }),
    ),
    appleMusic: createProps(
      LISTENING,
      createSampleStatus({
        hub: { isCameraAvailable: true, isMicrophoneAvailable: true },
        playback: { soundId: 'music:apple:album:1' },
      }),
    ),
    talkDenied: createProps({ ...LIVE, talkFailure: 'permissionDenied' }),
    soundOnly: createProps({ ...LISTENING, isVideoLive: false }, createStatus(false, true)),
    cameraOnly: createProps(LIVE, createStatus(true, false)),
    captureDisabled: createProps({}, createStatus(false, false)),
    connecting: createProps({}),
    frozen: createProps({ report: REPORT }),
    reconnecting: createProps({ failure: 'lost', isListenRequested: true }),
    devicesBusy: createProps({
      isListenRequested: true,
      talkFailure: 'microphoneBusy',
      report: { ...REPORT, hasCameraFailed: true, hasMicrophoneFailed: true },
    }),
    viewerLimit: createProps({ failure: 'viewerLimit' }),
    noRoute: createProps({ failure: 'noRoute' }),
    accessEnded: createProps({ failure: 'nurseryNotFound' }),
    hubOffline: createProps({}, SAMPLE_STATUSES.hubOffline),
    phoneOffline: createProps({}, SAMPLE_STATUSES.launchedOffline),
    unpaired: createProps({}, SAMPLE_STATUSES.unpaired),
  },
  { tab: 'Monitor' },
)
