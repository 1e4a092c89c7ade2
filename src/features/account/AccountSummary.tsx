import CloudOff from 'lucide-react-native/icons/cloud-off'
import MoonStar from 'lucide-react-native/icons/moon-star'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { StyleSheet, View } from 'react-native'

import type { Account } from '@/api/generated/types.gen'
import { Avatar } from '@/components/common/avatar'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { LoadingState } from '@/components/ui/states'
import { spacing } from '@/theme/tokens'

import { describePlan } from './account-model'

export type AccountSummaryProps = {
  /** Undefined until it has loaded once. */
  account: Account | undefined
  errorMessage: string | null
  isRetrying: boolean
  onRetry: () => void
  onEditName: () => void
  onOpenStore: () => void
  onOpenCredits: () => void
}

/** The part of the Account screen that needs the server. */
export function AccountSummary(props: AccountSummaryProps) {
  const { account, errorMessage, isRetrying, onRetry } = props
  return (
    <View style={styles.summary}>
      {errorMessage !== null && (
        <Banner
          icon={CloudOff}
          tone="warning"
          title={account ? 'Your plan may be out of date' : 'Couldn’t load your account'}
          message={account ? undefined : errorMessage}
          action={{ label: 'Try again', isPending: isRetrying, onPress: onRetry }}
        />
      )}
      {!account && errorMessage === null && (
        <Card style={styles.placeholder}>
          <LoadingState label="Loading your account" />
        </Card>
      )}
      {account && (
        <>
          <ListSection>
            <ListRow
              title={account.displayName}
              subtitle={account.email}
              label={`Edit your name, ${account.displayName}, ${account.email}`}
              leading={<Avatar userId={account.id} name={account.displayName} size={56} />}
              onPress={props.onEditName}
            />
          </ListSection>
          <ListSection>
            <ListRow {...describePlan(account.plan)} icon={MoonStar} onPress={props.onOpenStore} />
            <ListRow
              title="Lullaby credits"
              value={String(account.plan.credits)}
              icon={Sparkles}
              onPress={props.onOpenCredits}
            />
          </ListSection>
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.row },
  // As tall as the two sections that replace it, so that the rows below do not move.
  placeholder: { minHeight: 218 },
})
