import { router } from 'expo-router'

import { useNursery } from '@/remote/nursery-context'

import { GenerationSummaryView } from './GenerationSummaryView'
import { setMoodDraft } from './mood-draft-store'
import { useGenerations } from './use-generations'

export function GenerationSummaryContainer() {
  const nursery = useNursery()
  const openGenerate = () => router.push(`/nurseries/${nursery.id}/generate`)

  return (
    <GenerationSummaryView
      {...useGenerations()}
      onCreate={openGenerate}
      onRetry={(mood) => {
        setMoodDraft(mood)
        openGenerate()
      }}
    />
  )
}
