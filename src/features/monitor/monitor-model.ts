import type { Tone } from '@/components/ui/pill'
import { hasVolumeControl } from '@/playback/music-sound'
import type { NurseryStatus } from '@/remote/nursery-status'

import type { MonitorState } from './remote-monitor'

export type PictureState =
  | 'live'
  | 'connecting'
  | 'reconnecting'
  | 'waiting'
  | 'cameraOff'
  | 'cameraFailed'
  | 'captureDisabled'
  | 'viewerLimit'
  | 'noRoute'
  | 'accessEnded'
  | 'hubOffline'
  | 'phoneOffline'
  | 'unpaired'

export interface ListenControl {
  value: boolean
  subtitle: string
  isPending: boolean
  isDisabled: boolean
}

export function isCaptureAvailable({ hub }: NurseryStatus): boolean {
  return hub?.isCameraAvailable === true || hub?.isMicrophoneAvailable === true
}

export function getPictureState(status: NurseryStatus, monitor: MonitorState): PictureState {
  const { reachability, hub } = status
  const { failure, report } = monitor
  if (report) {
    if (!hub?.isCameraAvailable) return 'cameraOff'
    if (report.hasCameraFailed) return 'cameraFailed'
    return monitor.isVideoLive ? 'live' : 'waiting'
  }
  if (failure === 'nurseryNotFound') return 'accessEnded'
  if (reachability !== 'online' && reachability !== 'connecting') return reachability
  if (hub && !isCaptureAvailable(status)) return 'captureDisabled'
  if (failure === 'viewerLimit' || failure === 'noRoute') return failure
  return failure ? 'reconnecting' : 'connecting'
}

export function isReceivingHubAudio({ report, isAudioLive }: MonitorState): boolean {
  return report?.isListening === true && isAudioLive
}

/** Says "Live" only for media that is arriving now. */
export function getLivePill(
  picture: PictureState,
  monitor: MonitorState,
): { label: string; tone: Tone } | null {
  if (picture === 'live') return { label: 'Live', tone: 'success' }
  return isReceivingHubAudio(monitor) ? { label: 'Sound only', tone: 'success' } : null
}

function getListenSubtitle(status: NurseryStatus, monitor: MonitorState): string {
  const { hub, reachability } = status
  const { report, isListenRequested, isTalkHeld } = monitor
  if (reachability === 'online' && !hub?.isMicrophoneAvailable) return 'Enable the mic on the Hub'
  if (!isListenRequested) return 'Works with your phone locked'
  if (report?.hasMicrophoneFailed) return 'No sound. The Hub’s mic is busy'
  if (!report) return 'No sound. Reconnecting'
  if (isTalkHeld) return 'Muted while you talk'
  if (report.isOtherViewerTalking) return 'Muted while someone else talks'
  if (!isReceivingHubAudio(monitor)) return 'Waiting for sound'
  if (!status.isPlaying) return 'You’re hearing the room'
  return hasVolumeControl(status.soundId)
    ? 'The sound is lowered while you listen'
    : 'Apple Music can’t be lowered'
}

/** Listen stays on through an outage, so that it resumes by itself and can still be turned off. */
export function getListenControl(status: NurseryStatus, monitor: MonitorState): ListenControl {
  const { report, isListenRequested } = monitor
  const canListen = report !== null && status.hub?.isMicrophoneAvailable === true
  const isPending =
    canListen && !report.hasMicrophoneFailed && report.isListening !== isListenRequested
  return {
    value: isPending ? report.isListening : isListenRequested,
    subtitle: getListenSubtitle(status, monitor),
    isPending,
    isDisabled: !canListen && !isListenRequested,
  }
}

export type TalkState = 'unavailable' | 'ready' | 'starting' | 'talking'

export function getTalkState({ report, isTalkHeld }: MonitorState): TalkState {
  if (!report) return 'unavailable'
  if (!isTalkHeld) return 'ready'
  return report.isTalking ? 'talking' : 'starting'
}
