import { hubMusicModule } from '../../../modules/hub-music'
import type { SoundPlayerStatus } from '../sound-player'
import { createAppleMusicPlayer } from './apple-music-player'

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }))
jest.mock('../../../modules/hub-music', () => ({ hubMusicModule: {} }))

const reportButtonPress = jest.fn()
let isMusicKitPlaying: boolean
let holdCount: number

beforeEach(() => {
  jest.useFakeTimers()
  isMusicKitPlaying = false
  holdCount = 0
  Object.assign(hubMusicModule, {
    loadQueue: jest.fn(async () => {}),
    async play() {
      await new Promise((resolve) => setTimeout(resolve, 500))
      isMusicKitPlaying = true
    },
    pause: async () => (isMusicKitPlaying = false),
    clearQueue: jest.fn(async () => {}),
    getStatus: async () => (isMusicKitPlaying ? 'playing' : 'paused'),
  })
})

afterEach(() => jest.useRealTimers())

async function startPlayer(elapsedMs = 1000) {
  async function hold() {
    holdCount += 1
    return () => (holdCount -= 1)
  }
  const player = createAppleMusicPlayer('album', '1', { hold, reportButtonPress })
  const statuses: SoundPlayerStatus[] = []
  player.subscribe((status) => statuses.push(status))
  player.play()
  await jest.advanceTimersByTimeAsync(elapsedMs)
  return { player, statuses }
}

it('reports loading until MusicKit plays', async () => {
  const { statuses } = await startPlayer()

  expect([...new Set(statuses)]).toEqual(['loading', 'playing'])
})

it('reports a queue that cannot be loaded as failed', async () => {
  jest.mocked(hubMusicModule.loadQueue).mockRejectedValue(new Error('No such item'))

  const { statuses } = await startPlayer()

  expect(statuses[0]).toBe('failed')
})

it('resumes without replacing the queue', async () => {
  const { player } = await startPlayer()
  player.pause()

  player.play()

  await jest.advanceTimersByTimeAsync(1000)
  expect(isMusicKitPlaying).toBe(true)
  expect(hubMusicModule.loadQueue).toHaveBeenCalledTimes(1)
})

it('stays silent when it is released while MusicKit is starting', async () => {
  const { player } = await startPlayer(100)

  player.release()

  await jest.advanceTimersByTimeAsync(1000)
  expect({ isMusicKitPlaying, holdCount }).toEqual({ isMusicKitPlaying: false, holdCount: 0 })
})

it('leaves the next player’s music playing when it is released', async () => {
  const { player } = await startPlayer()
  await startPlayer()

  player.release()

  expect(isMusicKitPlaying).toBe(true)
})

it('takes its music off the lock screen when it is released', async () => {
  const { player } = await startPlayer()

  player.release()

  await jest.advanceTimersByTimeAsync(0)
  expect(hubMusicModule.clearQueue).toHaveBeenCalledTimes(1)
})

it('reports Pause on the lock screen as a button press', async () => {
  await startPlayer()

  isMusicKitPlaying = false

  await jest.advanceTimersByTimeAsync(1000)
  expect(reportButtonPress.mock.calls).toEqual([['pauseRequested']])
})

it('does not report that pause to the Hub as a stall before the press', async () => {
  const { statuses } = await startPlayer()

  isMusicKitPlaying = false

  await jest.advanceTimersByTimeAsync(750)
  expect(statuses).not.toContain('paused')
})

it('reports no press for a pause that the Hub answers, as after a lost speaker', async () => {
  const { player } = await startPlayer()
  isMusicKitPlaying = false
  await jest.advanceTimersByTimeAsync(300)

  player.play()

  await jest.advanceTimersByTimeAsync(2000)
  expect(reportButtonPress).not.toHaveBeenCalled()
})

it('reports Play on the lock screen as a button press', async () => {
  const { player } = await startPlayer()
  player.pause()
  await jest.advanceTimersByTimeAsync(500)

  isMusicKitPlaying = true

  await jest.advanceTimersByTimeAsync(750)
  expect(reportButtonPress.mock.calls).toEqual([['playRequested']])
})

it('pauses again when the Hub ignores that press', async () => {
  const { player } = await startPlayer()
  player.pause()
  await jest.advanceTimersByTimeAsync(500)

  isMusicKitPlaying = true

  await jest.advanceTimersByTimeAsync(1250)
  expect(isMusicKitPlaying).toBe(false)
})
