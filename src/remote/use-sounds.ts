import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { getSoundOptions, listSoundsOptions } from '@/api/generated/@tanstack/react-query.gen'
import type { SoundDetails } from '@/api/generated/types.gen'
import { BUNDLED_SOUNDS, findBundledSound } from '@/lib/bundled-sounds'
import { UNKNOWN_SOUND_TITLE } from '@/playback/playback-state'

/** What bundled sounds and the server's have in common. */
export type SoundSummary = Pick<SoundDetails, 'id' | 'title' | 'subtitle'> &
  Partial<Pick<SoundDetails, 'audioUrl' | 'category'>>

export interface SoundLists {
  bundled: readonly SoundSummary[]
  catalog: SoundDetails[]
  /** The user's own lullabies, newest first. */
  generated: SoundDetails[]
  query: UseQueryResult<SoundDetails[], unknown>
}

export function useSounds(): SoundLists {
  const query = useQuery(listSoundsOptions())
  const sounds = query.data ?? []
  return {
    bundled: BUNDLED_SOUNDS,
    catalog: sounds.filter(({ source }) => source === 'catalog'),
    generated: sounds.filter(({ source }) => source === 'generated'),
    query,
  }
}

/** Returns a lookup of the titles of `soundIds`, other members' lullabies included. */
export function useSoundTitles(soundIds: readonly string[]): (soundId: string) => string {
  const { data: sounds } = useQuery(listSoundsOptions())
  const findListedSound = (soundId: string) =>
    findBundledSound(soundId) ?? sounds?.find(({ id }) => id === soundId)
  const unlistedIds = sounds ? [...new Set(soundIds)].filter((id) => !findListedSound(id)) : []
  const unlistedSounds = useQueries({
    queries: unlistedIds.map((soundId) => getSoundOptions({ path: { soundId } })),
    combine: (results) => results.map(({ data }) => data),
  })

  return (soundId) =>
    (findListedSound(soundId) ?? unlistedSounds.find((sound) => sound?.id === soundId))?.title ??
    UNKNOWN_SOUND_TITLE
}
