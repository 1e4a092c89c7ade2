import type { MusicKind, MusicProvider } from '@/api/generated/types.gen'

import type { SoundPlayer } from './sound-player'

/** The most entries of one kind that a Hub offers. */
export const MAX_MUSIC_ENTRY_COUNT = 5000

export interface MusicEntry {
  id: string
  title: string
  /** The artist or the curator. May be empty. */
  subtitle: string
}

/** The music of the device that acts as a Hub. */
export interface MusicService {
  provider: MusicProvider
  isAuthorized(): Promise<boolean>
  /** Shows the system's prompt. Resolves to false when access is refused, now or earlier. */
  authorize(): Promise<boolean>
  openSettings(): Promise<void>
  /** Sorted by title. Requires authorization. */
  listEntries(kind: MusicKind): Promise<MusicEntry[]>
  /** Repeats the whole item. The `apple` provider's player ignores `setVolume`. */
  createPlayer(kind: MusicKind, itemId: string): SoundPlayer
}
