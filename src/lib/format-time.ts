import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants'
import { isSameDay } from 'date-fns/isSameDay'

const CLOCK_FORMAT = { hour: 'numeric', minute: '2-digit' } as const
const DATE_FORMAT = { month: 'short', day: 'numeric' } as const

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0')
}

/** "24:31" or "1:05:09". Rounds up, so that 0:00 appears only when no time is left. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / millisecondsInSecond))
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = padTwoDigits(totalSeconds % 60)
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

/** "25 min", "2 h" or "1 h 5 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  if (hours === 0) return `${minutes} min`
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`
}

/** "45 s", "2 min" or "1 min 30 s". */
export function formatSeconds(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60)
  const seconds = totalSeconds % 60
  if (minutes === 0) return `${seconds} s`
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`
}

/** "25 min left", to the nearest minute and never less than one. */
export function formatTimeLeft(remainingMs: number): string {
  return `${formatMinutes(Math.max(1, Math.round(remainingMs / millisecondsInMinute)))} left`
}

/** "8:38 PM" or "20:38", in the device's locale and time zone. It never wraps across lines. */
export function formatClockTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString(undefined, CLOCK_FORMAT).replace(/\s/g, '\u00a0')
}

/** "at 8:11 PM" on the day of `nowMs`, otherwise "on Jan 9 at 8:11 PM". */
export function formatPastTime(timeMs: number, nowMs: number): string {
  const clockTime = `at ${formatClockTime(timeMs)}`
  if (isSameDay(timeMs, nowMs)) return clockTime
  return `on ${new Date(timeMs).toLocaleDateString(undefined, DATE_FORMAT)} ${clockTime}`
}

/** `time` is HH:mm. The date is a fixed one on which no time zone changes its clocks. */
export function parseTimeOfDay(time: string): Date {
  return new Date(`2024-01-10T${time}:00`)
}
