import { createSoundPlayer } from '@/services/native/sound-player'
import type { Services } from '@/services/services'

import { createFakePlatformSignIn } from '../test/fakes/platform-sign-in'
import { createPreviewAlertNotifications } from './stand-ins/alert-notifications'
import { createPreviewAudioSession } from './stand-ins/audio-session'
import { createPreviewBattery } from './stand-ins/battery'
import { createPreviewBilling } from './stand-ins/billing'
import { previewCapturePermissions } from './stand-ins/capture-permissions'
import { dialogs } from './stand-ins/dialogs'
import { previewFileCache } from './stand-ins/file-cache'
import { createPreviewMicrophone } from './stand-ins/microphone'
import { previewMusic } from './stand-ins/music'
import { PreviewOutputPicker } from './stand-ins/PreviewOutputPicker'
import { PreviewTimePicker } from './stand-ins/PreviewTimePicker'
import { PreviewVideoView } from './stand-ins/PreviewVideoView'
import { previewQuickActionHost } from './stand-ins/quick-action-host'
import { previewScreenBrightness } from './stand-ins/screen-brightness'
import { shareText } from './stand-ins/share-text'
import { SheetPresenter } from './stand-ins/sheet-presenter'
import { Switch } from './stand-ins/switch'
import { TabNavigator } from './stand-ins/tab-navigator'
import { createTabStorage } from './stand-ins/tab-storage'
import { previewWebRtc } from './stand-ins/web-rtc'

export function createPreviewServices(): Services {
  // End-to-end tests set the key to point one exported preview at their own server.
  const apiUrl =
    localStorage.getItem('tiptoe.apiUrl') ??
    process.env.EXPO_PUBLIC_API_URL ??
    'http://localhost:8000'
  return {
    apiUrl,
    deviceKind: 'phone',
    dialogs,
    shareText,
    SheetPresenter,
    Switch,
    TabNavigator,
    storage: createTabStorage('storage'),
    secureStorage: createTabStorage('secureStorage'),
    fileCache: previewFileCache,
    // expo-audio also runs in a browser, so the preview uses the phone's player.
    createSoundPlayer,
    audioSession: createPreviewAudioSession(),
    music: previewMusic,
    OutputPicker: PreviewOutputPicker,
    battery: createPreviewBattery(),
    screenBrightness: previewScreenBrightness,
    TimePicker: PreviewTimePicker,
    billing: createPreviewBilling(),
    legalUrls: { terms: `${apiUrl}/terms`, privacy: `${apiUrl}/privacy` },
    platformSignIn: createFakePlatformSignIn(),
    capturePermissions: previewCapturePermissions,
    microphone: createPreviewMicrophone(),
    alertNotifications: createPreviewAlertNotifications(),
    quickActionHost: previewQuickActionHost,
    webRtc: previewWebRtc,
    VideoView: PreviewVideoView,
    reportError: console.error,
    setNativeColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme
    },
  }
}
