import { SettingsContainer } from '@/features/settings/SettingsContainer'

export default function SettingsRoute() {
  return <SettingsContainer />
}
