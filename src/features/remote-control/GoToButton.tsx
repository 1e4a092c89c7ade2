import Star from 'lucide-react-native/icons/star'
import { StyleSheet } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import type { GoToControl } from '@/remote/use-go-to-sound'
import { overlayColors, spacing } from '@/theme/tokens'

/** The star on the Player's artwork. */
export function GoToButton({ soundId, goTo }: { soundId: string; goTo: GoToControl }) {
  const isGoTo = goTo.soundId === soundId
  return (
    <IconButton
      role="checkbox"
      label="Go-To Sound"
      aria-checked={isGoTo}
      icon={Star}
      variant="overlay"
      color={isGoTo ? overlayColors.highlight : undefined}
      isIconFilled={isGoTo}
      isPending={goTo.pendingSoundId === soundId}
      onPress={() => goTo.onToggle(soundId)}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.row, top: spacing.row },
})
