import Mic from 'lucide-react-native/icons/mic'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useChangeAnnouncement } from '@/components/ui/use-announcement'
import { sizes, spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'
import { useTheme } from '@/theme/use-theme'

import type { TalkState } from './monitor-model'

const CAPTIONS: Record<TalkState, string> = {
  unavailable: 'Hold to talk',
  ready: 'Hold to talk',
  starting: 'One moment',
  talking: 'Talking',
}

const COMPACT_SIZE = 60

/** The distance that a finger may leave the button before the press ends. */
const PRESS_RETENTION_OFFSET = 80

type TalkButtonProps = {
  state: TalkState
  onHoldChange: (isHeld: boolean) => void
}

export function TalkButton({ state, onHoldChange }: TalkButtonProps) {
  const { colors } = useTheme()
  const isCompact = useIsCompact()
  const isHeld = state === 'starting' || state === 'talking'
  useChangeAnnouncement(isHeld ? 'Microphone on' : 'Microphone off')

  // A screen reader's double tap cannot be held, so it toggles.
  const toggleHold = () => onHoldChange(!isHeld)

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
        accessibilityHint={isHeld ? 'Stops talking' : 'Talks until you activate it again'}
        accessibilityActions={[{ name: 'activate', label: isHeld ? 'Stop talking' : 'Talk' }]}
        onAccessibilityAction={toggleHold}
        // iOS reports a double tap here, not as the `activate` action.
        onAccessibilityTap={toggleHold}
      />
      <Text variant="secondary" style={isCompact && styles.compactCaption}>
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
