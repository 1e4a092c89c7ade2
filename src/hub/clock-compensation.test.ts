import { FADE_IN_MS } from '@/playback/automatic-start'
import { getRemainingMs } from '@/playback/get-remaining-ms'

import { startTestHub, type TestHub, waitUntil } from '../../test/start-test-hub'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS

let hub: TestHub

beforeEach(async () => {
  hub = await startTestHub()
})

afterEach(() => hub.close())

describe('setting the wall clock back', () => {
  it('does not lengthen the timer', async () => {
    await hub.play()

    hub.clock.shiftWallClock(-HOUR_MS)
    hub.clock.advance(30 * MINUTE_MS)

    expect(hub.speaker.getPlayingSoundIds()).toEqual([])
  })

  it('does not lengthen the timer of a pause that follows at once', async () => {
    await hub.play()

    hub.clock.shiftWallClock(-HOUR_MS)
    hub.runtime.dispatch({ type: 'pause' })

    expect(hub.getPlayback().remainingMs).toBe(1_798_000)
  })

  it('does not raise the volume during the fade', async () => {
    await hub.play()
    hub.clock.advance(29.5 * MINUTE_MS)
    const fadedVolume = hub.speaker.getOutputVolume()

    hub.clock.shiftWallClock(-HOUR_MS)
    const volumes = await hub.advance(2000)

    expect(Math.max(...volumes)).toBe(fadedVolume)
  })

  it.each([-459, -HOUR_MS])('by %d ms keeps the pace of a fade-in', async (shiftMs) => {
    hub.runtime.dispatch({ type: 'startSoothing' })
    await hub.advance(400)

    hub.clock.shiftWallClock(shiftMs)
    await hub.advance(FADE_IN_MS / 2 - 400)

    expect(hub.speaker.getOutputVolume()).toBeCloseTo(0.25)
  })

  it('does not let auto-soothe override a recent stop', async () => {
    await hub.play()
    hub.runtime.dispatch({ type: 'stop' })

    hub.clock.shiftWallClock(-HOUR_MS)
    hub.runtime.dispatch({ type: 'startSoothing' })

    expect(hub.getPlayback().status).toBe('idle')
  })

  it('does not delay the end of an auto-soothe streak', () => {
    const resetAt = hub.clock.getNow() + MINUTE_MS
    hub.runtime.store.setState({ sootheStreak: { tryCount: 3, isExhausted: true, resetAt } })

    hub.clock.shiftWallClock(-HOUR_MS)
    hub.clock.advance(MINUTE_MS)

    expect(hub.getState().sootheStreak.resetAt).toBe(hub.clock.getNow())
  })

  it('does not end a sound that a call has interrupted', async () => {
    await hub.play()
    hub.audioSession.isDenied = true
    hub.audioSession.emit({ type: 'interruptionBegan' })

    hub.clock.shiftWallClock(-12 * HOUR_MS)
    await hub.advance(1000)

    expect(hub.getPlayback().status).toBe('playing')
  })

  it('does not change the time left on a Remote', async () => {
    await hub.play()
    await waitUntil(() => hub.getReportedPlayback().status === 'playing')
    const previousReport = hub.getReportedPlayback()

    hub.clock.shiftWallClock(-HOUR_MS)
    await waitUntil(() => hub.getReportedPlayback() !== previousReport)

    expect(getRemainingMs(hub.getReportedPlayback(), hub.getServerNow())).toBe(1_798_000)
  })
})
