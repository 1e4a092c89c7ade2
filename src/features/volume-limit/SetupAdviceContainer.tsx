import { router } from 'expo-router'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { useSettingsStore } from '@/stores/settings-store'

import { SetupAdviceView } from './SetupAdviceView'

/** Follows the owner's first pairing on this phone, and stays until it is answered. */
export function SetupAdviceContainer({ nurseries }: { nurseries: NurseryDetails[] }) {
  const hasSeenAdvice = useSettingsStore((state) => state.hasSeenSetupAdvice)
  const dismissAdvice = useSettingsStore((state) => state.dismissSetupAdvice)
  const nursery = nurseries.find(({ role, hasHub }) => role === 'owner' && hasHub)
  if (hasSeenAdvice || !nursery) return null

  return (
    <SetupAdviceView
      onDismiss={dismissAdvice}
      onSetLimit={() => {
        dismissAdvice()
        router.push(`/nurseries/${nursery.id}/volume-limit`)
      }}
    />
  )
}
