import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type ComponentRef, useRef } from 'react'
import { StyleSheet, type TextInput, View } from 'react-native'

import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { CodeField } from '@/components/ui/code-field'
import { FormScreen } from '@/components/ui/form-screen'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { radius, spacing } from '@/theme/tokens'

import type { AddHubErrors } from './add-hub-model'
import { PAIRING_CODE_LENGTH } from './pairing-code'

type AddHubViewProps = {
  code: string
  name: string
  /** The Hub is for a Nursery that exists, so `name` is fixed. */
  isExistingNursery: boolean
  errors: AddHubErrors
  isPending: boolean
  onChangeCode: (code: string) => void
  onChangeName: (name: string) => void
  onSubmit: () => void
  onOpenStore: () => void
}

export function AddHubView({
  code,
  name,
  isExistingNursery,
  errors,
  isPending,
  onChangeCode,
  onChangeName,
  onSubmit,
  onOpenStore,
}: AddHubViewProps) {
  const nameInput = useRef<ComponentRef<typeof TextInput>>(null)

  return (
    <FormScreen
      hasHeader
      actions={
        <>
          {errors.form ? (
            <Banner
              icon={CircleAlert}
              tone="danger"
              title={errors.form}
              action={errors.isLocked ? { label: 'Get Plus', onPress: onOpenStore } : undefined}
            />
          ) : null}
          <Button label="Pair Hub" isPending={isPending} onPress={onSubmit} />
        </>
      }
    >
      <Card style={styles.instructions}>
        <SoundArtwork soundId="night-rain" style={styles.artwork} />
        <View style={styles.instructionText}>
          <Text variant="label">On the spare phone or tablet</Text>
          <Text variant="secondary">Open Tiptoe and tap Use as Hub. It shows a 4-digit code.</Text>
        </View>
      </Card>
      <CodeField
        label="Pairing code"
        autoFocus
        error={errors.code}
        hint={isExistingNursery ? `This Hub will play in ${name}.` : undefined}
        length={PAIRING_CODE_LENGTH}
        onChange={onChangeCode}
        onComplete={() => name === '' && nameInput.current?.focus()}
        value={code}
      />
      {!isExistingNursery && (
        <TextField
          ref={nameInput}
          label="Nursery name"
          autoComplete="off"
          enterKeyHint="done"
          error={errors.name}
          hint="Up to 30 characters."
          onChangeText={onChangeName}
          onSubmitEditing={onSubmit}
          placeholder="For example, Baby’s room"
          value={name}
        />
      )}
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  instructions: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.row,
    padding: spacing.row,
  },
  artwork: { borderRadius: radius.thumbnail, height: 56, width: 56 },
  instructionText: { flex: 1, gap: 2 },
})
