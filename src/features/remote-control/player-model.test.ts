import { formatClockTime } from '@/lib/format-time'
import { SAMPLE_NOW_MS, SAMPLE_STATUSES } from '@/remote/nursery-status.samples'

import { getPlayerSubtitle, getTimeLeftText } from './player-model'

const END_TIME = formatClockTime(SAMPLE_NOW_MS + 1_471_000)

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
  ['connecting', '--:--'],
] as const)('when %s shows %s as the time left', (name, expected) => {
  expect(getTimeLeftText(SAMPLE_STATUSES[name])).toBe(expected)
})
