import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { StyleSheet, View } from 'react-native'

import { HeroArtwork } from '@/components/artwork/hero-artwork'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { CodeField } from '@/components/ui/code-field'
import { FormScreen } from '@/components/ui/form-screen'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

import { INVITE_CODE_LENGTH } from './invite-model'
import type { JoinErrors } from './join-model'

export type JoinViewProps = {
  code: string
  errors: JoinErrors
  /** The screen was opened by an invite link, which supplied the code. */
  isFromLink: boolean
  isPending: boolean
  onChangeCode: (code: string) => void
  onJoin: () => void
  onDecline: () => void
}

export function JoinView(props: JoinViewProps) {
  const { code, errors, isFromLink, isPending } = props
  return (
    <FormScreen
      hasHeader
      actions={
        <>
          {errors.form ? <Banner icon={CircleAlert} tone="danger" title={errors.form} /> : null}
          <Button label="Join Nursery" isPending={isPending} onPress={props.onJoin} />
          {isFromLink && (
            <Button
              label="Not now"
              variant="plain"
              isDisabled={isPending}
              onPress={props.onDecline}
            />
          )}
        </>
      }
    >
      <HeroArtwork soundId="paper-boats" />
      <View style={styles.group}>
        <Text variant="heading">{isFromLink ? 'You’re invited' : 'Join as a caregiver'}</Text>
        <Text color="secondaryText">
          You’ll control the sound and the monitor. The owner sees your name and email.
        </Text>
      </View>
      <View style={styles.group}>
        <CodeField
          label="Invite code"
          kind="alphanumeric"
          autoFocus={!isFromLink}
          error={errors.code}
          hint={isFromLink ? undefined : 'The Nursery’s owner creates it in More, then Members.'}
          isDisabled={isPending}
          length={INVITE_CODE_LENGTH}
          onChange={props.onChangeCode}
          onSubmit={props.onJoin}
          value={code}
        />
        {errors.codeAdvice ? <Text variant="secondary">{errors.codeAdvice}</Text> : null}
      </View>
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
})
