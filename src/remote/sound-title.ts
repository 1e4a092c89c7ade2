import { findBundledSound } from '@/lib/bundled-sounds'
import { UNKNOWN_SOUND_TITLE } from '@/playback/playback-state'

import type { NurseryStatus } from './nursery-status'

/** The title of the Hub's sound. The Hub reports it, so no member has to list a private one. */
export function getSoundTitle({ soundId, playback }: NurseryStatus): string {
  return findBundledSound(soundId)?.title ?? playback?.soundTitle ?? UNKNOWN_SOUND_TITLE
}
