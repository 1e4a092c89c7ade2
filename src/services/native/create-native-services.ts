import AsyncStorage from '@react-native-async-storage/async-storage'
import { DeviceType, deviceType } from 'expo-device'

import type { Services } from '../services'
import { createAudioSession } from './audio-session'
import { battery } from './battery'
import { dialogs } from './dialogs'
import { secureStorage } from './secure-storage'
import { SheetPresenter } from './sheet-presenter'
import { createSoundPlayer } from './sound-player'
import { SystemOutputPicker } from './SystemOutputPicker'
import { TabNavigator } from './tab-navigator'

export function createNativeServices(): Services {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
    deviceKind: deviceType === DeviceType.TABLET ? 'tablet' : 'phone',
    dialogs,
    SheetPresenter,
    TabNavigator,
    storage: AsyncStorage,
    secureStorage,
    createSoundPlayer,
    audioSession: createAudioSession(),
    OutputPicker: SystemOutputPicker,
    battery,
  }
}
