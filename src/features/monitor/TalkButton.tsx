import Mic from 'lucide-react-native/icons/mic'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import type { TalkState } from './monitor-model'

const CAPTIONS: Record<TalkState, string> = {
  unavailable: 'Hold to talk',
  ready: 'Hold to talk',
  starting: 'One moment',
  talking: 'Talking',
}

const COMPACT_SIZE = 60

/** A thumb may wander while it holds the button in the dark. */
const PRESS_RETENTION_OFFSET = 80

type TalkButtonProps = {
  state: TalkState
  isCompact: boolean
  onHoldChange: (isHeld: boolean) => void
}

export function TalkButton({ state, isCompact, onHoldChange }: TalkButtonProps) {
  const { colors } = useTheme()
  const isHeld = state === 'starting' || state === 'talking'

  return (
    <View style={[styles.talk, isCompact && styles.compact]}>
      <IconButton
        label="Hold to talk"
        aria-busy={state === 'starting'}
        icon={Mic}
        variant="solid"
        color={state === 'talking' ? colors.success : undefined}
        size={isCompact ? COMPACT_SIZE : sizes.playButton}
        isDisabled={state === 'unavailable'}
        cancelable={false}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPressIn={() => onHoldChange(true)}
        onPressOut={() => onHoldChange(false)}
        // A screen reader's double tap cannot be held, so it starts and stops.
        accessibilityActions={[{ name: 'activate', label: isHeld ? 'Stop talking' : 'Talk' }]}
        onAccessibilityAction={() => onHoldChange(!isHeld)}
      />
      <Text variant="secondary" aria-live="polite" style={isCompact && styles.compactCaption}>
        {CAPTIONS[state]}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  talk: { alignItems: 'center', gap: spacing.sm },
  compact: { flexDirection: 'row', gap: spacing.row, justifyContent: 'center' },
  // Fixed, so that the button does not move under the thumb when the caption changes.
  compactCaption: { minWidth: 84 },
})
