import { getLargestStep, startTestHub, type TestHub, waitUntil } from '../../test/start-test-hub'

const MAX_STEP = 0.051

let hub: TestHub

beforeEach(async () => {
  hub = await startTestHub()
})

afterEach(() => hub.close())

function beginCall() {
  hub.audioSession.isDenied = true
  hub.audioSession.emit({ type: 'interruptionBegan' })
}

function endCall() {
  hub.audioSession.isDenied = false
  hub.audioSession.emit({ type: 'interruptionEnded' })
}

function getPlayer() {
  return hub.speaker.players.at(-1)!
}

describe('a call or an alarm', () => {
  it('silences the sound and tells the server', async () => {
    await hub.play()

    beginCall()
    await waitUntil(() => hub.getReportedPlayback().isInterrupted)

    expect(hub.getReportedPlayback()).toMatchObject({ status: 'playing', pausedBy: null })
    expect(hub.speaker.getPlayingSoundIds()).toEqual([])
  })

  it('ramps the same sound back when it ends', async () => {
    await hub.play('night-rain')
    beginCall()
    await hub.advance(20_000)

    endCall()
    const volumes = await hub.advance(1100)

    expect(getLargestStep([0, ...volumes])).toBeLessThan(MAX_STEP)
    expect(volumes.at(-1)).toBeCloseTo(0.5)
    expect(hub.getPlayback()).toMatchObject({ soundId: 'night-rain', isInterrupted: false })
  })

  it('resumes within 3 s when the end is never announced', async () => {
    await hub.play('night-rain')
    beginCall()
    await hub.advance(20_000)

    hub.audioSession.isDenied = false
    await hub.advance(3000)

    expect(hub.speaker.players).toMatchObject([{ soundId: 'night-rain', volume: 0.5 }])
  })

  it('stays paused when a person paused during it', async () => {
    await hub.play()
    beginCall()
    hub.runtime.dispatch({ type: 'pause' })

    endCall()
    await hub.advance(5000)

    expect(hub.speaker.getPlayingSoundIds()).toEqual([])
  })

  it('stays silent when the timer ran out during it', async () => {
    await hub.play()
    beginCall()
    hub.clock.shiftWallClock(31 * 60_000)

    endCall()
    await hub.advance(5000)

    expect(hub.speaker.getPlayingSoundIds()).toEqual([])
  })

  it('does not delay a later Play when it happened while idle', async () => {
    hub.audioSession.emit({ type: 'interruptionBegan' })

    const { data } = await hub.sendCommand({ type: 'play' })

    expect(data?.playback).toMatchObject({ status: 'playing', isInterrupted: false })
  })
})

describe('the output', () => {
  beforeEach(async () => {
    hub.audioSession.emit({ type: 'outputChanged', output: 'bluetooth' })
    await hub.play()
  })

  it('ramps in on the speaker when the player stops before the route changes', async () => {
    getPlayer().emitStatus('paused')
    hub.audioSession.emit({ type: 'outputChanged', output: 'speaker' })

    const volumes = await hub.advance(1100)

    expect(getLargestStep([0, ...volumes])).toBeLessThan(MAX_STEP)
    expect(volumes.at(-1)).toBeCloseTo(0.5)
  })

  it('ramps in on the speaker when the player stops after the route changes', async () => {
    hub.audioSession.emit({ type: 'outputChanged', output: 'speaker' })
    await hub.advance(100)
    getPlayer().emitStatus('paused')

    const volumes = await hub.advance(2500)

    expect(getLargestStep([0, ...volumes])).toBeLessThan(MAX_STEP)
    expect(volumes.at(-1)).toBeCloseTo(0.5)
  })

  it('survives a late stop after a route change while timers are suspended', async () => {
    hub.clock.areTimersSuspended = true
    hub.audioSession.emit({ type: 'outputChanged', output: 'speaker' })
    await hub.advance(100)

    getPlayer().emitStatus('paused')
    await hub.advance(1500)

    expect(hub.speaker.getOutputVolume()).toBeCloseTo(0.5)
  })

  it('is left alone when the same route is reported again', async () => {
    hub.audioSession.emit({ type: 'outputChanged', output: 'bluetooth' })

    expect(hub.speaker.getOutputVolume()).toBe(0.5)
  })
})

