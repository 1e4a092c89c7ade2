import { describePlayback } from './describe-playback'
import { getTransportAction, isBatteryLow, isConfirmedPlaying } from './nursery-status'
import {
  createSampleStatus,
  getSampleTime,
  SAMPLE_HUB,
  SAMPLE_NOW_MS,
  SAMPLE_STATUSES,
} from './nursery-status.samples'

const HOUR_MS = 3_600_000

describe('reachability', () => {
  it.each([
    [30_000, 'online'],
    [30_001, 'hubOffline'],
  ])('after %d ms without a heartbeat is %s', (heartbeatAgeMs, expected) => {
    const status = createSampleStatus({ hub: { lastSeenAt: getSampleTime(-heartbeatAgeMs) } })

    expect(status.reachability).toBe(expected)
  })

  it('is hubOffline as soon as the server says so', () => {
    expect(createSampleStatus({ hub: { online: false } }).reachability).toBe('hubOffline')
  })

  it('is phoneOffline, not hubOffline, while this phone is disconnected', () => {
    const status = createSampleStatus({
      connectionStatus: 'disconnected',
      hub: { lastSeenAt: getSampleTime(-HOUR_MS) },
    })

    expect(status.reachability).toBe('phoneOffline')
  })

  it('is connecting until the new connection has delivered a snapshot', () => {
    expect(createSampleStatus({ live: { isSynchronized: false } }).reachability).toBe('connecting')
  })

  it('drops the last playback state once the Nursery has no Hub', () => {
    expect(SAMPLE_STATUSES.unpaired).toMatchObject({ reachability: 'unpaired', playback: null })
  })
})

describe('time left', () => {
  it.each([HOUR_MS, -HOUR_MS])('is right on a phone whose clock is off by %d ms', (errorMs) => {
    const status = createSampleStatus({ nowMs: SAMPLE_NOW_MS + errorMs, clockOffsetMs: -errorMs })

    expect(status).toMatchObject({ reachability: 'online', remainingMs: 1_471_000 })
  })

  it('never exceeds the timer when the state is newer than the last tick', () => {
    const playback = { updatedAt: getSampleTime(900), endsAt: getSampleTime(1_800_900) }

    expect(createSampleStatus({ playback }).remainingMs).toBe(1_800_000)
  })

  it("keeps counting down after the Hub's clock was set back", () => {
    const playback = { updatedAt: getSampleTime(HOUR_MS), endsAt: getSampleTime(HOUR_MS + 60_000) }

    expect(createSampleStatus({ playback }).remainingMs).toBeGreaterThan(HOUR_MS)
  })

  it('is the chosen timer while idle', () => {
    expect(SAMPLE_STATUSES.idle.remainingMs).toBe(1_800_000)
  })
})

it.each(['hubOffline', 'phoneOffline', 'interrupted', 'paused', 'endedWhileOffline'] as const)(
  'does not confirm playback when %s',
  (name) => {
    expect(isConfirmedPlaying(SAMPLE_STATUSES[name])).toBe(false)
  },
)

it.each([
  ['playing', 'pause'],
  ['fading', 'pause'],
  ['paused', 'resume'],
  ['idle', 'play'],
  ['endedWhileOffline', 'play'],
] as const)('when %s the Play/Pause button sends %s', (name, type) => {
  expect(getTransportAction(SAMPLE_STATUSES[name])).toEqual({ type })
})

it.each([
  [19, false, true],
  [20, false, false],
  [5, true, false],
  [null, false, false],
])('battery at %s percent with charging %s is low: %s', (batteryPct, charging, expected) => {
  expect(isBatteryLow({ ...SAMPLE_HUB, batteryPct, charging })).toBe(expected)
})

it.each([
  ['playing', '25 min left'],
  ['idle', 'Ready'],
  ['pausedOnHub', 'Paused on Hub'],
  ['fading', 'Fading out'],
  ['allNight', 'All Night'],
  ['interrupted', 'Interrupted'],
  ['soundFailed', 'Couldn’t play Rain on the roof'],
  ['soundPending', 'Downloading Fan'],
  ['muted', 'Hub is muted'],
  ['hubOffline', 'May still be playing'],
  ['endedWhileOffline', 'Status unknown'],
] as const)('describes %s as "%s"', (name, expected) => {
  expect(describePlayback(SAMPLE_STATUSES[name])).toBe(expected)
})
