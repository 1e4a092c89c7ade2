import { createServerClock } from '@/api/server-clock'
import { markConnected, resetLiveNurseries } from '@/stores/live-nursery-store'
import { connectHttpClient } from '@/stores/restore-app-state'

import { createErrorResponse, stubApi, waitUntilAborted } from '../../test/stub-api'
import { SAMPLE_PLAYBACK } from './nursery-status.samples'
import { postCommand } from './post-command'

const ROUTE = 'POST /nurseries/a/commands'
const STATE_ROUTE = 'GET /nurseries/a/state'

const createSuccess = () => Response.json({ playback: SAMPLE_PLAYBACK })

function resetConnection(): Response {
  throw new TypeError('Network request failed')
}

function createSlowState() {
  const response = Response.json({ serverTime: '2020-05-01T21:00:00Z' })
  return new Promise<Response>((resolve) => setTimeout(resolve, 1000, response))
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
  connectHttpClient('http://api.test')
  const clock = createServerClock()
  await clock.measure(async () => '2020-05-01T20:00:00Z')
  markConnected(clock)
})

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

it('fails a stalled request after 4.5 s', async () => {
  stubApi({ [ROUTE]: waitUntilAborted })
  const onFailure = jest.fn()

  postCommand('a', { type: 'pause' }).catch(onFailure)
  await jest.advanceTimersByTimeAsync(4499)
  expect(onFailure).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }))
})

it.each([
  ['is lost too', resetConnection],
  ['is refused', () => createErrorResponse(503, 'serviceUnavailable')],
])(
  'fails no sooner than its deadline when a response is lost and the retry %s',
  async (_, answerRetry) => {
    stubApi({ [ROUTE]: jest.fn(answerRetry).mockImplementationOnce(resetConnection) })
    const onFailure = jest.fn()

    postCommand('a', { type: 'pause' }).catch(onFailure)
    await jest.advanceTimersByTimeAsync(3999)
    expect(onFailure).not.toHaveBeenCalled()
    await jest.advanceTimersByTimeAsync(1)

    expect(onFailure).toHaveBeenCalledTimes(1)
  },
)

it('retries a stalled request once, with the same id', async () => {
  const handler = jest.fn(waitUntilAborted)
  handler.mockImplementationOnce(waitUntilAborted).mockResolvedValueOnce(createSuccess())
  const requests = stubApi({ [ROUTE]: handler })

  const result = postCommand('a', { type: 'next' })
  await jest.advanceTimersByTimeAsync(2000)

  expect(await result).toEqual({ playback: SAMPLE_PLAYBACK })
  expect(requests[0]?.body).toMatchObject({ id: expect.any(String) })
  expect(requests).toEqual([requests[0], requests[0]])
})

it('takes the first response when every round trip lasts 3 s', async () => {
  stubApi({ [ROUTE]: () => new Promise((resolve) => setTimeout(resolve, 3000, createSuccess())) })

  const result = postCommand('a', { type: 'next' })
  await jest.advanceTimersByTimeAsync(3000)

  expect(await result).toEqual({ playback: SAMPLE_PLAYBACK })
})

it('sends a deadline in server time that falls before its own timeout', async () => {
  const requests = stubApi({ [ROUTE]: createSuccess })

  await postCommand('a', { type: 'pause' })

  expect(requests[0]?.body).toMatchObject({ deadline: '2020-05-01T20:00:04.000Z' })
})

it('keeps the full deadline after the clock was set back by less than a second', async () => {
  jest.setSystemTime(Date.now() - 900)
  const requests = stubApi({ [ROUTE]: createSuccess })

  await postCommand('a', { type: 'pause' })

  expect(requests[0]?.body).toMatchObject({ deadline: '2020-05-01T20:00:04.000Z' })
})

it.each([
  ['before the socket has connected', resetLiveNurseries],
  ['after the clock has jumped', () => jest.setSystemTime(Date.now() + 3_600_000)],
])('fetches the server time for its deadline %s', async (_name, invalidateClock) => {
  invalidateClock()
  const requests = stubApi({ [STATE_ROUTE]: createSlowState, [ROUTE]: createSuccess })

  void postCommand('a', { type: 'pause' })
  await jest.advanceTimersByTimeAsync(1000)

  expect(requests[1]?.body).toMatchObject({ deadline: '2020-05-01T21:00:03.000Z' })
})
