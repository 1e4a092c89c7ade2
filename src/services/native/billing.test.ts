import { Platform } from 'react-native'

import { storeBillingModule } from '../../../modules/store-billing'
import { createBilling } from './billing'

jest.mock('../../../modules/store-billing', () => ({
  storeBillingModule: {
    getProducts: jest.fn(async () => []),
    getUnfinishedPurchases: jest.fn(),
    finish: jest.fn(),
  },
}))

const nativeModule = jest.mocked(storeBillingModule)
const LIFETIME = { id: 'lifetime', productId: 'plus_lifetime', receipt: 'receipt' } as const
const PACK = { id: 'pack', productId: 'credits_5', receipt: 'receipt' } as const

function createBillingOn(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform)
  return createBilling()
}

afterEach(() => jest.restoreAllMocks())

it('queries subscriptions and one-time products separately', async () => {
  await createBillingOn('android').getProducts(['plus_lifetime', 'plus_monthly', 'credits_5'])

  expect(nativeModule.getProducts.mock.calls).toEqual([
    [['plus_monthly'], true],
    [['plus_lifetime', 'credits_5'], false],
  ])
})

it('finishes a Lifetime transaction on iOS', async () => {
  await createBillingOn('ios').finish(LIFETIME)

  expect(nativeModule.finish).toHaveBeenCalledWith('lifetime')
})

it('consumes a credit pack on Android', async () => {
  await createBillingOn('android').finish(PACK)

  expect(nativeModule.finish).toHaveBeenCalledWith('pack')
})

it('never consumes Lifetime on Android', async () => {
  await createBillingOn('android').finish(LIFETIME)

  expect(nativeModule.finish).not.toHaveBeenCalled()
})

it('counts an acknowledged pack as unfinished, but not an acknowledged plan', async () => {
  nativeModule.getUnfinishedPurchases.mockResolvedValue([
    { ...LIFETIME, isAcknowledged: true },
    { ...PACK, isAcknowledged: true },
  ])

  expect(await createBillingOn('android').getUnfinishedPurchases()).toMatchObject([PACK])
})
