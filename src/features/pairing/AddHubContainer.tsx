import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { showToast } from '@/lib/toast'
import { showPlanLimit } from '@/remote/plan-limit'
import { useDiscardGuard } from '@/remote/use-discard-guard'

import { type AddHubErrors, findMissingInput } from './add-hub-model'
import { AddHubView } from './AddHubView'
import { AwaitingConfirmationView } from './AwaitingConfirmationView'
import { useHubClaim } from './use-hub-claim'

/** Pairs a Hub to `nursery`, or to a new Nursery without one. */
export function AddHubContainer({ nursery }: { nursery?: NurseryDetails }) {
  const [input, setInput] = useState({ code: '', name: nursery?.name ?? '' })
  const [inputErrors, setInputErrors] = useState<AddHubErrors | null>(null)
  const claim = useHubClaim()
  const isPending = claim.phase !== 'editing'
  const hasTypedName = !nursery && input.name.trim() !== ''
  useDiscardGuard(hasTypedName && claim.phase !== 'linked')

  useEffect(() => {
    if (claim.phase !== 'linked') return
    showToast('Hub paired', 'success')
    router.dismissTo('/nurseries')
  }, [claim.phase])

  function handleChange(change: Partial<typeof input>) {
    if (isPending) return
    setInput({ ...input, ...change })
    setInputErrors(null)
    claim.reset()
  }

  function handleSubmit() {
    if (isPending) return
    // On a small phone, the keyboard would cover one of the two fields and its error.
    Keyboard.dismiss()
    const missingInput = findMissingInput(input.code, input.name)
    setInputErrors(missingInput)
    if (!missingInput) claim.submit({ ...input, nurseryId: nursery?.id })
  }

  if (claim.phase === 'awaitingConfirmation') {
    return <AwaitingConfirmationView isOffline={claim.isOffline} onChangeCode={claim.reset} />
  }
  return (
    <AddHubView
      {...input}
      isExistingNursery={nursery !== undefined}
      errors={inputErrors ?? claim.errors}
      isPending={isPending}
      onChangeCode={(code) => handleChange({ code })}
      onChangeName={(name) => handleChange({ name })}
      onSubmit={handleSubmit}
      onOpenStore={() => showPlanLimit('extraNursery', 'owner', claim.reset)}
    />
  )
}
