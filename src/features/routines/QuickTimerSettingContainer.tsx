import { useState } from 'react'

import { showToast } from '@/lib/toast'
import { useNursery } from '@/remote/nursery-context'
import { useSettingsStore } from '@/stores/settings-store'

import { QuickTimerSettingView } from './QuickTimerSettingView'
import { useRoutines } from './use-routines'

export function QuickTimerSettingContainer() {
  const { id: nurseryId, goToSoundId, volumeLimit } = useNursery()
  const routineList = useRoutines()
  const quickRoutineId = useSettingsStore((state) => state.quickRoutineIds[nurseryId] ?? null)
  const setQuickRoutineId = useSettingsStore((state) => state.setQuickRoutineId)
  const [isOpen, setIsOpen] = useState(false)

  function selectRoutine(routineId: string | null) {
    setIsOpen(false)
    setQuickRoutineId(nurseryId, routineId).catch(() =>
      showToast('Not saved. Check this phone’s storage.', 'danger'),
    )
  }

  return (
    <QuickTimerSettingView
      {...routineList}
      {...{ goToSoundId, volumeLimit, quickRoutineId, isOpen }}
      onOpenChange={setIsOpen}
      onSelect={selectRoutine}
    />
  )
}
