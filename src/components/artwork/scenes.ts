import { BUNDLED_LULLABY_SCENES } from './bundled-lullaby-scenes'
import { CATALOG_LULLABY_SCENES } from './catalog-lullaby-scenes'
import { MACHINE_SCENES } from './machine-scenes'
import { NATURE_SCENES } from './nature-scenes'
import { createSeededScene } from './seeded-scene'
import type { Scene } from './shapes'
import { STEADY_SCENES } from './steady-scenes'

export const SCENES_BY_SOUND_ID = new Map<string, Scene>(
  Object.entries({
    ...STEADY_SCENES,
    ...NATURE_SCENES,
    ...MACHINE_SCENES,
    ...BUNDLED_LULLABY_SCENES,
    ...CATALOG_LULLABY_SCENES,
  }),
)

export function getScene(soundId: string): Scene {
  return SCENES_BY_SOUND_ID.get(soundId) ?? createSeededScene(soundId)
}
