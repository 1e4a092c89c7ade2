import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { CodeField } from '@/components/ui/code-field'
import { FormScreen } from '@/components/ui/form-screen'
import { Text } from '@/components/ui/text'
import { formatCountdown } from '@/lib/format-time'
import { spacing } from '@/theme/tokens'

import { EMAIL_CODE_LENGTH } from './auth-model'

type CodeEntryViewProps = {
  email: string
  code: string
  error: string | null
  isVerifying: boolean
  isResending: boolean
  /** The time until another code can be sent. */
  cooldownMs: number
  onChangeCode: (code: string) => void
  onSubmit: (code: string) => void
  onResend: () => void
}

export function CodeEntryView({
  email,
  code,
  error,
  isVerifying,
  isResending,
  cooldownMs,
  onChangeCode,
  onSubmit,
  onResend,
}: CodeEntryViewProps) {
  return (
    <FormScreen
      hasHeader
      actions={
        <Button
          label="Sign in"
          isDisabled={code.length < EMAIL_CODE_LENGTH}
          isPending={isVerifying}
          onPress={() => onSubmit(code)}
        />
      }
    >
      <View style={styles.introduction}>
        <Text variant="title">Check your email</Text>
        <Text color="secondaryText">
          We sent a code to <Text>{email}</Text>. It works for 10 minutes.
        </Text>
      </View>
      <CodeField
        label="6-digit code"
        autoFocus
        error={error}
        hint="No email? Look in your spam folder."
        length={EMAIL_CODE_LENGTH}
        onChange={onChangeCode}
        onComplete={onSubmit}
        value={code}
      />
      {cooldownMs > 0 ? (
        <Text color="secondaryText" isCentered isTabular style={styles.cooldown}>
          Send a new code in {formatCountdown(cooldownMs)}
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant="plain"
          isPending={isResending}
          onPress={onResend}
        />
      )}
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginTop: spacing.sm },
  cooldown: { paddingVertical: 10 },
})
