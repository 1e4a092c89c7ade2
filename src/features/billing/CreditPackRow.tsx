import { StyleSheet, View } from 'react-native'

import { Pressable, type PressableProps } from '@/components/ui/pressable'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

type CreditPackRowProps = Pick<PressableProps, 'isDisabled' | 'isPending' | 'onPress'> & {
  credits: number
  price: string
}

export function CreditPackRow({ credits, price, ...pressableProps }: CreditPackRowProps) {
  const { colors } = useTheme()
  return (
    <Pressable
      {...pressableProps}
      label={`Buy ${credits} credits for ${price}`}
      pressedScale={0.98}
      style={styles.row}
    >
      <Text style={styles.title}>{credits} credits</Text>
      {pressableProps.isPending && <Spinner />}
      <View style={[styles.price, { backgroundColor: colors.text }]}>
        <Text variant="label" color="inverseText" isCentered isTabular>
          {price}
        </Text>
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  // With large text, the price moves below the title rather than squeezing it.
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  title: { flexGrow: 1 },
  price: {
    borderRadius: radius.artwork,
    maxWidth: '100%',
    minWidth: 84,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
})
