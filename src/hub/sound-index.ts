import type { SoundDetails } from '@/api/generated/types.gen'
import type { Services } from '@/services/services'

const STORAGE_KEY = 'hub-sounds'
const STORAGE_VERSION = 1

interface StoredRecord {
  version: number
  hubId: string
  sounds: SoundDetails[]
}

export interface SoundIndexDependencies extends Pick<Services, 'reportError' | 'storage'> {
  hubId: string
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
  /** Empties the list, and discards the responses that are still on their way. */
  clear(): void
}

export async function loadSoundIndex({
  hubId,
  fetchSounds,
  reportError,
  storage,
}: SoundIndexDependencies): Promise<SoundIndex> {
  let sounds: SoundDetails[] | null = null
  let isStale = false
  let requestCount = 0
  let appliedRequestNumber = 0

  try {
    const record: StoredRecord | null = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null')
    if (record?.version === STORAGE_VERSION && record.hubId === hubId) sounds = record.sounds
  } catch (error) {
    reportError(error)
  }

  function setSounds(nextSounds: SoundDetails[], requestNumber: number) {
    sounds = nextSounds
    isStale = false
    appliedRequestNumber = requestNumber
    const record: StoredRecord = { version: STORAGE_VERSION, hubId, sounds }
    storage.setItem(STORAGE_KEY, JSON.stringify(record)).catch(reportError)
  }

  return {
    getSounds: () => sounds,
    findSound: (soundId) => sounds?.find((sound) => sound.id === soundId),
    isStale: () => isStale,
    async refresh() {
      requestCount += 1
      const requestNumber = requestCount
      const fetchedSounds = await fetchSounds().catch(() => null)
      if (requestNumber <= appliedRequestNumber) return
      if (fetchedSounds) setSounds(fetchedSounds, requestNumber)
      else isStale = true
    },
    clear: () => setSounds([], requestCount),
  }
}
