import type { ReactNode } from 'react'

import { getErrorMessage } from '@/api/error-messages'
import { showToast } from '@/lib/toast'
import { useNursery } from '@/remote/nursery-context'
import { useUpdateNursery } from '@/remote/use-update-nursery'
import { useSettingsStore } from '@/stores/settings-store'

import { SettingsView } from './SettingsView'

export function SettingsContainer({ children }: { children?: ReactNode }) {
  const nursery = useNursery()
  const addStepMin = useSettingsStore((state) => state.addStepMin)
  const setAddStepMin = useSettingsStore((state) => state.setAddStepMin)
  const update = useUpdateNursery(nursery.id)
  const requestedFadeSec = update.variables?.fadeSec ?? nursery.fadeSec

  function saveAddStep(minutes: number) {
    setAddStepMin(minutes).catch(() =>
      showToast('Not saved. Check this phone’s storage.', 'danger'),
    )
  }

  return (
    <SettingsView
      nurseryName={nursery.name}
      addStepMin={addStepMin}
      fadeSec={update.isPending ? requestedFadeSec : nursery.fadeSec}
      isSavingFade={update.isPending}
      fadeErrorMessage={update.isError ? getErrorMessage(update.error) : null}
      onAddStepChange={saveAddStep}
      onFadeChange={(fadeSec) => update.mutate({ fadeSec })}
      onRetryFade={() => update.mutate({ fadeSec: requestedFadeSec })}
    >
      {children}
    </SettingsView>
  )
}
