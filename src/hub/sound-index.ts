import type { SoundDetails } from '@/api/generated/types.gen'

import { createHubRecord, type HubRecordDependencies } from './hub-record'

const STORAGE_KEY = 'hub-sounds'
const STORAGE_VERSION = 1

export interface SoundIndexDependencies extends HubRecordDependencies {
  fetchSounds(): Promise<SoundDetails[]>
}

/** The server's list of the sounds that this Hub may play, kept for offline use. */
export interface SoundIndex {
  /** Null until the first list has arrived. */
  getSounds(): SoundDetails[] | null
  findSound(soundId: string): SoundDetails | undefined
  /** True from a failed `refresh` until a successful one. */
  isStale(): boolean
  /** Never rejects. */
  refresh(): Promise<void>
  /** Empties the list, and discards the responses that are still in flight. */
  clear(): void
}

export async function loadSoundIndex(dependencies: SoundIndexDependencies): Promise<SoundIndex> {
  const record = createHubRecord<{ sounds: SoundDetails[] }>(
    STORAGE_KEY,
    STORAGE_VERSION,
    dependencies,
  )
  let sounds = (await record.load())?.sounds ?? null
  let isStale = false
  let requestCount = 0
  let appliedRequestNumber = 0

  function setSounds(nextSounds: SoundDetails[], requestNumber: number) {
    sounds = nextSounds
    isStale = false
    appliedRequestNumber = requestNumber
    void record.save({ sounds })
  }

  return {
    getSounds: () => sounds,
    findSound: (soundId) => sounds?.find((sound) => sound.id === soundId),
    isStale: () => isStale,
    async refresh() {
      requestCount += 1
      const requestNumber = requestCount
      const fetchedSounds = await dependencies.fetchSounds().catch(() => null)
      if (requestNumber <= appliedRequestNumber) return
      if (fetchedSounds) setSounds(fetchedSounds, requestNumber)
      else isStale = true
    },
    clear: () => setSounds([], requestCount),
  }
}
