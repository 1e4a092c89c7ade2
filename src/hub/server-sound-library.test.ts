import type { SoundDetails } from '@/api/generated/types.gen'
import { createSampleLullaby, SAMPLE_CATALOG, SAMPLE_LULLABIES } from '@/remote/sound.samples'

import { ROUTINE } from '../../test/api-samples'
import { createFakeFileCache, FAKE_FILE_SIZE_BYTES } from '../../test/fakes/file-cache'
import { createMemoryStorage } from '../../test/fakes/memory-storage'
import { getLargestStep, startTestHub, type TestHub, waitUntil } from '../../test/start-test-hub'
import { loadServerSoundLibrary } from './server-sound-library'

let hub: TestHub
let fileCache: ReturnType<typeof createFakeFileCache>
let fetchSounds: jest.Mock<Promise<SoundDetails[]>>
let loadLibrary: (hubId?: string) => ReturnType<typeof loadServerSoundLibrary>

beforeEach(async () => {
  fileCache = createFakeFileCache()
  fetchSounds = jest.fn().mockResolvedValue([...SAMPLE_CATALOG, ...SAMPLE_LULLABIES])
  const storage = createMemoryStorage()
  const dependencies = { apiUrl: '', fileCache, fetchSounds, storage, reportError: jest.fn() }
  loadLibrary = (hubId = 'hub-1') =>
    loadServerSoundLibrary({ ...dependencies, hubId }, 2 * FAKE_FILE_SIZE_BYTES)
  const { soundLibrary, syncSounds } = await loadLibrary()
  hub = await startTestHub({ soundLibrary }, [syncSounds])
})

afterEach(() => hub.close())

const getCachedNames = () => [...fileCache.files.keys()]

async function publishSounds(sounds: SoundDetails[]) {
  const { config } = hub.getState()
  fetchSounds.mockResolvedValue(sounds)
  hub.server.updateConfig({})
  await waitUntil(() => hub.getState().config !== config)
  await hub.advance(100)
}

it('downloads the Go-To Sound and the routines’ sounds before they are played', async () => {
  const [{ id: lullabyId }] = SAMPLE_LULLABIES as [SoundDetails]

  hub.server.updateConfig({ goToSoundId: 'fan', routines: [{ ...ROUTINE, soundId: lullabyId }] })

  await waitUntil(() => getCachedNames().length === 2)
  expect(getCachedNames()).toEqual([
    expect.stringContaining('fan'),
    expect.stringContaining(lullabyId),
  ])
})

describe('streaming', () => {
  it('acks a sound whose download has not finished', async () => {
    fileCache.transfer = () => new Promise(() => {})

    const { data } = await hub.sendCommand({ type: 'play', soundId: 'fan' })

    expect(data?.playback).toMatchObject({ status: 'playing', soundTitle: 'Fan' })
    expect(hub.speaker.players).toMatchObject([{ sourceType: 'stream', status: 'playing' }])
  })

  it('moves from the stream to the downloaded file at a steady level', async () => {
    let finishDownload = () => {}
    fileCache.transfer = () => new Promise((resolve) => (finishDownload = resolve))
    await hub.play('fan')

    finishDownload()
    const volumes = await hub.advance(2000)

    expect(hub.speaker.players).toMatchObject([{ sourceType: 'file', status: 'playing' }])
    expect(getLargestStep(volumes)).toBeLessThan(0.1)
  })

  it('plays a lullaby that was made after the last list', async () => {
    fetchSounds.mockResolvedValue([createSampleLullaby('new', 'Feather Waltz')])

    const { data } = await hub.sendCommand({ type: 'play', soundId: 'new' })

    expect(data?.playback.soundTitle).toBe('Feather Waltz')
  })

  it('refuses a sound that the server does not list for this Hub', async () => {
    const { error } = await hub.sendCommand({ type: 'play', soundId: 'private' })

    expect(error).toMatchObject({ code: 'soundNotFound' })
  })
})

