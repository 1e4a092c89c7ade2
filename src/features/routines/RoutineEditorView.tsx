import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Trash from 'lucide-react-native/icons/trash'
import Zap from 'lucide-react-native/icons/zap'
import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react'
import { StyleSheet, type TextInput, View } from 'react-native'

import type { NurseryDetails, RoutineFields } from '@/api/generated/types.gen'
import { getSoundAccent } from '@/components/artwork/sound-accent'
import { SoundRow } from '@/components/common/sound-row'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { ChipGroup } from '@/components/ui/chip-group'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { StepperRow } from '@/components/ui/stepper-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { VolumeSlider } from '@/components/ui/volume-slider'
import { formatSeconds } from '@/lib/format-time'
import { FADE_RANGE_SEC, getTimerOptions, type TimerOption } from '@/remote/timer-model'
import type { SoundSummary } from '@/remote/use-sounds'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { NightLightFields } from './NightLightFields'
import { describeTimerLimit, type RoutineErrors } from './routines-model'
import { ScheduleFields } from './ScheduleFields'

export type RoutineEditorViewProps = {
  nursery: NurseryDetails
  draft: RoutineFields
  /** What `draft.soundId` plays now. */
  sound: Pick<SoundSummary, 'id' | 'title'> & { subtitle?: string }
  errors: RoutineErrors
  pendingRequest: 'save' | 'delete' | null
  onChange: (changes: Partial<RoutineFields>) => void
  onOpenSounds: () => void
  onSelectTimer: (option: TimerOption) => void
  onSave: () => void
  /** Left out for a new routine. */
  onDelete?: () => void
}

export function RoutineEditorView(props: RoutineEditorViewProps) {
  const { nursery, draft, sound, errors, pendingRequest, onChange } = props
  const accent = useTheme().accents[getSoundAccent(sound.id)]
  const limitNote = describeTimerLimit(draft.timerMin, nursery)
  const nameInput = useRef<ComponentRef<typeof TextInput>>(null)

  // Focus scrolls the field, and its error, into view.
  useEffect(() => {
    if (errors.name) nameInput.current?.focus()
  }, [errors])

  const footer = (
    <>
      {errors.form && (
        <Banner icon={CircleAlert} tone="danger" title="Routine not saved" message={errors.form} />
      )}
      <Button
        label="Save routine"
        isPending={pendingRequest === 'save'}
        isDisabled={pendingRequest === 'delete'}
        onPress={props.onSave}
      />
    </>
  )

  return (
    <Screen hasHeader footer={footer} contentStyle={styles.content}>
      <TextField
        ref={nameInput}
        label="Name"
        placeholder="For example, Bedtime"
        value={draft.name}
        error={errors.name}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={(name) => onChange({ name })}
      />
      <Field label="Sound and volume">
        <ListSection>
          <SoundRow
            label={`Sound, ${sound.title}`}
            soundId={sound.id}
            title={sound.title}
            subtitle={sound.subtitle}
            onPress={props.onOpenSounds}
          />
        </ListSection>
        <VolumeSlider
          value={draft.volume}
          limit={nursery.volumeLimit}
          color={accent}
          onChange={(volume) => onChange({ volume })}
        />
      </Field>
      <Field label="Timer">
        <ChipGroup
          label="Timer"
          options={getTimerOptions(draft, nursery.limits)}
          onSelect={props.onSelectTimer}
        />
        {limitNote && (
          <Text variant="secondary" color="warning">
            {limitNote}
          </Text>
        )}
      </Field>
      <ListSection>
        {!draft.allNight && (
          <StepperRow
            {...FADE_RANGE_SEC}
            label="Fade length"
            value={draft.fadeSec}
            formatValue={formatSeconds}
            onChange={(fadeSec) => onChange({ fadeSec })}
          />
        )}
        <SwitchRow
          icon={Zap}
          title="Use for Quick Timer"
          subtitle="For everyone in this Nursery"
          value={draft.isQuick}
          onChange={(isQuick) => onChange({ isQuick })}
        />
      </ListSection>
      <NightLightFields
        brightness={draft.lightBrightness ?? null}
        onChange={(lightBrightness) => onChange({ lightBrightness })}
      />
      <ScheduleFields
        schedule={draft.schedule ?? null}
        onChange={(schedule) => onChange({ schedule })}
      />
      {props.onDelete && (
        <Button
          label="Delete routine"
          icon={Trash}
          variant="danger"
          isPending={pendingRequest === 'delete'}
          isDisabled={pendingRequest === 'save'}
          onPress={props.onDelete}
        />
      )}
    </Screen>
  )
}

function Field({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="label" role="heading">
        {label}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen, paddingTop: spacing.md },
  field: { gap: spacing.sm },
})
