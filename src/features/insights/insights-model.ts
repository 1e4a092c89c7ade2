import { addDays } from 'date-fns/addDays'
import { constructFrom } from 'date-fns/constructFrom'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { setHours } from 'date-fns/setHours'
import { startOfDay } from 'date-fns/startOfDay'

import type { Insights, PlayPeriod } from '@/api/generated/types.gen'

// Hours on the local clock, counted from the midnight before the evening.
const NOON_HOUR = 12
const EVENING_HOUR = 18
const MORNING_HOUR = 6
const AXIS_START_HOURS = [18, 15, 12]
const AXIS_END_HOURS = [30, 33, 36]
/** Auto-soothe starts a sound on the same detection that is recorded, a moment later, as the alert. */
const CRY_ORDER_TOLERANCE_MS = 1000

export interface PlayEntry {
  type: 'play'
  soundId: string
  soundTitle: string
  startMs: number
  /** Equals `startMs` while the Hub has not reported the end. */
  endMs: number
  end: 'reported' | 'playing' | 'unknown'
}

export interface CryEntry {
  type: 'cry'
  startMs: number
  wasHubOffline: boolean
}

export type NightEntry = PlayEntry | CryEntry

/** From one local noon to the next, so 23 or 25 hours when the clocks change. */
export interface Night {
  /** Midnight at the start of the evening's day. */
  dayMs: number
  title: string
  /** Oldest first. */
  entries: NightEntry[]
  playedMs: number
  /** Four marks on the local clock, from 6 PM to 6 AM unless the entries need more. */
  axisMs: number[]
}

function getNightDay(time: Date): Date {
  return startOfDay(time.getHours() < NOON_HOUR ? addDays(time, -1) : time)
}

function getTitle(day: Date, now: Date): string {
  const hour = now.getHours()
  const nightsAgo = differenceInCalendarDays(getNightDay(now), day)
  const isMorning = hour >= MORNING_HOUR && hour < NOON_HOUR
  if (nightsAgo === (isMorning ? 0 : 1)) return 'Last night'
  if (nightsAgo <= 0) return hour >= NOON_HOUR && hour < EVENING_HOUR ? 'Today' : 'Tonight'
  return differenceInCalendarDays(now, day) < 7
    ? day.toLocaleDateString(undefined, { weekday: 'long' })
    : day.toLocaleDateString(undefined, { weekday: 'short', month: 'short', day: 'numeric' })
}

function getAxis(day: Date, entries: NightEntry[]): number[] {
  const getTimeMs = (hour: number) => setHours(day, hour).getTime()
  const firstMs = Math.min(...entries.map(({ startMs }) => startMs))
  const lastMs = Math.max(
    ...entries.map((entry) => ('endMs' in entry ? entry.endMs : entry.startMs)),
  )
  const startHour = AXIS_START_HOURS.find((hour) => getTimeMs(hour) <= firstMs) ?? NOON_HOUR
  const endHour = AXIS_END_HOURS.find((hour) => getTimeMs(hour) >= lastMs) ?? NOON_HOUR + 24
  return [0, 1, 2, 3].map((index) => getTimeMs(startHour + (index * (endHour - startHour)) / 3))
}

function getOrderMs({ type, startMs }: NightEntry): number {
  return type === 'cry' ? startMs - CRY_ORDER_TOLERANCE_MS : startMs
}

/** Returns one entry for each night that `period` touches. */
function splitPeriod(period: PlayPeriod, now: Date): PlayEntry[] {
  const { soundId, soundTitle, startedAt, endedAt, isPlaying } = period
  const end = endedAt ? 'reported' : isPlaying ? 'playing' : 'unknown'
  let startMs = Date.parse(startedAt)
  const endMs = Math.max(startMs, endedAt ? Date.parse(endedAt) : isPlaying ? now.getTime() : 0)
  const entries: PlayEntry[] = []
  do {
    const noonMs = setHours(getNightDay(constructFrom(now, startMs)), NOON_HOUR + 24).getTime()
    const part =
      noonMs < endMs ? ({ endMs: noonMs, end: 'reported' } as const) : ({ endMs, end } as const)
    entries.push({ type: 'play', soundId, soundTitle, startMs, ...part })
    startMs = noonMs
  } while (startMs < endMs)
  return entries
}

/** Returns the nights that have an entry, newest first, in the time zone of `now`. */
export function groupNights({ playPeriods, cries }: Insights, now: Date): Night[] {
  const allEntries: NightEntry[] = [
    ...playPeriods.flatMap((period) => splitPeriod(period, now)),
    ...cries.map(({ at, wasHubOffline }): CryEntry => ({
      type: 'cry',
      startMs: Date.parse(at),
      wasHubOffline,
    })),
  ].sort((first, second) => first.startMs - second.startMs)

  const groups: { day: Date; endMs: number; entries: NightEntry[] }[] = []
  for (const entry of allEntries) {
    const group = groups.at(-1)
    if (group && entry.startMs < group.endMs) {
      group.entries.push(entry)
    } else {
      const day = getNightDay(constructFrom(now, entry.startMs))
      groups.push({ day, endMs: setHours(day, NOON_HOUR + 24).getTime(), entries: [entry] })
    }
  }

  return groups.reverse().map(({ day, entries }) => {
    const plays = entries.filter((entry) => entry.type === 'play')
    return {
      dayMs: day.getTime(),
      title: getTitle(day, now),
      entries: entries.sort((first, second) => getOrderMs(first) - getOrderMs(second)),
      playedMs: plays.reduce((sumMs, { startMs, endMs }) => sumMs + endMs - startMs, 0),
      axisMs: getAxis(day, entries),
    }
  })
}
