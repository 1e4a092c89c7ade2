export interface CachedFile {
  name: string
  /** An address that a `SoundPlayer` can play without a network. */
  uri: string
  sizeBytes: number
  storedAtMs: number
}

/** Downloaded files that outlive the app's process. */
export interface FileCache {
  listFiles(): Promise<CachedFile[]>
  /** Atomic: after a rejection or a crash, no part of the file is listed. */
  downloadFile(url: string, name: string, signal: AbortSignal): Promise<CachedFile>
  deleteFile(file: CachedFile): Promise<void>
}
