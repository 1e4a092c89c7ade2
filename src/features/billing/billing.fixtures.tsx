import { ApiError } from '@/api/api-error'
import { ERROR_MESSAGES, getErrorMessage } from '@/api/error-messages'
import type { Plan } from '@/api/generated/types.gen'
import { defineFixtures, noop } from '@/lib/fixtures'

import { CreditPacksView } from './CreditPacksView'
import type { Offer, StoreState } from './store-model'
import { StoreView } from './StoreView'

const FREE_PLAN: Plan = {
  tier: 'free',
  expiresAt: null,
  credits: 0,
  limits: { maxTimerMin: 30, isAllNightAllowed: false, isMusicAllowed: false, maxNurseryCount: 1 },
}

const LONG_PRICES: Offer = {
  status: 'ready',
  prices: {
    plus_monthly: 'Rp 49.000,00',
    plus_lifetime: 'Rp 1.499.000,00',
    credits_5: 'Rp 29.000,00',
    credits_20: 'Rp 99.000,00',
    credits_50: 'Rp 1.199.000,00',
  },
}

const OFFLINE: Offer = {
  status: 'unavailable',
  message: getErrorMessage(new ApiError('network')),
  isRetrying: false,
}

const READY_STORE: StoreState = {
  plan: FREE_PLAN,
  offer: {
    status: 'ready',
    prices: {
      plus_monthly: '$2.99',
      plus_lifetime: '$29.99',
      credits_5: '$1.99',
      credits_20: '$5.99',
      credits_50: '$11.99',
    },
  },
  notice: null,
  activity: null,
  onPurchase: noop,
  onRestore: noop,
  onConfirm: noop,
  onRetry: noop,
}

function createStoreProps(changes: Partial<StoreState> = {}) {
  return {
    store: { ...READY_STORE, ...changes },
    feature: undefined,
    isCaregiver: false,
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
    onOpenCredits: noop,
    onManageSubscription: noop,
    onOpenUrl: noop,
  }
}

function createCreditProps(changes: Partial<StoreState> = {}) {
  return { store: { ...READY_STORE, ...changes }, onOpenPlans: noop }
}

export const store = defineFixtures(
  StoreView,
  {
    free: createStoreProps(),
    loading: createStoreProps({ plan: undefined, offer: { status: 'loading' } }),
    offline: createStoreProps({ offer: OFFLINE }),
    unavailable: createStoreProps({
      offer: { ...OFFLINE, message: ERROR_MESSAGES.storeNotConfigured },
    }),
    purchasing: createStoreProps({ activity: 'plus_lifetime' }),
    restoring: createStoreProps({ activity: 'restore' }),
    pending: createStoreProps({ notice: 'pending' }),
    cancelled: createStoreProps({ notice: 'cancelled' }),
    failed: createStoreProps({ notice: 'failed' }),
    alreadyOwned: createStoreProps({ notice: 'alreadyOwned' }),
    nothingToRestore: createStoreProps({ notice: 'nothingToRestore' }),
    unconfirmed: createStoreProps({ notice: 'unconfirmed' }),
    otherAccount: createStoreProps({ notice: 'otherAccount' }),
    rejected: createStoreProps({ notice: 'rejected' }),
    restoreFailed: createStoreProps({ notice: 'restoreFailed' }),
    monthly: createStoreProps({
      plan: { ...FREE_PLAN, tier: 'monthly', expiresAt: '2030-02-15T12:00:00Z', credits: 1 },
    }),
    lifetime: createStoreProps({ plan: { ...FREE_PLAN, tier: 'lifetime', credits: 20 } }),
    longestText: {
      ...createStoreProps({ offer: LONG_PRICES }),
      feature: 'extraNursery',
      isCaregiver: true,
    },
  },
  { header: 'Tiptoe Plus' },
)

export const creditPacks = defineFixtures(
  CreditPacksView,
  {
    free: createCreditProps(),
    loading: createCreditProps({ plan: undefined, offer: { status: 'loading' } }),
    offline: createCreditProps({ offer: OFFLINE }),
    purchasing: createCreditProps({ activity: 'credits_20' }),
    unconfirmed: createCreditProps({ notice: 'unconfirmed' }),
    longestText: createCreditProps({
      plan: { ...FREE_PLAN, tier: 'lifetime', credits: 1250 },
      offer: LONG_PRICES,
    }),
  },
  { header: 'Credit packs' },
)
