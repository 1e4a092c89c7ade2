import { StyleSheet } from 'react-native'

import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import { radius } from '@/theme/tokens'

export function InviteSignInView({ onContinue }: { onContinue: () => void }) {
  return (
    <Screen hasHeader footer={<Button label="Continue" onPress={onContinue} />}>
      <EmptyState
        illustration={<SoundArtwork soundId="twinkle-twinkle" style={styles.illustration} />}
        title="Sign in to join"
        message="You’re invited to a Nursery. Sign in and choose Use as Remote. Your invite will be waiting."
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  illustration: { borderRadius: radius.full, height: 168, width: 168 },
})
