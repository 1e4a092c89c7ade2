import { EventEmitter } from 'node:events'
import { setImmediate as flushPromises } from 'node:timers/promises'

import { setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'
import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api'

import { audioRouteModule } from '../../../modules/audio-route'
import { monitorAudioModule } from '../../../modules/monitor-audio'
import { createAudioSession } from './audio-session'

const mockNativeEvents = new EventEmitter()

function mockAddListener(name: string, listener: () => void) {
  mockNativeEvents.on(name, listener)
  return { remove: () => mockNativeEvents.off(name, listener) }
}

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }))
jest.mock('../../../modules/monitor-audio', () => ({
  monitorAudioModule: { setWakeLockHeld: jest.fn(), startHeadlessTask: jest.fn() },
}))
jest.mock('./bundled-sound-assets', () => ({}))
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }))
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    addSystemEventListener: mockAddListener,
    observeAudioInterruptions: jest.fn(),
    observeVolumeChanges: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    setAudioSessionOptions: jest.fn(),
  },
  PlaybackNotificationManager: {
    addEventListener: mockAddListener,
    enableControl: jest.fn(),
    hide: jest.fn(),
    show: jest.fn(),
  },
}))
jest.mock('../../../modules/audio-route', () => ({
  audioRouteModule: {
    addListener: mockAddListener,
    getRoute: jest.fn(),
    isCallOrAlarmActive: jest.fn(),
  },
}))

const NOW_PLAYING = { title: 'Ocean waves', isPlaying: true }

async function setUpSession(platform: 'ios' | 'android' = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform)
  jest.mocked(audioRouteModule.getRoute).mockResolvedValue({ output: 'bluetooth', systemVolume: 0 })
  const session = createAudioSession()
  const listener = jest.fn()
  const unsubscribe = session.subscribe(listener)
  await flushPromises()
  return { session, listener, unsubscribe }
}

afterEach(() => {
  mockNativeEvents.removeAllListeners()
  jest.clearAllMocks()
})

describe('events', () => {
  it('reports the output and the system volume after subscribing', async () => {
    const { listener } = await setUpSession()

    expect(listener.mock.calls.flat()).toEqual([
      { type: 'outputChanged', output: 'bluetooth' },
      { type: 'systemVolumeChanged', systemVolume: 0 },
    ])
  })

  it('reports the speaker when a Bluetooth output drops out', async () => {
    const { listener } = await setUpSession()
    jest.mocked(audioRouteModule.getRoute).mockResolvedValue({ output: 'speaker', systemVolume: 1 })

    mockNativeEvents.emit('onRouteChange')
    await flushPromises()

    expect(listener).toHaveBeenCalledWith({ type: 'outputChanged', output: 'speaker' })
  })

  it.each([
    ['interruption', { type: 'began' }, { type: 'interruptionBegan' }],
    ['interruption', { type: 'ended', shouldResume: false }, { type: 'interruptionEnded' }],
    ['volumeChange', { value: 0.4 }, { type: 'systemVolumeChanged', systemVolume: 0.4 }],
    ['playbackNotificationPlay', {}, { type: 'playRequested' }],
    ['playbackNotificationPause', {}, { type: 'pauseRequested' }],
    ['onNotificationButton', { button: 'play' }, { type: 'playRequested' }],
    ['onNotificationButton', { button: 'pause' }, { type: 'pauseRequested' }],
  ])('translates %s %j', async (name, payload, expected) => {
    const { session, listener } = await setUpSession()
    session.setNowPlaying(NOW_PLAYING)

    mockNativeEvents.emit(name, payload)

    expect(listener).toHaveBeenLastCalledWith(expected)
  })

  it('ignores a play button after the lock-screen controls are removed', async () => {
    const { session, listener } = await setUpSession()
    session.setNowPlaying(NOW_PLAYING)
    session.setNowPlaying(null)

    mockNativeEvents.emit('playbackNotificationPlay', {})

    expect(listener).not.toHaveBeenCalledWith({ type: 'playRequested' })
  })

  it('keeps reporting to one subscriber after another has left', async () => {
    const { session, listener } = await setUpSession()
    session.subscribe(jest.fn())()

    mockNativeEvents.emit('interruption', { type: 'began' })

    expect(listener).toHaveBeenLastCalledWith({ type: 'interruptionBegan' })
  })

  it('gives up the audio focus when the last subscriber leaves', async () => {
    const { session, unsubscribe } = await setUpSession('android')
    await session.activate()

    unsubscribe()

    expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false)
  })
})

describe('activate', () => {
  it('enables background playback once, leaving the audio focus to one library', async () => {
    const { session } = await setUpSession()

    await session.activate()
    await session.activate()

    expect(jest.mocked(setAudioModeAsync).mock.calls.flat()).toEqual([
      { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'mixWithOthers' },
    ])
  })

  it('reports the system volume again, but no change of output', async () => {
    const { session, listener } = await setUpSession()
    listener.mockClear()

    await session.activate()
    await flushPromises()

    expect(listener.mock.calls.flat()).toEqual([{ type: 'systemVolumeChanged', systemVolume: 0 }])
  })

  it('rejects when iOS refuses the session', async () => {
    const { session } = await setUpSession('ios')
    jest.mocked(AudioManager.setAudioSessionActivity).mockRejectedValueOnce(new Error('Refused'))

    await expect(session.activate()).rejects.toThrow('Refused')
  })

  it('does not take the audio focus from a call or an alarm on Android', async () => {
    const { session } = await setUpSession('android')
    jest.mocked(audioRouteModule.isCallOrAlarmActive).mockResolvedValueOnce(true)

    await expect(session.activate()).rejects.toThrow('a call or an alarm is active')

    expect(AudioManager.observeAudioInterruptions).not.toHaveBeenCalled()
  })
})

describe('setNowPlaying', () => {
  it('shows the title and the state of the sound', async () => {
    const { session } = await setUpSession()

    session.setNowPlaying({ ...NOW_PLAYING, isPlaying: false })

    expect(PlaybackNotificationManager.show).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Ocean waves', state: 'paused', speed: 0 }),
    )
  })

  it('keeps timers running on Android for as long as the controls are shown', async () => {
    const { session } = await setUpSession('android')

    session.setNowPlaying(NOW_PLAYING)
    session.setNowPlaying({ ...NOW_PLAYING, isPlaying: false })
    session.setNowPlaying(null)

    expect(monitorAudioModule.startHeadlessTask).toHaveBeenCalledTimes(1)
    expect(jest.mocked(monitorAudioModule.setWakeLockHeld).mock.calls).toEqual([[true], [false]])
  })

  it('adds play and pause buttons on Android', async () => {
    const { session } = await setUpSession('android')

    session.setNowPlaying(NOW_PLAYING)

    expect(jest.mocked(PlaybackNotificationManager.enableControl).mock.calls).toEqual([
      ['play', true],
      ['pause', true],
    ])
  })
})
