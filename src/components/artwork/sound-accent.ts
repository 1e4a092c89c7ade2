import type { SoundAccent } from '@/lib/bundled-sounds'

import { getScene } from './scenes'

/** Returns the key in `theme.accents` that goes with the artwork of `soundId`. */
export function getSoundAccent(soundId: string): SoundAccent {
  return getScene(soundId).accent
}
