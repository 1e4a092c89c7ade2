import type { Services } from '@/services/services'

import type { Clock } from './clock'
import type { HubSocket } from './hub-socket'
import type { SoundLibrary } from './sound-library'

/** Everything outside itself that the Hub runtime uses. */
export interface HubDependencies extends Pick<
  Services,
  | 'audioSession'
  | 'battery'
  | 'capturePermissions'
  | 'createSoundPlayer'
  | 'microphone'
  | 'reportError'
  | 'screenBrightness'
  | 'storage'
  | 'webRtc'
> {
  hubId: string
  clock: Clock
  soundLibrary: SoundLibrary
  /** `onSessionRefused` is called when the server no longer accepts the Hub's token. */
  openHubSocket(onSessionRefused: () => void): HubSocket
  /** Resolves once the server has recorded the unpairing, and rejects with an `ApiError`. */
  requestUnpair(): Promise<unknown>
}
