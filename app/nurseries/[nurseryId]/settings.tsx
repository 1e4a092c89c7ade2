import { AlertSettingsContainer } from '@/features/alerts/AlertSettingsContainer'
import { QuickActionSettingsContainer } from '@/features/quick-actions/QuickActionSettingsContainer'
import { QuickTimerSettingContainer } from '@/features/routines/QuickTimerSettingContainer'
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
