import type { MusicItem, MusicKind } from '@/api/generated/types.gen'
import { formatMusicSoundId } from '@/playback/music-sound'
import type { MusicService } from '@/services/music'

import { cleanMusicText } from './music-page'

/** The Hub's music in memory, so that paging, titles and Next do not wait for the system. */
export interface MusicIndex {
  /** Undefined until `kind` has been loaded. */
  getItems(kind: MusicKind): MusicItem[] | undefined
  /** Reads the library again. It is empty without authorization. Concurrent calls share a read. */
  loadItems(kind: MusicKind): Promise<MusicItem[]>
}

export function createMusicIndex(music: MusicService): MusicIndex {
  const itemsByKind = new Map<MusicKind, MusicItem[]>()
  const readsByKind = new Map<MusicKind, Promise<MusicItem[]>>()

  async function readItems(kind: MusicKind) {
    const entries = (await music.isAuthorized()) ? await music.listEntries(kind) : []
    const items = entries.map(({ id, title, subtitle }) => ({
      soundId: formatMusicSoundId({ provider: music.provider, kind, itemId: id }),
      title: cleanMusicText(title) || 'Untitled',
      subtitle: cleanMusicText(subtitle),
    }))
    itemsByKind.set(kind, items)
    return items
  }

  return {
    getItems: (kind) => itemsByKind.get(kind),
    loadItems(kind) {
      const read = readsByKind.get(kind) ?? readItems(kind).finally(() => readsByKind.delete(kind))
      readsByKind.set(kind, read)
      return read
    },
  }
}
