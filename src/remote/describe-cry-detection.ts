import type { CryDetectionStatus } from '@/api/generated/types.gen'

import type { NurseryStatus, Reachability } from './nursery-status'

export interface CryDetectionText {
  title: string
  message: string
  tone: 'neutral' | 'success' | 'warning'
}

export const ENABLE_CAPTURE_ADVICE = 'Hold the Hub’s screen for 3 seconds, then tap Camera and mic.'

const STARTING: CryDetectionText = {
  title: 'The Hub is starting to listen',
  message: 'This takes a few seconds.',
  tone: 'neutral',
}

const TEXTS: Record<CryDetectionStatus | Exclude<Reachability, 'online'>, CryDetectionText> = {
  off: STARTING,
  starting: STARTING,
  listening: {
    title: 'The Hub is listening',
    message: 'It checks for crying by itself. No audio leaves it.',
    tone: 'success',
  },
  unavailable: {
    title: 'Enable the mic on the Hub',
    message: ENABLE_CAPTURE_ADVICE,
    tone: 'warning',
  },
  paused: {
    title: 'Cry detection is paused',
    message: 'The monitor is using the microphone. It resumes when nobody listens.',
    tone: 'warning',
  },
  lost: {
    title: 'The Hub can’t listen',
    message: 'Open Tiptoe on the Hub, and check that it may use the microphone.',
    tone: 'warning',
  },
  hubOffline: {
    title: 'The Hub is offline',
    message: 'It can’t alert you. Check its power and Wi-Fi.',
    tone: 'warning',
  },
  phoneOffline: {
    title: 'This phone is offline',
    message: 'Alerts can’t reach it until it reconnects.',
    tone: 'warning',
  },
  connecting: { title: 'Checking the Hub', message: 'This takes a moment.', tone: 'neutral' },
  unpaired: {
    title: 'No Hub in this Nursery',
    message: 'Pair a Hub to get alerts.',
    tone: 'warning',
  },
}

/** What to say about a Nursery whose cry alerts are on. */
export function describeCryDetection({ reachability, hub }: NurseryStatus): CryDetectionText {
  return TEXTS[reachability === 'online' ? (hub?.cryDetection ?? 'off') : reachability]
}

/** Returns a warning when an online Hub should detect crying and does not, and otherwise null. */
export function findCryDetectionFault(status: NurseryStatus): CryDetectionText | null {
  const text = describeCryDetection(status)
  if (status.reachability !== 'online' || text.tone !== 'warning') return null
  // The title for `unavailable` is an instruction, which needs the context of the alert settings.
  return status.hub?.cryDetection === 'paused'
    ? text
    : { ...text, title: 'The Hub can’t hear crying' }
}
