import { formatClockTime } from '@/lib/format-time'
import { createSampleStatus, SAMPLE_NOW_MS, SAMPLE_STATUSES } from '@/remote/nursery-status.samples'

import { getPlayerNotices } from './player-notices'

it.each([
  ['playing', []],
  ['paused', []],
  ['pausedOnHub', ['pausedOnHub']],
  ['interrupted', ['interrupted']],
  ['muted', ['muted']],
  ['hubOffline', ['hubOffline']],
  ['phoneOffline', ['phoneOffline']],
] as const)('when %s shows the notices %j', (name, expected) => {
  expect(getPlayerNotices(SAMPLE_STATUSES[name], false).map(({ kind }) => kind)).toEqual(expected)
})

it('names the sound that white noise has replaced', () => {
  const status = createSampleStatus({ playback: { failedSoundTitle: 'Fan' } })

  expect(getPlayerNotices(status, false)).toMatchObject([{ title: 'Couldn’t play Fan' }])
})

it('says that white noise is temporary while the chosen sound downloads', () => {
  expect(getPlayerNotices(SAMPLE_STATUSES.soundPending, false)).toMatchObject([
    { title: 'Downloading Fan', message: 'The Hub uses white noise until it’s ready.' },
  ])
})

it('does not report an offline Hub as muted', () => {
  const status = createSampleStatus({ hub: { online: false, isMuted: true } })

  expect(getPlayerNotices(status, false)).toMatchObject([{ kind: 'hubOffline' }])
})

it('says when an offline Hub was last heard', () => {
  const [notice] = getPlayerNotices(SAMPLE_STATUSES.hubOffline, false)

  expect(notice?.title).toBe(
    `Last heard from the Hub at ${formatClockTime(SAMPLE_NOW_MS - 180_000)}`,
  )
})

it.each([
  ['lost', ['The Hub can’t hear crying']],
  ['unavailable', ['The Hub can’t hear crying']],
  ['paused', ['Cry detection is paused']],
  ['starting', []],
  ['listening', []],
] as const)('when cry detection is %s shows the titles %j', (cryDetection, expectedTitles) => {
  const notices = getPlayerNotices(createSampleStatus({ hub: { cryDetection } }), true)

  expect(notices.map(({ title }) => title)).toEqual(expectedTitles)
})

it.each(['hubOffline', 'phoneOffline'] as const)(
  'when %s says that cry alerts are affected',
  (name) => {
    const [notice] = getPlayerNotices(SAMPLE_STATUSES[name], true)

    expect(notice?.message).toMatch(/cry alerts/i)
  },
)

it.each([
  [{ soundId: 'ocean-waves' }, ['ducked']],
  [{ soundId: 'music:apple:album:1' }, []],
  [{ status: 'idle', endsAt: null }, []],
] as const)('while the monitor ducks %j shows the notices %j', (playback, expectedKinds) => {
  const notices = getPlayerNotices(createSampleStatus({ hub: { isDucked: true }, playback }), false)

  expect(notices.map(({ kind }) => kind)).toEqual(expectedKinds)
})
