import { MutationObserver } from '@tanstack/react-query'

import { createMemoryStorage } from '../../test/fakes/memory-storage'
import { listNurseriesOptions } from './generated/@tanstack/react-query.gen'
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

it('fetches a restored response again, although it was stored a moment ago', async () => {
  const storage = createMemoryStorage()
  const killedClient = createQueryClient()
  await persistQueryCache(killedClient, storage, 'user-1').restored
  killedClient.setQueryData(listNurseriesOptions().queryKey, [])
  await jest.advanceTimersByTimeAsync(2000)
  const restoredClient = createQueryClient()
  await persistQueryCache(restoredClient, storage, 'user-1').restored
  const queryFn = jest.fn().mockResolvedValue([])

  await restoredClient.fetchQuery({ ...listNurseriesOptions(), queryFn })

  expect(queryFn).toHaveBeenCalledTimes(1)
})
