import type { HubStatus, NurseryDetails, PlaybackState } from '@/api/generated/types.gen'

import { getNurseryStatus, type NurseryStatus, type NurseryStatusInput } from './nursery-status'

export const SAMPLE_NOW_MS = new Date(2027, 0, 9, 20, 14).getTime()

export function getSampleTime(offsetMs: number): string {
  return new Date(SAMPLE_NOW_MS + offsetMs).toISOString()
}

export const SAMPLE_NURSERY: NurseryDetails = {
  id: 'nursery-1',
  name: 'Upstairs room',
  role: 'owner',
  fadeSec: 60,
  volumeLimit: 1,
  autoSootheEnabled: false,
  goToSoundId: null,
  cryAlertsEnabled: false,
  crySensitivity: 'med',
  insightsEnabled: false,
  hasHub: true,
  limits: { maxTimerMin: 30, isAllNightAllowed: false, isMusicAllowed: false, maxNurseryCount: 1 },
}

export const SAMPLE_PAID_NURSERY: NurseryDetails = {
  ...SAMPLE_NURSERY,
  limits: { maxTimerMin: 180, isAllNightAllowed: true, isMusicAllowed: true, maxNurseryCount: 5 },
}

export const LONGEST_NURSERY_NAME = 'Grandparents’ summerhouse room'

export const SAMPLE_HUB: HubStatus = {
  hubId: 'hub-1',
  platform: 'phone',
  online: true,
  lastSeenAt: getSampleTime(-2000),
  batteryPct: 82,
  charging: true,
  output: 'bluetooth',
  isMuted: false,
}

export const SAMPLE_PLAYBACK: PlaybackState = {
  revision: 1,
  status: 'playing',
  soundId: 'ocean-waves',
  volume: 0.45,
  timerMin: 30,
  allNight: false,
  endsAt: getSampleTime(1_471_000),
  remainingMs: null,
  durationMs: 1_800_000,
  fadeSec: 60,
  pausedBy: null,
  isInterrupted: false,
  updatedAt: getSampleTime(-329_000),
}

type SampleOverrides = Partial<Omit<NurseryStatusInput, 'live'>> & {
  hub?: Partial<HubStatus>
  playback?: Partial<PlaybackState>
  live?: Partial<NurseryStatusInput['live']>
}

export function createSampleStatus(overrides: SampleOverrides = {}): NurseryStatus {
  const { hub, playback, live, ...input } = overrides
  return getNurseryStatus({
    hasHub: true,
    connectionStatus: 'connected',
    nowMs: SAMPLE_NOW_MS,
    clockOffsetMs: 0,
    live: {
      hub: { ...SAMPLE_HUB, ...hub },
      playback: { ...SAMPLE_PLAYBACK, ...playback },
      isSynchronized: true,
      ...live,
    },
    ...input,
  })
}

const IDLE = { status: 'idle', endsAt: null, durationMs: null } as const
const PAUSED = { status: 'paused', endsAt: null, remainingMs: 1_471_000 } as const
const OFFLINE = { online: false, lastSeenAt: getSampleTime(-180_000) }

/** One status for each situation that a Remote's screens must show. */
export const SAMPLE_STATUSES = {
  playing: createSampleStatus(),
  idle: createSampleStatus({ playback: { ...IDLE, soundId: 'white-noise' } }),
  paused: createSampleStatus({ playback: { ...PAUSED, pausedBy: 'remote' } }),
  pausedOnHub: createSampleStatus({
    playback: { ...PAUSED, pausedBy: 'hub', soundId: 'brahms-lullaby' },
  }),
  fading: createSampleStatus({ playback: { status: 'fading', endsAt: getSampleTime(42_000) } }),
  allNight: createSampleStatus({
    playback: {
      soundId: 'night-rain',
      allNight: true,
      timerMin: null,
      endsAt: null,
      durationMs: null,
    },
  }),
  interrupted: createSampleStatus({ playback: { isInterrupted: true } }),
  soundFailed: createSampleStatus({
    playback: { soundId: 'white-noise', failedSoundTitle: 'Rain on the roof' },
  }),
  soundPending: createSampleStatus({
    playback: { soundId: 'white-noise', failedSoundTitle: 'Fan', pendingSoundId: 'fan' },
  }),
  muted: createSampleStatus({ hub: { isMuted: true, output: 'speaker' } }),
  lowBattery: createSampleStatus({
    hub: { batteryPct: 14, charging: false, output: 'streaming' },
    playback: { ...IDLE, soundId: 'brahms-lullaby' },
  }),
  hubOffline: createSampleStatus({ hub: OFFLINE }),
  endedWhileOffline: createSampleStatus({
    hub: OFFLINE,
    playback: { endsAt: getSampleTime(-60_000) },
  }),
  phoneOffline: createSampleStatus({ connectionStatus: 'disconnected' }),
  launchedOffline: createSampleStatus({
    connectionStatus: 'disconnected',
    live: { hub: null, playback: null, isSynchronized: false },
  }),
  reconnecting: createSampleStatus({ connectionStatus: 'connecting' }),
  connecting: createSampleStatus({
    connectionStatus: 'connecting',
    live: { hub: null, playback: null, isSynchronized: false },
  }),
  unpaired: createSampleStatus({ hasHub: false }),
  longestText: createSampleStatus({
    hub: { batteryPct: 14, charging: false },
    playback: {
      soundId: 'all-through-the-night',
      timerMin: 180,
      endsAt: getSampleTime(10_471_000),
      durationMs: 10_800_000,
    },
  }),
}
