import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt'
import House from 'lucide-react-native/icons/house'
import Settings from 'lucide-react-native/icons/settings'
import Users from 'lucide-react-native/icons/users'

import { defineFixtures, noop } from '@/lib/fixtures'
import {
  LONGEST_NURSERY_NAME,
  SAMPLE_NURSERY,
  SAMPLE_STATUSES,
} from '@/remote/nursery-status.samples'

import { listBedtimeRows } from './bedtime-rows'
import { MoreView } from './MoreView'
import { SettingsView, type SettingsViewProps } from './SettingsView'

const online = {
  nurseryName: SAMPLE_NURSERY.name,
  status: SAMPLE_STATUSES.playing,
  bedtimeRows: listBedtimeRows(SAMPLE_NURSERY, SAMPLE_STATUSES.playing, noop),
  rows: [
    { title: 'Members', subtitle: 'Invite a partner or caregiver', icon: Users, onPress: noop },
    {
      title: 'Insights',
      subtitle: 'Sounds and cry alerts, night by night',
      icon: ChartNoAxesGantt,
      onPress: noop,
    },
    {
      title: 'Settings',
      subtitle: 'Cry alerts, timers and fade length',
      icon: Settings,
      onPress: noop,
    },
    {
      title: 'Manage Nursery',
      subtitle: 'Rename it, replace its Hub or delete it',
      icon: House,
      onPress: noop,
    },
  ],
}

export const more = defineFixtures(
  MoreView,
  {
    online,
    hubOffline: { ...online, status: SAMPLE_STATUSES.hubOffline },
    longestText: {
      ...online,
      nurseryName: LONGEST_NURSERY_NAME,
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
