import type { CachedFile, FileCache } from '@/services/file-cache'

const CACHE_NAME_KEY = 'fileCacheName'
const STORED_AT_HEADER = 'Stored-At'

/** Each browser tab is a device, so each has its own cache. */
function openCache(): Promise<Cache> {
  const cacheName = sessionStorage.getItem(CACHE_NAME_KEY) ?? crypto.randomUUID()
  sessionStorage.setItem(CACHE_NAME_KEY, cacheName)
  return caches.open(cacheName)
}

async function readFile(cache: Cache, name: string): Promise<CachedFile> {
  const response = await cache.match(`/${name}`)
  if (!response) throw new Error(`No cached file is named "${name}"`)
  const blob = await response.blob()
  const storedAtMs = Number(response.headers.get(STORED_AT_HEADER))
  return { name, uri: URL.createObjectURL(blob), sizeBytes: blob.size, storedAtMs }
}

export const previewFileCache: FileCache = {
  async listFiles() {
    const cache = await openCache()
    const requests = await cache.keys()
    return Promise.all(requests.map(({ url }) => readFile(cache, new URL(url).pathname.slice(1))))
  },
  async downloadFile(url, name, signal) {
    const response = await fetch(url, { signal, cache: 'no-store' })
    if (!response.ok) throw new Error(`Download of "${name}" failed with status ${response.status}`)
    const blob = await response.blob()
    const cache = await openCache()
    const headers = { [STORED_AT_HEADER]: String(Date.now()) }
    await cache.put(`/${name}`, new Response(blob, { headers }))
    return readFile(cache, name)
  },
  async deleteFile({ name, uri }) {
    URL.revokeObjectURL(uri)
    await (await openCache()).delete(`/${name}`)
  },
}
