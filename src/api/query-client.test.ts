import { MutationObserver } from '@tanstack/react-query'

import { createMemoryStorage } from '../../test/fakes/memory-storage'
import { createQueryClient, persistQueryCache } from './query-client'

beforeEach(() => jest.useFakeTimers())

afterEach(() => jest.useRealTimers())

it('does not restore a write that was queued behind another when the app was killed', async () => {
  const storage = createMemoryStorage()
  const killedClient = createQueryClient()
  await persistQueryCache(killedClient, storage, 'user-1').restored
  const stalledWrite = new MutationObserver(killedClient, {
    scope: { id: 'settings' },
    mutationFn: () => new Promise(() => {}),
  })
  void stalledWrite.mutate()
  void stalledWrite.mutate()
  await jest.advanceTimersByTimeAsync(2000)

  const restoredClient = createQueryClient()
  await persistQueryCache(restoredClient, storage, 'user-1').restored

  expect(restoredClient.getMutationCache().getAll()).toEqual([])
})
