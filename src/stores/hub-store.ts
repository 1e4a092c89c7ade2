import { createStore, type StoreApi } from 'zustand'

import type {
  AutoSootheStatus,
  CommandRefusal,
  CryDetectionStatus,
  HubConfig,
  PairRequestEvent,
  UpcomingStart,
} from '@/api/generated/types.gen'
import { NO_SOOTHE_STREAK, type SootheStreak } from '@/playback/auto-soothe'
import { INITIAL_PLAYBACK, isPlaybackActive, type PlaybackState } from '@/playback/playback-state'
import type { AudioOutput } from '@/services/audio-session'
import type { BatteryStatus } from '@/services/battery'
import type { CaptureDevice } from '@/services/capture-permissions'

/** `revoked` is final: the server no longer accepts this Hub's token. */
type HubConnectionStatus = 'offline' | 'online' | 'revoked'

export interface HubDeviceStatus extends BatteryStatus {
  output: AudioOutput
  isMuted: boolean
  /** Enabled on the Hub and permitted by the system. Nothing may capture otherwise. */
  isCameraAvailable: boolean
  isMicrophoneAvailable: boolean
  cryDetection: CryDetectionStatus
  /** The monitor has lowered the sound. */
  isDucked?: boolean
  autoSoothe?: AutoSootheStatus
  upcomingStarts?: UpcomingStart[]
}

export const NO_CAPTURE_CONSENT = { camera: false, microphone: false }

export interface MonitorViewer {
  name: string
  isListening: boolean
  /** The viewer's voice is on the Hub's speaker. */
  isTalking: boolean
}

export interface CommandOutcome {
  id: string
  errorCode: CommandRefusal['errorCode'] | null
}

export interface HubState {
  /** The last configuration from the server, kept for offline use. Null while unpaired. */
  config: HubConfig | null
  /** True from an unpairing on the Hub until the server has recorded it. */
  isUnpairPending: boolean
  playback: PlaybackState
  /** When the app was last running with active playback, to within minutes. Null while inactive. */
  lastActiveAt: number | null
  connection: HubConnectionStatus
  device: HubDeviceStatus
  /** A claim from another network that awaits a confirming tap. */
  pairingRequest: PairRequestEvent | null
  /** The most recent commands from the server, kept so that a retry is not applied again. */
  commandOutcomes: CommandOutcome[]
  /** What a person enabled on the Hub itself since its latest pairing. */
  captureConsent: Record<CaptureDevice, boolean>
  /** A Remote has asked for this device's music, which nobody has allowed here yet. */
  isMusicAccessRequested: boolean
  monitorViewers: MonitorViewer[]
  isMonitorUsingMicrophone: boolean
  /** Rises by one every few seconds while crying is heard, network or not. */
  cryDetectionCount: number
  sootheStreak: SootheStreak
  /** The most recent scheduled starts that fell due, kept so that none runs twice. */
  handledStartIds: string[]
  /** The screen's brightness from before the night light took it over. */
  originalBrightness: number | null
}

export type HubStore = StoreApi<HubState>

export function createHubStore(initialState: Partial<HubState> = {}): HubStore {
  return createStore<HubState>(() => ({
    config: null,
    isUnpairPending: false,
    playback: INITIAL_PLAYBACK,
    lastActiveAt: null,
    connection: 'offline',
    device: {
      batteryPct: null,
      charging: true,
      output: 'speaker',
      isMuted: false,
      isCameraAvailable: false,
      isMicrophoneAvailable: false,
      cryDetection: 'off',
    },
    pairingRequest: null,
    commandOutcomes: [],
    captureConsent: NO_CAPTURE_CONSENT,
    isMusicAccessRequested: false,
    monitorViewers: [],
    isMonitorUsingMicrophone: false,
    cryDetectionCount: 0,
    sootheStreak: NO_SOOTHE_STREAK,
    handledStartIds: [],
    originalBrightness: null,
    ...initialState,
  }))
}

/** Unpairing does not stop a sound, so its controls stay on screen until it ends. */
export function selectHubScreen({ config, playback }: HubState): 'playing' | 'pairing' {
  return config !== null || isPlaybackActive(playback) ? 'playing' : 'pairing'
}

/** A pairing code is live only while its Hub is connected and unpaired on the server. */
export function selectCanPair({ config, connection, isUnpairPending }: HubState): boolean {
  return config === null && connection === 'online' && !isUnpairPending
}

/** Whether anything needs the Hub to listen for crying. */
export function selectIsCryDetectionEnabled({ config }: HubState): boolean {
  return config?.cryAlertsEnabled === true
}
