import { hubMusicModule } from '../../../modules/hub-music'
import { createFakeAudioSession } from '../../../test/fakes/audio-session'
import type { SoundPlayerStatus } from '../sound-player'
import { createAppleMusicPlayer } from './apple-music-player'

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }))
jest.mock('../../../modules/hub-music', () => ({ hubMusicModule: {} }))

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
    isPlaying: async () => isMusicKitPlaying,
  })
})

afterEach(() => jest.useRealTimers())

async function startPlayer(elapsedMs = 1000) {
  async function hold() {
    holdCount += 1
    return () => (holdCount -= 1)
  }
  const player = createAppleMusicPlayer('album', '1', { ...createFakeAudioSession(), hold })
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
