import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { shallow } from 'zustand/shallow'

import { createRoutine, deleteRoutine, updateRoutine } from '@/api/generated/sdk.gen'
import type { RoutineDetails, RoutineFields } from '@/api/generated/types.gen'
import { getLoadError } from '@/api/load-error'
import { showToast } from '@/lib/toast'
import { GO_TO, resolveSoundId } from '@/playback/resolve-routine'
import { useNursery } from '@/remote/nursery-context'
import { showPlanLimit } from '@/remote/plan-limit'
import type { TimerOption } from '@/remote/timer-model'
import { useConfirmedAction } from '@/remote/use-confirmed-action'
import { useDiscardGuard } from '@/remote/use-discard-guard'
import { useSounds, useSoundTitles } from '@/remote/use-sounds'
import { selectLiveNursery, useLiveNurseryStore } from '@/stores/live-nursery-store'

import { RoutineEditorView } from './RoutineEditorView'
import {
  createDraft,
  getSaveErrors,
  MISSING_NAME_MESSAGE,
  type RoutineErrors,
  upsertRoutine,
} from './routines-model'
import { SoundPickerSheet } from './SoundPickerSheet'
import { useChangeRoutineList } from './use-routines'

/** Without `routine`, which another member may delete during the edit, Save creates one. */
export function RoutineForm({ routine }: { routine: RoutineDetails | undefined }) {
  const nursery = useNursery()
  const { id: nurseryId, goToSoundId } = nursery
  const hubVolume = useLiveNurseryStore(
    (state) => selectLiveNursery(state, nurseryId).playback?.volume,
  )
  const [initialDraft] = useState<RoutineFields>(routine ?? createDraft(nursery, hubVolume))
  const [draft, setDraft] = useState(initialDraft)
  // Saving again after a lost response repeats the id, so it makes no second routine.
  const [newRoutineId] = useState(() => randomUUID())
  const [errors, setErrors] = useState<RoutineErrors>({})
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { bundled, catalog, generated, query: soundsQuery } = useSounds()
  const goToId = resolveSoundId(GO_TO, goToSoundId)
  const soundId = resolveSoundId(draft.soundId, goToSoundId)
  const getSoundTitle = useSoundTitles([goToId, soundId])
  const changeRoutineList = useChangeRoutineList()
  const closeEditor = useDiscardGuard(!shallow(draft, initialDraft))
  const deletion = useConfirmedAction()

  const save = useMutation({
    async mutationFn(body: RoutineFields) {
      const options = { body, retry: 1, throwOnError: true } as const
      const { data } = await (routine
        ? updateRoutine({ ...options, path: { nurseryId, routineId: routine.id } })
        : createRoutine({ ...options, body: { ...body, id: newRoutineId }, path: { nurseryId } }))
      return data
    },
    onSuccess(saved) {
      changeRoutineList((routines) => upsertRoutine(routines, saved))
      showToast('Routine saved', 'success')
    },
    onError: (error) => setErrors(getSaveErrors(error)),
  })

  function changeDraft(changes: Partial<RoutineFields>) {
    setDraft((previous) => ({ ...previous, ...changes }))
    setErrors({})
  }

  function selectTimer({ timerMin, isLocked }: TimerOption) {
    const allNight = timerMin === null
    const applyTimer = () => changeDraft({ timerMin, allNight })
    if (isLocked) showPlanLimit(allNight ? 'allNight' : 'longTimer', nursery.role, applyTimer)
    else applyTimer()
  }

  function saveDraft() {
    if (draft.name.trim() === '') return setErrors({ name: MISSING_NAME_MESSAGE })
    setErrors({})
    save.mutate(draft, { onSuccess: closeEditor })
  }

  function confirmDeletion({ id: routineId, name }: RoutineDetails) {
    void deletion.confirmAndRun({
      id: routineId,
      confirmation: {
        title: `Delete ${name}?`,
        message: 'It goes for everyone in this Nursery. A sound that is playing carries on.',
        confirmLabel: 'Delete',
      },
      async run() {
        await deleteRoutine({ path: { nurseryId, routineId }, throwOnError: true })
        closeEditor()
        changeRoutineList((routines) => routines.filter(({ id }) => id !== routineId))
        showToast('Routine deleted')
      },
    })
  }

  const goTo = {
    id: goToId,
    title: 'Go-To Sound',
    subtitle: goToSoundId ? `Now ${getSoundTitle(goToId)}` : 'White noise until you star a sound',
  }

  return (
    <>
      <RoutineEditorView
        nursery={nursery}
        draft={draft}
        sound={draft.soundId === GO_TO ? goTo : { id: soundId, title: getSoundTitle(soundId) }}
        errors={errors}
        pendingRequest={save.isPending ? 'save' : deletion.pendingId ? 'delete' : null}
        onChange={changeDraft}
        onOpenSounds={() => {
          Keyboard.dismiss()
          setIsPickerOpen(true)
        }}
        onSelectTimer={selectTimer}
        onSave={saveDraft}
        onDelete={routine && (() => confirmDeletion(routine))}
      />
      <SoundPickerSheet
        isOpen={isPickerOpen}
        selectedSoundId={draft.soundId}
        goTo={goTo}
        soundsByTab={
          soundsQuery.data
            ? { bundled, catalog, generated }
            : { bundled, catalog: null, generated: null }
        }
        loadError={getLoadError(soundsQuery)}
        onSelect={(selectedSoundId) => {
          changeDraft({ soundId: selectedSoundId })
          setIsPickerOpen(false)
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  )
}
