import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ProductId } from '@/api/generated/types.gen'
import { Button } from '@/components/ui/button'
import { useCardStyle } from '@/components/ui/card'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { isPurchaseBlocked, type PricedPlanOption, type StoreState } from './store-model'

type PlanPickerProps = { options: PricedPlanOption[]; store: StoreState }

export function PlanPicker({ options, store }: PlanPickerProps) {
  const { colors } = useTheme()
  const cardStyle = useCardStyle()
  const [selectedId, setSelectedId] = useState<ProductId>('plus_lifetime')
  const selected = options.find(({ id }) => id === selectedId) ?? options[0]
  if (!selected) return null

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {options.map(({ id, title, price, terms }) => (
          <Pressable
            key={id}
            role="radio"
            aria-checked={id === selected.id}
            label={`${title}, ${price}, ${terms}`}
            pressedScale={0.98}
            onPress={() => store.activity === null && setSelectedId(id)}
            style={[cardStyle, styles.option, id === selected.id && { borderColor: colors.text }]}
          >
            <Text variant="secondary">{title}</Text>
            <Text variant="heading" role="none">
              {price}
            </Text>
            <Text variant="secondary">{terms}</Text>
          </Pressable>
        ))}
      </View>
      <Button
        label={`Get ${selected.title}`}
        isPending={store.activity === selected.id}
        isDisabled={isPurchaseBlocked(store, selected.id)}
        onPress={() => store.onPurchase(selected.id)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { gap: spacing.row },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    borderWidth: 2,
    flexGrow: 1,
    gap: 2,
    maxWidth: '100%',
    minWidth: '45%',
    paddingHorizontal: 14,
    paddingVertical: spacing.row,
  },
})
