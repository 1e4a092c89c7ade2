import type { HubConfig, RoutineDetails } from '@/api/generated/types.gen'
import { DEFAULT_SOUND_ID } from '@/lib/bundled-sounds'

/** A routine's `soundId` when it follows the Go-To Sound. */
export const GO_TO = 'goTo'

const DEFAULT_QUICK_TIMER_MIN = 30

export type RoutineCommand =
  | { type: 'startRoutine'; routineId: string }
  /** `routineId` is the sending device's choice. */
  | { type: 'startQuickTimer'; routineId?: string | null }

export type RoutineConfig = Pick<HubConfig, 'routines' | 'goToSoundId'>

export const EMPTY_ROUTINE_CONFIG: RoutineConfig = { routines: [], goToSoundId: null }

/** What a `RoutineCommand` starts, before the plan's limits apply. */
export interface ResolvedRoutine {
  /** Null for the default Quick Timer, which keeps the volume and the Nursery's fade length. */
  routine: RoutineDetails | null
  soundId: string
  timerMin: number | null
}

export function resolveSoundId(soundId: string, goToSoundId: string | null): string {
  return soundId === GO_TO ? (goToSoundId ?? DEFAULT_SOUND_ID) : soundId
}

/** The chosen routine, else the `isQuick` one, else 30 minutes. A Go-To Sound replaces its sound. */
export function resolveQuickTimer(
  chosenRoutineId: string | null | undefined,
  { routines, goToSoundId }: RoutineConfig,
): ResolvedRoutine {
  const routine =
    routines.find(({ id }) => id === chosenRoutineId) ?? routines.find(({ isQuick }) => isQuick)
  return {
    routine: routine ?? null,
    soundId: goToSoundId ?? resolveSoundId(routine?.soundId ?? GO_TO, null),
    timerMin: routine ? routine.timerMin : DEFAULT_QUICK_TIMER_MIN,
  }
}

/** Returns null when a `startRoutine` names no routine. */
export function resolveRoutine(
  command: RoutineCommand,
  config: RoutineConfig,
): ResolvedRoutine | null {
  if (command.type === 'startQuickTimer') return resolveQuickTimer(command.routineId, config)
  const routine = config.routines.find(({ id }) => id === command.routineId)
  if (!routine) return null
  const soundId = resolveSoundId(routine.soundId, config.goToSoundId)
  return { routine, soundId, timerMin: routine.timerMin }
}
