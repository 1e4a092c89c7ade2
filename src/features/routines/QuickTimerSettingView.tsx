import Zap from 'lucide-react-native/icons/zap'

import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { SelectionMark } from '@/components/ui/selection-mark'
import { Sheet } from '@/components/ui/sheet'
import { ErrorState, LoadingState } from '@/components/ui/states'
import { resolveQuickTimer } from '@/playback/resolve-routine'

import { describeRoutine } from './routines-model'
import type { RoutineList } from './use-routines'

export type QuickTimerSettingViewProps = RoutineList & {
  goToSoundId: string | null
  quickRoutineId: string | null
  isOpen: boolean
  onOpenChange: (isOpen: boolean) => void
  onSelect: (routineId: string | null) => void
}

const DEFAULT_CHOICE = { id: null, name: 'Nursery default' }

export function QuickTimerSettingView(props: QuickTimerSettingViewProps) {
  const { routines, loadError, goToSoundId, onOpenChange } = props
  const config = { routines: routines ?? [], goToSoundId }
  const choices = routines ? [DEFAULT_CHOICE, ...routines] : []
  const selected = choices.find(({ id }) => id === props.quickRoutineId) ?? choices[0]

  return (
    <>
      <ListSection
        title="Quick Timer"
        footer="What this phone, its widgets and your watch start. It plays the Go-To Sound when one is set."
      >
        <ListRow
          icon={Zap}
          title="Quick Timer routine"
          subtitle={selected?.name}
          onPress={() => onOpenChange(true)}
        />
      </ListSection>
      <Sheet
        isOpen={props.isOpen}
        title="Quick Timer routine"
        subtitle={
          routines?.length === 0 ? 'Save a routine to choose it here.' : 'For this phone only.'
        }
        onClose={() => onOpenChange(false)}
      >
        {choices.map((choice) => (
          <ListRow
            key={choice.id}
            role="radio"
            aria-checked={choice === selected}
            title={choice.name}
            subtitle={describeRoutine(
              resolveQuickTimer(choice.id, config),
              props.getSoundTitle,
            ).join(' · ')}
            trailing={<SelectionMark isSelected={choice === selected} />}
            onPress={() => props.onSelect(choice.id)}
          />
        ))}
        {!routines &&
          (loadError ? <ErrorState {...loadError} /> : <LoadingState label="Loading routines" />)}
      </Sheet>
    </>
  )
}
