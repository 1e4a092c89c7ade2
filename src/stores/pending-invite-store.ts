import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { createPersistOptions } from './store-persistence'

type PendingInviteState = { code: string | null }

/**
 * The code of an invite link that was opened before sign-in. It is stored because the system may
 * end the app while the user reads the sign-in email.
 */
export const usePendingInviteStore = create<PendingInviteState>()(
  persist((): PendingInviteState => ({ code: null }), createPersistOptions('pending-invite', 1)),
)

export function setPendingInvite(code: string | null): void {
  usePendingInviteStore.setState({ code })
}
