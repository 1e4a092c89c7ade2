import type { PropsWithChildren } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Illustration } from '@/components/artwork/illustration'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { spacing } from '@/theme/tokens'

/** In a lower window, or with large text, the artwork would push the code off screen. */
const MIN_HEIGHT_FOR_ARTWORK = 560

type PairingStepProps = PropsWithChildren<{ title: string; message: string }>

export function PairingStep({ title, message, children }: PairingStepProps) {
  const { height, fontScale } = useWindowDimensions()
  useAnnouncement(title)

  return (
    <View style={styles.step}>
      {height / fontScale >= MIN_HEIGHT_FOR_ARTWORK && <Illustration soundId="night-rain" />}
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
  text: { gap: spacing.sm, maxWidth: 340, width: '100%' },
})
