import { BUNDLED_SOUNDS } from '@/lib/bundled-sounds'
import { defineFixtures, noop } from '@/lib/fixtures'
import { SAMPLE_STATUSES } from '@/remote/nursery-status.samples'

import { SoundsView, type SoundsViewProps } from './SoundsView'

const playing: SoundsViewProps = {
  sounds: BUNDLED_SOUNDS,
  status: SAMPLE_STATUSES.playing,
  pendingActions: [],
  onCommand: noop,
  onOpenPlayer: noop,
}

export const sounds = defineFixtures(
  SoundsView,
  {
    playing,
    idle: { ...playing, status: SAMPLE_STATUSES.idle },
    pending: { ...playing, pendingActions: [{ type: 'play', soundId: 'night-rain' }] },
    pausedOnHub: { ...playing, status: SAMPLE_STATUSES.pausedOnHub },
    connecting: { ...playing, status: SAMPLE_STATUSES.connecting },
    hubOffline: { ...playing, status: SAMPLE_STATUSES.hubOffline },
    unpaired: { ...playing, status: SAMPLE_STATUSES.unpaired },
    longestText: {
      ...playing,
      sounds: BUNDLED_SOUNDS.slice(6),
      status: SAMPLE_STATUSES.longestText,
    },
  },
  { tab: 'Sounds' },
)
