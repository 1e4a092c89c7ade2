import AsyncStorage from '@react-native-async-storage/async-storage'
import { DeviceType, deviceType } from 'expo-device'

import type { Services } from '../services'
import { createAudioSession } from './audio-session'
import { battery } from './battery'
import { secureStorage } from './secure-storage'
import { createSoundPlayer } from './sound-player'
import { SystemOutputPicker } from './SystemOutputPicker'

export function createNativeServices(): Services {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
    deviceKind: deviceType === DeviceType.TABLET ? 'tablet' : 'phone',
    storage: AsyncStorage,
    secureStorage,
    createSoundPlayer,
    audioSession: createAudioSession(),
    OutputPicker: SystemOutputPicker,
    battery,
  }
}
