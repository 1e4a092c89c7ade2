import type { MusicKind } from '@/api/generated/types.gen'
import { BUNDLED_SOUNDS } from '@/lib/bundled-sounds'
import type { MusicEntry, MusicService } from '@/services/music'
import { findBundledSoundAsset } from '@/services/native/bundled-sound-assets'
import { createPlaylistPlayer } from '@/services/native/playlist-player'

const AUTHORIZATION_KEY = 'tiptoe.isMusicAuthorized'
const ARTIST = 'Preview library'

const songs = BUNDLED_SOUNDS.filter(({ subtitle }) => subtitle === 'Lullaby').map(
  ({ id, title }) => ({ id, title, subtitle: ARTIST, trackIds: [id] }),
)
const trackIds = songs.map(({ id }) => id)

const LIBRARY: Record<MusicKind, (MusicEntry & { trackIds: string[] })[]> = {
  playlist: [
    { id: 'evening', title: 'Evening songs', subtitle: '', trackIds },
    { id: 'nap', title: 'Nap time', subtitle: '', trackIds: trackIds.slice(3) },
  ],
  album: [{ id: 'cradle', title: 'Cradle songs', subtitle: ARTIST, trackIds }],
  song: [...songs].sort((first, second) => first.title.localeCompare(second.title)),
}

/** A library made of the bundled lullabies, played by the player that Android uses. */
export const previewMusic: MusicService = {
  provider: 'device',
  isAuthorized: async () => sessionStorage.getItem(AUTHORIZATION_KEY) !== null,
  async authorize() {
    sessionStorage.setItem(AUTHORIZATION_KEY, 'true')
    return true
  },
  async openSettings() {},
  listEntries: async (kind) => LIBRARY[kind],
  createPlayer(kind, itemId) {
    const item = LIBRARY[kind].find(({ id }) => id === itemId)
    const sources = (item?.trackIds ?? []).map((soundId) => findBundledSoundAsset(soundId) ?? null)
    return createPlaylistPlayer(Promise.resolve(sources))
  },
}
