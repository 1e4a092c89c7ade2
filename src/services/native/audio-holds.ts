import { captureException } from '@sentry/react-native'
import { type AudioPlayer, createAudioPlayer } from 'expo-audio'
import { Platform } from 'react-native'
import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api'

import { monitorAudioModule } from '../../../modules/monitor-audio'
import type { AudioSession, AudioUse } from '../audio-session'
import { startBackgroundTimers, stopBackgroundTimers } from './background-timers'
import { findBundledSoundAsset } from './bundled-sound-assets'

type SessionOptions = Parameters<typeof AudioManager.setAudioSessionOptions>[0]

const PLAYBACK_OPTIONS: SessionOptions = {
  iosCategory: 'playback',
  iosMode: 'default',
}

// Without these options iOS moves the sound to the earpiece and drops Bluetooth and AirPlay.
const RECORDING_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
}

/** Android needs a foreground service of the right type for each use. */
const SERVICES: Partial<Record<AudioUse, Record<'start' | 'stop', () => Promise<void>>>> = {
  // react-native-audio-api's own recording notification has a button that pauses the recorder.
  recording: {
    start: () => monitorAudioModule.setMicrophoneServiceRunning(true),
    stop: () => monitorAudioModule.setMicrophoneServiceRunning(false),
  },
  listening: {
    async start() {
      await PlaybackNotificationManager.show({
        title: 'Listen is on',
        artist: 'Tiptoe',
        state: 'playing',
      })
      // Reconnecting depends on timers.
      await startBackgroundTimers('listening')
    },
    async stop() {
      await Promise.all([stopBackgroundTimers('listening'), PlaybackNotificationManager.hide()])
    },
  },
}

export interface AudioHolds {
  hold: AudioSession['hold']
  /** Sets the iOS category that the current holds need. */
  applyCategory(): void
}

/** The part of the audio session that serves the microphone, the monitor and music. */
export function createAudioHolds(activate: () => Promise<void>): AudioHolds {
  const holds = new Set<{ use: AudioUse }>()
  let keepAlivePlayer: AudioPlayer | undefined

  const isHeld = (use: AudioUse) => [...holds].some((hold) => hold.use === use)

  function applyCategory() {
    const options = isHeld('recording') ? RECORDING_OPTIONS : PLAYBACK_OPTIONS
    // A session that does not mix and the system's music player interrupt each other.
    const iosOptions = [...(options.iosOptions ?? []), 'mixWithOthers' as const]
    AudioManager.setAudioSessionOptions(isHeld('music') ? { ...options, iosOptions } : options)
  }

  // expo-audio deactivates the iOS session when its last started player is released, which would
  // stop the microphone at the end of a timer.
  function startKeepAlivePlayer() {
    keepAlivePlayer ??= createAudioPlayer(findBundledSoundAsset('white-noise'), {
      keepAudioSessionActive: true,
      allowsExternalPlayback: false,
    })
    keepAlivePlayer.volume = 0
    keepAlivePlayer.loop = true
    keepAlivePlayer.play()
    // While it plays, iOS does not suspend a locked Remote whose monitor is reconnecting, or a
    // locked Hub whose timer has to stop the music.
    if (!isHeld('listening') && !isHeld('music')) keepAlivePlayer.pause()
  }

  return {
    applyCategory,
    async hold(use) {
      const hold = { use }
      const service = Platform.OS === 'android' ? SERVICES[use] : undefined
      const wasHeld = isHeld(use)

      function releaseHold() {
        if (!holds.delete(hold) || isHeld(use)) return
        service?.stop().catch(captureException)
        if (use === 'recording' || use === 'music') applyCategory()
        if (holds.size > 0) return
        keepAlivePlayer?.pause()
        keepAlivePlayer?.release()
        keepAlivePlayer = undefined
      }

      holds.add(hold)
      try {
        applyCategory()
        if (Platform.OS === 'ios') {
          await activate()
          startKeepAlivePlayer()
        }
        if (!wasHeld) await service?.start()
      } catch (error) {
        releaseHold()
        throw error
      }
      return releaseHold
    },
  }
}
