import { createServerClock, type ServerClock } from './server-clock'

const SERVER_TIME_MS = Date.parse('2027-01-01T20:00:00Z')
const HOUR_MS = 3_600_000

/** Measures on a device whose clock is an hour behind the server's. */
async function createMeasuredClock(roundTripMs = 100) {
  const device = { wallTimeMs: SERVER_TIME_MS - HOUR_MS, monotonicTimeMs: 0 }
  const clock = createServerClock(
    () => device.wallTimeMs,
    () => device.monotonicTimeMs,
  )
  function advanceTime(durationMs: number) {
    device.wallTimeMs += durationMs
    device.monotonicTimeMs += durationMs
  }
  await clock.measure(async () => {
    advanceTime(roundTripMs)
    return new Date(SERVER_TIME_MS + roundTripMs / 2).toISOString()
  })
  return { clock, device, advanceTime }
}

/** The lower and upper bound of the server time, relative to `SERVER_TIME_MS`. */
function getBoundsMs(clock: ServerClock) {
  return [clock.getMinServerNow() - SERVER_TIME_MS, clock.getMaxServerNow() - SERVER_TIME_MS]
}

describe('createServerClock', () => {
  it('is stale before the first measurement', () => {
    expect(createServerClock().isStale()).toBe(true)
  })

  it('leaves the round trip out of the offset', async () => {
    const { clock } = await createMeasuredClock(400)

    expect(clock.getOffsetMs()).toBe(HOUR_MS)
  })

  it('stays fresh while time passes normally', async () => {
    const { clock, advanceTime } = await createMeasuredClock()

    advanceTime(60_000)

    expect(clock.isStale()).toBe(false)
  })

  it.each([5000, -5000])('is stale after the wall clock jumps by %d ms', async (jumpMs) => {
    const { clock, device } = await createMeasuredClock()

    device.wallTimeMs += jumpMs

    expect(clock.isStale()).toBe(true)
  })

  it('keeps its bounds when the wall clock is set back', async () => {
    const { clock, device } = await createMeasuredClock(100)

    device.wallTimeMs -= 900

    expect(getBoundsMs(clock)).toEqual([50, 150])
  })

  it('raises only its upper bound after a forward jump, which may be sleep', async () => {
    const { clock, device } = await createMeasuredClock(100)

    device.wallTimeMs += 900

    expect(getBoundsMs(clock)).toEqual([50, 1050])
  })

  it('is stale when the device slept during the round trip', async () => {
    const { clock, device } = await createMeasuredClock()

    await clock.measure(async () => {
      device.wallTimeMs += 5000
      return new Date(SERVER_TIME_MS).toISOString()
    })

    expect(clock.isStale()).toBe(true)
  })

  it('is stale when the app was suspended during the round trip', async () => {
    const { clock } = await createMeasuredClock(HOUR_MS)

    expect(clock.isStale()).toBe(true)
  })

  it('is stale after five minutes', async () => {
    const { clock, advanceTime } = await createMeasuredClock()

    advanceTime(301_000)

    expect(clock.isStale()).toBe(true)
  })

  it('replaces a sample from a slow round trip sooner', async () => {
    const { clock, advanceTime } = await createMeasuredClock(3000)

    advanceTime(11_000)

    expect(clock.isStale()).toBe(true)
  })
})
