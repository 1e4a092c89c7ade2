import FileText from 'lucide-react-native/icons/file-text'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import LogOut from 'lucide-react-native/icons/log-out'
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Speaker from 'lucide-react-native/icons/speaker'
import Trash from 'lucide-react-native/icons/trash-2'
import { StyleSheet, View } from 'react-native'

import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import type { LegalUrls } from '@/services/services'
import type { Appearance } from '@/stores/settings-store'
import { spacing } from '@/theme/tokens'

import type { AccountAction } from './account-model'
import { AccountSummary, type AccountSummaryProps } from './AccountSummary'

const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const

export type AccountViewProps = AccountSummaryProps & {
  appearance: Appearance
  pendingAction: AccountAction | null
  onChangeAppearance: (appearance: Appearance) => void
  onAction: (action: AccountAction) => void
  onOpenLegalPage: (page: keyof LegalUrls) => void
  onOpenDeletion: () => void
}

export function AccountView({
  appearance,
  pendingAction,
  onChangeAppearance,
  onAction,
  onOpenLegalPage,
  onOpenDeletion,
  ...summaryProps
}: AccountViewProps) {
  const getActionProps = (action: AccountAction) => ({
    trailing: null,
    isPending: pendingAction === action,
    isDisabled: pendingAction !== null && pendingAction !== action,
    onPress: () => onAction(action),
  })

  return (
    <Screen hasHeader contentStyle={styles.content}>
      <AccountSummary {...summaryProps} />
      <View style={styles.appearance}>
        <Text variant="label" color="secondaryText" role="heading" style={styles.heading}>
          Appearance
        </Text>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={onChangeAppearance}
        />
      </View>
      <ListSection title="Safety and privacy">
        <ListRow
          title="Not a medical device"
          subtitle="Tiptoe doesn’t measure sleep and never replaces supervision. Keep the volume low, and the Hub and its cable well away from the crib."
          icon={ShieldCheck}
        />
        <ListRow
          title="Privacy policy"
          role="link"
          icon={LockKeyhole}
          onPress={() => onOpenLegalPage('privacy')}
        />
        <ListRow
          title="Terms of use"
          role="link"
          icon={FileText}
          onPress={() => onOpenLegalPage('terms')}
        />
      </ListSection>
      <ListSection title="Devices">
        <ListRow title="Use this device as a Hub" icon={Speaker} {...getActionProps('useAsHub')} />
        <ListRow title="Sign out" icon={LogOut} {...getActionProps('signOut')} />
        <ListRow
          title="Sign out everywhere"
          icon={MonitorSmartphone}
          {...getActionProps('signOutEverywhere')}
        />
      </ListSection>
      <ListSection>
        <ListRow title="Delete account" icon={Trash} isDestructive onPress={onOpenDeletion} />
      </ListSection>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  appearance: { gap: spacing.sm },
  heading: { paddingHorizontal: spacing.xs },
})
