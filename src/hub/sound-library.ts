import { BUNDLED_SOUNDS, DEFAULT_SOUND_ID, findBundledSound } from '@/lib/bundled-sounds'
import type { SoundSource } from '@/services/sound-player'

/** The sounds that a Hub can play. Both methods answer at once, without the network. */
export interface SoundLibrary {
  findSource(soundId: string): SoundSource | null
  getNextSoundId(soundId: string): string
}

export const bundledSoundLibrary: SoundLibrary = {
  findSource: (soundId) => (findBundledSound(soundId) ? { type: 'bundled', soundId } : null),
  getNextSoundId(soundId) {
    const index = BUNDLED_SOUNDS.findIndex((sound) => sound.id === soundId)
    return BUNDLED_SOUNDS[(index + 1) % BUNDLED_SOUNDS.length]?.id ?? DEFAULT_SOUND_ID
  },
}
