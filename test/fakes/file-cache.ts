import type { CachedFile, FileCache } from '@/services/file-cache'

export const FAKE_FILE_SIZE_BYTES = 4_000_000

export interface FakeFileCache extends FileCache {
  files: Map<string, CachedFile>
  /** Runs before each download is stored. Replace it to delay or to fail downloads. */
  transfer(url: string): Promise<void>
}

export function createFakeFileCache(): FakeFileCache {
  let downloadCount = 0
  const cache: FakeFileCache = {
    files: new Map(),
    async transfer() {},
    listFiles: async () => [...cache.files.values()],
    async downloadFile(url, name) {
      await cache.transfer(url)
      downloadCount += 1
      const uri = `file:///sounds/${name}`
      const file = { name, uri, sizeBytes: FAKE_FILE_SIZE_BYTES, storedAtMs: downloadCount }
      cache.files.set(name, file)
      return file
    },
    deleteFile: async ({ name }) => void cache.files.delete(name),
  }
  return cache
}
