import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'

import { listRoutinesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { getLoadError } from '@/api/load-error'
import { useNursery } from '@/remote/nursery-context'
import { useNurseryControl } from '@/remote/use-nursery-control'

import { ScheduleView } from './ScheduleView'

export function ScheduleContainer() {
  const nursery = useNursery()
  const query = useQuery(listRoutinesOptions({ path: { nurseryId: nursery.id } }))
  const editorPath = `/nurseries/${nursery.id}/routine` as const

  return (
    <ScheduleView
      {...useNurseryControl(nursery)}
      routines={query.data ?? null}
      loadError={getLoadError(query)}
      goToSoundId={nursery.goToSoundId}
      onCreate={() => router.push(editorPath)}
      onEdit={(routineId) => router.push(`${editorPath}?routineId=${routineId}`)}
    />
  )
}
