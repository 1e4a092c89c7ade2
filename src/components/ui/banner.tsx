import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import { Button } from './button'
import { useCardStyle } from './card'
import { type Tone, useToneColor } from './pill'
import { Text } from './text'
import { useAnnouncement } from './use-announcement'

type BannerProps = {
  title: string
  message?: string
  icon: LucideIcon
  tone?: Tone
  action?: { label: string; onPress: () => void; isPending?: boolean; isDisabled?: boolean }
}

export function Banner({ title, message, icon: Icon, tone = 'neutral', action }: BannerProps) {
  const iconColor = useToneColor(tone)
  useAnnouncement(message ? `${title}. ${message}` : title)

  return (
    <View role="status" style={[useCardStyle(), styles.banner]}>
      <View style={[styles.content, message ? styles.wideContent : null]}>
        <Icon color={iconColor} size={20} />
        <View style={styles.text}>
          <Text variant="label">{title}</Text>
          {message ? <Text variant="secondary">{message}</Text> : null}
        </View>
      </View>
      {action && <Button {...action} isCompact style={styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 7,
    rowGap: spacing.xs,
  },
  content: {
    alignItems: 'center',
    flexBasis: 160,
    flexDirection: 'row',
    flexGrow: 100,
    gap: 10,
    // With large text, the button moves below the message rather than squeezing it.
    minWidth: '58%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  wideContent: { flexBasis: 196 },
  // Keeps its own width beside the content, and fills the row when it wraps below it.
  action: { flexGrow: 1 },
  text: { flex: 1, gap: 2 },
})
