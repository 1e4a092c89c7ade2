import { defineFixtures, noop } from '@/lib/fixtures'
import {
  createSampleStatus,
  SAMPLE_NURSERY,
  SAMPLE_STATUSES,
} from '@/remote/nursery-status.samples'

import { SetupAdviceView } from './SetupAdviceView'
import { VolumeLimitView, type VolumeLimitViewProps } from './VolumeLimitView'

const limited: VolumeLimitViewProps = {
  nursery: { ...SAMPLE_NURSERY, volumeLimit: 0.6 },
  status: createSampleStatus({ playback: { volumeLimit: 0.6 } }),
  isSaving: false,
  onChange: noop,
}

export const volumeLimit = defineFixtures(
  VolumeLimitView,
  {
    unlimited: { ...limited, nursery: SAMPLE_NURSERY, status: SAMPLE_STATUSES.playing },
    limited,
    saving: { ...limited, status: SAMPLE_STATUSES.playing, isSaving: true },
    hubOffline: { ...limited, status: SAMPLE_STATUSES.hubOffline },
    phoneOffline: { ...limited, status: SAMPLE_STATUSES.phoneOffline },
    appleMusic: {
      ...limited,
      status: createSampleStatus({
        playback: { volumeLimit: 0.6, soundId: 'music:apple:album:1' },
      }),
    },
    caregiver: { ...limited, nursery: { ...limited.nursery, role: 'caregiver' } },
  },
  { header: 'Volume limit' },
)

export const setupAdvice = defineFixtures(
  SetupAdviceView,
  { default: { onSetLimit: noop, onDismiss: noop } },
  { isPartial: true },
)