describe('cache', () => {
  it('finds a downloaded sound and its title after a restart, with no request', async () => {
    await hub.play('fan')
    fetchSounds.mockClear()

    const { soundLibrary } = await loadLibrary()

    expect(soundLibrary.findSource('fan')?.type).toBe('file')
    expect(soundLibrary.getTitle('fan')).toBe('Fan')
    expect(fetchSounds).not.toHaveBeenCalled()
  })

  it('does not give the stored list to another device session', async () => {
    const { soundLibrary } = await loadLibrary('hub-2')

    expect(soundLibrary.findSource('lullaby-1')).toBeNull()
  })

  it('evicts the oldest download above the size cap', async () => {
    await hub.play('fan')
    await hub.play('stream')

    await hub.play('crickets')

    expect(getCachedNames()).toEqual(['stream.wav', 'crickets.wav'])
  })

  it('keeps the playing sound even when it alone exceeds the cap', async () => {
    await hub.play('fan')
    fileCache.files.get('fan.wav')!.sizeBytes *= 10

    await publishSounds(SAMPLE_CATALOG)

    expect(getCachedNames()).toEqual(['fan.wav'])
  })

  it('repeats a failed download', async () => {
    fileCache.transfer = jest.fn().mockRejectedValueOnce(new Error('Connection reset'))
    await hub.play('fan')

    await hub.advance(70_000)

    expect(getCachedNames()).toEqual(['fan.wav'])
  })

  it('repeats a failed request for the list', async () => {
    fetchSounds.mockRejectedValueOnce(new Error('Connection reset'))
    await hub.play('lullaby-1')
    await publishSounds([createSampleLullaby('lullaby-1', 'Renamed')])

    await hub.advance(10_000)

    expect(hub.getPlayback().soundTitle).toBe('Renamed')
  })

  it('is wiped when the Hub is unpaired', async () => {
    await hub.play('lullaby-1')
    hub.runtime.dispatch({ type: 'stop' })

    hub.runtime.unpair()
    await hub.advance(100)

    expect(getCachedNames()).toEqual([])
    expect(hub.getPlayback().soundTitle).toBe('White noise')
  })

  it('keeps only the playing sound when the Hub is revoked', async () => {
    await hub.play('fan')
    await hub.play('lullaby-1')

    hub.server.revokeHub()
    await waitUntil(() => hub.getState().connection === 'revoked')
    await hub.advance(2000)

    expect(getCachedNames()).toEqual(['lullaby-1.m4a'])
    expect(hub.speaker.getPlayingSoundIds()).toEqual(['lullaby-1'])
  })
})

describe('a corrupt file', () => {
  beforeEach(async () => {
    await hub.play('fan')
    hub.runtime.dispatch({ type: 'stop' })
    await hub.advance(2000)
    hub.speaker.startStatuses.set('fan', 'failed')
    await hub.play()
  })

  it('is replaced by white noise', () => {
    expect(hub.speaker.getPlayingSoundIds()).toEqual(['white-noise'])
  })

  it('is named to the Remotes', async () => {
    await waitUntil(() => hub.getReportedPlayback().soundId === 'white-noise')

    expect(hub.getReportedPlayback().failedSoundTitle).toBe('Fan')
  })

  it('is deleted', () => {
    expect(getCachedNames()).toEqual([])
  })

  it('is no longer named once another sound is chosen', async () => {
    await hub.play('stream')

    expect(hub.getPlayback().failedSoundTitle).toBeNull()
  })
})

describe('a lullaby that is deleted while it plays', () => {
  beforeEach(async () => {
    await hub.play('lullaby-1')
    await publishSounds(SAMPLE_CATALOG)
  })

  it('plays on under its title', async () => {
    await hub.advance(10_000)

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['lullaby-1'])
    expect(hub.getPlayback().soundTitle).toBe('Moonlit Waltz')
  })

  it('leaves the Hub when it ends', async () => {
    hub.runtime.dispatch({ type: 'stop' })
    await hub.advance(2000)

    expect(getCachedNames()).toEqual([])
    expect(hub.getPlayback()).toMatchObject({ soundId: 'white-noise', failedSoundTitle: null })
  })
})

it.each([
  ['pink-noise', 'brown-noise'],
  ['fan', 'pink-noise'],
  ['lullaby-3', 'lullaby-1'],
  ['white-noise', 'ocean-waves'],
])('moves Next from %s to %s within the same tab', async (soundId, expectedSoundId) => {
  await hub.play(soundId)

  await hub.sendCommand({ type: 'next' })

  expect(hub.getPlayback().soundId).toBe(expectedSoundId)
})

describe('Next from another member’s lullaby', () => {
  const privateLullabies = ['private-1', 'private-2'].map((id) => ({
    ...createSampleLullaby(id, 'Private'),
    ownerId: 'user-2',
  }))

  it.each([
    ['the sender’s first lullaby', SAMPLE_LULLABIES, 'lullaby-1'],
    ['a bundled lullaby when the sender has none', [], 'brahms-lullaby'],
  ])('moves to %s', async (_, ownLullabies, expectedSoundId) => {
    await publishSounds([...privateLullabies, ...ownLullabies])
    await hub.play('private-1')

    await hub.sendCommand({ type: 'next' })

    expect(hub.getPlayback().soundId).toBe(expectedSoundId)
  })
})
