import { Platform } from 'react-native'
import { type PlaybackControlName, PlaybackNotificationManager } from 'react-native-audio-api'

import type { NowPlaying } from '../audio-session'

// Android starts with no control, and iOS with play, pause and all of these.
const ANDROID_ADDED_CONTROLS: PlaybackControlName[] = ['play', 'pause']
const IOS_REMOVED_CONTROLS: PlaybackControlName[] = [
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
]

function setControls(): Promise<void>[] {
  return Platform.OS === 'android'
    ? ANDROID_ADDED_CONTROLS.map((name) => PlaybackNotificationManager.enableControl(name, true))
    : IOS_REMOVED_CONTROLS.map((name) => PlaybackNotificationManager.enableControl(name, false))
}

/**
 * On Android this notification also runs the foreground service that background audio needs.
 * expo-audio's `setActiveForLockScreen` is not used: it is tied to one player, so the service would
 * stop at each change of sound, and its buttons drive the player without telling JavaScript.
 */
export async function updateLockScreen(nowPlaying: NowPlaying | null): Promise<void> {
  if (nowPlaying === null) return PlaybackNotificationManager.hide()

  // The calls are not awaited one by one, so that a later `hide` cannot run between them.
  await Promise.all([
    ...setControls(),
    PlaybackNotificationManager.show({
      title: nowPlaying.title,
      artist: 'Tiptoe',
      state: nowPlaying.isPlaying ? 'playing' : 'paused',
      speed: nowPlaying.isPlaying ? 1 : 0,
    }),
  ])
}
