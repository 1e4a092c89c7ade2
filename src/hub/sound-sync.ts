import { startHeartbeat } from './heartbeat'
import type { HubExtension } from './hub-runtime'
import { selectPinnedSoundIds } from './pinned-sounds'
import type { SoundCache } from './sound-cache'
import type { SoundIndex } from './sound-index'

const RETRY_DELAY_MS = 60_000

interface SoundSyncOptions {
  index: SoundIndex
  cache: SoundCache
  maxCacheSizeBytes: number
  onChange(): void
}

/** Keeps the index and the cache in step with the server. Playback never waits for it. */
export function createSoundSync({
  index,
  cache,
  maxCacheSizeBytes,
  onChange,
}: SoundSyncOptions): HubExtension {
  return ({ store, hubSocket }, { clock }) => {
    const retryTimesMs = new Map<string, number>()
    let isDownloading = false
    let isStopped = false

    function pruneCache() {
      const state = store.getState()
      // A deletion or an unpairing does not stop a sound, so its file stays until the sound ends.
      const startedSoundId = state.playback.status === 'idle' ? null : state.playback.soundId
      if (index.getSounds() !== null) {
        cache.deleteFiles((soundId) => soundId !== startedSoundId && !index.findSound(soundId))
      }
      cache.evictFiles(maxCacheSizeBytes, selectPinnedSoundIds(state))
    }

    function findMissingSound() {
      const isDue = (soundId: string) => (retryTimesMs.get(soundId) ?? 0) <= clock.getMonotonicMs()
      return selectPinnedSoundIds(store.getState())
        .map(index.findSound)
        .find((sound) => sound && !cache.findUri(sound.id) && isDue(sound.id))
    }

    /** One file at a time, so that downloads leave bandwidth for a sound that is streaming. */
    async function downloadNextSound() {
      const sound = findMissingSound()
      if (!sound || isDownloading || isStopped || store.getState().connection !== 'online') return
      isDownloading = true
      await cache.download(sound).catch(() => {
        retryTimesMs.set(sound.id, clock.getMonotonicMs() + RETRY_DELAY_MS)
      })
      isDownloading = false
      syncCache()
    }

    function syncCache() {
      pruneCache()
      onChange()
      void downloadNextSound()
    }

    function syncIndex() {
      if (store.getState().config !== null) return void index.refresh().then(syncCache)
      index.clear()
      scheduleCacheSync()
    }

    // Deferred, because the store changes in the middle of the engine's tick.
    function scheduleCacheSync() {
      void Promise.resolve().then(syncCache)
    }

    // The server sends a config on every connect, and whenever the Nursery's sounds change.
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.connection !== previous.connection) retryTimesMs.clear()
      if (state.config !== previous.config) syncIndex()
      if (state.playback !== previous.playback) scheduleCacheSync()
    })
    const stopHeartbeat = startHeartbeat(hubSocket, clock, () => {
      // The Hub waits for this download for less time than the usual retry delay.
      const { pendingSoundId } = store.getState().playback
      if (pendingSoundId !== null) retryTimesMs.delete(pendingSoundId)
      if (index.isStale() && store.getState().connection === 'online') syncIndex()
      else void downloadNextSound()
    })
    if (store.getState().config === null) syncIndex()

    return () => {
      isStopped = true
      unsubscribe()
      stopHeartbeat()
    }
  }
}
