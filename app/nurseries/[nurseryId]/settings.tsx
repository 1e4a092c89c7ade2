import { AlertSettingsContainer } from '@/features/alerts/AlertSettingsContainer'
import { QuickTimerSettingContainer } from '@/features/routines/QuickTimerSettingContainer'
import { QuickActionSettingsContainer } from '@/features/quick-actions/QuickActionSettingsContainer'
import { SettingsContainer } from '@/features/settings/SettingsContainer'

export default function SettingsRoute() {
  return (
    <SettingsContainer>
      <QuickTimerSettingContainer />
      <AlertSettingsContainer />
      <QuickActionSettingsContainer />
    </SettingsContainer>
  )
}
