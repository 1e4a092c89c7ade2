import type { Plan } from '@/api/generated/types.gen'
import type { ConfirmOptions } from '@/services/dialogs'

export type AccountAction = 'useAsHub' | 'signOut' | 'signOutEverywhere'

export const CONFIRMATIONS: Record<AccountAction, ConfirmOptions> = {
  useAsHub: {
    title: 'Use this device as a Hub?',
    message:
      'You’re signed out here, and it shows a pairing code. Your Nurseries stay as they are.',
    confirmLabel: 'Use as Hub',
    isDestructive: false,
  },
  signOut: {
    title: 'Sign out?',
    message: 'This device stops getting alerts. Your Hubs keep playing.',
    confirmLabel: 'Sign out',
  },
  signOutEverywhere: {
    title: 'Sign out everywhere?',
    message: 'All your devices are signed out and stop getting alerts. Your Hubs keep playing.',
    confirmLabel: 'Sign out everywhere',
  },
}

export function describePlan({ tier, expiresAt }: Plan): { title: string; subtitle: string } {
  if (tier === 'free') return { title: 'Free plan', subtitle: 'Get All Night and longer timers' }
  if (tier === 'lifetime') return { title: 'Tiptoe Plus', subtitle: 'Lifetime' }
  if (!expiresAt) return { title: 'Tiptoe Plus', subtitle: 'Monthly' }
  const date = new Date(expiresAt).toLocaleDateString(undefined, { month: 'long', day: 'numeric' })
  return { title: 'Tiptoe Plus', subtitle: `Monthly, active until ${date}` }
}
