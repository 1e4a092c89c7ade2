import { captureException } from '@sentry/react-native'
import { setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'
import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api'

import { type AudioRoute, audioRouteModule } from '../../../modules/audio-route'
import type { AudioSession, AudioSessionEvent } from '../audio-session'
import { createAudioHolds } from './audio-holds'
import { startBackgroundTimers, stopBackgroundTimers } from './background-timers'
import { updateLockScreen } from './lock-screen'

export interface NativeAudioSession extends AudioSession {
  /** For a button that reached a system player instead of the app. */
  reportButtonPress(type: 'playRequested' | 'pauseRequested'): void
}

/** The only code that configures the iOS audio session or requests Android's audio focus. */
export function createAudioSession(): NativeAudioSession {
  const listeners = new Set<(event: AudioSessionEvent) => void>()
  const holds = createAudioHolds(activate)
  let stopObserving: (() => void) | undefined
  let isConfigured = false
  let isLockScreenShown = false

  function emitEvent(event: AudioSessionEvent): void {
    listeners.forEach((listener) => listener(event))
  }

  // iOS keeps sending a speaker's button presses after the lock-screen controls are removed.
  function emitButtonPress(type: 'playRequested' | 'pauseRequested'): void {
    if (isLockScreenShown) emitEvent({ type })
  }

  function emitSystemVolume({ systemVolume }: AudioRoute): void {
    emitEvent({ type: 'systemVolumeChanged', systemVolume })
  }

  function reportRoute(): void {
    audioRouteModule.getRoute().then((route) => {
      emitEvent({ type: 'outputChanged', output: route.output })
      emitSystemVolume(route)
    }, captureException)
  }

  function startObserving(): () => void {
    const subscriptions = [
      audioRouteModule.addListener('onRouteChange', reportRoute),
      audioRouteModule.addListener('onNotificationButton', ({ button }) =>
        emitButtonPress(button === 'play' ? 'playRequested' : 'pauseRequested'),
      ),
      AudioManager.addSystemEventListener('interruption', ({ type }) =>
        emitEvent({ type: type === 'began' ? 'interruptionBegan' : 'interruptionEnded' }),
      ),
      AudioManager.addSystemEventListener('volumeChange', ({ value }) =>
        emitEvent({ type: 'systemVolumeChanged', systemVolume: value }),
      ),
      PlaybackNotificationManager.addEventListener('playbackNotificationPlay', () =>
        emitButtonPress('playRequested'),
      ),
      PlaybackNotificationManager.addEventListener('playbackNotificationPause', () =>
        emitButtonPress('pauseRequested'),
      ),
    ]
    AudioManager.observeVolumeChanges(true)

    return () => {
      subscriptions.forEach((subscription) => subscription.remove())
      AudioManager.observeVolumeChanges(false)
      AudioManager.observeAudioInterruptions(false)
    }
  }

  async function configureSession(): Promise<void> {
    // `mixWithOthers` stops expo-audio from requesting Android's audio focus, which it would take
    // from react-native-audio-api. The iOS category that this sets is replaced on activation.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    })
    holds.applyCategory()
    isConfigured = true
  }

  async function activate(): Promise<void> {
    if (!isConfigured) await configureSession()
    // react-native-audio-api does not report a refused focus request on Android.
    if (Platform.OS === 'android' && (await audioRouteModule.isCallOrAlarmActive())) {
      throw new Error('Cannot request the audio focus while a call or an alarm is active.')
    }
    await AudioManager.setAudioSessionActivity(true)
    // On Android this call is the focus request.
    AudioManager.observeAudioInterruptions(true)
    // iOS does not update the volume of an inactive session. The output is not reported here,
    // because a listener may answer `outputChanged` by activating again.
    audioRouteModule.getRoute().then(emitSystemVolume, captureException)
  }

  return {
    activate,
    hold: holds.hold,
    reportButtonPress: emitButtonPress,
    setNowPlaying(nowPlaying) {
      isLockScreenShown = nowPlaying !== null
      updateLockScreen(nowPlaying).catch(captureException)
      if (Platform.OS !== 'android') return
      // A locked Hub needs timers to reconnect, to retry its audio and to start schedules.
      const updateTimers = isLockScreenShown ? startBackgroundTimers : stopBackgroundTimers
      updateTimers('hub').catch(captureException)
    },
    subscribe(listener) {
      listeners.add(listener)
      stopObserving ??= startObserving()
      reportRoute()

      return () => {
        listeners.delete(listener)
        if (listeners.size > 0) return
        stopObserving?.()
        stopObserving = undefined
      }
    },
  }
}
