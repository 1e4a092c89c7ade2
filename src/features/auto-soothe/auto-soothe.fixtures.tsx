import type { HubStatus } from '@/api/generated/types.gen'
import { defineFixtures, noop } from '@/lib/fixtures'
import {
  createSampleStatus,
  SAMPLE_NURSERY,
  SAMPLE_STATUSES,
} from '@/remote/nursery-status.samples'

import { AutoSootheView, type AutoSootheViewProps } from './AutoSootheView'

function createProps(hub: Partial<HubStatus>): AutoSootheViewProps {
  return {
    nursery: { ...SAMPLE_NURSERY, autoSootheEnabled: true, cryAlertsEnabled: true },
    status: createSampleStatus({ hub: { cryDetection: 'listening', ...hub } }),
    isSaving: false,
    onChange: noop,
  }
}

const ready = createProps({ autoSoothe: 'ready' })

export const autoSoothe = defineFixtures(
  AutoSootheView,
  {
    off: { ...ready, nursery: SAMPLE_NURSERY },
    saving: { ...ready, nursery: SAMPLE_NURSERY, isSaving: true },
    ready,
    playing: createProps({ autoSoothe: 'playing' }),
    paused: createProps({ autoSoothe: 'paused' }),
    recentlyStopped: createProps({ autoSoothe: 'recentlyStopped' }),
    exhausted: createProps({ autoSoothe: 'exhausted' }),
    microphoneOff: createProps({ cryDetection: 'unavailable' }),
    cryAlertsOff: { ...ready, nursery: { ...SAMPLE_NURSERY, autoSootheEnabled: true } },
    hubOffline: { ...ready, status: SAMPLE_STATUSES.hubOffline },
    phoneOffline: { ...ready, status: SAMPLE_STATUSES.phoneOffline },
  },
  { header: 'Auto-soothe' },
)
