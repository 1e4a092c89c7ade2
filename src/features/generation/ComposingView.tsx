import { StyleSheet } from 'react-native'

import type { Generation } from '@/api/generated/types.gen'
import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'

import { GenerationProgress } from './GenerationProgress'

export type ComposingViewProps = {
  generation: Generation
  isDisconnected: boolean
  onClose: () => void
}

export function ComposingView({ onClose, ...progressProps }: ComposingViewProps) {
  return (
    <Screen
      hasHeader
      contentStyle={styles.content}
      footer={<Button label="Back to Sounds" variant="secondary" onPress={onClose} />}
    >
      <SoundArtwork soundId="twinkle-twinkle" style={styles.artwork} />
      <Text variant="heading">Composing your lullaby</Text>
      <GenerationProgress {...progressProps} />
      <Text color="secondaryText">You don’t have to wait here. It will be saved in Generated.</Text>
    </Screen>
  )
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, maxHeight: 520, minHeight: 96 },
  content: { justifyContent: 'center' },
})
