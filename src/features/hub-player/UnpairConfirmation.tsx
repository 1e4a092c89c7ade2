import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { spacing } from '@/theme/tokens'

type UnpairConfirmationProps = { onUnpair: () => void; onCancel: () => void }

const QUESTION = 'Unpair this Hub?'

export function UnpairConfirmation({ onUnpair, onCancel }: UnpairConfirmationProps) {
  useAnnouncement(QUESTION)

  return (
    <View style={styles.confirmation}>
      <View>
        <Text variant="label" isCentered>
          {QUESTION}
        </Text>
        <Text variant="secondary" isCentered>
          Your phone will no longer control it.
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.button} />
        <Button label="Unpair" variant="danger" onPress={onUnpair} style={styles.button} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  confirmation: { gap: spacing.row },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
})
