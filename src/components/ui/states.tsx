import type { LucideIcon } from 'lucide-react-native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { radius, spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'
import { useTheme } from '@/theme/use-theme'

import { Button } from './button'
import { Spinner } from './spinner'
import { Text } from './text'
import { useAnnouncement } from './use-announcement'

export function LoadingState({ label = 'Loading' }: { label?: string }) {
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.state}>
      <Spinner size="large" />
      <Text color="secondaryText" isCentered>
        {label}
      </Text>
    </View>
  )
}

type EmptyStateProps = {
  title: string
  message: string
  icon?: LucideIcon
  /** Shown in place of an icon. */
  illustration?: ReactNode
  action?: { label: string; onPress: () => void; icon?: LucideIcon; isPending?: boolean }
}

export function EmptyState({ title, message, icon: Icon, illustration, action }: EmptyStateProps) {
  const { colors } = useTheme()
  return (
    <View style={styles.state}>
      {illustration}
      {Icon && (
        <View style={[styles.icon, { backgroundColor: colors.fill }]}>
          <Icon color={colors.secondaryText} size={28} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  )
}

type ErrorStateProps = {
  title?: string
  message: string
  onRetry: () => void
  isRetrying?: boolean
}

export function ErrorState({
  title = 'Couldn’t load this',
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps) {
  const isCompact = useIsCompact()
  useAnnouncement(`${title}. ${message}`)
  return (
    <EmptyState
      icon={isCompact ? undefined : CloudOff}
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry, isPending: isRetrying }}
    />
  )
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.screen,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.screen,
  },
  icon: {
    alignItems: 'center',
    borderRadius: radius.full,
    height: 72,
    justifyContent: 'center',
    width: 72,
  },
  text: { gap: spacing.sm, maxWidth: 320, width: '100%' },
  action: { minWidth: 160, paddingHorizontal: spacing.lg },
})
