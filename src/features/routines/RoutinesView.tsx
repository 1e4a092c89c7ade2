import ListMusic from 'lucide-react-native/icons/list-music'
import Plus from 'lucide-react-native/icons/plus'
import { FlatList, StyleSheet, View } from 'react-native'

import type { NurseryDetails, RoutineDetails } from '@/api/generated/types.gen'
import { MiniPlayer, type MiniPlayerProps } from '@/components/common/mini-player'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import {
  type ResolvedRoutine,
  resolveQuickTimer,
  resolveSoundId,
  type RoutineCommand,
} from '@/playback/resolve-routine'
import { describeSchedule } from '@/remote/describe-schedule'
import { getSoundActivity } from '@/remote/sound-activity'
import { LIST_WINDOW_SIZE, spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'

import { QuickTimerCard, RoutineCard } from './RoutineCard'
import { describeRoutine, describeTimerLimit, isStartPending } from './routines-model'
import type { RoutineList } from './use-routines'

const INITIAL_CARD_COUNT = 6

export type RoutinesViewProps = MiniPlayerProps &
  RoutineList & {
    nursery: NurseryDetails
    /** This phone's choice for the Quick Timer. */
    quickRoutineId: string | null
    onCreate: () => void
    onEdit: (routineId: string) => void
  }

export function RoutinesView(props: RoutinesViewProps) {
  const { routines, loadError, status, pendingActions, onCommand, onOpenPlayer } = props
  return (
    <Screen
      title="Routines"
      caption={props.nursery.name}
      action={<IconButton label="New routine" icon={Plus} onPress={props.onCreate} />}
      isScrollable={!routines}
      contentStyle={styles.screen}
      footer={<MiniPlayer {...{ status, pendingActions, onCommand, onOpenPlayer }} />}
    >
      {routines ? (
        <RoutineCards {...props} routines={routines} />
      ) : loadError ? (
        <ErrorState title="Couldn’t load the routines" {...loadError} />
      ) : (
        <LoadingState label="Loading routines" />
      )}
    </Screen>
  )
}

function RoutineCards(props: RoutinesViewProps & { routines: RoutineDetails[] }) {
  const { nursery, routines, quickRoutineId, status } = props
  const { goToSoundId } = nursery
  const isCompact = useIsCompact()

  function getCardProps(command: RoutineCommand, resolved: ResolvedRoutine) {
    return {
      soundId: resolved.soundId,
      description: describeRoutine(resolved, props.getSoundTitle, nursery.volumeLimit),
      isGoTo: resolved.soundId === goToSoundId,
      limitNote: describeTimerLimit(resolved.timerMin, nursery),
      isPending: isStartPending(props.pendingActions, command),
      onStart: () => props.onCommand(command),
    }
  }

  function renderRoutine({ item: routine }: { item: RoutineDetails }) {
    const { id: routineId, name, timerMin } = routine
    const soundId = resolveSoundId(routine.soundId, goToSoundId)
    return (
      <RoutineCard
        {...getCardProps({ type: 'startRoutine', routineId }, { routine, soundId, timerMin })}
        name={name}
        scheduleText={routine.schedule && describeSchedule(routine.schedule)}
        activity={
          status.playback?.routineId === routineId ? getSoundActivity(soundId, status) : null
        }
        onEdit={() => props.onEdit(routineId)}
      />
    )
  }

  const quickTimerProps = getCardProps(
    { type: 'startQuickTimer', routineId: quickRoutineId },
    resolveQuickTimer(quickRoutineId, { routines, goToSoundId }),
  )

  return (
    <FlatList
      data={routines}
      renderItem={renderRoutine}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={LIST_WINDOW_SIZE}
      ListHeaderComponent={
        <View style={styles.header}>
          <QuickTimerCard {...quickTimerProps} name="Quick Timer" />
          {routines.length > 0 && (
            <Text variant="label" color="secondaryText" role="heading" style={styles.heading}>
              Saved routines
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={isCompact ? undefined : ListMusic}
          title="No routines yet"
          message="Save a sound, volume and timer for bedtime or naps, and start it in one tap."
          action={{ label: 'Create a routine', icon: Plus, onPress: props.onCreate }}
        />
      }
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  )
}

const styles = StyleSheet.create({
  screen: { gap: spacing.row, paddingBottom: 0 },
  list: { marginHorizontal: -spacing.screen },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  header: { gap: spacing.screen },
  heading: { paddingHorizontal: spacing.xs },
})
