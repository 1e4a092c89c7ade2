import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { FormScreen } from '@/components/ui/form-screen'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { spacing } from '@/theme/tokens'

type EmailEntryViewProps = {
  email: string
  error: string | null
  isPending: boolean
  onChangeEmail: (email: string) => void
  onSubmit: () => void
}

export function EmailEntryView({
  email,
  error,
  isPending,
  onChangeEmail,
  onSubmit,
}: EmailEntryViewProps) {
  return (
    <FormScreen
      hasHeader
      actions={<Button label="Send code" isPending={isPending} onPress={onSubmit} />}
    >
      <View style={styles.introduction}>
        <Text variant="title">What’s your email?</Text>
        <Text color="secondaryText">
          We’ll send a 6-digit code to sign you in. If you’re new, it creates your account.
        </Text>
      </View>
      <TextField
        label="Email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        error={error}
        inputMode="email"
        onChangeText={onChangeEmail}
        onSubmitEditing={onSubmit}
        placeholder="name@example.com"
        submitBehavior="submit"
        value={email}
      />
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginTop: spacing.sm },
})
