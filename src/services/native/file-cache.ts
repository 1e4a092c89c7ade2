import { Directory, File, Paths } from 'expo-file-system'

import { backupExclusionModule } from '../../../modules/backup-exclusion'
import type { CachedFile, FileCache } from '../file-cache'

/** The system may empty `Paths.cache` at any time, which a Hub without a network cannot repair. */
function openSoundsDirectory(): Directory {
  const directory = new Directory(Paths.document, 'sounds')
  directory.create({ idempotent: true })
  backupExclusionModule?.excludeFromBackup(directory.uri)
  return directory
}

function describeFile({ name, uri, size, lastModified }: File): CachedFile {
  return { name, uri, sizeBytes: size, storedAtMs: lastModified ?? 0 }
}

export const fileCache: FileCache = {
  async listFiles() {
    return openSoundsDirectory()
      .list()
      .filter((entry) => entry instanceof File)
      .map(describeFile)
  },
  async downloadFile(url, name, signal) {
    // Android streams into the destination, so a failed download would leave part of a file there.
    const temporaryFile = new File(Paths.cache, `${name}.partial`)
    try {
      await File.downloadFileAsync(url, temporaryFile, { idempotent: true, signal })
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete()
      throw error
    }
    const file = new File(openSoundsDirectory(), name)
    await temporaryFile.move(file, { overwrite: true })
    return describeFile(file)
  },
  async deleteFile({ uri }) {
    const file = new File(uri)
    if (file.exists) file.delete()
  },
}
