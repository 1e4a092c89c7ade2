import Bell from 'lucide-react-native/icons/bell'
import Send from 'lucide-react-native/icons/send'
import { StyleSheet, View } from 'react-native'

import type { CrySensitivity } from '@/api/generated/types.gen'
import { StatusRow } from '@/components/common/status-row'
import { ListButton } from '@/components/ui/list-button'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { ALERT_REACH_TEXTS, type AlertReach } from '@/remote/alert-reach'
import { describeCryDetection } from '@/remote/describe-cry-detection'
import type { NurseryStatus } from '@/remote/nursery-status'
import { spacing } from '@/theme/tokens'

const SENSITIVITY_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'med', label: 'Medium' },
  { value: 'high', label: 'High' },
] as const

const SENSITIVITY_HINTS: Record<CrySensitivity, string> = {
  low: 'Only clear, lasting crying. Fewest false alerts.',
  med: 'Right for most rooms.',
  high: 'Catches more over a loud sound, with more false alerts.',
}

export type AlertSettingsViewProps = {
  status: NurseryStatus
  cryAlertsEnabled: boolean
  crySensitivity: CrySensitivity
  savingField: 'cryAlertsEnabled' | 'crySensitivity' | null
  reach: AlertReach
  isSendingTest: boolean
  onCryAlertsChange: (isEnabled: boolean) => void
  onSensitivityChange: (sensitivity: CrySensitivity) => void
  onFixReach: () => void
  onSendTest: () => void
}

export function AlertSettingsView(props: AlertSettingsViewProps) {
  const { reach, savingField } = props
  const { title, advice, fixLabel } = ALERT_REACH_TEXTS[reach]
  const reachTone = reach === 'reachable' ? 'success' : reach === 'checking' ? 'neutral' : 'warning'

  return (
    <View style={styles.sections}>
      <ListSection title="Alerts" footer="Alerts can miss a cry. They don’t replace supervision.">
        <SwitchRow
          icon={Bell}
          title="Cry alerts"
          subtitle="For everyone in this Nursery"
          value={props.cryAlertsEnabled}
          isPending={savingField === 'cryAlertsEnabled'}
          onChange={props.onCryAlertsChange}
        />
        {props.cryAlertsEnabled && (
          <>
            <StatusRow {...describeCryDetection(props.status)} />
            <View aria-busy={savingField === 'crySensitivity'} style={styles.sensitivity}>
              <Text>Sensitivity</Text>
              <SegmentedControl
                label="Sensitivity"
                options={SENSITIVITY_OPTIONS}
                value={props.crySensitivity}
                isDisabled={savingField !== null}
                onChange={props.onSensitivityChange}
              />
              <Text variant="secondary">{SENSITIVITY_HINTS[props.crySensitivity]}</Text>
            </View>
          </>
        )}
      </ListSection>
      <ListSection footer="While a sound plays or cry alerts are on, you’re also told if the Hub goes offline or its battery runs low.">
        <StatusRow title={title} message={advice} tone={reachTone} />
        {fixLabel !== null && <ListButton label={fixLabel} onPress={props.onFixReach} />}
        <ListRow
          icon={Send}
          title="Send a test alert"
          trailing={null}
          isPending={props.isSendingTest}
          onPress={props.onSendTest}
        />
      </ListSection>
    </View>
  )
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  sensitivity: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
})
