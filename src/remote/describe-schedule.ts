import type { Schedule } from '@/api/generated/types.gen'
import { formatClockTime, parseTimeOfDay } from '@/lib/format-time'

/** In display order. `weekday` is the value of `Date.getDay`. */
export const WEEKDAYS = [
  { weekday: 1, name: 'Monday' },
  { weekday: 2, name: 'Tuesday' },
  { weekday: 3, name: 'Wednesday' },
  { weekday: 4, name: 'Thursday' },
  { weekday: 5, name: 'Friday' },
  { weekday: 6, name: 'Saturday' },
  { weekday: 0, name: 'Sunday' },
] as const

const NAMED_SETS: Record<string, string> = {
  'Mon, Tue, Wed, Thu, Fri, Sat, Sun': 'Every day',
  'Mon, Tue, Wed, Thu, Fri': 'Weekdays',
  'Sat, Sun': 'Weekends',
}

/** "Weekdays at 7:30 PM" or "Mon, Wed at 1:00 PM". */
export function describeSchedule({ time, weekdays }: Schedule): string {
  const names = WEEKDAYS.filter(({ weekday }) => weekdays.includes(weekday))
    .map(({ name }) => name.slice(0, 3))
    .join(', ')
  return `${NAMED_SETS[names] ?? names} at ${formatClockTime(parseTimeOfDay(time).getTime())}`
}
