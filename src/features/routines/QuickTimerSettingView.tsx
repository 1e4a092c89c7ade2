import Zap from 'lucide-react-native/icons/zap'

import { SoundRow } from '@/components/common/sound-row'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { SelectionMark } from '@/components/ui/selection-mark'
import { ListSheet } from '@/components/ui/sheet'
import { ErrorState, LoadingState } from '@/components/ui/states'
import { resolveQuickTimer } from '@/playback/resolve-routine'

import { describeRoutine } from './routines-model'
import type { RoutineList } from './use-routines'

export type QuickTimerSettingViewProps = RoutineList & {
  goToSoundId: string | null
  volumeLimit: number
  quickRoutineId: string | null
  isOpen: boolean
  onOpenChange: (isOpen: boolean) => void
  onSelect: (routineId: string | null) => void
}

type Choice = { id: string | null; name: string }

const DEFAULT_CHOICE: Choice = { id: null, name: 'Nursery default' }

export function QuickTimerSettingView(props: QuickTimerSettingViewProps) {
  const { routines, loadError, goToSoundId, onOpenChange } = props
  const config = { routines: routines ?? [], goToSoundId }
  const choices = routines ? [DEFAULT_CHOICE, ...routines] : []
  const selected = choices.find(({ id }) => id === props.quickRoutineId) ?? choices[0]

  function renderChoice(choice: Choice) {
    const quickTimer = resolveQuickTimer(choice.id, config)
    return (
      <SoundRow
        role="radio"
        aria-checked={choice === selected}
        soundId={quickTimer.soundId}
        title={choice.name}
        subtitle={describeRoutine(quickTimer, props.getSoundTitle, props.volumeLimit).join(' · ')}
        trailing={<SelectionMark isSelected={choice === selected} />}
        onPress={() => props.onSelect(choice.id)}
      />
    )
  }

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
      <ListSheet
        isOpen={props.isOpen}
        title="Quick Timer routine"
        subtitle={
          routines?.length === 0 ? 'Save a routine to choose it here.' : 'For this phone only.'
        }
        items={choices}
        renderItem={renderChoice}
        emptyState={
          loadError ? (
            <ErrorState title="Couldn’t load the routines" {...loadError} />
          ) : (
            <LoadingState label="Loading routines" />
          )
        }
        onClose={() => onOpenChange(false)}
      />
    </>
  )
}