describe('a player that stops by itself', () => {
  it('is restarted without reporting a pause', async () => {
    await hub.play('night-rain')
    const playback = hub.getPlayback()

    getPlayer().emitStatus('paused')
    await hub.advance(1100)

    expect(hub.speaker.getOutputVolume()).toBeCloseTo(0.5)
    expect(hub.getPlayback()).toBe(playback)
  })

  it('is replaced with the same sound when it sends no event at all', async () => {
    await hub.play('night-rain')

    getPlayer().status = 'paused'
    await hub.advance(6000)

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['night-rain'])
    expect(hub.speaker.getOutputVolume()).toBeCloseTo(0.5)
  })

  it('is replaced with the same sound when it ignores Resume', async () => {
    await hub.play('night-rain')
    hub.runtime.dispatch({ type: 'pause' })
    await hub.advance(2000)
    getPlayer().play = () => {}

    hub.runtime.dispatch({ type: 'resume' })
    await hub.advance(6000)

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['night-rain'])
  })

  it('is not replaced after the JavaScript thread has stalled', async () => {
    await hub.play()
    const player = getPlayer()
    hub.clock.areTimersSuspended = true
    hub.clock.advance(10_000)

    hub.clock.areTimersSuspended = false
    await hub.advance(2000)

    expect(hub.speaker.players).toEqual([player])
  })

  it('keeps its volume through a moment of buffering', async () => {
    await hub.play()

    getPlayer().emitStatus('loading')
    await hub.advance(100)
    getPlayer().emitStatus('playing')

    expect(hub.speaker.getOutputVolume()).toBe(0.5)
  })

  it('falls back to white noise after an error, with the same timer', async () => {
    await hub.play('night-rain')
    const { endsAt } = hub.getPlayback()

    getPlayer().emitStatus('failed')
    await hub.advance(1100)

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['white-noise'])
    expect(hub.getPlayback()).toMatchObject({ soundId: 'white-noise', endsAt })
  })

  it.each(['loading', 'paused'] as const)(
    'falls back to white noise when it stays %s',
    async (status) => {
      hub.speaker.startStatuses.set('night-rain', status)

      await hub.play('night-rain')
      await hub.advance(5000)

      expect(hub.speaker.getPlayingSoundIds()).toEqual(['white-noise'])
    },
  )

  it('falls back to white noise when the native player throws', async () => {
    await hub.play('night-rain')
    const error = new Error('The player was released')
    getPlayer().setVolume = () => {
      throw error
    }

    hub.runtime.dispatch({ type: 'setVolume', volume: 0.8 })
    await hub.advance(1500)

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['white-noise'])
    expect(hub.errors).toContain(error)
  })

  it('keeps trying when white noise fails too', async () => {
    hub.speaker.startStatuses.set('white-noise', 'failed')
    await hub.play()
    await hub.advance(60_000)

    hub.speaker.startStatuses.clear()
    await hub.advance(2500)

    expect(hub.speaker.players).toMatchObject([{ status: 'playing', volume: 0.5 }])
  })

  it('is reloaded with the same sound when it failed while paused', async () => {
    await hub.play('night-rain')
    hub.runtime.dispatch({ type: 'pause' })
    await hub.advance(2000)
    getPlayer().emitStatus('failed')

    await hub.play()

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['night-rain'])
  })

  it('is reported as interrupted when it stops again after every start', async () => {
    await hub.play()
    const player = getPlayer()
    player.play = () => {
      player.emitStatus('playing')
      player.emitStatus('paused')
    }

    player.emitStatus('paused')
    await hub.advance(3500)

    expect(hub.getPlayback().isInterrupted).toBe(true)
  })
})

describe('the lock screen', () => {
  it('pauses as a person on the Hub', async () => {
    await hub.play()

    hub.audioSession.emit({ type: 'pauseRequested' })
    await hub.advance(5000)

    expect(hub.getPlayback()).toMatchObject({ status: 'paused', pausedBy: 'hub' })
    expect(hub.audioSession.nowPlaying).toEqual({ title: 'White noise', isPlaying: false })
  })

  it('starts the sound', async () => {
    hub.audioSession.emit({ type: 'playRequested' })
    await hub.advance(0)

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['white-noise'])
  })

  it('ignores the play request that a speaker sends as it connects', () => {
    hub.audioSession.emit({ type: 'outputChanged', output: 'bluetooth' })

    hub.audioSession.emit({ type: 'playRequested' })

    expect(hub.getPlayback().status).toBe('idle')
  })
})
