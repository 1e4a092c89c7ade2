import { ApiError } from '@/api/api-error'
import { getErrorMessage, INVALID_NAME_MESSAGE } from '@/api/error-messages'
import type {
  CommandAction,
  NurseryDetails,
  RoutineDetails,
  RoutineFields,
} from '@/api/generated/types.gen'
import { formatPercent } from '@/lib/format-percent'
import { INITIAL_PLAYBACK, NO_VOLUME_LIMIT } from '@/playback/playback-state'
import { GO_TO, type ResolvedRoutine, type RoutineCommand } from '@/playback/resolve-routine'
import { isTimerAllowed } from '@/playback/sleep-timer'
import { formatTimerLabel } from '@/remote/timer-model'

export const MISSING_NAME_MESSAGE = 'Give this routine a name.'

export type GetSoundTitle = (soundId: string) => string

/** `form` holds an error that belongs to no field. */
export type RoutineErrors = { name?: string; form?: string }

/** The sound, then the settings: for example "Night rain" and "60 min · 30% volume". */
export function describeRoutine(
  { routine, soundId, timerMin }: ResolvedRoutine,
  getSoundTitle: GetSoundTitle,
  volumeLimit = NO_VOLUME_LIMIT,
): [string, string] {
  const volume = routine ? ` · ${formatPercent(Math.min(routine.volume, volumeLimit))} volume` : ''
  const light = routine?.lightBrightness ? ' · Light' : ''
  return [getSoundTitle(soundId), formatTimerLabel(timerMin) + volume + light]
}

/** Null when the plan allows `timerMin`. */
export function describeTimerLimit(
  timerMin: number | null,
  { limits }: NurseryDetails,
): string | null {
  if (isTimerAllowed({ timerMin }, limits)) return null
  return `Free plan: plays ${formatTimerLabel(limits.maxTimerMin)}`
}

export function isStartPending(actions: CommandAction[], command: RoutineCommand): boolean {
  return actions.some(
    (action) => action.type === command.type && action.routineId === command.routineId,
  )
}

/** A new routine starts at the Hub's present volume, which the parent has already heard. */
export function createDraft(
  nursery: NurseryDetails,
  volume = INITIAL_PLAYBACK.volume,
): RoutineFields {
  return {
    name: '',
    soundId: GO_TO,
    volume,
    timerMin: INITIAL_PLAYBACK.timerMin,
    allNight: false,
    fadeSec: nursery.fadeSec,
    isQuick: false,
  }
}

export function getSaveErrors(error: unknown): RoutineErrors {
  const isNameInvalid = error instanceof ApiError && 'body.name' in error.details
  return isNameInvalid ? { name: INVALID_NAME_MESSAGE } : { form: getErrorMessage(error) }
}

/** Replaces or appends `saved`, as the server does: at most one routine is `isQuick`. */
export function upsertRoutine(routines: RoutineDetails[], saved: RoutineDetails): RoutineDetails[] {
  const updated = routines.map((routine) =>
    routine.id === saved.id ? saved : { ...routine, isQuick: routine.isQuick && !saved.isQuick },
  )
  return updated.includes(saved) ? updated : [...updated, saved]
}
