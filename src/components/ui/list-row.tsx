import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { Pressable, type PressableProps } from './pressable'
import { Spinner } from './spinner'
import { Text } from './text'

type ListRowProps = Partial<Omit<PressableProps, 'children' | 'style'>> & {
  title: string
  subtitle?: string
  value?: string
  icon?: LucideIcon
  leading?: ReactNode
  /** Replaces the chevron of a pressable row; `null` leaves the slot empty. */
  trailing?: ReactNode
  isDestructive?: boolean
  /** Truncates `title` and `subtitle`, for text of unbounded length. */
  maxLineCount?: number
}

export function ListRow({
  title,
  subtitle,
  value,
  icon: Icon,
  leading,
  trailing,
  isDestructive = false,
  maxLineCount,
  ...pressableProps
}: ListRowProps) {
  const { colors } = useTheme()
  const { onPress, isPending } = pressableProps
  const chevron = onPress && !isDestructive && (
    <ChevronRight color={colors.secondaryText} size={18} />
  )

  const content = (
    <>
      {Icon && <Icon color={isDestructive ? colors.danger : colors.secondaryText} size={20} />}
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text color={isDestructive ? 'danger' : 'text'} numberOfLines={maxLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="secondaryText" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {isPending ? <Spinner /> : trailing === undefined ? chevron : trailing}
    </>
  )

  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Pressable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      pressedScale={0.98}
      {...pressableProps}
      style={styles.row}
    >
      {content}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.row,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  // A value that does not fit beside the title moves below it rather than squeezing it.
  body: {
    alignItems: 'center',
    columnGap: spacing.row,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  text: { flexGrow: 1, gap: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
})
