import type { CryDetectionStatus } from '@/api/generated/types.gen'
import { Screen } from '@/components/ui/screen'
import { defineFixtures, noop } from '@/lib/fixtures'
import { SAMPLE_HUB, SAMPLE_STATUSES } from '@/remote/nursery-status.samples'

import { AlertSettingsView, type AlertSettingsViewProps } from './AlertSettingsView'

function AlertSettingsScreen(props: AlertSettingsViewProps) {
  return (
    <Screen hasHeader>
      <AlertSettingsView {...props} />
    </Screen>
  )
}

const createStatus = (cryDetection: CryDetectionStatus) => ({
  ...SAMPLE_STATUSES.playing,
  hub: { ...SAMPLE_HUB, cryDetection },
})

const listening: AlertSettingsViewProps = {
  status: createStatus('listening'),
  cryAlertsEnabled: true,
  crySensitivity: 'med',
  savingField: null,
  reach: 'reachable',
  isSendingTest: false,
  onCryAlertsChange: noop,
  onSensitivityChange: noop,
  onFixReach: noop,
  onSendTest: noop,
}

export const alertSettings = defineFixtures(
  AlertSettingsScreen,
  {
    listening,
    off: { ...listening, cryAlertsEnabled: false, reach: 'permissionRequired' },
    saving: { ...listening, cryAlertsEnabled: false, savingField: 'cryAlertsEnabled' },
    starting: { ...listening, status: createStatus('starting'), reach: 'checking' },
    microphoneOff: { ...listening, status: createStatus('unavailable'), reach: 'permissionDenied' },
    paused: { ...listening, status: createStatus('paused'), reach: 'foregroundOnly' },
    microphoneLost: {
      ...listening,
      status: createStatus('lost'),
      crySensitivity: 'high',
      reach: 'batteryRestricted',
    },
    hubOffline: { ...listening, status: SAMPLE_STATUSES.hubOffline, isSendingTest: true },
    phoneOffline: { ...listening, status: SAMPLE_STATUSES.phoneOffline, reach: 'unknown' },
  },
  { header: 'Settings' },
)
