import { AccessibilityInfo } from 'react-native'

import type { CommandAction, NurseryDetails } from '@/api/generated/types.gen'
import { selectLiveNursery, useLiveNurseryStore } from '@/stores/live-nursery-store'

import { describePlayback } from './describe-playback'
import { getNurseryStatus } from './nursery-status'
import { getSoundTitle } from './sound-title'

/** A slider or a switch reports its own value, so its commands are not listed. */
const ANNOUNCED_TYPES: CommandAction['type'][] = [
  'play',
  'pause',
  'resume',
  'stop',
  'next',
  'addTime',
  'setTimer',
  'startRoutine',
  'startQuickTimer',
]

/** Has the screen reader speak the state in which the Hub has confirmed a command of `type`. */
export function announcePlayback(
  { id, hasHub }: NurseryDetails,
  type: CommandAction['type'],
): void {
  if (!ANNOUNCED_TYPES.includes(type)) return
  const state = useLiveNurseryStore.getState()
  const status = getNurseryStatus({
    hasHub,
    live: selectLiveNursery(state, id),
    connectionStatus: state.connectionStatus,
    nowMs: Date.now(),
    clockOffsetMs: state.clock?.getOffsetMs() ?? 0,
  })
  AccessibilityInfo.announceForAccessibility(
    `${getSoundTitle(status)}, ${describePlayback(status)}`,
  )
}
