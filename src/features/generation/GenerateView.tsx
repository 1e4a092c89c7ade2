import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { StyleSheet, View } from 'react-native'

import { HeroArtwork } from '@/components/artwork/hero-artwork'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { FieldMessage } from '@/components/ui/field-message'
import { FormScreen } from '@/components/ui/form-screen'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/use-is-compact'

import {
  FAILURE_NOTICE,
  formatCredits,
  type GenerateErrors,
  MOOD_SUGGESTIONS,
} from './generation-model'

export type GenerateViewProps = {
  mood: string
  creditCount: number | null
  errors: GenerateErrors
  isSubmitting: boolean
  /** True when the previous generation has failed. */
  hasFailed: boolean
  onMoodChange: (mood: string) => void
  onGenerate: () => void
  onGetCredits: () => void
}

function describeCost(creditCount: number | null): string {
  if (creditCount === null) return 'Uses 1 credit'
  if (creditCount === 0) return 'No credits · Each lullaby uses 1'
  return `You have ${formatCredits(creditCount)} · Uses 1`
}

export function GenerateView({
  mood,
  creditCount,
  errors,
  isSubmitting,
  hasFailed,
  onMoodChange,
  onGenerate,
  onGetCredits,
}: GenerateViewProps) {
  const isCompact = useIsCompact()
  const hasTypedMood = mood !== '' && !MOOD_SUGGESTIONS.includes(mood)
  const actions = (
    <>
      <FieldMessage error={errors.form} />
      <Text variant="secondary" isCentered>
        {describeCost(creditCount)}
      </Text>
      {creditCount === 0 ? (
        <Button label="Get credits" onPress={onGetCredits} />
      ) : (
        <Button label="Generate" icon={Sparkles} isPending={isSubmitting} onPress={onGenerate} />
      )}
    </>
  )

  return (
    <FormScreen hasHeader actions={actions}>
      {hasFailed && <Banner {...FAILURE_NOTICE} icon={RotateCcw} tone="warning" />}
      {!isCompact && <HeroArtwork soundId="twinkle-twinkle" />}
      <TextField
        label="Describe the mood"
        placeholder="A slow, dreamy song about the moon"
        hint="Name a feeling, an instrument or a sound of nature, in up to 200 characters."
        value={mood}
        error={errors.mood}
        readOnly={isSubmitting}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={onMoodChange}
      />
      <View style={styles.suggestions}>
        {MOOD_SUGGESTIONS.map((suggestion) => (
          <Button
            key={suggestion}
            label={suggestion}
            variant="secondary"
            isCompact
            isDisabled={hasTypedMood || isSubmitting}
            onPress={() => onMoodChange(suggestion)}
            style={styles.suggestion}
          />
        ))}
      </View>
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  suggestion: { flexBasis: '40%', flexGrow: 1 },
})
