import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Check from 'lucide-react-native/icons/check'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { HeroArtwork } from '@/components/artwork/hero-artwork'
import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import type { LockedFeature } from '@/remote/plan-limit'
import type { LegalUrls } from '@/services/services'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { PlanPicker } from './PlanPicker'
import {
  describeBalance,
  describePaidPlan,
  getHeadline,
  getPlanOptions,
  type StoreState,
} from './store-model'
import { StoreFooter } from './StoreFooter'
import { NoticeBanner, OfferStatus } from './StoreStatus'

const BENEFITS = [
  'Timers up to 3 hours, and All Night',
  'Up to 5 Nurseries',
  'Your own music on the Hub',
  'Lullaby credits included',
]

/** In a lower window, the artwork would push the prices off screen. */
const MIN_HEIGHT_FOR_ARTWORK = 660

type StoreViewProps = {
  store: StoreState
  feature: LockedFeature | undefined
  /** The user is a caregiver in some Nursery, where the user's own plan does not apply. */
  isCaregiver: boolean
  legalUrls: LegalUrls
  onOpenCredits: () => void
  onManageSubscription: () => void
  onOpenUrl: (url: string) => void
}

export function StoreView({
  store,
  feature,
  isCaregiver,
  legalUrls,
  onOpenCredits,
  onManageSubscription,
  onOpenUrl,
}: StoreViewProps) {
  const { colors } = useTheme()
  const hasArtwork = useWindowDimensions().height >= MIN_HEIGHT_FOR_ARTWORK
  const { plan, offer, notice, activity } = store
  const options = plan && offer.status === 'ready' ? getPlanOptions(plan, offer.prices) : []

  return (
    <Screen
      hasHeader
      contentStyle={styles.content}
      footer={notice && <NoticeBanner kind={notice} store={store} />}
    >
      {hasArtwork && <HeroArtwork soundId="all-through-the-night" />}
      <View style={styles.introduction}>
        <Text variant="heading">{getHeadline(plan, feature)}</Text>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Check color={colors.success} size={18} />
            <Text style={styles.benefitText}>{benefit}</Text>
          </View>
        ))}
        {isCaregiver && (
          <Text variant="secondary">
            Plus applies to the Nurseries you own. One you joined follows its owner’s plan.
          </Text>
        )}
      </View>
      {plan && plan.tier !== 'free' && (
        <ListSection>
          <ListRow
            icon={BadgeCheck}
            title={plan.tier === 'lifetime' ? 'Lifetime' : 'Monthly'}
            subtitle={describePaidPlan(plan)}
          />
          {plan.tier === 'monthly' && (
            <ListRow icon={CreditCard} title="Manage subscription" onPress={onManageSubscription} />
          )}
        </ListSection>
      )}
      <OfferStatus store={store} />
      <PlanPicker options={options} store={store} />
      <ListSection>
        <ListRow
          icon={Sparkles}
          title="Credit packs"
          subtitle={plan && describeBalance(plan.credits)}
          isDisabled={activity !== null}
          onPress={onOpenCredits}
        />
      </ListSection>
      <View>
        <Button
          label="Restore purchases"
          variant="plain"
          isPending={activity === 'restore'}
          isDisabled={activity !== null && activity !== 'restore'}
          onPress={store.onRestore}
        />
        <StoreFooter
          monthlyPrice={options.find(({ id }) => id === 'plus_monthly')?.price}
          legalUrls={legalUrls}
          onOpenUrl={onOpenUrl}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.row },
  introduction: { gap: 6, paddingTop: spacing.xs },
  benefit: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  benefitText: { flex: 1 },
})
