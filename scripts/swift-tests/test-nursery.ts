import { randomInt, randomUUID } from 'node:crypto'

import { ofetch } from 'ofetch'
import { io } from 'socket.io-client'

import type {
  CommandEvent,
  ExtensionSession,
  HubConfig,
  HubHeartbeat,
  HubSession,
  NurseryDetails,
  UserSession,
} from '@/api/generated/types.gen'
import { createAppleSettings } from '@/features/quick-actions/apple-settings'
import type { CommandAnswer } from '@/hub/hub-socket'

import { createVirtualHub } from '../../dev/in-memory-server/virtual-hub'
import { createNetworkLink } from '../../e2e/support/network-link'

const HEARTBEAT: HubHeartbeat = {
  batteryPct: 82,
  charging: true,
  output: 'speaker',
  isMuted: false,
}
/** Long enough for a released request to cross the server and reach the Hub. */
const DELIVERY_TIME_MS = 1000

/** The names of `steps` are those of `TestNursery.Step` in the Swift tests. */
export type TestNursery = {
  describe: () => { token: string; settings: string; hubStatus: string }
  steps: Record<string, () => unknown>
  close: () => void
}

/** Signs a user in and pairs a Hub that runs the app's state machine, each behind its own link. */
export async function createTestNursery(apiUrl: string): Promise<TestNursery> {
  const api = ofetch.create({ baseURL: apiUrl })
  const post = <Result>(route: string, body: object, token = '') =>
    api<Result>(route, { method: 'POST', body, headers: { Authorization: `Bearer ${token}` } })

  const email = `parent-${randomUUID()}@example.com`
  await post('/auth/email/request', { email })
  const [message] = await api<{ code: string }[]>('/dev/emails', { query: { to: email } })
  const user = await post<UserSession>('/auth/email/verify', { email, code: message?.code })
  const device = await post<HubSession>('/auth/device', { platform: 'phone' })

  const hubLink = await createNetworkLink(apiUrl)
  const deviceLink = await createNetworkLink(apiUrl)
  const socket = io(hubLink.url, { transports: ['websocket'], auth: { token: device.token } })
  const waitForConfig = () =>
    new Promise<HubConfig>((resolve) => socket.once('hub:config', resolve))
  let config = await waitForConfig()
  const hub = createVirtualHub(() => config, Date.now)
  const reportPlayback = () => socket.emitWithAck('playback:state', hub.getPlayback())
  socket.on('command', (event: CommandEvent, acknowledge: (answer: CommandAnswer) => void) =>
    acknowledge(hub.applyCommand(event)),
  )

  async function changeConfig<Result>(request: () => Promise<Result>): Promise<Result> {
    const [result, nextConfig] = await Promise.all([request(), waitForConfig()])
    config = nextConfig
    return result
  }

  const code = String(randomInt(10_000)).padStart(4, '0')
  await post('/pair/code', { code }, device.token)
  const { nursery } = await changeConfig(() =>
    post<{ nursery: NurseryDetails }>('/pair/claim', { code, name: 'Upstairs room' }, user.token),
  )
  await socket.emitWithAck('hub:status', HEARTBEAT)
  await reportPlayback()

  const { token } = await post<ExtensionSession>('/auth/extension', {}, user.token)
  const settings = createAppleSettings(
    {
      nurseries: [{ id: nursery.id, name: nursery.name, quickRoutineId: null }],
      defaultNurseryId: nursery.id,
      addStepMin: 20,
    },
    { apiUrl: deviceLink.url, clockOffsetMs: 0 },
  )

  return {
    describe: () => ({ token, settings, hubStatus: hub.getPlayback().status }),
    steps: {
      stallHub: hubLink.stall,
      stallDevice: deviceLink.stall,
      async restoreNetwork() {
        deviceLink.restore()
        hubLink.restore()
        await new Promise((resolve) => setTimeout(resolve, DELIVERY_TIME_MS))
        await reportPlayback()
      },
      pauseOnHub() {
        hub.dispatch({ type: 'pause' })
        return reportPlayback()
      },
      upgradePlan: () =>
        changeConfig(() =>
          api('/dev/entitlements', { method: 'PUT', body: { email, tier: 'lifetime' } }),
        ),
      signOut: () => post('/auth/sign-out', {}, user.token),
    },
    close() {
      socket.close()
      hubLink.close()
      deviceLink.close()
    },
  }
}
