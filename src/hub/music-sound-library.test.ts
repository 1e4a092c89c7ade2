import type { MusicQuery } from '@/api/generated/types.gen'
import { FREE_LIMITS } from '@/playback/playback-state'
import type { MusicService } from '@/services/music'

import { createFakeMusic } from '../../test/fakes/music'
import { startTestHub, type TestHub, waitUntil } from '../../test/start-test-hub'
import { addMusicToLibrary } from './music-sound-library'
import { bundledSoundLibrary } from './sound-library'

const MINUTE_MS = 60_000
const FIRST_ALBUM = 'music:device:album:1'
const ENTRIES = [
  { id: '1', title: 'Berceuses d’été', subtitle: 'Village Choir' },
  { id: '2', title: 'Quiet piano', subtitle: '' },
]

let hub: TestHub
let music: MusicService

beforeEach(async () => {
  music = createFakeMusic({
    entries: ENTRIES,
    createSoundPlayer: (source) => hub.speaker.createSoundPlayer(source),
  })
  const dependencies = { music, reportError: jest.fn() }
  const { soundLibrary, serveMusic } = addMusicToLibrary(bundledSoundLibrary, dependencies)
  hub = await startTestHub({ soundLibrary }, [serveMusic])
})

afterEach(() => hub.close())

async function listAlbums(query: Partial<MusicQuery> = {}) {
  const [hubSocket] = hub.server.io.sockets.sockets.values()
  return hubSocket?.emitWithAck('music:list', { kind: 'album', ...query })
}

async function playMusic(soundId = FIRST_ALBUM) {
  const response = await hub.sendCommand({ type: 'play', soundId })
  await hub.advance(2000)
  return response
}

async function lapsePlan() {
  hub.server.updateConfig({ limits: { ...FREE_LIMITS, maxNurseryCount: 1 } })
  await waitUntil(() => hub.getState().config?.limits.isMusicAllowed === false)
}

describe('browsing', () => {
  const createEntries = (count: number, text: string) =>
    Array.from({ length: count }, (_, index) => ({ id: `${index}`, title: text, subtitle: text }))

  it('continues at the offset that the previous page gave', async () => {
    music.listEntries = async () => createEntries(41, 'Song')
    const { nextOffset } = await listAlbums()

    const page = await listAlbums({ offset: nextOffset })

    expect(page).toMatchObject({ items: [{ soundId: 'music:device:album:40' }], nextOffset: null })
  })

  it.each(['🌙', '"', '\u0001', '\ud83c'])('keeps a page of %j within 64 KB', async (character) => {
    music.listEntries = async () => createEntries(100, character.repeat(1000))

    expect(Buffer.byteLength(JSON.stringify(await listAlbums()))).toBeLessThan(48 * 1024)
  })

  it('searches without regard to case, accents, apostrophes or word order', async () => {
    const page = await listAlbums({ search: " CHOIR  d'ete " })

    expect(page.items).toMatchObject([{ soundId: FIRST_ALBUM }])
  })

  it('asks on the Hub when music is not authorized', async () => {
    music.isAuthorized = async () => false

    expect(await listAlbums()).toEqual({ errorCode: 'musicNotAuthorized' })
    expect(hub.getState().isMusicAccessRequested).toBe(true)
  })

  it('stops asking after ten minutes', async () => {
    music.isAuthorized = async () => false
    await listAlbums()

    hub.clock.advance(10 * MINUTE_MS)

    expect(hub.getState().isMusicAccessRequested).toBe(false)
  })

  it('answers with a refusal when the library cannot be read', async () => {
    music.listEntries = () => Promise.reject(new Error('The library is unavailable'))

    expect(await listAlbums()).toEqual({ errorCode: 'musicUnavailable' })
  })
})

describe('playing', () => {
  it('reports the title of the music', async () => {
    const { data } = await playMusic()

    expect(data?.playback).toMatchObject({ status: 'playing', soundTitle: 'Berceuses d’été' })
  })

  it('stops when the timer ends', async () => {
    await playMusic()

    hub.clock.advance(30 * MINUTE_MS)

    await hub.advance(2000)
    expect(hub.speaker.getPlayingSoundIds()).toEqual([])
  })

  it('wraps around on Next', async () => {
    await playMusic('music:device:album:2')

    const { data } = await hub.sendCommand({ type: 'next' })

    expect(data?.playback.soundId).toBe(FIRST_ALBUM)
  })

  it('refuses an item that is not in the library', async () => {
    const { error } = await playMusic('music:device:album:3')

    expect(error).toMatchObject({ code: 'soundNotFound' })
  })

  it('falls back to white noise when the player fails', async () => {
    await playMusic()

    hub.speaker.players.at(-1)?.emitStatus('failed')

    await hub.advance(2000)
    expect(hub.speaker.getPlayingSoundIds()).toEqual(['white-noise'])
    expect(hub.getPlayback().failedSoundTitle).toBe('Berceuses d’été')
  })

  it('never reports a fade for music without volume control', async () => {
    music.provider = 'apple'
    await playMusic('music:apple:album:1')

    hub.clock.advance(29.5 * MINUTE_MS)

    expect(hub.getPlayback().status).toBe('playing')
  })

  it('keeps playing when the plan lapses', async () => {
    await playMusic()

    await lapsePlan()

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['1'])
  })

  it('does not start again after the plan has lapsed', async () => {
    await playMusic()
    await lapsePlan()
    hub.runtime.dispatch({ type: 'stop' })

    await hub.play()

    expect(hub.speaker.getPlayingSoundIds()).toEqual(['white-noise'])
  })
})
