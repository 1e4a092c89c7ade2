import { millisecondsInMinute } from 'date-fns/constants'

import { Pressable } from '@/components/ui/pressable'
import { defineFixtures, noop } from '@/lib/fixtures'
import { INITIAL_PLAYBACK, type PlaybackState } from '@/playback/playback-state'
import type { OutputPickerProps } from '@/services/output-picker'

import { HubPlayerView, type HubPlayerViewProps } from './HubPlayerView'

const NOW_MS = Date.UTC(2027, 0, 10, 20, 14)
const REMAINING_MS = 24 * millisecondsInMinute + 31_000

const playback: PlaybackState = {
  ...INITIAL_PLAYBACK,
  status: 'playing',
  soundId: 'ocean-waves',
  soundTitle: 'Ocean waves',
  endsAt: NOW_MS + REMAINING_MS,
  durationMs: 30 * millisecondsInMinute,
}

const playing: HubPlayerViewProps = {
  playback,
  nowMs: NOW_MS,
  nurseryName: 'Upstairs room',
  connection: 'online',
  device: {
    batteryPct: 64,
    charging: true,
    output: 'speaker',
    isMuted: false,
    isCameraAvailable: true,
    isMicrophoneAvailable: false,
    cryDetection: 'off',
  },
  viewers: [],
  captureSheet: {
    isOpen: false,
    device: { isCameraAvailable: true, isMicrophoneAvailable: false },
    deniedDevice: null,
    onChange: noop,
    onOpenSettings: noop,
    onClose: noop,
  },
  mode: 'resting',
  OutputPicker: (props: OutputPickerProps) => <Pressable {...props} />,
  onTransport: noop,
  onVolumeChange: noop,
  onTouch: noop,
  onAccessibilityAction: noop,
  onOpenCaptureSheet: noop,
  onUnpairRequest: noop,
  onUnpairCancel: noop,
  onUnpair: noop,
}

function withPlayback(changes: Partial<PlaybackState>): HubPlayerViewProps {
  return { ...playing, playback: { ...playback, ...changes } }
}

export const hubPlayer = defineFixtures(HubPlayerView, {
  playing,
  onBattery: { ...playing, device: { ...playing.device, charging: false } },
  microphoneLost: { ...playing, device: { ...playing.device, cryDetection: 'lost' } },
  controls: { ...playing, mode: 'controls', device: { ...playing.device, output: 'bluetooth' } },
  appleMusicControls: {
    ...withPlayback({ soundId: 'music:apple:album:1', soundTitle: 'Cradle songs' }),
    mode: 'controls',
  },
  unpair: { ...playing, mode: 'unpair' },
  captureSheet: { ...playing, captureSheet: { ...playing.captureSheet, isOpen: true } },
  captureDenied: {
    ...playing,
    captureSheet: { ...playing.captureSheet, isOpen: true, deniedDevice: 'microphone' },
  },
  watched: {
    ...playing,
    viewers: [
      { name: 'Parent', isListening: true, isTalking: false },
      { name: 'Grandparent', isListening: false, isTalking: false },
    ],
  },
  dimmed: { ...playing, mode: 'dimmed' },
  idle: withPlayback(INITIAL_PLAYBACK),
  paused: withPlayback({ status: 'paused', endsAt: null, remainingMs: REMAINING_MS }),
  fading: withPlayback({
    status: 'fading',
    soundId: 'night-rain',
    soundTitle: 'Night rain',
    endsAt: NOW_MS + 42_000,
  }),
  allNight: withPlayback({
    soundId: 'heartbeat',
    soundTitle: 'Heartbeat',
    allNight: true,
    endsAt: null,
    durationMs: null,
  }),
  interrupted: withPlayback({ isInterrupted: true }),
  offline: { ...playing, connection: 'offline' },
  unpairedWhilePlaying: { ...playing, nurseryName: null },
  longestText: {
    ...withPlayback({
      soundId: 'all-through-the-night',
      soundTitle: 'All Through the Night',
      endsAt: NOW_MS + 179 * millisecondsInMinute,
      durationMs: 180 * millisecondsInMinute,
    }),
    nurseryName: 'W'.repeat(30),
    connection: 'offline',
    device: {
      ...playing.device,
      batteryPct: 100,
      charging: false,
      output: 'streaming',
      isMuted: true,
    },
    mode: 'controls',
  },
})
