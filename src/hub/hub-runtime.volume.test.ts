import { getLargestStep, startTestHub, type TestHub, waitUntil } from '../../test/start-test-hub'

const MINUTE_MS = 60_000
/** A one-second ramp over half the range moves 0.05 between two samples. */
const MAX_STEP = 0.051

let hub: TestHub

beforeEach(async () => {
  hub = await startTestHub()
})

afterEach(() => hub.close())

describe('ramps', () => {
  it('starts the loaded player without waiting for a timer', async () => {
    const [loadedPlayer] = hub.speaker.players

    hub.runtime.dispatch({ type: 'play' })
    await hub.advance(0)

    expect(loadedPlayer).toMatchObject({ status: 'playing', volume: 0 })
  })

  it('ramps in over one second on Play', async () => {
    hub.runtime.dispatch({ type: 'play' })

    const volumes = await hub.advance(1000)

    expect(volumes).toEqual(volumes.map((_, index) => expect.closeTo(index * 0.05)))
  })

  it.each([
    { command: { type: 'pause' }, expectedVolume: 0 },
    { command: { type: 'stop' }, expectedVolume: 0 },
    { command: { type: 'next' }, expectedVolume: 0.5 },
    { command: { type: 'setVolume', volume: 1 }, expectedVolume: 1 },
  ] as const)('ramps to $expectedVolume on $command.type', async ({ command, expectedVolume }) => {
    await hub.play()

    hub.runtime.dispatch(command)
    const volumes = await hub.advance(1100)

    expect(getLargestStep([0.5, ...volumes])).toBeLessThan(MAX_STEP)
    expect(volumes.at(-1)).toBeCloseTo(expectedVolume)
  })

  it('ramps in on Resume', async () => {
    await hub.play()
    hub.runtime.dispatch({ type: 'pause' })
    await hub.advance(5000)

    hub.runtime.dispatch({ type: 'resume' })
    const volumes = await hub.advance(1100)

    expect(getLargestStep([0, ...volumes])).toBeLessThan(MAX_STEP)
    expect(volumes.at(-1)).toBeCloseTo(0.5)
  })

  it('ramps back up when time is added during the fade', async () => {
    await hub.play()
    hub.clock.advance(29 * MINUTE_MS + 50_000)
    const fadedVolume = hub.speaker.getOutputVolume()

    hub.runtime.dispatch({ type: 'addTime', minutes: 15 })
    const volumes = await hub.advance(1100)

    expect(getLargestStep([fadedVolume, ...volumes])).toBeLessThan(MAX_STEP)
    expect(volumes.at(-1)).toBeCloseTo(0.5)
  })

  it('ramps down to the ducked volume', async () => {
    await hub.play()

    hub.runtime.setDuckingGain(0.3)
    const volumes = await hub.advance(1100)

    expect(getLargestStep([0.5, ...volumes])).toBeLessThan(MAX_STEP)
    expect(volumes.at(-1)).toBeCloseTo(0.15)
  })

  it('restores the volume when ducking ends', async () => {
    await hub.play()
    hub.runtime.setDuckingGain(0.3)
    await hub.advance(2000)

    hub.runtime.setDuckingGain(1)
    await hub.advance(1100)

    expect(hub.speaker.getOutputVolume()).toBe(0.5)
  })

  it('follows a slider drag that changes the volume on every frame', async () => {
    await hub.play()

    for (let frameIndex = 1; frameIndex <= 60; frameIndex++) {
      hub.runtime.dispatch({ type: 'setVolume', volume: 0.5 + frameIndex / 120 })
      hub.clock.advance(16)
    }

    expect(hub.speaker.getOutputVolume()).toBeGreaterThan(0.65)
  })

  it('pauses the player after ramping out', async () => {
    await hub.play()

    hub.runtime.dispatch({ type: 'pause' })
    await hub.advance(1100)

    expect(hub.speaker.getPlayingSoundIds()).toEqual([])
  })
})

