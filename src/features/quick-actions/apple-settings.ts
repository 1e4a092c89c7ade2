import { ERROR_MESSAGES } from '@/api/error-messages'
import { SCENES_BY_SOUND_ID } from '@/components/artwork/scenes'
import { themes } from '@/theme/tokens'

import type { SurfaceSettings } from './surface-settings'

/** Returns the JSON that `SharedSettings` in targets/TiptoeKit decodes. It holds no token. */
export function createAppleSettings(
  settings: Pick<SurfaceSettings, 'nurseries' | 'defaultNurseryId' | 'addStepMin'>,
  server: { apiUrl: string; clockOffsetMs: number },
): string {
  const soundAccents = [...SCENES_BY_SOUND_ID].map(([soundId, { accent }]) => [
    soundId,
    themes.dark.accents[accent],
  ])
  return JSON.stringify({
    version: 1,
    ...server,
    nurseries: settings.nurseries,
    defaultNurseryId: settings.defaultNurseryId,
    addStepMin: settings.addStepMin,
    errorMessages: ERROR_MESSAGES,
    soundAccents: Object.fromEntries(soundAccents),
  })
}
