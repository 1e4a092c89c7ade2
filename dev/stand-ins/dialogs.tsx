import { createRoot } from 'react-dom/client'
import { Modal, StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import type { ConfirmOptions, Dialogs } from '@/services/dialogs'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

type ConfirmDialogProps = ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void }

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps) {
  const { colors } = useTheme()
  return (
    <Modal aria-label={title} onRequestClose={() => onAnswer(false)} transparent>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Card style={styles.dialog}>
          <View style={styles.text}>
            <Text variant="cardTitle" role="heading">
              {title}
            </Text>
            {message ? <Text color="secondaryText">{message}</Text> : null}
          </View>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </Card>
      </View>
    </Modal>
  )
}

/** Draws the alert in a root of its own, because `Alert.alert` does nothing in a browser. */
export const dialogs: Dialogs = {
  confirm: (options) =>
    new Promise((resolve) => {
      const root = createRoot(document.createElement('div'))
      function handleAnswer(isConfirmed: boolean) {
        root.unmount()
        resolve(isConfirmed)
      }
      root.render(<ConfirmDialog {...options} onAnswer={handleAnswer} />)
    }),
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: spacing.screen },
  dialog: { borderRadius: radius.artwork, gap: spacing.sm, maxWidth: 320, width: '100%' },
  text: { gap: spacing.sm, padding: spacing.sm },
})
