import { Platform } from 'react-native'

import type { ProductId } from '@/api/generated/types.gen'

import { storeBillingModule } from '../../../modules/store-billing'
import type { Billing } from '../billing'

const PRODUCT_TYPES: Record<ProductId, 'subscription' | 'nonConsumable' | 'consumable'> = {
  plus_monthly: 'subscription',
  plus_lifetime: 'nonConsumable',
  credits_5: 'consumable',
  credits_20: 'consumable',
  credits_50: 'consumable',
}

const APP_STORE = {
  store: 'appStore',
  subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
} as const

const GOOGLE_PLAY = {
  store: 'googlePlay',
  subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
} as const

export function createBilling(): Billing {
  const isIos = Platform.OS === 'ios'

  return {
    ...(isIos ? APP_STORE : GOOGLE_PLAY),

    async getProducts(productIds) {
      // Google Play takes one type of product in a query.
      const groups = await Promise.all([
        storeBillingModule.getProducts(productIds.filter(isSubscription), true),
        storeBillingModule.getProducts(
          productIds.filter((id) => !isSubscription(id)),
          false,
        ),
      ])
      return groups.flat()
    },

    purchase: (productId, accountId) =>
      storeBillingModule.purchase(productId, isSubscription(productId), accountId),

    restore: () => storeBillingModule.restore(),

    async getUnfinishedPurchases() {
      const purchases = await storeBillingModule.getUnfinishedPurchases()
      // A credit pack that the server has acknowledged to Google Play still has to be consumed.
      return purchases.filter(
        ({ productId, isAcknowledged }) => !isAcknowledged || isConsumable(productId),
      )
    },

    async finish({ id, productId }) {
      if (isIos || isConsumable(productId)) await storeBillingModule.finish(id)
    },

    subscribe(listener) {
      const subscription = storeBillingModule.addListener('onPurchase', listener)
      return () => subscription.remove()
    },
  }
}

function isSubscription(productId: ProductId): boolean {
  return PRODUCT_TYPES[productId] === 'subscription'
}

function isConsumable(productId: ProductId): boolean {
  return PRODUCT_TYPES[productId] === 'consumable'
}
