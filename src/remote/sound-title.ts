import { findBundledSound } from '@/lib/bundled-sounds'

/** A Hub with a newer app version can report a sound that this version does not know. */
export function getSoundTitle(soundId: string): string {
  return findBundledSound(soundId)?.title ?? 'Sleep sound'
}
