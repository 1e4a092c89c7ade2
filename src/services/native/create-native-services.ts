import AsyncStorage from '@react-native-async-storage/async-storage'
import { DeviceType, deviceType } from 'expo-device'
import { Appearance, Switch } from 'react-native'

import type { Services } from '../services'
import { createAlertNotifications } from './alert-notifications'
import { createAudioSession } from './audio-session'
import { battery } from './battery'
import { createBilling } from './billing'
import { capturePermissions } from './capture-permissions'
import { startCrashReporter } from './crash-reporter'
import { dialogs } from './dialogs'
import { fileCache } from './file-cache'
import { microphone } from './microphone'
import { createMusicService } from './music'
import { createPlatformSignIn } from './platform-sign-in'
import { quickActionHost } from './quick-action-host'
import { screenBrightness } from './screen-brightness'
import { secureStorage } from './secure-storage'
import { shareText } from './share-text'
import { SheetPresenter } from './sheet-presenter'
import { createSoundPlayer } from './sound-player'
import { SystemOutputPicker } from './SystemOutputPicker'
import { SystemTimePicker } from './SystemTimePicker'
import { TabNavigator } from './tab-navigator'
import { VideoView } from './VideoView'
import { webRtc } from './web-rtc'

function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's base URL.")
  return apiUrl
}

export function createNativeServices(): Services {
  // First, so that a failure in any other service is reported.
  const reportError = startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN)
  const apiUrl = getApiUrl()
  const audioSession = createAudioSession()
  return {
    reportError,
    apiUrl,
    deviceKind: deviceType === DeviceType.TABLET ? 'tablet' : 'phone',
    dialogs,
    shareText,
    SheetPresenter,
    Switch,
    TabNavigator,
    storage: AsyncStorage,
    secureStorage,
    fileCache,
    createSoundPlayer,
    audioSession,
    music: createMusicService(audioSession),
    OutputPicker: SystemOutputPicker,
    battery,
    screenBrightness,
    TimePicker: SystemTimePicker,
    billing: createBilling(),
    legalUrls: {
      terms: process.env.EXPO_PUBLIC_TERMS_URL || `${apiUrl}/terms`,
      privacy: process.env.EXPO_PUBLIC_PRIVACY_URL || `${apiUrl}/privacy`,
    },
    platformSignIn: createPlatformSignIn(process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID),
    capturePermissions,
    microphone,
    alertNotifications: createAlertNotifications(),
    quickActionHost,
    webRtc,
    VideoView,
    setNativeColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),
  }
}
