import { createErrorResponse, stubApi, waitUntilAborted } from '../../test/stub-api'
import { createClient } from './generated/client'
import { claimHub, listNurseries } from './generated/sdk.gen'
import { configureHttpClient } from './http-client'

const CLAIM = { code: '1234', name: 'Nursery A' }

function createConfiguredClient(getToken = () => 'token-1') {
  const client = createClient()
  const onSessionRefused = jest.fn()
  configureHttpClient(client, { apiUrl: 'http://api.test', getToken, onSessionRefused })
  return { client, onSessionRefused }
}

describe('configureHttpClient', () => {
  it('sends the bearer token', async () => {
    const requests = stubApi({ 'GET /nurseries': () => Response.json([]) })

    await listNurseries({ client: createConfiguredClient().client })

    expect(requests[0]?.authorization).toBe('Bearer token-1')
  })

  it('reports a refusal with its code and details', async () => {
    stubApi({
      'POST /pair/claim': () => createErrorResponse(429, 'rateLimited', { retryAfterSec: 9 }),
    })

    const { error } = await claimHub({ client: createConfiguredClient().client, body: CLAIM })

    expect(error).toMatchObject({
      kind: 'refusal',
      code: 'rateLimited',
      details: { retryAfterSec: 9 },
    })
  })

  it('reports an unreachable server as a network failure and keeps the session', async () => {
    const { client, onSessionRefused } = createConfiguredClient()
    stubApi({})

    const { error } = await listNurseries({ client })

    expect(error).toMatchObject({ kind: 'network', code: null })
    expect(onSessionRefused).not.toHaveBeenCalled()
  })

  it('times out a stalled read after one retry', async () => {
    const requests = stubApi({ 'GET /nurseries': waitUntilAborted })

    const { error } = await listNurseries({ client: createConfiguredClient().client, timeout: 5 })

    expect(error).toMatchObject({ kind: 'timeout' })
    expect(requests).toHaveLength(2)
  })

  it("reports the caller's expired deadline as a timeout", async () => {
    const { client } = createConfiguredClient()
    stubApi({ 'POST /pair/claim': waitUntilAborted })

    const { error } = await claimHub({ client, body: CLAIM, signal: AbortSignal.timeout(5) })

    expect(error).toMatchObject({ kind: 'timeout' })
  })

  it('does not retry a write', async () => {
    const requests = stubApi({})

    await claimHub({ client: createConfiguredClient().client, body: CLAIM })

    expect(requests).toHaveLength(1)
  })

  it('retries a write that asks for it', async () => {
    const requests = stubApi({})

    await claimHub({ client: createConfiguredClient().client, body: CLAIM, retry: 1 })

    expect(requests.map(({ body }) => body)).toEqual([CLAIM, CLAIM])
  })

  it('reports a refused session', async () => {
    const { client, onSessionRefused } = createConfiguredClient()
    stubApi({ 'GET /nurseries': () => createErrorResponse(401, 'unauthenticated') })

    await listNurseries({ client })

    expect(onSessionRefused).toHaveBeenCalledTimes(1)
  })

  it('ignores the refusal of a token that has been replaced', async () => {
    const getToken = jest.fn().mockReturnValueOnce('old-token').mockReturnValue('new-token')
    const { client, onSessionRefused } = createConfiguredClient(getToken)
    stubApi({ 'GET /nurseries': () => createErrorResponse(401, 'unauthenticated') })

    await listNurseries({ client })

    expect(onSessionRefused).not.toHaveBeenCalled()
  })

  it("does not take a proxy's 401 page for a refused session", async () => {
    const { client, onSessionRefused } = createConfiguredClient()
    stubApi({ 'GET /nurseries': () => new Response('<h1>Log in to Wi-Fi</h1>', { status: 401 }) })

    const { error } = await listNurseries({ client })

    expect(error).toMatchObject({ kind: 'network' })
    expect(onSessionRefused).not.toHaveBeenCalled()
  })
})
