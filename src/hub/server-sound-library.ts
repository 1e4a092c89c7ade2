import type { HubExtension } from './hub-runtime'
import { openSoundCache, type SoundCacheDependencies } from './sound-cache'
import { loadSoundIndex, type SoundIndexDependencies } from './sound-index'
import { bundledSoundLibrary, getFollowingSoundId, type SoundLibrary } from './sound-library'
import { createSoundSync } from './sound-sync'

const MAX_CACHE_SIZE_BYTES = 200_000_000
/** Follows another member's lullaby for someone who has none of their own. */
const FALLBACK_LULLABY_ID = 'brahms-lullaby'

/** The bundled sounds plus the server's. `syncSounds` must be among the runtime's extensions. */
export async function loadServerSoundLibrary(
  dependencies: SoundCacheDependencies & SoundIndexDependencies,
  maxCacheSizeBytes = MAX_CACHE_SIZE_BYTES,
): Promise<{ soundLibrary: SoundLibrary; syncSounds: HubExtension }> {
  const [index, cache] = await Promise.all([
    loadSoundIndex(dependencies),
    openSoundCache(dependencies),
  ])
  const listeners = new Set<() => void>()

  const soundLibrary: SoundLibrary = {
    findSource(soundId) {
      const fileUri = cache.findUri(soundId)
      if (fileUri) return { type: 'file', soundId, uri: fileUri }
      const sound = index.findSound(soundId)
      if (!sound) return bundledSoundLibrary.findSource(soundId)
      const uri = dependencies.apiUrl + sound.audioUrl
      return { type: 'stream', soundId, uri, isLullaby: sound.category === 'lullaby' }
    },
    getNextSoundId(soundId, userId) {
      const sound = index.findSound(soundId)
      if (!sound) return bundledSoundLibrary.getNextSoundId(soundId)
      // A tab is the catalog, which has no owner, or the sender's own lullabies.
      const tabOwnerId = sound.ownerId === null ? null : userId
      const tabSounds = index.getSounds()?.filter(({ ownerId }) => ownerId === tabOwnerId)
      return tabSounds?.length ? getFollowingSoundId(tabSounds, soundId) : FALLBACK_LULLABY_ID
    },
    getTitle: (soundId) => index.findSound(soundId)?.title ?? bundledSoundLibrary.getTitle(soundId),
    async prepareSound(soundId) {
      if (!soundLibrary.findSource(soundId)) await index.refresh()
    },
    reportFailure: (failedSoundId) => cache.deleteFiles((soundId) => soundId === failedSoundId),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
  const onChange = () => listeners.forEach((listener) => listener())
  return {
    soundLibrary,
    syncSounds: createSoundSync({ index, cache, maxCacheSizeBytes, onChange }),
  }
}
