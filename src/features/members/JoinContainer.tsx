import { useMutation, useQueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import { useState } from 'react'

import {
  listNurseriesQueryKey,
  redeemInviteMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { parseCode } from '@/components/ui/parse-code'
import { showToast } from '@/lib/toast'

import { INVITE_CODE_LENGTH } from './invite-model'
import { getJoinErrors, INCOMPLETE_CODE_ERRORS } from './join-model'
import { JoinView } from './JoinView'

/** `linkCode` only fills the field: joining shows the user's email to whoever sent the link. */
export function JoinContainer({ linkCode }: { linkCode?: string }) {
  const queryClient = useQueryClient()
  const [code, setCode] = useState(parseCode(linkCode ?? '', INVITE_CODE_LENGTH, 'alphanumeric'))
  const [isIncomplete, setIsIncomplete] = useState(false)
  // Repeating the id after a lost response succeeds, although the invite has been used.
  const [redemptionId] = useState(() => randomUUID())
  const redemption = useMutation({
    ...redeemInviteMutation({ retry: 1 }),
    onSuccess: ({ name }) => showToast(`You joined ${name}`, 'success'),
    // Also after a failure, since a request whose response was lost may have taken effect.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: listNurseriesQueryKey() }),
  })

  function openNurseryList() {
    router.dismissTo('/nurseries')
  }

  function handleChangeCode(newCode: string) {
    setCode(newCode)
    setIsIncomplete(false)
    redemption.reset()
  }

  function handleJoin() {
    if (redemption.isPending) return
    if (code.length < INVITE_CODE_LENGTH) return setIsIncomplete(true)
    redemption.mutate({ body: { id: redemptionId, code } }, { onSuccess: openNurseryList })
  }

  return (
    <JoinView
      code={code}
      errors={isIncomplete ? INCOMPLETE_CODE_ERRORS : getJoinErrors(redemption.error)}
      isFromLink={linkCode !== undefined}
      isPending={redemption.isPending}
      onChangeCode={handleChangeCode}
      onJoin={handleJoin}
      onDecline={openNurseryList}
    />
  )
}
