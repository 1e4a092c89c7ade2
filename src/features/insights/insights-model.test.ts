import { TZDate } from '@date-fns/tz'
import { millisecondsInHour } from 'date-fns/constants'

import type { Insights, PlayPeriod } from '@/api/generated/types.gen'

import { describeEntry, describeNight } from './describe-night'
import { groupNights } from './insights-model'

const NEW_YORK = 'America/New_York'

function createPeriod(startedAt: string, endedAt: string | null, isPlaying = false): PlayPeriod {
  return { soundId: 'white-noise', soundTitle: 'White noise', startedAt, endedAt, isPlaying }
}

const createCry = (at: string, wasHubOffline = false) => ({ at, wasHubOffline })

function groupAt(serverTime: string, events: Partial<Insights>, timeZone = NEW_YORK) {
  const insights = { playPeriods: [], cries: [], serverTime, ...events }
  return groupNights(insights, new TZDate(Date.parse(serverTime), timeZone))
}

const getHour = (timeMs: number) => new TZDate(timeMs, NEW_YORK).getHours()

it('keeps a period across midnight in one night', () => {
  const playPeriods = [createPeriod('2027-01-09T22:00-05:00', '2027-01-10T02:30-05:00')]

  const nights = groupAt('2027-01-10T08:00-05:00', { playPeriods })

  expect(nights).toMatchObject([{ title: 'Last night', playedMs: 4.5 * millisecondsInHour }])
})

it('splits a period at noon', () => {
  const playPeriods = [createPeriod('2027-01-09T09:00-05:00', '2027-01-09T13:00-05:00')]

  const nights = groupAt('2027-01-09T14:00-05:00', { playPeriods })

  expect(nights).toMatchObject([
    { title: 'Today', playedMs: millisecondsInHour },
    { title: 'Last night', playedMs: 3 * millisecondsInHour },
  ])
})

it.each([
  [NEW_YORK, 1],
  ['Asia/Tokyo', 2],
])('groups the same events in %s into %d nights', (timeZone, nightCount) => {
  const cries = [createCry('2027-01-10T01:00Z'), createCry('2027-01-10T08:00Z')]

  expect(groupAt('2027-01-11T00:00Z', { cries }, timeZone)).toHaveLength(nightCount)
})

it.each([
  ['forward', '2027-03-13T20:00-05:00', '2027-03-14T06:00-04:00', 9],
  ['back', '2027-11-06T20:00-04:00', '2027-11-07T06:00-05:00', 11],
])('counts real hours when the clocks go %s', (_, startedAt, endedAt, hours) => {
  const nights = groupAt(endedAt, { playPeriods: [createPeriod(startedAt, endedAt)] })

  expect(nights).toMatchObject([{ playedMs: hours * millisecondsInHour }])
})

it('marks the axis on the local clock when the clocks go back', () => {
  const [night] = groupAt('2027-11-07T08:00-05:00', {
    cries: [createCry('2027-11-07T03:00-05:00')],
  })

  expect(night?.axisMs.map(getHour)).toEqual([18, 22, 2, 6])
})

it('widens the axis for a nap and a late morning', () => {
  const cries = [createCry('2027-01-09T13:00-05:00'), createCry('2027-01-10T07:00-05:00')]

  const [night] = groupAt('2027-01-10T08:00-05:00', { cries })

  expect(night?.axisMs.map(getHour)).toEqual([12, 19, 2, 9])
})

it('extends a period that is still playing to now', () => {
  const playPeriods = [createPeriod('2027-01-09T23:00-05:00', null, true)]

  const nights = groupAt('2027-01-10T01:00-05:00', { playPeriods })

  expect(nights).toMatchObject([{ title: 'Tonight', playedMs: 2 * millisecondsInHour }])
})

it('claims no duration for a period whose end was never reported', () => {
  const playPeriods = [createPeriod('2027-01-02T20:00-05:00', null)]

  const [night] = groupAt('2027-01-10T08:00-05:00', { playPeriods })

  expect([night?.playedMs, describeEntry(night!.entries[0]!).time]).toEqual([
    0,
    expect.stringMatching(/^From /),
  ])
})

it('counts a cry that an offline Hub heard as missed, not as an alert', () => {
  const cries = [createCry('2027-01-10T01:00-05:00'), createCry('2027-01-10T02:00-05:00', true)]

  const [night] = groupAt('2027-01-10T08:00-05:00', { cries })

  expect(describeNight(night!)).toBe('1 alert · 1\u00a0missed')
})

it('lists a cry before the sound that auto-soothe started for it', () => {
  const playPeriods = [createPeriod('2027-01-10T01:00:00.000-05:00', '2027-01-10T01:15-05:00')]
  const cries = [createCry('2027-01-10T01:00:00.020-05:00')]

  const [night] = groupAt('2027-01-10T08:00-05:00', { playPeriods, cries })

  expect(night?.entries.map(({ type }) => type)).toEqual(['cry', 'play'])
})
