import { addDays } from 'date-fns/addDays'
import { lightFormat } from 'date-fns/lightFormat'
import { set } from 'date-fns/set'

import type { RoutineDetails, SkipStartAction } from '@/api/generated/types.gen'

import type { PlaybackState } from './playback-state'

/** Covers the interval between two checks. After it, the start is missed rather than late. */
export const MAX_START_DELAY_MS = 30_000
const MAX_UPCOMING_START_COUNT = 8
const MAX_SKIPPED_START_COUNT = 50
/** From yesterday, for a start just before midnight, to the week after a skipped start. */
const DAY_OFFSETS = Array.from({ length: 16 }, (_, index) => index - 1)

export interface ScheduledStart {
  /** Names the routine, the local date and the local time, so no clock change can repeat it. */
  id: string
  routine: RoutineDetails
  date: Date
}

export interface ScheduleInput {
  routines: readonly RoutineDetails[]
  /** Starts that have fallen due before, whether or not they played. */
  handledStartIds: readonly string[]
  skippedStartIds: readonly string[]
  /** Its time zone is the one that the schedules run in. */
  now: Date
}

/** A time that a clock change leaves out moves forward by the length of the gap. */
function listRoutineStarts(routine: RoutineDetails, noon: Date): ScheduledStart[] {
  if (!routine.schedule) return []
  const { time, weekdays } = routine.schedule
  const [hours = 0, minutes = 0] = time.split(':').map(Number)
  return DAY_OFFSETS.map((offset) => addDays(noon, offset))
    .filter((date) => weekdays.includes(date.getDay()))
    .map((date) => {
      const id = `${routine.id}:${lightFormat(date, 'yyyy-MM-dd')}:${time}`
      date.setHours(hours, minutes, 0, 0)
      return { id, routine, date }
    })
}

function listUnhandledStarts({ routines, handledStartIds, now }: ScheduleInput): ScheduledStart[] {
  const noon = set(now, { hours: 12 })
  return routines
    .flatMap((routine) => listRoutineStarts(routine, noon))
    .filter(({ id }) => !handledStartIds.includes(id))
    .sort((first, second) => first.date.getTime() - second.date.getTime())
}

/** Skipped starts are included, so that the caller records them as handled too. */
export function listDueStarts(input: ScheduleInput): ScheduledStart[] {
  return listUnhandledStarts(input).filter(({ date }) => {
    const delayMs = input.now.getTime() - date.getTime()
    return delayMs >= 0 && delayMs < MAX_START_DELAY_MS
  })
}

/** The next start that will happen, preceded by the skipped ones before it. */
export function listUpcomingStarts(input: ScheduleInput): ScheduledStart[] {
  const starts = listUnhandledStarts(input).filter(({ date }) => date > input.now)
  const nextIndex = starts.findIndex(({ id }) => !input.skippedStartIds.includes(id))
  return starts.slice(0, nextIndex < 0 ? undefined : nextIndex + 1).slice(-MAX_UPCOMING_START_COUNT)
}

export function skipStart(
  state: PlaybackState,
  { startId, isSkipped }: SkipStartAction,
): PlaybackState {
  if (state.skippedStartIds.includes(startId) === isSkipped) return state
  const skippedStartIds = isSkipped
    ? [...state.skippedStartIds, startId].slice(-MAX_SKIPPED_START_COUNT)
    : state.skippedStartIds.filter((id) => id !== startId)
  return { ...state, skippedStartIds }
}
