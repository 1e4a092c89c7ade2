import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Info from 'lucide-react-native/icons/info'

import type { Tone } from '@/components/ui/pill'

type Notice = {
  title: string
  message: string
  icon: LucideIcon
  tone?: Tone
  actionLabel?: string
}

const STORE_NOTICES = {
  pending: {
    title: 'Waiting for approval',
    message: 'It unlocks by itself once the purchase is approved and paid.',
    icon: Hourglass,
  },
  cancelled: { title: 'Purchase canceled', message: 'You weren’t charged.', icon: Info },
  failed: {
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method, then try again.',
    icon: CircleAlert,
    tone: 'danger',
  },
  alreadyOwned: {
    title: 'You already own this',
    message: 'Restore it to use it here.',
    icon: Info,
    actionLabel: 'Restore',
  },
  unconfirmed: {
    title: 'Your purchase is safe',
    message: 'We couldn’t add it yet. Trying again costs nothing.',
    icon: CloudOff,
    tone: 'warning',
    actionLabel: 'Try again',
  },
  otherAccount: {
    title: 'Bought with another Tiptoe account',
    message: 'Sign in with that account to use it.',
    icon: CircleAlert,
    tone: 'warning',
  },
  rejected: {
    title: 'The store couldn’t confirm this purchase',
    message: 'If you were charged, ask the store for a refund.',
    icon: CircleAlert,
    tone: 'danger',
  },
  inactive: {
    title: 'That was an earlier purchase',
    message: 'It has ended. Try again to buy a new one.',
    icon: Info,
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This store account has no active Tiptoe Plus. Credits stay with your Tiptoe account.',
    icon: Info,
  },
  restoreCancelled: {
    title: 'Restore canceled',
    message: 'Sign in to the store to restore your purchases.',
    icon: Info,
  },
  restoreFailed: {
    title: 'Couldn’t restore purchases',
    message: 'Check your connection and try again.',
    icon: CircleAlert,
    tone: 'danger',
  },
} satisfies Record<string, Notice>

export type NoticeKind = keyof typeof STORE_NOTICES

export function getNotice(kind: NoticeKind): Notice {
  return STORE_NOTICES[kind]
}
