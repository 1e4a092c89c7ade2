import type { Plan, PurchaseReceipt } from '@/api/generated/types.gen'

import { NURSERY, USER_SESSION } from './api-samples'
import { stubApi, type StubRequest } from './stub-api'

export const VERIFY_ROUTE = 'POST /entitlements/verify'

const FREE_PLAN: Plan = { tier: 'free', expiresAt: null, credits: 0, limits: NURSERY.limits }

const GRANTS: Record<PurchaseReceipt['productId'], Partial<Plan>> = {
  plus_monthly: { tier: 'monthly', credits: 5 },
  plus_lifetime: { tier: 'lifetime', credits: 20 },
  credits_5: { credits: 5 },
  credits_20: { credits: 20 },
  credits_50: { credits: 50 },
}

/** A server that grants every receipt, unless `handlers` replaces a route. */
export function stubBillingApi(
  handlers: Parameters<typeof stubApi>[0] = {},
  planChanges: Partial<Plan> = {},
): StubRequest[] {
  let plan = { ...FREE_PLAN, ...planChanges }
  return stubApi({
    'GET /me': () => Response.json({ ...USER_SESSION.user, plan }),
    'GET /nurseries': () => Response.json([NURSERY]),
    'GET /entitlements/stores': () => Response.json(['appStore']),
    [VERIFY_ROUTE]: ({ body }) => {
      plan = { ...plan, ...GRANTS[(body as PurchaseReceipt).productId] }
      return Response.json({ isActive: true, plan })
    },
    ...handlers,
  })
}
