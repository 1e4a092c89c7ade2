import { defineFixtures, noop } from '@/lib/fixtures'
import {
  LONGEST_NURSERY_NAME,
  SAMPLE_NURSERY,
  SAMPLE_STATUSES,
} from '@/remote/nursery-status.samples'

import { MoreView } from './MoreView'
import { SettingsView, type SettingsViewProps } from './SettingsView'

const online = {
  nursery: SAMPLE_NURSERY,
  status: SAMPLE_STATUSES.playing,
  onOpen: noop,
  onOpenAccount: noop,
}

export const more = defineFixtures(
  MoreView,
  {
    online,
    caregiver: { ...online, nursery: { ...SAMPLE_NURSERY, role: 'caregiver' } },
    hubOffline: { ...online, status: SAMPLE_STATUSES.hubOffline },
    phoneOffline: { ...online, status: SAMPLE_STATUSES.phoneOffline },
    longestText: {
      ...online,
      nursery: {
        ...SAMPLE_NURSERY,
        name: LONGEST_NURSERY_NAME,
        autoSootheEnabled: true,
        volumeLimit: 0.6,
      },
      status: SAMPLE_STATUSES.longestText,
    },
  },
  { tab: 'More' },
)

const saved: SettingsViewProps = {
  nurseryName: SAMPLE_NURSERY.name,
  addStepMin: 15,
  fadeSec: 60,
  isSavingFade: false,
  fadeErrorMessage: null,
  onAddStepChange: noop,
  onFadeChange: noop,
  onRetryFade: noop,
}

export const settings = defineFixtures(
  SettingsView,
  {
    saved,
    saving: { ...saved, fadeSec: 70, isSavingFade: true },
    saveFailed: {
      ...saved,
      fadeErrorMessage: 'Couldn’t connect. Check your connection and try again.',
    },
    longestText: { ...saved, nurseryName: LONGEST_NURSERY_NAME, addStepMin: 120, fadeSec: 290 },
  },
  { header: 'Settings' },
)
