import type { PlaybackState } from '@/api/generated/types.gen'
import { formatClockTime } from '@/lib/format-time'
import { createSampleStatus, getSampleTime } from '@/remote/nursery-status.samples'

import { listStartSummaries } from './schedule-model'

/** The sample phone's clock shows 20:14 on 9 January. */
const START = {
  id: 'start-1',
  routineName: 'Bedtime',
  localTime: '2027-01-09T21:00',
  startsAt: getSampleTime(46 * 60_000),
  isSkipped: false,
}
const NINE_PM = formatClockTime(new Date(2027, 0, 9, 21).getTime())

function summarizeStart(changes: Partial<typeof START>, playback?: Partial<PlaybackState>) {
  return listStartSummaries(
    createSampleStatus({ hub: { upcomingStarts: [{ ...START, ...changes }] }, playback }),
  )[0]
}

it('gives one time when the phone and the Hub share a time zone', () => {
  expect(summarizeStart({})).toMatchObject({
    timeText: `Tonight at ${NINE_PM}`,
    phoneTimeText: null,
  })
})

it('gives the Hub’s day and both times when the Hub is past midnight', () => {
  const hubTime = formatClockTime(new Date(2027, 0, 10, 6).getTime())

  expect(summarizeStart({ localTime: '2027-01-10T06:00' })).toMatchObject({
    timeText: `Today at ${hubTime}`,
    phoneTimeText: NINE_PM,
  })
})

it('offers no skip for a start more than a day away', () => {
  const startsAt = getSampleTime((24 * 60 + 46) * 60_000)

  expect(summarizeStart({ localTime: '2027-01-10T21:00', startsAt })?.skipLabel).toBeNull()
})

it.each<[Partial<PlaybackState>, string | null]>([
  [{ startReason: 'person', endsAt: null }, 'Won’t start while this sound plays'],
  [{ startReason: 'person', endsAt: getSampleTime(60_000) }, null],
  [{ startReason: 'autoSoothe', endsAt: null }, null],
  [{ status: 'paused', endsAt: null, silencedAt: getSampleTime(0) }, null],
  [
    { status: 'paused', endsAt: null, silencedAt: getSampleTime(20 * 60_000) },
    'Won’t start: the sound was just paused',
  ],
])('with %j warns: %s', (playback, expected) => {
  expect(summarizeStart({}, playback)?.blockedText).toBe(expected)
})

it('promises nothing while the Hub is offline', () => {
  expect(
    listStartSummaries(createSampleStatus({ hub: { online: false, upcomingStarts: [START] } })),
  ).toEqual([])
})
