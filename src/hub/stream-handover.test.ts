import { SAMPLE_CATALOG, SAMPLE_LULLABIES } from '@/remote/sound.samples'

import { createFakeFileCache, type FakeFileCache } from '../../test/fakes/file-cache'
import { createMemoryStorage } from '../../test/fakes/memory-storage'
import { getLargestStep, startTestHub, type TestHub, waitUntil } from '../../test/start-test-hub'
import { loadServerSoundLibrary } from './server-sound-library'

let hub: TestHub
let fileCache: FakeFileCache
let finishDownload = () => {}
let failDownload = () => {}

beforeEach(async () => {
  fileCache = createFakeFileCache()
  fileCache.transfer = () =>
    new Promise((resolve, reject) => {
      finishDownload = resolve
      failDownload = reject
    })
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
    return hub.advance(3000)
  }

  it('is reported as pending while white noise plays', async () => {
    await waitUntil(() => hub.getReportedPlayback().soundId === 'white-noise')

    expect(hub.getReportedPlayback()).toMatchObject({
      failedSoundTitle: 'Fan',
      pendingSoundId: 'fan',
    })
  })

  it('is crossfaded in at a constant level', async () => {
    const volumes = await finishDownloadAndSettle()

    expect(getLargestStep([0.5, ...volumes])).toBeLessThan(0.02)
  })

  it('is downloaded again when the first request times out', async () => {
    failDownload()
    await hub.advance(10_000)

    await finishDownloadAndSettle()

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['fan'])
  })

  it('plays on Resume when its file arrived during a pause', async () => {
    hub.runtime.dispatch({ type: 'pause' })
    await finishDownloadAndSettle()

    await hub.play()

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['fan'])
  })

  it('does not start when its file arrives after a stop', async () => {
    hub.runtime.dispatch({ type: 'stop' })

    await finishDownloadAndSettle()

    expect(hub.speaker.getPlayingSoundIds()).toEqual([])
  })

  it('is reported as failed after a minute', async () => {
    await hub.advance(60_000)

    expect(hub.getPlayback()).toMatchObject({ failedSoundTitle: 'Fan', pendingSoundId: null })
  })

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

it('plays a slow sound whose download was queued behind another', async () => {
  await hub.configure({ goToSoundId: 'crickets' })
  await hub.advance(100)
  hub.speaker.startStatuses.set('fan', 'loading')
  await hub.play('fan')
  await hub.advance(6000)
  hub.speaker.startStatuses.clear()
  fileCache.transfer = async () => {}

  finishDownload()
  await hub.advance(3000)

  expect(hub.speaker.getPlayingSoundIds()).toEqual(['fan'])
})
