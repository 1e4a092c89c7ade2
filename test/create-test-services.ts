import { Switch } from 'react-native'

import type { Services } from '@/services/services'

import { SheetPresenter } from '../dev/stand-ins/sheet-presenter'
import { createFakeAlertNotifications } from './fakes/alert-notifications'
import { createFakeAudioSession } from './fakes/audio-session'
import { createFakeBattery } from './fakes/battery'
import { createFakeBilling } from './fakes/billing'
import { createFakeCapturePermissions } from './fakes/capture-permissions'
import { createFakeDialogs } from './fakes/dialogs'
import { FakeOutputPicker } from './fakes/FakeOutputPicker'
import { FakeTimePicker } from './fakes/FakeTimePicker'
import { createFakeFileCache } from './fakes/file-cache'
import { createMemoryStorage } from './fakes/memory-storage'
import { createFakeMicrophone } from './fakes/microphone'
import { createFakeMusic } from './fakes/music'
import { createFakePlatformSignIn } from './fakes/platform-sign-in'
import { createFakeAppleHost } from './fakes/quick-action-hosts'
import { createFakeScreenBrightness } from './fakes/screen-brightness'
import { createFakeSoundPlayers } from './fakes/sound-players'
import { FakeTabNavigator } from './fakes/tab-navigator'
import { createFakeWebRtc } from './fakes/web-rtc'

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'http://api.test',
    deviceKind: 'phone',
    dialogs: createFakeDialogs(),
    shareText: jest.fn(async () => {}),
    SheetPresenter,
    Switch,
    TabNavigator: FakeTabNavigator,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    fileCache: createFakeFileCache(),
    OutputPicker: FakeOutputPicker,
    createSoundPlayer: createFakeSoundPlayers().createSoundPlayer,
    audioSession: createFakeAudioSession(),
    music: createFakeMusic(),
    battery: createFakeBattery(),
    screenBrightness: createFakeScreenBrightness(),
    TimePicker: FakeTimePicker,
    billing: createFakeBilling(),
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
    platformSignIn: createFakePlatformSignIn(),
    capturePermissions: createFakeCapturePermissions(),
    microphone: createFakeMicrophone(),
    alertNotifications: createFakeAlertNotifications(),
    quickActionHost: createFakeAppleHost(),
    webRtc: createFakeWebRtc(),
    VideoView: () => null,
    reportError: jest.fn(),
    setNativeColorScheme: jest.fn(),
    ...overrides,
  }
}
