import { defineFixtures, noop } from '@/lib/fixtures'
import { LONGEST_NURSERY_NAME } from '@/remote/nursery-status.samples'

import {
  QuickActionSettingsView,
  type QuickActionSettingsViewProps,
} from './QuickActionSettingsView'

const apple: QuickActionSettingsViewProps = {
  platform: 'apple',
  nurseries: [{ id: 'nursery-1', name: 'Upstairs room' }],
  defaultNurseryId: 'nursery-1',
  isNotificationEnabled: false,
  isPermissionDenied: false,
  onNurseryChange: noop,
  onNotificationChange: noop,
  onOpenSystemSettings: noop,
}

const nurseries = [...apple.nurseries, { id: 'nursery-2', name: LONGEST_NURSERY_NAME }]

export const quickActionSettings = defineFixtures(
  QuickActionSettingsView,
  {
    apple,
    appleWithTwoNurseries: { ...apple, nurseries, defaultNurseryId: 'nursery-2' },
    android: { ...apple, platform: 'android', nurseries, isNotificationEnabled: true },
    permissionDenied: { ...apple, platform: 'android', isPermissionDenied: true },
  },
  { header: 'Settings', isPartial: true },
)
