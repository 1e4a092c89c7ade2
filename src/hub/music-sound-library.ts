import { parseMusicSoundId } from '@/playback/music-sound'
import type { Services } from '@/services/services'

import type { HubExtension } from './hub-runtime'
import { createMusicIndex } from './music-index'
import { createMusicServer } from './serve-music'
import type { SoundLibrary } from './sound-library'

/** `baseLibrary` plus the device's music. `serveMusic` must be among the runtime's extensions. */
export function addMusicToLibrary(
  baseLibrary: SoundLibrary,
  { music, reportError }: Pick<Services, 'music' | 'reportError'>,
): { soundLibrary: SoundLibrary; serveMusic: HubExtension } {
  const index = createMusicIndex(music)

  function getTabItems(soundId: string) {
    const reference = parseMusicSoundId(soundId)
    return reference ? index.getItems(reference.kind) : undefined
  }

  const findItem = (soundId: string) =>
    getTabItems(soundId)?.find((item) => item.soundId === soundId)

  const soundLibrary: SoundLibrary = {
    ...baseLibrary,
    findSource(soundId) {
      const reference = parseMusicSoundId(soundId)
      if (!reference) return baseLibrary.findSource(soundId)
      // After a restart the music resumes before its list has been read.
      if (getTabItems(soundId) && !findItem(soundId)) return null
      return {
        type: 'music',
        createPlayer: () => music.createPlayer(reference.kind, reference.itemId),
      }
    },
    getNextSoundId(soundId, userId) {
      if (!parseMusicSoundId(soundId)) return baseLibrary.getNextSoundId(soundId, userId)
      const items = getTabItems(soundId) ?? []
      const itemIndex = items.findIndex((item) => item.soundId === soundId)
      return items[(itemIndex + 1) % items.length]?.soundId ?? soundId
    },
    getTitle: (soundId) => findItem(soundId)?.title ?? baseLibrary.getTitle(soundId),
    async prepareSound(soundId) {
      const reference = parseMusicSoundId(soundId)
      if (!reference) await baseLibrary.prepareSound(soundId)
      else if (!findItem(soundId)) await index.loadItems(reference.kind).catch(reportError)
    },
  }

  return {
    soundLibrary,
    serveMusic(runtime, dependencies) {
      const { soundId } = runtime.store.getState().playback
      if (parseMusicSoundId(soundId)) void soundLibrary.prepareSound(soundId)
      return createMusicServer(music, index)(runtime, dependencies)
    },
  }
}
