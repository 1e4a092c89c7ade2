import { connectHttpClient } from '@/stores/restore-app-state'

import {
  type InMemoryServer,
  NURSERY,
  startInMemoryServer,
} from '../../../dev/in-memory-server/start-in-memory-server'
import { createFakeAndroidHost } from '../../../test/fakes/quick-action-hosts'
import { createErrorResponse, stubApi } from '../../../test/stub-api'
import { createAndroidSurfaces } from './android-surfaces'
import { useQuickActionStore } from './quick-action-store'
import type { SurfaceSettings } from './surface-settings'

const SETTINGS: SurfaceSettings = {
  token: 'extension-token',
  nurseries: [{ ...NURSERY, quickRoutineId: 'routine-1' }],
  defaultNurseryId: NURSERY.id,
  addStepMin: 20,
  isNotificationEnabled: true,
}

let server: InMemoryServer
let serverOffsetMs: number

function connectSurfaces(settings: SurfaceSettings | null = SETTINGS) {
  const host = createFakeAndroidHost()
  host.registerHandler(createAndroidSurfaces(host, () => settings).handleRequest)
  return host
}

beforeEach(async () => {
  serverOffsetMs = 0
  server = await startInMemoryServer({
    ackTimeoutMs: 200,
    getNow: () => Date.now() + serverOffsetMs,
  })
  connectHttpClient(server.url)
  useQuickActionStore.setState(useQuickActionStore.getInitialState())
})

afterEach(async () => {
  jest.restoreAllMocks()
  await server.close()
})

it('shows the sound and its end time after Play, on the widget and the notification', async () => {
  const { sendRequest, surfaces } = connectSurfaces()

  await sendRequest('play')

  expect(surfaces.widget).toMatchObject({
    headline: 'White noise',
    status: expect.stringMatching(/^Playing until \d/),
    buttons: [{ label: 'Pause' }, { label: 'Add 20 min' }, { label: 'Quick Timer' }],
  })
  expect(surfaces.notification).toEqual(surfaces.widget)
})

it('makes one request for an action, with the extension token', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch')

  await connectSurfaces().sendRequest('play')

  const tokens = fetchSpy.mock.calls.map(([, init]) =>
    new Headers(init?.headers).get('Authorization'),
  )
  expect(tokens).toEqual(['Bearer extension-token'])
})

it.each([
  ['addTime', { minutes: 20 }],
  ['startQuickTimer', { routineId: 'routine-1' }],
] as const)('sends %s with this phone’s setting', async (type, fields) => {
  await connectSurfaces().sendRequest(type)

  expect(server.commandRequests).toMatchObject([{ action: { type, ...fields } }])
})

it('offers Resume for a pause on the Hub', async () => {
  server.dispatchOnHub({ type: 'play' })
  server.dispatchOnHub({ type: 'pause' })
  const { sendRequest, surfaces } = connectSurfaces()

  await sendRequest('refresh')

  expect(surfaces.widget?.status).toBe('Paused on Hub')
  expect(surfaces.widget?.buttons[0]).toEqual({ action: 'play', label: 'Resume' })
})

it('says that a Hub is muted instead of that it plays', async () => {
  server.updateHub({ isMuted: true })
  const { sendRequest, surfaces } = connectSurfaces()

  await sendRequest('play')

  expect(surfaces.widget?.status).toBe('Hub is muted')
})

it('hides the last playback of an offline Hub', async () => {
  server.dispatchOnHub({ type: 'play' })
  server.updateHub({ online: false })
  const { sendRequest, surfaces } = connectSurfaces()

  await sendRequest('refresh')

  expect(surfaces.widget).toMatchObject({ headline: 'Status unknown', status: 'Hub offline' })
})

it('replaces the last state when the phone loses its connection', async () => {
  const { sendRequest, surfaces } = connectSurfaces()
  await sendRequest('play')
  server.setReachable(false)

  await sendRequest('refresh')

  expect(surfaces.widget).toMatchObject({ headline: 'Status unknown', status: 'No connection' })
})

it('keeps a failure on show through the refresh that follows it', async () => {
  server.setCommandMode('drop')
  const { sendRequest, surfaces } = connectSurfaces()

  await sendRequest('pause')

  expect(surfaces.notification).toMatchObject({
    headline: 'White noise',
    status: "Couldn't reach the Hub",
  })
})

it('gives a shortcut the reason for a refusal as a toast', async () => {
  const { sendRequest, surfaces } = connectSurfaces()

  await sendRequest('addTime', { isShortcut: true })

  expect(surfaces.toasts).toEqual(['Nothing is playing. Tap Play to start.'])
})

it('learns the offset from server time after a command that expired because of it', async () => {
  serverOffsetMs = 3_600_000
  const { sendRequest } = connectSurfaces()

  await sendRequest('play')
  await sendRequest('play')

  expect(server.commandAnswers).toMatchObject([
    { errorCode: 'commandExpired' },
    { playback: { status: 'playing' } },
  ])
})

it('does not start a sound for a tap that has waited too long', async () => {
  const { sendRequest, surfaces } = connectSurfaces()

  await sendRequest('play', { requestedAtMs: Date.now() - 3000 })

  expect(server.commandRequests).toEqual([])
  expect(surfaces.widget?.status).toBe('Tiptoe was slow to start. Try again.')
})

it('counts the deadline of a command from the tap', async () => {
  const requests = stubApi({})
  const requestedAtMs = Date.now() - 2000

  await connectSurfaces().sendRequest('play', { requestedAtMs })

  const { deadline } = requests[0]!.body as { deadline: string }
  expect(Date.parse(deadline)).toBeCloseTo(requestedAtMs + 4000, -3)
})

it('schedules a refresh for the end of the timer', async () => {
  server.dispatchOnHub({ type: 'play' })
  server.dispatchOnHub({ type: 'setTimer', timerMin: 5, allNight: false })
  const { sendRequest, surfaces } = connectSurfaces()

  await sendRequest('refresh')

  expect(Math.round((surfaces.refreshDelayMs ?? 0) / 60_000)).toBe(5)
})

it('neither fetches nor schedules while no surface is shown', async () => {
  const requests = stubApi({})
  const host = connectSurfaces({ ...SETTINGS, isNotificationEnabled: false })
  host.hasWidget.mockResolvedValue(false)

  await host.sendRequest('refresh')

  expect(requests).toEqual([])
  expect(host.surfaces).toMatchObject({ notification: null, refreshDelayMs: null })
})

it.each([
  ['Signed out', null],
  ['No Nursery', { ...SETTINGS, nurseries: [], defaultNurseryId: null }],
])('shows "%s" with no buttons and no notification', async (headline, settings) => {
  const { sendRequest, surfaces } = connectSurfaces(settings)

  await sendRequest('play')

  expect(surfaces).toMatchObject({ widget: { headline, buttons: [] }, notification: null })
})

it('shows a revoked token as signed out', async () => {
  stubApi({
    [`GET /nurseries/${NURSERY.id}/state`]: () => createErrorResponse(401, 'unauthenticated'),
  })
  const { sendRequest, surfaces } = connectSurfaces()

  await sendRequest('refresh')

  expect(surfaces.widget?.headline).toBe('Signed out')
})
