import { defineFixtures, noop } from '@/lib/fixtures'
import {
  createSampleStatus,
  LONGEST_NURSERY_NAME,
  SAMPLE_NURSERY,
  SAMPLE_PAID_NURSERY,
  SAMPLE_PLAYBACK,
  SAMPLE_STATUSES,
} from '@/remote/nursery-status.samples'
import { getTimerOptions } from '@/remote/timer-model'

import { PlayerView, type PlayerViewProps } from './PlayerView'
import { TimerSheet } from './TimerSheet'

const playing: PlayerViewProps = {
  nursery: SAMPLE_NURSERY,
  status: SAMPLE_STATUSES.playing,
  pendingActions: [],
  goTo: { soundId: 'ocean-waves', pendingSoundId: null, onToggle: noop },
  addStepMin: 15,
  onCommand: noop,
  onAddTime: noop,
  onVolumeChange: noop,
  onOpenTimer: noop,
  onPairHub: noop,
  onBack: noop,
}

export const player = defineFixtures(
  PlayerView,
  {
    ...Object.fromEntries(
      Object.entries(SAMPLE_STATUSES).map(([name, status]) => [name, { ...playing, status }]),
    ),
    pending: { ...playing, pendingActions: [{ type: 'pause' }, { type: 'addTime', minutes: 15 }] },
    volumeLimit: { ...playing, status: createSampleStatus({ playback: { volumeLimit: 0.6 } }) },
    scheduled: {
      ...playing,
      status: createSampleStatus({ playback: { startReason: 'schedule' } }),
    },
    autoSoothe: {
      ...playing,
      status: createSampleStatus({
        playback: { startReason: 'autoSoothe', startedAt: SAMPLE_PLAYBACK.updatedAt },
      }),
    },
    autoSootheExhausted: {
      ...playing,
      status: createSampleStatus({
        hub: { autoSoothe: 'exhausted' },
        playback: { status: 'idle', endsAt: null },
      }),
    },
    ducked: { ...playing, status: createSampleStatus({ hub: { isDucked: true } }) },
    microphoneLost: { ...playing, status: createSampleStatus({ hub: { cryDetection: 'lost' } }) },
    offlineWithCryAlerts: {
      ...playing,
      nursery: { ...SAMPLE_NURSERY, cryAlertsEnabled: true },
      status: SAMPLE_STATUSES.hubOffline,
    },
    severalNotices: {
      ...playing,
      status: createSampleStatus({
        hub: { cryDetection: 'unavailable', isMuted: true },
        playback: { isTimerShortened: true },
      }),
    },
    timerShortened: {
      ...playing,
      status: createSampleStatus({ playback: { isTimerShortened: true } }),
    },
    appleMusic: {
      ...playing,
      status: createSampleStatus({
        playback: { soundId: 'music:apple:album:1', soundTitle: 'Cradle songs' },
      }),
    },
    unpairedCaregiver: {
      ...playing,
      nursery: { ...SAMPLE_NURSERY, role: 'caregiver' },
      status: SAMPLE_STATUSES.unpaired,
    },
    longestText: {
      ...playing,
      nursery: { ...SAMPLE_PAID_NURSERY, name: LONGEST_NURSERY_NAME },
      status: SAMPLE_STATUSES.longestText,
      addStepMin: 120,
    },
  },
  { tab: 'Player' },
)

const sheet = { isOpen: true, onSelect: noop, onStop: noop, onClose: noop }

export const timerSheet = defineFixtures(TimerSheet, {
  locked: {
    ...sheet,
    options: getTimerOptions(SAMPLE_PLAYBACK, SAMPLE_NURSERY.limits),
    fadeSec: 60,
    canStop: false,
  },
  paidAndPlaying: {
    ...sheet,
    options: getTimerOptions(SAMPLE_PLAYBACK, SAMPLE_PAID_NURSERY.limits),
    fadeSec: 90,
    canStop: true,
  },
})
