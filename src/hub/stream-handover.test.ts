import { SAMPLE_CATALOG, SAMPLE_LULLABIES } from '@/remote/sound.samples'

import { createFakeFileCache } from '../../test/fakes/file-cache'
import { createMemoryStorage } from '../../test/fakes/memory-storage'
import { startTestHub, type TestHub } from '../../test/start-test-hub'
import { loadServerSoundLibrary } from './server-sound-library'

let hub: TestHub
let finishDownload = () => {}

beforeEach(async () => {
  const fileCache = createFakeFileCache()
  fileCache.transfer = () => new Promise((resolve) => (finishDownload = resolve))
  const { soundLibrary, syncSounds } = await loadServerSoundLibrary({
    apiUrl: '',
    hubId: 'hub-1',
    fileCache,
    fetchSounds: async () => [...SAMPLE_CATALOG, ...SAMPLE_LULLABIES],
    storage: createMemoryStorage(),
    reportError: jest.fn(),
  })
  hub = await startTestHub({ soundLibrary }, [syncSounds])
})

afterEach(() => hub.close())

describe('a streamed lullaby whose download has finished', () => {
  beforeEach(async () => {
    await hub.play('lullaby-1')
    finishDownload()
    await hub.advance(3000)
  })

  it('plays on without restarting', () => {
    expect(hub.speaker.players).toMatchObject([{ sourceType: 'stream', status: 'playing' }])
  })

  it('keeps its position through a pause', async () => {
    hub.runtime.dispatch({ type: 'pause' })
    await hub.advance(3000)

    hub.runtime.dispatch({ type: 'resume' })
    await hub.advance(3000)

    expect(hub.speaker.players).toMatchObject([{ sourceType: 'stream', status: 'playing' }])
  })

  it('moves to the file in its quiet ending', async () => {
    hub.speaker.players[0]!.remainingMs = 1000

    await hub.advance(3000)

    expect(hub.speaker.players).toMatchObject([{ sourceType: 'file', status: 'playing' }])
  })

  it.each(['loading', 'failed'] as const)(
    'moves to the file when the stream is %s',
    async (status) => {
      hub.speaker.players[0]!.emitStatus(status)

      await hub.advance(4000)

      expect(hub.speaker.players).toMatchObject([{ soundId: 'lullaby-1', sourceType: 'file' }])
    },
  )
})

describe('a sound whose stream was too slow to start', () => {
  beforeEach(async () => {
    hub.speaker.startStatuses.set('fan', 'loading')
    hub.runtime.dispatch({ type: 'play', soundId: 'fan' })
    await hub.advance(8000)
    hub.speaker.startStatuses.clear()
  })

  async function finishDownloadAndSettle() {
    finishDownload()
    await hub.advance(3000)
  }

  it('replaces white noise when its file arrives, under the same timer', async () => {
    const { soundId, endsAt } = hub.getPlayback()

    await finishDownloadAndSettle()

    expect([soundId, ...hub.speaker.getPlayingSoundIds()]).toEqual(['white-noise', 'fan'])
    expect(hub.getPlayback()).toMatchObject({ endsAt, failedSoundTitle: null })
  })

  it('does not replace a sound that was chosen since', async () => {
    await hub.play('ocean-waves')

    await finishDownloadAndSettle()

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['ocean-waves'])
  })

  it('does not replace white noise more than a minute later', async () => {
    await hub.advance(60_000)

    await finishDownloadAndSettle()

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['white-noise'])
  })
})
