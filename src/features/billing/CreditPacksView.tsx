import MoonStar from 'lucide-react-native/icons/moon-star'
import { StyleSheet, View } from 'react-native'

import { HeroArtwork } from '@/components/artwork/hero-artwork'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

import { CreditPackRow } from './CreditPackRow'
import { CREDIT_PACKS, describeBalance, isPurchaseBlocked, type StoreState } from './store-model'
import { NoticeBanner, OfferStatus } from './StoreStatus'

type CreditPacksViewProps = { store: StoreState; onOpenPlans: () => void }

export function CreditPacksView({ store, onOpenPlans }: CreditPacksViewProps) {
  const { plan, offer, notice, activity } = store

  return (
    <Screen hasHeader footer={notice && <NoticeBanner kind={notice} store={store} />}>
      <HeroArtwork soundId="twinkle-twinkle" />
      <View style={styles.introduction}>
        <Text variant="heading">{plan ? describeBalance(plan.credits) : 'Lullaby credits'}</Text>
        <Text color="secondaryText">
          One credit makes one lullaby from your own words. Credits never expire.
        </Text>
      </View>
      <OfferStatus store={store} />
      {offer.status === 'ready' && (
        <ListSection>
          {CREDIT_PACKS.map(({ id, credits }) => {
            const price = offer.prices[id]
            return price ? (
              <CreditPackRow
                key={id}
                credits={credits}
                price={price}
                isPending={activity === id}
                isDisabled={isPurchaseBlocked(store, id)}
                onPress={() => store.onPurchase(id)}
              />
            ) : null
          })}
        </ListSection>
      )}
      {plan?.tier === 'free' && (
        <ListSection>
          <ListRow
            icon={MoonStar}
            title="Tiptoe Plus"
            subtitle="Includes credits and All Night"
            isDisabled={activity !== null}
            onPress={onOpenPlans}
          />
        </ListSection>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs } })
