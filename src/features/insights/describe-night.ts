import { millisecondsInMinute } from 'date-fns/constants'

import { formatClockTime, formatMinutes } from '@/lib/format-time'

import type { Night, NightEntry } from './insights-model'

/** "4 h 30 min of sound · 1 alert". */
export function describeNight({ playedMs, entries }: Night): string {
  const minutes = Math.max(1, Math.round(playedMs / millisecondsInMinute))
  const cries = entries.filter((entry) => entry.type === 'cry')
  const missedCount = cries.filter((cry) => cry.wasHubOffline).length
  const alertCount = cries.length - missedCount
  return [
    playedMs > 0 && `${formatMinutes(minutes)} of sound`,
    alertCount > 0 && `${alertCount} ${alertCount === 1 ? 'alert' : 'alerts'}`,
    missedCount > 0 && `${missedCount}\u00a0missed`,
  ]
    .filter(Boolean)
    .join(' · ')
}

/** "7:26 – 10:26 PM" when both times share their suffix. */
function formatTimeRange(startMs: number, endMs: number): string {
  const start = formatClockTime(startMs)
  const end = formatClockTime(endMs)
  if (start === end) return start
  const suffix = /\s\D+$/.exec(end)?.[0] ?? ''
  return `${start.endsWith(suffix) ? start.replace(suffix, '') : start} – ${end}`
}

export function describeEntry(entry: NightEntry): { title: string; time: string } {
  if (entry.type === 'cry') {
    const title = entry.wasHubOffline ? 'Missed alert (Hub offline)' : 'Cry alert'
    return { title, time: formatClockTime(entry.startMs) }
  }
  const title = entry.soundTitle
  if (entry.end === 'reported') return { title, time: formatTimeRange(entry.startMs, entry.endMs) }
  const start = formatClockTime(entry.startMs)
  return { title, time: entry.end === 'playing' ? `${start} – now` : `From ${start}` }
}
