import { createServerClock } from './server-clock'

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

  it('counts a jump that is too small to make it stale as error', async () => {
    const { clock, device } = await createMeasuredClock(100)

    device.wallTimeMs -= 900

    expect(clock.getMaxErrorMs()).toBe(950)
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
