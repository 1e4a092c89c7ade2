import { millisecondsInMinute } from 'date-fns/constants'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { showToast } from '@/lib/toast'
import { getRemainingMs } from '@/playback/get-remaining-ms'

import { announcePlayback } from './announce-playback'
import { sendCommand } from './send-command'

/** Adds `minutes` to the timer, and says so when the result is capped by the plan's limit. */
export async function sendAddTime(nursery: NurseryDetails, minutes: number): Promise<void> {
  const playback = await sendCommand(nursery.id, { type: 'addTime', minutes })
  if (!playback) return

  const { maxTimerMin } = nursery.limits
  const remainingMs = getRemainingMs(playback, Date.parse(playback.updatedAt)) ?? 0
  if (remainingMs >= maxTimerMin * millisecondsInMinute) {
    showToast(`The timer is at its ${maxTimerMin}-minute limit`)
  } else {
    announcePlayback(nursery, 'addTime')
  }
}
