import type { ComponentType } from 'react'
import type { SwitchProps } from 'react-native'

import type { AlertNotifications } from './alert-notifications'
import type { AudioSession } from './audio-session'
import type { Battery } from './battery'
import type { Billing } from './billing'
import type { CapturePermissions } from './capture-permissions'
import type { Dialogs } from './dialogs'
import type { FileCache } from './file-cache'
import type { KeyValueStorage } from './key-value-storage'
import type { Microphone } from './microphone'
import type { MusicService } from './music'
import type { OutputPicker } from './output-picker'
import type { PlatformSignIn } from './platform-sign-in'
import type { QuickActionHost } from './quick-action-host'
import type { ScreenBrightness } from './screen-brightness'
import type { ShareText } from './share-text'
import type { SheetPresenterProps } from './sheet-presenter'
import type { CreateSoundPlayer } from './sound-player'
import type { TabNavigatorProps } from './tab-navigator'
import type { TimePickerProps } from './time-picker'
import type { VideoViewProps, WebRtc } from './web-rtc'

export type DeviceKind = 'phone' | 'tablet'

/** Addresses of the operator's terms of use and privacy policy. */
export type LegalUrls = { terms: string; privacy: string }

/** Everything the app needs from the device. An entry point hands in the implementations. */
export type Services = {
  /** Base URL of the server, for HTTP and Socket.IO. */
  apiUrl: string
  deviceKind: DeviceKind
  dialogs: Dialogs
  shareText: ShareText
  SheetPresenter: ComponentType<SheetPresenterProps>
  Switch: ComponentType<SwitchProps>
  TabNavigator: ComponentType<TabNavigatorProps>
  storage: KeyValueStorage
  /** The keychain. Readable while the phone is locked, once it has been unlocked after boot. */
  secureStorage: KeyValueStorage
  fileCache: FileCache
  createSoundPlayer: CreateSoundPlayer
  audioSession: AudioSession
  music: MusicService
  OutputPicker: OutputPicker
  battery: Battery
  screenBrightness: ScreenBrightness
  TimePicker: ComponentType<TimePickerProps>
  billing: Billing
  legalUrls: LegalUrls
  /** Null when this build offers no platform sign-in. */
  platformSignIn: PlatformSignIn | null
  capturePermissions: CapturePermissions
  microphone: Microphone
  alertNotifications: AlertNotifications
  quickActionHost: QuickActionHost
  webRtc: WebRtc
  VideoView: ComponentType<VideoViewProps>
  /** Sends a caught error to crash reporting. */
  reportError: (error: unknown) => void
  /** Sets the colours of what the system draws: alerts, sheets, the tab bar. */
  setNativeColorScheme: (scheme: 'dark' | 'light' | 'system') => void
}
