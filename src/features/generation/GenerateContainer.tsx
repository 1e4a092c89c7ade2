import { useMutation, useQueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import { useState } from 'react'

import { getErrorCode } from '@/api/api-error'
import {
  createGenerationMutation,
  getAccountQueryKey,
  listGenerationsOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { useNursery } from '@/remote/nursery-context'

import { ComposingView } from './ComposingView'
import { GenerateView } from './GenerateView'
import { findMoodErrors, type GenerateErrors, getRequestErrors } from './generation-model'
import { LullabyReadyContainer } from './LullabyReadyContainer'
import { setMoodDraft, useMoodDraftStore } from './mood-draft-store'
import { useGenerations } from './use-generations'

function openStore() {
  router.push('/store/credits')
}

export function GenerateContainer() {
  const nursery = useNursery()
  const queryClient = useQueryClient()
  const { generations, creditCount, isDisconnected } = useGenerations()
  const draft = useMoodDraftStore((state) => state.mood)
  const [isEdited, setIsEdited] = useState(false)
  const [errors, setErrors] = useState<GenerateErrors>({})
  const { queryKey } = listGenerationsOptions()

  const creation = useMutation({
    ...createGenerationMutation({ retry: 1 }),
    async onSuccess(created) {
      // A list that was requested before the generation existed would end the polling.
      await queryClient.cancelQueries({ queryKey })
      queryClient.setQueryData(queryKey, (listed = []) => [
        created,
        ...listed.filter(({ id }) => id !== created.id),
      ])
      setMoodDraft('')
      setIsEdited(false)
    },
    onError(error) {
      // A request that got no response may have started a generation.
      void queryClient.invalidateQueries({ queryKey })
      void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() })
      if (getErrorCode(error) === 'noCredits') openStore()
      else setErrors(getRequestErrors(error))
    },
  })
  const request = creation.variables?.body
  const generation = generations.find(({ id }) => id === request?.id)
  const hasFailed = generation?.status === 'failed'
  const mood = hasFailed && !isEdited ? generation.mood : draft

  function generateLullaby() {
    const moodErrors = findMoodErrors(mood)
    setErrors(moodErrors ?? {})
    if (moodErrors) return
    setMoodDraft(mood)
    // Repeating an unanswered request under its id cannot cost a second credit.
    const isRepeat = request?.mood === mood && !generation
    creation.mutate({ body: { id: isRepeat ? request.id : randomUUID(), mood } })
  }

  if (generation?.soundId) {
    return <LullabyReadyContainer soundId={generation.soundId} onRestart={creation.reset} />
  }
  if (generation?.status === 'pending') {
    return (
      <ComposingView
        generation={generation}
        isDisconnected={isDisconnected}
        onClose={() => router.dismissTo(`/nurseries/${nursery.id}/sounds`)}
      />
    )
  }
  return (
    <GenerateView
      mood={mood}
      creditCount={creditCount}
      errors={errors}
      isSubmitting={creation.isPending}
      hasFailed={hasFailed}
      onMoodChange={(nextMood) => {
        setMoodDraft(nextMood)
        setIsEdited(true)
        setErrors({})
      }}
      onGenerate={generateLullaby}
      onGetCredits={openStore}
    />
  )
}
