import type { Plan, ProductId } from '@/api/generated/types.gen'
import type { LockedFeature } from '@/remote/plan-limit'

import type { NoticeKind } from './store-notices'

export type Prices = Partial<Record<ProductId, string>>

export type Offer =
  | { status: 'loading' }
  | { status: 'unavailable'; message: string; isRetrying: boolean }
  | { status: 'ready'; prices: Prices }

/** What both Store screens show and can do. */
export type StoreState = {
  /** Undefined until the account has loaded. */
  plan: Plan | undefined
  offer: Offer
  notice: NoticeKind | null
  /** The product being bought, or the other request in progress. */
  activity: ProductId | 'restore' | 'confirm' | null
  onPurchase: (productId: ProductId) => void
  onRestore: () => void
  onConfirm: () => void
  onRetry: () => void
}

const PLAN_OPTIONS = [
  { id: 'plus_monthly', title: 'Monthly', terms: 'Each month' },
  { id: 'plus_lifetime', title: 'Lifetime', terms: 'Pay once' },
] as const satisfies { id: ProductId; title: string; terms: string }[]

export type PricedPlanOption = (typeof PLAN_OPTIONS)[number] & { price: string }

export const CREDIT_PACKS = [
  { id: 'credits_5', credits: 5 },
  { id: 'credits_20', credits: 20 },
  { id: 'credits_50', credits: 50 },
] as const satisfies { id: ProductId; credits: number }[]

export const PRODUCT_IDS = [...PLAN_OPTIONS, ...CREDIT_PACKS].map(({ id }) => id)

const HEADLINES: Partial<Record<LockedFeature, string>> = {
  extraNursery: 'Room for every child',
  music: 'Your music in the nursery',
}

export function getHeadline(plan: Plan | undefined, feature: LockedFeature | undefined): string {
  if (plan && plan.tier !== 'free') return 'You have Tiptoe Plus'
  return (feature && HEADLINES[feature]) || 'Sound for the whole night'
}

/** The plans that would add something to `plan` and that the store has a price for. */
export function getPlanOptions(plan: Plan, prices: Prices): PricedPlanOption[] {
  if (plan.tier === 'lifetime') return []
  return PLAN_OPTIONS.flatMap((option) => {
    const price = prices[option.id]
    const isOwned = plan.tier === 'monthly' && option.id === 'plus_monthly'
    return price && !isOwned ? [{ ...option, price }] : []
  })
}

/** The server does not know whether a subscription will renew, so this promises no renewal. */
export function describePaidPlan({ tier, expiresAt }: Plan): string {
  if (tier === 'lifetime') return 'Yours for good'
  if (!expiresAt) return 'Active'
  const date = new Date(expiresAt).toLocaleDateString(undefined, { month: 'long', day: 'numeric' })
  return `Active until ${date}`
}

export function describeBalance(credits: number): string {
  return `You have ${credits} ${credits === 1 ? 'credit' : 'credits'}`
}

/** A second purchase must not start while a paid one is waiting to be added. */
export function isPurchaseBlocked({ activity, notice }: StoreState, productId: ProductId): boolean {
  return activity !== productId && (activity !== null || notice === 'unconfirmed')
}

export function getSuccessMessage(productId: ProductId | undefined): string {
  const pack = CREDIT_PACKS.find(({ id }) => id === productId)
  return pack ? `${pack.credits} credits added` : 'Tiptoe Plus is on'
}
