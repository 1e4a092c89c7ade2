import { createAudioPlayer } from 'expo-audio'

import type { SoundSource } from '../sound-player'
import { createSoundPlayer } from './sound-player'

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }))
jest.mock('./bundled-sound-assets', () => ({
  findBundledSoundAsset: (soundId: string) => ({ 'white-noise': 1 })[soundId],
}))

function setUpPlayer(source: SoundSource = { type: 'bundled', soundId: 'white-noise' }) {
  const nativePlayer = {
    loop: false,
    volume: 1,
    paused: true,
    play: () => (nativePlayer.paused = false),
    pause: () => (nativePlayer.paused = true),
    release: jest.fn(),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  }
  jest.mocked(createAudioPlayer).mockReturnValue(nativePlayer as never)
  const player = createSoundPlayer(source)
  const listener = jest.fn()
  player.subscribe(listener)
  const emitStatus = (status: object) =>
    nativePlayer.addListener.mock.calls[0][1]({ isLoaded: true, playing: false, ...status })
  return { player, nativePlayer, listener, emitStatus }
}

it('starts paused, silent and looping', () => {
  const { nativePlayer } = setUpPlayer()

  expect(nativePlayer).toMatchObject({ paused: true, volume: 0, loop: true })
})

it('plays at the volume that was set while paused', () => {
  const { player, nativePlayer } = setUpPlayer()

  player.setVolume(0.3)
  player.play()

  expect(nativePlayer).toMatchObject({ paused: false, volume: 0.3 })
})

it.each([
  { currentTime: 0, duration: 60 },
  { currentTime: 60, duration: 60, isBuffering: true },
  { currentTime: 0, duration: 0, isLoaded: false },
])('reports the loop boundary %j as playing', (status) => {
  const { player, listener, emitStatus } = setUpPlayer()
  player.play()
  emitStatus({ playing: true })

  emitStatus(status)

  expect(listener).toHaveBeenLastCalledWith('playing')
})

it('reports a buffering stream as loading, although Android calls it playing', () => {
  const uri = 'http://api.test/sounds/fan/audio'
  const { player, listener, emitStatus } = setUpPlayer({ type: 'stream', soundId: 'fan', uri })
  player.play()

  emitStatus({ playing: true, isBuffering: true, currentTime: 0, duration: 60 })

  expect(listener).toHaveBeenLastCalledWith('loading')
})

it('reports a stall in the middle of a sound as loading', () => {
  const { player, listener, emitStatus } = setUpPlayer()
  player.play()
  emitStatus({ playing: true })

  emitStatus({ currentTime: 30, duration: 60, isBuffering: true })

  expect(listener).toHaveBeenLastCalledWith('loading')
})

it('restores the volume after a media services reset', () => {
  const { player, nativePlayer, emitStatus } = setUpPlayer()
  player.setVolume(0.3)
  player.play()

  nativePlayer.volume = 1
  emitStatus({ mediaServicesDidReset: true })

  expect(nativePlayer.volume).toBe(0.3)
})

it('reports a pause made by the system', () => {
  const { player, nativePlayer, listener, emitStatus } = setUpPlayer()
  player.play()

  nativePlayer.pause()
  emitStatus({ playing: false })

  expect(listener).toHaveBeenLastCalledWith('paused')
})

it.each([
  [{ isBuffering: true }, 'loading'],
  [{ isLoaded: false }, 'loading'],
  [{ isLoaded: false, error: 'Decoder failed' }, 'failed'],
])('reports %j as %s', (status, expected) => {
  const { player, listener, emitStatus } = setUpPlayer()
  player.play()

  emitStatus(status)

  expect(listener).toHaveBeenLastCalledWith(expected)
})

it('keeps a resume made by the system silent and undoes it', () => {
  const { player, nativePlayer, emitStatus } = setUpPlayer()
  player.play()
  player.pause()
  player.setVolume(0.8)

  nativePlayer.play()
  emitStatus({ playing: true })

  expect(nativePlayer).toMatchObject({ paused: true, volume: 0 })
})

it('stops and frees the native player on release', () => {
  const { player, nativePlayer } = setUpPlayer()
  player.play()

  player.release()

  expect(nativePlayer.paused).toBe(true)
  expect(nativePlayer.release).toHaveBeenCalled()
})

it('reports a sound without a file as failed', async () => {
  const player = createSoundPlayer({ type: 'bundled', soundId: 'unknown' })

  const status = await new Promise((resolve) => player.subscribe(resolve))

  expect(status).toBe('failed')
})

it.each([
  [{ currentTime: 179, duration: 180 }, 1000],
  [{ currentTime: 0, duration: 0 }, undefined],
])('derives the remaining time from %j', (status, expectedMs) => {
  const { player, emitStatus } = setUpPlayer()

  emitStatus(status)

  expect(player.getRemainingMs?.()).toBe(expectedMs)
})
