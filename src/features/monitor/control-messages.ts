import type { CameraFacing } from '@/services/web-rtc'

/** Remote to Hub on the data channel, whenever it changes. */
export interface ViewerRequest {
  isWatching: boolean
  isListening: boolean
  isTalking: boolean
  /** Switches the camera for all viewers. */
  facing?: CameraFacing
}

/** Hub to Remote on the data channel: what the Hub really does for this viewer. */
export interface HubReport {
  isListening: boolean
  isTalking: boolean
  isOtherViewerTalking: boolean
  facing: CameraFacing
  hasCameraFailed: boolean
  hasMicrophoneFailed: boolean
}

/** Returns null for a message that is not a JSON object. */
export function parseViewerRequest(message: string): ViewerRequest | null {
  try {
    const { isWatching, isListening, isTalking, facing } = JSON.parse(message)
    return {
      isWatching: isWatching === true,
      isListening: isListening === true,
      isTalking: isTalking === true,
      facing: facing === 'user' || facing === 'environment' ? facing : undefined,
    }
  } catch {
    return null
  }
}
