import { createAudioPlayer } from 'expo-audio'
import { Platform } from 'react-native'
import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api'

import { monitorAudioModule } from '../../../modules/monitor-audio'
import { createAudioHolds } from './audio-holds'

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }))
jest.mock('../../../modules/monitor-audio', () => ({
  monitorAudioModule: {
    setWakeLockHeld: jest.fn(),
    startHeadlessTask: jest.fn(),
    setMicrophoneServiceRunning: jest.fn(async () => {}),
  },
}))
jest.mock('./bundled-sound-assets', () => ({ findBundledSoundAsset: () => 1 }))
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), release: jest.fn() })),
}))
jest.mock('react-native-audio-api', () => ({
  AudioManager: { setAudioSessionOptions: jest.fn() },
  PlaybackNotificationManager: { show: jest.fn(async () => {}), hide: jest.fn(async () => {}) },
}))

function setUpHolds(platform: 'ios' | 'android', activate = async () => {}) {
  jest.replaceProperty(Platform, 'OS', platform)
  return createAudioHolds(activate)
}

const getSessionOptions = () => jest.mocked(AudioManager.setAudioSessionOptions).mock.lastCall?.[0]
const getKeepAlivePlayer = () => jest.mocked(createAudioPlayer).mock.results[0]?.value

afterEach(() => jest.clearAllMocks())

it('keeps the speaker, Bluetooth and AirPlay while recording', async () => {
  await setUpHolds('ios').hold('recording')

  expect(getSessionOptions()).toEqual({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
  })
})

it('returns to the playback category only after the last recorder', async () => {
  const { hold } = setUpHolds('ios')
  const releaseFirst = await hold('recording')
  const releaseSecond = await hold('recording')

  releaseFirst()
  const categoryWithOneRecorder = getSessionOptions()?.iosCategory
  releaseSecond()

  expect(categoryWithOneRecorder).toBe('playAndRecord')
  expect(getSessionOptions()?.iosCategory).toBe('playback')
})

it('returns to the playback category when activation fails', async () => {
  const { hold } = setUpHolds('ios', () => Promise.reject(new Error('A call is active')))

  await expect(hold('recording')).rejects.toThrow('A call is active')

  expect(getSessionOptions()?.iosCategory).toBe('playback')
})

it('plays silence on iOS while listening, so that the app is not suspended', async () => {
  await setUpHolds('ios').hold('listening')

  expect(getKeepAlivePlayer()).toMatchObject({ volume: 0, loop: true })
  expect(getKeepAlivePlayer().pause).not.toHaveBeenCalled()
})

it('runs the Android foreground service for as long as listening is held', async () => {
  const release = await setUpHolds('android').hold('listening')

  release()

  expect(PlaybackNotificationManager.show).toHaveBeenCalledTimes(1)
  expect(PlaybackNotificationManager.hide).toHaveBeenCalledTimes(1)
})

it('runs the Android microphone service from the first recorder to the last', async () => {
  const { hold } = setUpHolds('android')
  const releaseFirst = await hold('recording')
  const releaseSecond = await hold('recording')

  releaseFirst()
  releaseSecond()

  const { calls } = jest.mocked(monitorAudioModule.setMicrophoneServiceRunning).mock
  expect(calls).toEqual([[true], [false]])
})
