import type { Billing } from '@/services/billing'

import { createFakeBilling } from '../../test/fakes/billing'
import { subscribeToDeviceEvent } from './device-events'

export function createPreviewBilling(): Billing {
  const billing = createFakeBilling()
  subscribeToDeviceEvent('tiptoe:billing', ({ outcome }) => {
    billing.outcome = outcome
    if (outcome === 'purchased') billing.approvePendingPurchases()
  })
  return billing
}
