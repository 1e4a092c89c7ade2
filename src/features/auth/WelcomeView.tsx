import Mail from 'lucide-react-native/icons/mail'
import Speaker from 'lucide-react-native/icons/speaker'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { Button } from '@/components/ui/button'
import { FieldMessage } from '@/components/ui/field-message'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { radius, spacing } from '@/theme/tokens'

import { PlatformButton } from './PlatformButton'

/** In a lower window, such as a phone on its side, the artwork would push the buttons off screen. */
const MIN_HEIGHT_FOR_ARTWORK = 480

type WelcomeViewProps = {
  isHubPending: boolean
  isPlatformPending: boolean
  error: string | null
  onContinueWithPlatform: () => void
  onContinueWithEmail: () => void
  onUseAsHub: () => void
}

export function WelcomeView({
  isHubPending,
  isPlatformPending,
  error,
  onContinueWithPlatform,
  onContinueWithEmail,
  onUseAsHub,
}: WelcomeViewProps) {
  const hasArtwork = useWindowDimensions().height >= MIN_HEIGHT_FOR_ARTWORK

  return (
    <Screen contentStyle={styles.content}>
      {hasArtwork && <SoundArtwork soundId="brahms-lullaby" style={styles.artwork} />}
      <View style={styles.group}>
        <Text variant="title">Tiptoe</Text>
        <Text color="secondaryText">
          Settle the nursery without opening the door. A&nbsp;spare phone plays; yours is the
          remote.
        </Text>
      </View>
      <View style={styles.group}>
        <FieldMessage error={error} />
        <PlatformButton
          isPending={isPlatformPending}
          isDisabled={isHubPending}
          onPress={onContinueWithPlatform}
        />
        <Button
          label="Continue with email"
          icon={Mail}
          isDisabled={isHubPending || isPlatformPending}
          onPress={onContinueWithEmail}
        />
        <Button
          label="Use as Hub"
          variant="secondary"
          icon={Speaker}
          isPending={isHubPending}
          isDisabled={isPlatformPending}
          onPress={onUseAsHub}
        />
        <Text variant="secondary" isCentered style={styles.note}>
          Not a medical device. It never replaces supervision.
        </Text>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, justifyContent: 'center' },
  artwork: { borderRadius: radius.artwork, flexGrow: 1, maxHeight: 560, minHeight: 140 },
  group: { gap: spacing.sm },
  note: { marginTop: spacing.sm },
})