describe('changing the sound', () => {
  it('keeps the previous sound until the next one has loaded', async () => {
    await hub.play()
    hub.speaker.startStatuses.set('ocean-waves', 'loading')

    hub.runtime.dispatch({ type: 'next' })
    const volumes = await hub.advance(1500)

    expect(Math.min(...volumes)).toBeCloseTo(0.5)
  })

  it('releases the previous player after the crossfade', async () => {
    await hub.play()

    hub.runtime.dispatch({ type: 'next' })
    await hub.advance(1100)

    expect(hub.speaker.players).toMatchObject([{ soundId: 'ocean-waves' }])
  })

  it('stays silent on Next while paused', async () => {
    await hub.play()
    hub.runtime.dispatch({ type: 'pause' })
    await hub.advance(2000)

    hub.runtime.dispatch({ type: 'next' })
    await hub.advance(2000)

    expect(hub.speaker.players).toMatchObject([{ soundId: 'ocean-waves', status: 'paused' }])
  })

  it('starts the next run on a new player, from the beginning of the sound', async () => {
    await hub.play('brahms-lullaby')
    const [firstPlayer] = hub.speaker.players
    hub.runtime.dispatch({ type: 'stop' })
    await hub.advance(2000)

    await hub.play()

    expect(hub.speaker.players).not.toContain(firstPlayer)
  })
})

describe('the sleep timer', () => {
  it('fades linearly over the last minute', async () => {
    hub.runtime.dispatch({ type: 'play' })
    await hub.advance(0)

    hub.clock.advance(29 * MINUTE_MS + 45_000)

    expect(hub.speaker.getOutputVolume()).toBeCloseTo(0.5 * (15 / 60))
  })

  it('begins the fade on time when that falls between two ticks', async () => {
    await hub.play()
    const fadeStartMs = hub.getPlayback().endsAt! - MINUTE_MS
    hub.clock.shiftWallClock(fadeStartMs - 2300 - hub.clock.getNow())
    await hub.advance(2000)

    hub.clock.advance(300)

    expect(hub.getPlayback().status).toBe('fading')
  })

  it('stops the player when the time is up', async () => {
    hub.runtime.dispatch({ type: 'play' })
    await hub.advance(0)

    hub.clock.advance(30 * MINUTE_MS)

    expect(hub.getPlayback().status).toBe('idle')
    expect(hub.speaker.getPlayingSoundIds()).toEqual([])
  })

  it('fades and stops on time from player events alone while timers are suspended', async () => {
    hub.runtime.dispatch({ type: 'setTimer', timerMin: 2, allNight: false })
    hub.clock.areTimersSuspended = true

    hub.runtime.dispatch({ type: 'play' })
    const volumes = await hub.advance(2 * MINUTE_MS)

    expect([volumes[300], volumes[900]]).toEqual([0.5, expect.closeTo(0.25)])
    expect(hub.speaker.getPlayingSoundIds()).toEqual([])
  })

  it('ramps into the fade when the wall clock is set forward', async () => {
    await hub.play()

    hub.clock.shiftWallClock(29 * MINUTE_MS + 40_000)
    const volumes = await hub.advance(2000)

    expect(getLargestStep(volumes)).toBeLessThan(MAX_STEP)
    expect(volumes.at(-1)).toBeCloseTo(0.5 * (16 / 60))
  })

  it('leaves the playback state and the volume unchanged while a loop repeats', async () => {
    await hub.play()
    const handleStoreChange = jest.fn()
    hub.runtime.store.subscribe(handleStoreChange)

    const playback = hub.getPlayback()
    const volumes = await hub.advance(5 * MINUTE_MS)

    expect(handleStoreChange.mock.calls.length).toBeLessThanOrEqual(1)
    expect(hub.getPlayback()).toBe(playback)
    expect(new Set(volumes)).toEqual(new Set([0.5]))
  })
})

it('does not add up two sounds when Next is tapped during a crossfade', async () => {
  await hub.play('white-noise')
  hub.runtime.dispatch({ type: 'next' })
  await hub.advance(500)
  hub.speaker.startStatuses.set('night-rain', 'loading')

  hub.runtime.dispatch({ type: 'next' })
  const volumes = await hub.advance(1500)

  expect(Math.max(...volumes)).toBeCloseTo(0.5)
})

it('ramps when the clock is corrected by a second during a short fade', async () => {
  hub.server.updateConfig({ fadeSec: 10 })
  await waitUntil(() => hub.getPlayback().fadeSec === 10)
  await hub.play()
  hub.clock.shiftWallClock(1_790_000)
  await hub.advance(2000)

  hub.clock.shiftWallClock(1200)
  const volumes = await hub.advance(1500)

  expect(getLargestStep(volumes)).toBeLessThan(0.02)
})
