import { BUNDLED_SOUNDS, DEFAULT_SOUND_ID, findBundledSound } from '@/lib/bundled-sounds'
import type { SoundPlayer, SoundSource } from '@/services/sound-player'

export type LibrarySource =
  (SoundSource & { isLullaby?: boolean }) | { type: 'music'; createPlayer(): SoundPlayer }

/** The sounds that a Hub can play. Only `prepareSound` uses the network. */
export interface SoundLibrary {
  findSource(soundId: string): LibrarySource | null
  /** `userId` is the member who asked, whose own lullabies are the only ones in reach. */
  getNextSoundId(soundId: string, userId?: string): string
  getTitle(soundId: string): string | null
  /** Looks up a sound that the library does not know yet, without downloading it. Never rejects. */
  prepareSound(soundId: string): Promise<void>
  /** Discards what is stored of a sound that would not play. */
  reportFailure(soundId: string): void
  /** Calls `listener` whenever a source or a title may have changed. */
  subscribe(listener: () => void): () => void
}

/** Wraps around at the end of `sounds`. */
export function getFollowingSoundId(sounds: readonly { id: string }[], soundId: string): string {
  const index = sounds.findIndex((sound) => sound.id === soundId)
  return sounds[(index + 1) % sounds.length]?.id ?? DEFAULT_SOUND_ID
}

export const bundledSoundLibrary: SoundLibrary = {
  findSource: (soundId) => (findBundledSound(soundId) ? { type: 'bundled', soundId } : null),
  getNextSoundId: (soundId) => getFollowingSoundId(BUNDLED_SOUNDS, soundId),
  getTitle: (soundId) => findBundledSound(soundId)?.title ?? null,
  async prepareSound() {},
  reportFailure() {},
  subscribe: () => () => {},
}
