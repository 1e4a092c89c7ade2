import type { PlaybackCommand } from '@/playback/playback-action'
import type { HubStore } from '@/stores/hub-store'

/** The Hub's behaviour, which runs outside React and needs no network. */
export interface HubRuntime {
  store: HubStore
  /** Applies a command given on the Hub itself. */
  dispatch(command: PlaybackCommand): void
  /** Takes effect at once; the server is told as soon as it can be reached. */
  unpair(): void
  clearPairingRequest(): void
  dispose(): void
}
