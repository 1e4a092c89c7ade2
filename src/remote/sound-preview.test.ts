import { createFakeAudioSession } from '../../test/fakes/audio-session'
import { createFakeSoundPlayers } from '../../test/fakes/sound-players'
import { startSoundPreview } from './sound-preview'

const SOUND = { id: 'fan', title: 'Fan', subtitle: 'Whir', audioUrl: '/sounds/fan/audio' }

beforeEach(() => jest.useFakeTimers())

afterEach(() => jest.useRealTimers())

function startPreview() {
  const speaker = createFakeSoundPlayers()
  const onStatus = jest.fn()
  const services = { ...speaker, apiUrl: '', audioSession: createFakeAudioSession() }
  return { speaker, onStatus, stopPreview: startSoundPreview(SOUND, services, onStatus) }
}

it('ends by itself after 30 seconds', async () => {
  const { speaker, onStatus } = startPreview()

  await jest.advanceTimersByTimeAsync(30_000)

  expect(onStatus.mock.calls).toEqual([['playing'], ['ended']])
  expect(speaker.players).toEqual([])
})

it('fails when the sound never loads', async () => {
  const { speaker, onStatus } = startPreview()
  speaker.startStatuses.set('fan', 'loading')

  await jest.advanceTimersByTimeAsync(20_000)

  expect(onStatus.mock.calls).toEqual([['failed']])
})

it('stays silent when it is stopped before the audio session is active', async () => {
  const { speaker, stopPreview } = startPreview()

  stopPreview()
  await jest.advanceTimersByTimeAsync(0)

  expect(speaker.players).toEqual([])
})

it('ends when the system pauses it', async () => {
  const { speaker, onStatus } = startPreview()
  await jest.advanceTimersByTimeAsync(0)

  speaker.players[0]?.emitStatus('paused')

  expect(onStatus).toHaveBeenLastCalledWith('ended')
})
