import { Screen } from '@/components/ui/screen'
import { ErrorState, LoadingState } from '@/components/ui/states'

import { RoutineForm } from './RoutineForm'
import { useRoutines } from './use-routines'

/** Without `routineId`, it creates a routine. */
export function RoutineEditorContainer({ routineId }: { routineId?: string }) {
  const { routines, loadError } = useRoutines()
  if (routines || !routineId) {
    return <RoutineForm routine={routines?.find(({ id }) => id === routineId)} />
  }
  return (
    <Screen hasHeader>
      {loadError ? (
        <ErrorState title="Couldn’t load the routine" {...loadError} />
      ) : (
        <LoadingState label="Loading the routine" />
      )}
    </Screen>
  )
}
