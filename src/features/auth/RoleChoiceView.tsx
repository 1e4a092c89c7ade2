import Smartphone from 'lucide-react-native/icons/smartphone'
import Speaker from 'lucide-react-native/icons/speaker'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { FieldMessage } from '@/components/ui/field-message'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

import { RoleCard } from './RoleCard'

type RoleChoiceViewProps = {
  email: string
  isHubPending: boolean
  error: string | null
  onUseAsRemote: () => void
  onUseAsHub: () => void
  onSignOut: () => void
}

export function RoleChoiceView({
  email,
  isHubPending,
  error,
  onUseAsRemote,
  onUseAsHub,
  onSignOut,
}: RoleChoiceViewProps) {
  return (
    <Screen>
      <View style={styles.introduction}>
        <Text variant="title">How will you use this device?</Text>
        <Text color="secondaryText">Signed in as {email}</Text>
      </View>
      <RoleCard
        label="Use as Remote"
        description="It stays with you. Start, stop and time the sound from anywhere."
        icon={Smartphone}
        soundId="ocean-waves"
        isDisabled={isHubPending}
        onPress={onUseAsRemote}
      />
      <RoleCard
        label="Use as Hub"
        description="It stays in the nursery and plays the sound. Your account is signed out here."
        icon={Speaker}
        soundId="night-rain"
        isPending={isHubPending}
        onPress={onUseAsHub}
      />
      <FieldMessage error={error} />
      <Button label="Sign out" variant="plain" isDisabled={isHubPending} onPress={onSignOut} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
})
