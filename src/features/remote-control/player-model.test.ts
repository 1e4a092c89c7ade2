import { formatClockTime } from '@/lib/format-time'
import { createSampleStatus, SAMPLE_NOW_MS, SAMPLE_STATUSES } from '@/remote/nursery-status.samples'

import { getPlayerNotices, getPlayerSubtitle, getTimeLeftText } from './player-model'

const END_TIME = formatClockTime(SAMPLE_NOW_MS + 1_471_000)

it.each([
  ['playing', []],
  ['paused', []],
  ['pausedOnHub', ['pausedOnHub']],
  ['interrupted', ['interrupted']],
  ['muted', ['muted']],
  ['hubOffline', ['hubOffline']],
  ['phoneOffline', ['phoneOffline']],
] as const)('when %s shows the notices %j', (name, expected) => {
  expect(getPlayerNotices(SAMPLE_STATUSES[name]).map(({ kind }) => kind)).toEqual(expected)
})

it('names the sound that white noise has replaced', () => {
  const status = createSampleStatus({ playback: { failedSoundTitle: 'Fan' } })

  expect(getPlayerNotices(status)).toMatchObject([{ title: 'Couldn’t play Fan' }])
})

it('says that white noise is temporary while the chosen sound downloads', () => {
  expect(getPlayerNotices(SAMPLE_STATUSES.soundPending)).toMatchObject([
    { title: 'Downloading Fan', message: 'The Hub uses white noise until it’s ready.' },
  ])
})

it('does not report an offline Hub as muted', () => {
  const status = createSampleStatus({ hub: { online: false, isMuted: true } })

  expect(getPlayerNotices(status)).toMatchObject([{ kind: 'hubOffline' }])
})

it('says when an offline Hub was last heard', () => {
  const [notice] = getPlayerNotices(SAMPLE_STATUSES.hubOffline)

  expect(notice?.title).toBe(
    `Last heard from the Hub at ${formatClockTime(SAMPLE_NOW_MS - 180_000)}`,
  )
})

it.each([
  ['playing', `Fades out at ${END_TIME}`],
  ['hubOffline', `Due to end at ${END_TIME}`],
  ['endedWhileOffline', `Timer ran out at ${formatClockTime(SAMPLE_NOW_MS - 60_000)}`],
  ['fading', 'Fading out'],
  ['allNight', 'Plays until you stop it'],
  ['paused', 'Paused'],
  ['idle', 'Ready'],
] as const)('when %s has the subtitle "%s"', (name, expected) => {
  expect(getPlayerSubtitle(SAMPLE_STATUSES[name])).toBe(expected)
})

it.each([
  ['playing', '24:31'],
  ['paused', '24:31'],
  ['idle', '30:00'],
  ['allNight', 'All Night'],
  ['connecting', '–:––'],
] as const)('when %s shows %s as the time left', (name, expected) => {
  expect(getTimeLeftText(SAMPLE_STATUSES[name])).toBe(expected)
})
