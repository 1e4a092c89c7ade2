import { formatHour, mergeMarkers } from './timeline-model'

it('merges overlapping markers and keeps distant ones apart', () => {
  expect(mergeMarkers([10, 11, 13, 40])).toEqual([
    { startPct: 10, endPct: 13 },
    { startPct: 40, endPct: 40 },
  ])
})

it('formats the hour on the local clock', () => {
  const time = new Date(2027, 0, 9, 18)

  expect(formatHour(time.getTime())).toBe(time.toLocaleTimeString(undefined, { hour: 'numeric' }))
})
