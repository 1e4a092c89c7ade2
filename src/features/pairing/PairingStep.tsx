import type { PropsWithChildren } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { radius, spacing } from '@/theme/tokens'

/** In a lower window, such as a phone on its side, the artwork would push the code off screen. */
const MIN_HEIGHT_FOR_ARTWORK = 560

type PairingStepProps = PropsWithChildren<{ title: string; message: string }>

export function PairingStep({ title, message, children }: PairingStepProps) {
  const { height } = useWindowDimensions()
  useAnnouncement(title)

  return (
    <View style={styles.step}>
      {height >= MIN_HEIGHT_FOR_ARTWORK && (
        <SoundArtwork soundId="night-rain" style={styles.artwork} />
      )}
      <View style={styles.text}>
        <Text variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  step: { alignItems: 'center', flexGrow: 1, gap: spacing.screen, justifyContent: 'center' },
  artwork: { borderRadius: radius.full, height: 132, width: 132 },
  text: { gap: spacing.sm, maxWidth: 340, width: '100%' },
})
