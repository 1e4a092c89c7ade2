import Check from 'lucide-react-native/icons/check'
import Headphones from 'lucide-react-native/icons/headphones'
import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import { StyleSheet, View } from 'react-native'

import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { Button } from '@/components/ui/button'
import { Pill } from '@/components/ui/pill'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import type { SoundSummary } from '@/remote/use-sounds'
import { spacing } from '@/theme/tokens'

export type LullabyReadyViewProps = {
  sound: SoundSummary
  isPreviewing: boolean
  isPlayPending: boolean
  onPlay: () => void
  onTogglePreview: () => void
  onRestart: () => void
}

export function LullabyReadyView({
  sound,
  isPreviewing,
  isPlayPending,
  onPlay,
  onTogglePreview,
  onRestart,
}: LullabyReadyViewProps) {
  useAnnouncement(`${sound.title} is ready`)
  const footer = (
    <>
      <Button label="Play on the Hub" icon={Play} isPending={isPlayPending} onPress={onPlay} />
      <Button
        label={isPreviewing ? 'Stop preview' : 'Preview on this phone'}
        variant="secondary"
        icon={isPreviewing ? Square : Headphones}
        onPress={onTogglePreview}
      />
      <Button label="Make another" variant="plain" onPress={onRestart} />
    </>
  )

  return (
    <Screen hasHeader contentStyle={styles.content} footer={footer}>
      <SoundArtwork soundId={sound.id} style={styles.artwork} />
      <View style={styles.details}>
        <Text variant="heading" isCentered>
          {sound.title}
        </Text>
        <Text color="secondaryText" isCentered>
          {sound.subtitle}
        </Text>
        <View style={styles.pill}>
          <Pill label="Saved in Generated" tone="success" icon={Check} />
        </View>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  artwork: { flexGrow: 1, maxHeight: 520, minHeight: 96 },
  details: { gap: spacing.xs },
  pill: { alignItems: 'center', paddingTop: spacing.xs },
})
