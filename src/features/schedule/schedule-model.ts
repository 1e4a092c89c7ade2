import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes'

import type { UpcomingStart } from '@/api/generated/types.gen'
import { formatClockTime } from '@/lib/format-time'
import { canStartScheduled } from '@/playback/automatic-start'
import { WEEKDAYS } from '@/remote/describe-schedule'
import type { NurseryStatus } from '@/remote/nursery-status'

/** A smaller difference between the two clocks is drift, not another time zone. */
const MAX_CLOCK_DRIFT_MS = 5 * millisecondsInMinute
const EVENING_HOUR = 17

export interface StartSummary {
  id: string
  routineName: string
  isSkipped: boolean
  /** On the Hub's calendar and clock: "Tonight at 7:30 PM". */
  timeText: string
  /** The same moment on this phone's clock. Null when the two clocks agree. */
  phoneTimeText: string | null
  /** Null when the start is more than a day away. */
  skipLabel: string | null
  /** Set when the present sound will keep the routine from starting. */
  blockedText: string | null
}

function getDayName(hubStart: Date, hubNowMs: number): string {
  const dayCount = differenceInCalendarDays(hubStart, hubNowMs)
  if (dayCount === 0) return hubStart.getHours() >= EVENING_HOUR ? 'Tonight' : 'Today'
  if (dayCount === 1) return 'Tomorrow'
  const name = WEEKDAYS.find(({ weekday }) => weekday === hubStart.getDay())?.name ?? ''
  return dayCount < 7
    ? name
    : hubStart.toLocaleDateString(undefined, { month: 'short', day: 'numeric' })
}

function getBlockedText({ playback, endsAtMs, clockOffsetMs }: NurseryStatus, startsAtMs: number) {
  if (!playback || (endsAtMs !== null && endsAtMs <= startsAtMs)) return null
  const { status, startReason = null } = playback
  const silencedAt = playback.silencedAt ? Date.parse(playback.silencedAt) - clockOffsetMs : null
  if (canStartScheduled({ status, startReason, silencedAt }, startsAtMs)) return null
  return status === 'paused'
    ? 'Won’t start: the sound was just paused'
    : 'Won’t start while this sound plays'
}

function summarizeStart(start: UpcomingStart, status: NurseryStatus): StartSummary {
  const startsAtMs = Date.parse(start.startsAt) - status.clockOffsetMs
  // Read as this phone's local time, so that it is formatted with the Hub's own digits.
  const hubStart = new Date(`${start.localTime}:00`)
  const clockDifferenceMs = hubStart.getTime() - startsAtMs
  const dayName = getDayName(hubStart, status.nowMs + clockDifferenceMs)
  const isSameClock = Math.abs(clockDifferenceMs) < MAX_CLOCK_DRIFT_MS
  const skipLabel = dayName === 'Tonight' ? 'Skip tonight' : 'Skip this time'
  return {
    id: start.id,
    routineName: start.routineName,
    isSkipped: start.isSkipped,
    timeText: `${dayName} at ${formatClockTime(hubStart.getTime())}`,
    phoneTimeText: isSameClock
      ? null
      : formatClockTime(roundToNearestMinutes(startsAtMs).getTime()),
    skipLabel: startsAtMs - status.nowMs < millisecondsInDay ? skipLabel : null,
    blockedText: start.isSkipped ? null : getBlockedText(status, startsAtMs),
  }
}

/** Empty unless the Hub is online, since only a running Hub can promise a start. */
export function listStartSummaries(status: NurseryStatus): StartSummary[] {
  const starts = status.reachability === 'online' ? (status.hub?.upcomingStarts ?? []) : []
  return starts.map((start) => summarizeStart(start, status))
}
