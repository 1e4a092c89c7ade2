import { router } from 'expo-router'

import { useNursery } from '@/remote/nursery-context'
import { useNurseryStatus } from '@/remote/use-nursery-control'

import { NextStartView } from './NextStartView'
import { listStartSummaries } from './schedule-model'

export function NextStartContainer() {
  const nursery = useNursery()
  const start = listStartSummaries(useNurseryStatus(nursery)).find(({ isSkipped }) => !isSkipped)
  if (!start) return null
  return (
    <NextStartView start={start} onPress={() => router.push(`/nurseries/${nursery.id}/schedule`)} />
  )
}
