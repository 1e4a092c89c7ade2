import { router } from 'expo-router'
import { useEffect } from 'react'

import { setPendingInvite, usePendingInviteStore } from '@/stores/pending-invite-store'

/** Opens Join once, if an invite link was opened before sign-in. */
export function useOpenPendingInvite(): void {
  useEffect(() => {
    const { code } = usePendingInviteStore.getState()
    if (code === null) return
    setPendingInvite(null)
    router.push({ pathname: '/join', params: { code } })
  }, [])
}
