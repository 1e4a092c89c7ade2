import Plus from 'lucide-react-native/icons/plus'

import type { RoutineDetails } from '@/api/generated/types.gen'
import type { LoadError } from '@/api/load-error'
import { Illustration } from '@/components/artwork/illustration'
import { ReachabilityNotice } from '@/components/common/reachability-notice'
import { SoundRow } from '@/components/common/sound-row'
import { Button } from '@/components/ui/button'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states'
import { resolveSoundId } from '@/playback/resolve-routine'
import { describeSchedule } from '@/remote/describe-schedule'
import type { NurseryControl } from '@/remote/use-nursery-control'

import { listStartSummaries } from './schedule-model'
import { StartCard } from './StartCard'

export type ScheduleViewProps = NurseryControl & {
  /** Null until they have been loaded. */
  routines: RoutineDetails[] | null
  loadError: LoadError | null
  goToSoundId: string | null
  onCreate: () => void
  onEdit: (routineId: string) => void
}

export function ScheduleView(props: ScheduleViewProps) {
  const { status, pendingActions, routines, onCommand } = props
  return (
    <Screen
      hasHeader
      footer={
        routines && (
          <Button
            label="New routine"
            icon={Plus}
            variant={routines.length === 0 ? 'primary' : 'secondary'}
            onPress={props.onCreate}
          />
        )
      }
    >
      <ReachabilityNotice
        reachability={status.reachability}
        offlineMessage="While Tiptoe is open on the Hub, it follows the last schedule that it received."
      />
      {listStartSummaries(status).map((start) => (
        <StartCard
          key={start.id}
          start={start}
          isPending={pendingActions.some(
            (action) => action.type === 'skipStart' && action.startId === start.id,
          )}
          onSkip={(isSkipped) => onCommand({ type: 'skipStart', startId: start.id, isSkipped })}
        />
      ))}
      <RoutineList {...props} />
    </Screen>
  )
}

function RoutineList({ routines, loadError, goToSoundId, onEdit }: ScheduleViewProps) {
  if (!routines)
    return loadError ? (
      <ErrorState title="Couldn’t load the routines" {...loadError} />
    ) : (
      <LoadingState label="Loading routines" />
    )
  if (routines.length === 0) {
    return (
      <EmptyState
        illustration={<Illustration soundId="little-sandman" />}
        title="Nothing scheduled"
        message="Give a routine a time, and the Hub starts it by itself, even with no Wi-Fi."
      />
    )
  }
  return (
    <ListSection
      title="Routines"
      footer="Times are on the Hub’s clock. A routine never starts late, and never replaces a sound that someone started."
    >
      {routines.map(({ id, name, soundId, schedule }) => {
        const subtitle = schedule ? describeSchedule(schedule) : 'Not scheduled'
        return (
          <SoundRow
            key={id}
            label={`${name}, ${subtitle}`}
            soundId={resolveSoundId(soundId, goToSoundId)}
            title={name}
            subtitle={subtitle}
            onPress={() => onEdit(id)}
          />
        )
      })}
    </ListSection>
  )
}
