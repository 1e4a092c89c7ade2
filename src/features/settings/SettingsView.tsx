import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { StepperRow } from '@/components/ui/stepper-row'
import { formatSeconds } from '@/lib/format-time'
import { FADE_RANGE_SEC } from '@/remote/timer-model'
import { MAX_ADD_STEP_MIN, MIN_ADD_STEP_MIN } from '@/stores/settings-store'
import { spacing } from '@/theme/tokens'

const ADD_STEP_RANGE_MIN = { minimum: MIN_ADD_STEP_MIN, maximum: MAX_ADD_STEP_MIN, step: 5 }

export type SettingsViewProps = {
  nurseryName: string
  addStepMin: number
  fadeSec: number
  isSavingFade: boolean
  fadeErrorMessage: string | null
  onAddStepChange: (minutes: number) => void
  onFadeChange: (seconds: number) => void
  onRetryFade: () => void
  /** Sections that other features contribute. */
  children?: ReactNode
}

export function SettingsView(props: SettingsViewProps) {
  return (
    <Screen hasHeader contentStyle={styles.content}>
      <ListSection
        title="On this phone"
        footer="How much time one tap on the Player adds to the sleep timer."
      >
        <StepperRow
          {...ADD_STEP_RANGE_MIN}
          label="Add-time step"
          value={props.addStepMin}
          formatValue={(minutes) => `${minutes} min`}
          onChange={props.onAddStepChange}
        />
      </ListSection>
      <ListSection
        title={props.nurseryName}
        footer="How long the sound takes to fade to silence. It applies to everyone in this Nursery."
      >
        <StepperRow
          {...FADE_RANGE_SEC}
          label="Fade length"
          value={props.fadeSec}
          formatValue={formatSeconds}
          isSaving={props.isSavingFade}
          onChange={props.onFadeChange}
        />
      </ListSection>
      {props.fadeErrorMessage !== null && (
        <Banner
          title="Fade length not saved"
          message={props.fadeErrorMessage}
          icon={CircleAlert}
          tone="danger"
          action={{ label: 'Try again', onPress: props.onRetryFade }}
        />
      )}
      {props.children}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.md },
})
