import { createMemoryStorage } from '../../test/fakes/memory-storage'
import { startTestHub, type TestHub } from '../../test/start-test-hub'

const MINUTE_MS = 60_000

let hub: TestHub

afterEach(() => hub.close())

describe('after the app is killed and opened without a network', () => {
  beforeEach(async () => {
    hub = await startTestHub()
    await hub.setNetwork('offline')
  })

  it('resumes the same sound with the same end time', async () => {
    await hub.play('night-rain')
    const { endsAt } = hub.getPlayback()

    await hub.restart({ downtimeMs: 10 * MINUTE_MS })
    await hub.advance(1100)

    expect(hub.speaker.players).toMatchObject([{ soundId: 'night-rain', volume: 0.5 }])
    expect(hub.getPlayback().endsAt).toBe(endsAt)
  })

  it('stays silent when the timer has run out', async () => {
    await hub.play()

    await hub.restart({ downtimeMs: 31 * MINUTE_MS })
    const volumes = await hub.advance(2000)

    expect(Math.max(...volumes)).toBe(0)
    expect(hub.getPlayback().status).toBe('idle')
  })

  it('resumes All Night after an hour, however long it had played', async () => {
    hub.runtime.dispatch({ type: 'setTimer', timerMin: null, allNight: true })
    await hub.play()
    hub.clock.shiftWallClock(480 * MINUTE_MS)
    await hub.advance(100)

    await hub.restart({ downtimeMs: 60 * MINUTE_MS })
    await hub.advance(1100)

    expect(hub.speaker.getOutputVolume()).toBe(0.5)
  })

  it('does not resume All Night on the next day', async () => {
    hub.runtime.dispatch({ type: 'setTimer', timerMin: null, allNight: true })
    await hub.play()

    await hub.restart({ downtimeMs: 720 * MINUTE_MS })
    const volumes = await hub.advance(2000)

    expect(Math.max(...volumes)).toBe(0)
    expect(hub.getPlayback().status).toBe('idle')
  })

  it('does not resume a timer after the clock was reset to an earlier year', async () => {
    await hub.play()
    hub.runtime.dispose()
    hub.clock.shiftWallClock(-1_000_000 * MINUTE_MS)

    await hub.restart()

    expect(hub.getPlayback().status).toBe('idle')
  })

  it('stays paused with the same time left', async () => {
    await hub.play()
    hub.runtime.dispatch({ type: 'pause' })
    const paused = hub.getPlayback()

    await hub.restart({ downtimeMs: 60 * MINUTE_MS })
    await hub.advance(2000)

    expect(hub.getPlayback()).toEqual(paused)
    expect(hub.speaker.getPlayingSoundIds()).toEqual([])
  })

  it('applies the stored plan limits', async () => {
    await hub.restart()

    hub.runtime.dispatch({ type: 'setTimer', timerMin: null, allNight: true })

    expect(hub.getPlayback().allNight).toBe(true)
  })

  it('ignores the state of an earlier device session', async () => {
    await hub.play()

    await hub.restart({ hubId: 'another-hub' })

    expect(hub.getState()).toMatchObject({ config: null, playback: { status: 'idle' } })
  })
})

it('starts idle when the stored state is corrupt', async () => {
  const storage = createMemoryStorage()
  await storage.setItem('hub', '{"version":')

  hub = await startTestHub({ storage })

  expect(hub.getPlayback().status).toBe('idle')
})

it('opens a record that was stored without pendingSoundId', async () => {
  const storage = createMemoryStorage()
  hub = await startTestHub({ storage })
  await hub.play('night-rain')
  const playback = hub.getPlayback()
  const record = JSON.parse((await storage.getItem('hub'))!)
  delete record.state.playback.pendingSoundId
  await storage.setItem('hub', JSON.stringify(record))

  await hub.restart()

  expect(hub.getPlayback()).toEqual(playback)
})

it('keeps playing when the state cannot be saved', async () => {
  const error = new Error('The disk is full')
  hub = await startTestHub({
    storage: { ...createMemoryStorage(), setItem: () => Promise.reject(error) },
  })

  await hub.play()

  expect(hub.speaker.getOutputVolume()).toBe(0.5)
  expect(hub.errors).toContain(error)
})

it('stops an extension with the runtime', async () => {
  const stopExtension = jest.fn()
  hub = await startTestHub({}, [() => stopExtension])

  await hub.restart()

  expect(stopExtension).toHaveBeenCalledTimes(1)
})
