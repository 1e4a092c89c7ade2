import { ApiError } from '@/api/api-error'
import { getErrorMessage } from '@/api/error-messages'
import type { Account } from '@/api/generated/types.gen'
import { defineFixtures, noop } from '@/lib/fixtures'
import { SAMPLE_NURSERY, SAMPLE_PAID_NURSERY } from '@/remote/nursery-status.samples'

import { AccountView, type AccountViewProps } from './AccountView'
import { DeleteAccountView } from './DeleteAccountView'

const ERROR_MESSAGE = getErrorMessage(new ApiError('network'))

const freeAccount: Account = {
  id: 'user-1',
  email: 'parent@example.com',
  displayName: 'Parent',
  createdAt: '2027-01-01T00:00:00Z',
  plan: { tier: 'free', expiresAt: null, credits: 0, limits: SAMPLE_NURSERY.limits },
}

const monthlyAccount: Account = {
  ...freeAccount,
  plan: {
    tier: 'monthly',
    expiresAt: '2027-09-28T12:00:00Z',
    credits: 5,
    limits: SAMPLE_PAID_NURSERY.limits,
  },
}

const free: AccountViewProps = {
  account: freeAccount,
  errorMessage: null,
  isRetrying: false,
  appearance: 'dark',
  pendingAction: null,
  onRetry: noop,
  onEditName: noop,
  onOpenStore: noop,
  onOpenCredits: noop,
  onChangeAppearance: noop,
  onAction: noop,
  onOpenLegalPage: noop,
  onOpenDeletion: noop,
}

export const account = defineFixtures(
  AccountView,
  {
    loading: { ...free, account: undefined },
    error: { ...free, account: undefined, errorMessage: ERROR_MESSAGE },
    free,
    monthly: { ...free, account: monthlyAccount, pendingAction: 'useAsHub' },
    offline: { ...free, account: monthlyAccount, errorMessage: ERROR_MESSAGE },
    longestText: {
      ...free,
      account: {
        ...monthlyAccount,
        displayName: 'Parent on the early night duty',
        email: 'parent.on.the.early.night.duty@mail.example.com',
        plan: { ...monthlyAccount.plan, tier: 'lifetime', expiresAt: null, credits: 1250 },
      },
    },
  },
  { header: 'Account' },
)

const idle = { isDeleting: false, onManageSubscription: noop, onDelete: noop }

export const deleteAccount = defineFixtures(
  DeleteAccountView,
  { idle, deleting: { ...idle, isDeleting: true } },
  { header: 'Delete account' },
)
