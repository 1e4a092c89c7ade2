import { AlertSettingsContainer } from '@/features/alerts/AlertSettingsContainer'
import { SettingsContainer } from '@/features/settings/SettingsContainer'

export default function SettingsRoute() {
  return (
    <SettingsContainer>
      <AlertSettingsContainer />
    </SettingsContainer>
  )
}
