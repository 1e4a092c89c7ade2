import type { MusicEntry, MusicService } from '@/services/music'
import type { CreateSoundPlayer } from '@/services/sound-player'

import { createFakeSoundPlayers } from './sound-players'

interface FakeMusicOptions {
  /** The entries of every kind. */
  entries?: MusicEntry[]
  isAuthorized?: boolean
  /** What the person answers in the system's prompt. */
  isGranting?: boolean
  /** Gets a source whose `soundId` is the item's id. */
  createSoundPlayer?: CreateSoundPlayer
}

export function createFakeMusic({
  entries = [],
  isAuthorized = true,
  isGranting = true,
  createSoundPlayer = createFakeSoundPlayers().createSoundPlayer,
}: FakeMusicOptions = {}): MusicService {
  return {
    provider: 'device',
    isAuthorized: async () => isAuthorized,
    authorize: async () => (isAuthorized = isGranting),
    openSettings: jest.fn(async () => {}),
    listEntries: async () => entries,
    createPlayer: (_kind, itemId) => createSoundPlayer({ type: 'bundled', soundId: itemId }),
  }
}
