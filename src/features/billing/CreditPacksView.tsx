import MoonStar from 'lucide-react-native/icons/moon-star'
import { StyleSheet, View } from 'react-native'

import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { CREDIT_PACKS, describeBalance, isPurchaseBlocked, type StoreState } from './store-model'
import { NoticeBanner, OfferStatus } from './StoreStatus'

type CreditPacksViewProps = { store: StoreState; onOpenPlans: () => void }

export function CreditPacksView({ store, onOpenPlans }: CreditPacksViewProps) {
  const { colors } = useTheme()
  const { plan, offer, notice, activity } = store

  return (
    <Screen hasHeader footer={notice && <NoticeBanner kind={notice} store={store} />}>
      <SoundArtwork soundId="twinkle-twinkle" style={styles.artwork} />
      <View style={styles.pitch}>
        <Text variant="heading">{plan ? describeBalance(plan.credits) : 'Lullaby credits'}</Text>
        <Text color="secondaryText">
          One credit makes one lullaby from your own words. Credits never expire.
        </Text>
      </View>
      <OfferStatus store={store} />
      {offer.status === 'ready' && (
        <ListSection>
          {CREDIT_PACKS.filter(({ id }) => offer.prices[id]).map(({ id, credits }) => (
            <ListRow
              key={id}
              title={`${credits} credits`}
              label={`Buy ${credits} credits for ${offer.prices[id]}`}
              trailing={
                <View style={[styles.price, { backgroundColor: colors.text }]}>
                  <Text variant="label" color="inverseText" isCentered isTabular>
                    {offer.prices[id]}
                  </Text>
                </View>
              }
              isPending={activity === id}
              isDisabled={isPurchaseBlocked(store, id)}
              onPress={() => store.onPurchase(id)}
            />
          ))}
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

const styles = StyleSheet.create({
  artwork: { borderRadius: radius.artwork, flexGrow: 1, maxHeight: 200, minHeight: 96 },
  pitch: { gap: spacing.xs },
  price: {
    borderRadius: radius.full,
    maxWidth: '60%',
    minWidth: 84,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
})
