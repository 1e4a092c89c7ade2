import { Stack, useLocalSearchParams } from 'expo-router'

import { RoutineEditorContainer } from '@/features/routines/RoutineEditorContainer'

export default function RoutineRoute() {
  const { routineId } = useLocalSearchParams<{ routineId?: string }>()
  return (
    <>
      <Stack.Screen options={{ title: routineId ? 'Edit routine' : 'New routine' }} />
      <RoutineEditorContainer routineId={routineId} />
    </>
  )
}
