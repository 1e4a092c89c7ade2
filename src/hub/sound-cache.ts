import type { SoundDetails } from '@/api/generated/types.gen'
import type { CachedFile } from '@/services/file-cache'
import type { Services } from '@/services/services'

const DOWNLOAD_TIMEOUT_MS = 300_000

export type SoundCacheDependencies = Pick<Services, 'apiUrl' | 'fileCache' | 'reportError'>

/** The audio files on the Hub, by sound id. */
export interface SoundCache {
  findUri(soundId: string): string | undefined
  download(sound: SoundDetails): Promise<void>
  /** Deletes the file of each sound for which `shouldDelete` is true. */
  deleteFiles(shouldDelete: (soundId: string) => boolean): void
  /** Deletes the oldest downloads until `maxSizeBytes` is met, or only pinned sounds are left. */
  evictFiles(maxSizeBytes: number, pinnedSoundIds: string[]): void
}

export async function openSoundCache({
  apiUrl,
  fileCache,
  reportError,
}: SoundCacheDependencies): Promise<SoundCache> {
  const files = new Map<string, CachedFile>()

  function addFile(file: CachedFile) {
    files.set(file.name.replace(/\.\w+$/, ''), file)
  }

  function deleteFile(soundId: string, file: CachedFile) {
    files.delete(soundId)
    fileCache.deleteFile(file).catch(reportError)
  }

  await fileCache.listFiles().then((storedFiles) => storedFiles.forEach(addFile), reportError)

  return {
    findUri: (soundId) => files.get(soundId)?.uri,
    async download({ id, audioFormat, audioUrl }) {
      const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)
      // iOS tells a local file's format by its extension.
      addFile(await fileCache.downloadFile(apiUrl + audioUrl, `${id}.${audioFormat}`, signal))
    },
    deleteFiles(shouldDelete) {
      for (const [soundId, file] of files) if (shouldDelete(soundId)) deleteFile(soundId, file)
    },
    evictFiles(maxSizeBytes, pinnedSoundIds) {
      const oldestFirst = [...files].sort(([, a], [, b]) => a.storedAtMs - b.storedAtMs)
      let sizeBytes = oldestFirst.reduce((sum, [, file]) => sum + file.sizeBytes, 0)
      for (const [soundId, file] of oldestFirst) {
        if (sizeBytes <= maxSizeBytes) return
        if (pinnedSoundIds.includes(soundId)) continue
        sizeBytes -= file.sizeBytes
        deleteFile(soundId, file)
      }
    },
  }
}
