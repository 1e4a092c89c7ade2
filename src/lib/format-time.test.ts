import {
  formatClockTime,
  formatCountdown,
  formatPastTime,
  formatSeconds,
  formatTimeLeft,
} from './format-time'

it.each([
  [1_471_000, '24:31'],
  [3_909_000, '1:05:09'],
  [1, '0:01'],
  [-5000, '0:00'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected)
})

it.each([
  [1_498_000, '25 min left'],
  [7_200_000, '2 h left'],
  [3_900_000, '1 h 5 min left'],
  [4000, '1 min left'],
])('formats %d ms of time left as %s', (remainingMs, expected) => {
  expect(formatTimeLeft(remainingMs)).toBe(expected)
})

it.each([
  [45, '45 s'],
  [120, '2 min'],
  [90, '1 min 30 s'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatSeconds(seconds)).toBe(expected)
})

describe('formatPastTime', () => {
  const timeMs = new Date(2027, 0, 9, 20, 11).getTime()

  it('omits the date on the same day', () => {
    expect(formatPastTime(timeMs, timeMs + 60_000)).toBe(`at ${formatClockTime(timeMs)}`)
  })

  it('includes the date on a later day', () => {
    expect(formatPastTime(timeMs, timeMs + 86_400_000)).toMatch(/^on .*9.* at /)
  })
})
