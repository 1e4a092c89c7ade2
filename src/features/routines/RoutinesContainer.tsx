import { router } from 'expo-router'

import { useNursery } from '@/remote/nursery-context'
import { useNurseryControl } from '@/remote/use-nursery-control'
import { useSettingsStore } from '@/stores/settings-store'

import { RoutinesView } from './RoutinesView'
import { useRoutines } from './use-routines'

export function RoutinesContainer() {
  const nursery = useNursery()
  const control = useNurseryControl(nursery)
  const routineList = useRoutines()
  const quickRoutineId = useSettingsStore((state) => state.quickRoutineIds[nursery.id] ?? null)
  const editorPath = `/nurseries/${nursery.id}/routine` as const

  return (
    <RoutinesView
      {...control}
      {...routineList}
      nursery={nursery}
      quickRoutineId={quickRoutineId}
      onCreate={() => router.push(editorPath)}
      onEdit={(routineId) => router.push(`${editorPath}?routineId=${routineId}`)}
      onOpenPlayer={() => router.navigate(`/nurseries/${nursery.id}`)}
    />
  )
}
