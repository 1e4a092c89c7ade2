import { clearSession, startHubSession, useSessionStore } from '@/stores/session-store'

import {
  HUB_TOKEN,
  type InMemoryServer,
  startInMemoryServer,
} from '../../dev/in-memory-server/start-in-memory-server'
import { createTestServices } from '../../test/create-test-services'
import { createFakeSoundPlayers, type FakeSoundPlayers } from '../../test/fakes/sound-players'
import { waitUntil } from '../../test/start-test-hub'
import type { HubRuntime } from './hub-runtime'
import { getSessionRuntime } from './hub-session'

const SESSION = { token: HUB_TOKEN, hubId: 'hub-1' }

let server: InMemoryServer
let speaker: FakeSoundPlayers
let runtime: HubRuntime

beforeEach(async () => {
  server = await startInMemoryServer()
  speaker = createFakeSoundPlayers()
  startHubSession(SESSION)
  runtime = await getSessionRuntime(
    SESSION,
    createTestServices({ apiUrl: server.url, createSoundPlayer: speaker.createSoundPlayer }),
  )
  await waitUntil(() => runtime.store.getState().config !== null)
})

afterEach(async () => {
  clearSession()
  await server.close()
})

async function revokeHub() {
  server.revokeHub()
  await waitUntil(() => runtime.store.getState().connection === 'revoked')
}

it('returns the same runtime when React mounts again', async () => {
  expect(await getSessionRuntime(SESSION, createTestServices())).toBe(runtime)
})

it('releases the players when the session ends', () => {
  clearSession()

  expect(speaker.players).toEqual([])
})

it('signs a silent Hub out when it is revoked', async () => {
  await revokeHub()

  expect(useSessionStore.getState().session).toBeNull()
})

it('signs a playing Hub out only once the sound has ended', async () => {
  runtime.dispatch({ type: 'play' })
  await revokeHub()
  const sessionWhilePlaying = useSessionStore.getState().session

  runtime.dispatch({ type: 'stop' })
  await new Promise(setImmediate)

  expect(sessionWhilePlaying).not.toBeNull()
  expect(useSessionStore.getState().session).toBeNull()
})
