import type { AutoSootheStatus, NurseryDetails } from '@/api/generated/types.gen'
import type { StatusRowProps } from '@/components/common/status-row'
import { MAX_SOOTHE_TRY_COUNT, SOOTHE_RESET_MIN } from '@/playback/auto-soothe'
import { SILENCE_HOLD_MIN } from '@/playback/automatic-start'
import { describeCryDetection } from '@/remote/describe-cry-detection'
import type { NurseryStatus } from '@/remote/nursery-status'

const TEXTS: Record<AutoSootheStatus, StatusRowProps> = {
  off: { title: 'Turning it on', message: 'This takes a moment.', tone: 'neutral' },
  ready: { title: 'Ready', message: 'The Hub is listening for crying.', tone: 'success' },
  playing: {
    title: 'A sound is playing',
    message: 'Auto-soothe is ready again when it ends.',
    tone: 'neutral',
  },
  paused: {
    title: 'Waiting: the sound is paused',
    message:
      'It never overrides a pause. Resume the sound, or stop it from the timer on the Player.',
    tone: 'warning',
  },
  recentlyStopped: {
    title: 'Waiting: someone stopped the sound',
    message: `It’s ready again ${SILENCE_HOLD_MIN} minutes after the stop.`,
    tone: 'neutral',
  },
  exhausted: {
    title: `Stopped after ${MAX_SOOTHE_TRY_COUNT} tries`,
    message: `It’s ready again once you play a sound, or after ${SOOTHE_RESET_MIN} quiet minutes.`,
    tone: 'warning',
  },
}

const NEEDS_CRY_ALERTS: StatusRowProps = {
  title: 'Auto-soothe needs cry alerts',
  message: 'They are off, so the Hub isn’t listening.',
  tone: 'warning',
}

const HUB_OFFLINE: StatusRowProps = {
  title: 'The Hub is offline',
  message:
    'If it’s still running it can soothe, but it can’t alert you. Check its power and Wi-Fi.',
  tone: 'warning',
}

/** What to say about a Nursery whose auto-soothe is on. */
export function describeAutoSoothe(nursery: NurseryDetails, status: NurseryStatus): StatusRowProps {
  if (!nursery.cryAlertsEnabled) return NEEDS_CRY_ALERTS
  if (status.reachability === 'hubOffline') return HUB_OFFLINE
  const isListening = status.reachability === 'online' && status.hub?.cryDetection === 'listening'
  return isListening ? TEXTS[status.hub?.autoSoothe ?? 'off'] : describeCryDetection(status)
}
