import { Linking, PermissionsAndroid, Platform } from 'react-native'

import { hubMusicModule } from '../../../modules/hub-music'
import { MAX_MUSIC_ENTRY_COUNT, type MusicService } from '../music'
import { createAppleMusicPlayer } from './apple-music-player'
import type { NativeAudioSession } from './audio-session'
import { createPlaylistPlayer } from './playlist-player'

const MAX_TRACK_COUNT = 500
const ANDROID_13_API_LEVEL = 33

type PlatformMusic = Omit<MusicService, 'listEntries' | 'openSettings'>

function createAppleMusic(audioSession: NativeAudioSession): PlatformMusic {
  return {
    provider: 'apple',
    isAuthorized: () => hubMusicModule.isAuthorized(),
    authorize: () => hubMusicModule.authorize(),
    createPlayer: (kind, itemId) => createAppleMusicPlayer(kind, itemId, audioSession),
  }
}

function createDeviceMusic(): PlatformMusic {
  const { READ_EXTERNAL_STORAGE, READ_MEDIA_AUDIO } = PermissionsAndroid.PERMISSIONS
  const permission =
    Number(Platform.Version) >= ANDROID_13_API_LEVEL ? READ_MEDIA_AUDIO : READ_EXTERNAL_STORAGE
  return {
    provider: 'device',
    isAuthorized: () => PermissionsAndroid.check(permission),
    authorize: async () => (await PermissionsAndroid.request(permission)) === 'granted',
    createPlayer: (kind, itemId) =>
      createPlaylistPlayer(hubMusicModule.listTrackUris(kind, itemId, MAX_TRACK_COUNT)),
  }
}

export function createMusicService(audioSession: NativeAudioSession): MusicService {
  return {
    ...(Platform.OS === 'ios' ? createAppleMusic(audioSession) : createDeviceMusic()),
    openSettings: () => Linking.openSettings(),
    listEntries: (kind) => hubMusicModule.listEntries(kind, MAX_MUSIC_ENTRY_COUNT),
  }
}
