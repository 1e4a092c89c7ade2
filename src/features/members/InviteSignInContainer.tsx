import { type Href, router } from 'expo-router'
import { useEffect } from 'react'

import { setPendingInvite } from '@/stores/pending-invite-store'

import { InviteSignInView } from './InviteSignInView'

type InviteSignInContainerProps = { linkCode?: string; signInHref: Href }

/** Keeps the code of a link that was opened before sign-in, for `useOpenPendingInvite`. */
export function InviteSignInContainer({ linkCode, signInHref }: InviteSignInContainerProps) {
  useEffect(() => {
    if (linkCode) setPendingInvite(linkCode)
  }, [linkCode])

  return <InviteSignInView onContinue={() => router.dismissTo(signInHref)} />
}
