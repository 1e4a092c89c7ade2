import { useQuery, useQueryClient } from '@tanstack/react-query'

import { listRoutinesOptions } from '@/api/generated/@tanstack/react-query.gen'
import type { RoutineDetails } from '@/api/generated/types.gen'
import { getLoadError, type LoadError } from '@/api/load-error'
import { resolveSoundId } from '@/playback/resolve-routine'
import { useNursery } from '@/remote/nursery-context'
import { useSoundTitles } from '@/remote/use-sounds'

import type { GetSoundTitle } from './routines-model'

export type RoutineList = {
  /** Null until they have been loaded. */
  routines: RoutineDetails[] | null
  loadError: LoadError | null
  /** Resolves the Go-To Sound and the sounds of `routines`. */
  getSoundTitle: GetSoundTitle
}

export function useRoutines(): RoutineList {
  const { id: nurseryId, goToSoundId } = useNursery()
  const query = useQuery(listRoutinesOptions({ path: { nurseryId } }))
  const soundIds = (query.data ?? []).map(({ soundId }) => resolveSoundId(soundId, goToSoundId))
  const getSoundTitle = useSoundTitles(goToSoundId ? [goToSoundId, ...soundIds] : soundIds)
  return { routines: query.data ?? null, loadError: getLoadError(query), getSoundTitle }
}

/** Returns a function that shows a saved change at once, and then fetches the list again. */
export function useChangeRoutineList(): (
  change: (routines: RoutineDetails[]) => RoutineDetails[],
) => void {
  const { id: nurseryId } = useNursery()
  const queryClient = useQueryClient()
  const { queryKey } = listRoutinesOptions({ path: { nurseryId } })
  return (change) => {
    queryClient.setQueryData(queryKey, (routines) => routines && change(routines))
    void queryClient.invalidateQueries({ queryKey })
  }
}
