import { randomUUID } from 'node:crypto'

import { createClient } from '@/api/generated/client'
import { sendCommand, unpairHub } from '@/api/generated/sdk.gen'
import type { CommandAction, HubConfig, PlanLimits } from '@/api/generated/types.gen'
import { configureHttpClient } from '@/api/http-client'
import { openSocket } from '@/api/socket'
import type { HubDependencies } from '@/hub/hub-dependencies'
import { type HubExtension, startHubRuntime } from '@/hub/hub-runtime'
import { bundledSoundLibrary } from '@/hub/sound-library'

import {
  HUB_TOKEN,
  NURSERY,
  startInMemoryServer,
} from '../dev/in-memory-server/start-in-memory-server'
import { createFakeAudioSession } from './fakes/audio-session'
import { createFakeBattery } from './fakes/battery'
import { createFakeCapturePermissions } from './fakes/capture-permissions'
import { createFakeClock } from './fakes/clock'
import { createMemoryStorage } from './fakes/memory-storage'
import { createFakeMicrophone } from './fakes/microphone'
import { createFakeScreenBrightness } from './fakes/screen-brightness'
import { createFakeSoundPlayers } from './fakes/sound-players'
import { createFakeWebRtc } from './fakes/web-rtc'

const PAID_LIMITS: PlanLimits = {
  maxTimerMin: 180,
  isAllNightAllowed: true,
  isMusicAllowed: true,
  maxNurseryCount: 5,
}

/** The interval of the phone player's status events. */
const STEP_MS = 100
const WAIT_TIMEOUT_MS = 10_000

export type TestHub = Awaited<ReturnType<typeof startTestHub>>

function flushTasks() {
  return new Promise(setImmediate)
}

/** Waits in real time, for messages on the socket. */
export async function waitUntil(isMet: () => boolean): Promise<void> {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS
  while (!isMet()) {
    if (performance.now() > deadlineMs) throw new Error(`Timed out waiting until ${isMet}`)
    await new Promise((resolve) => setTimeout(resolve, 2))
  }
}

/** The largest difference between two consecutive `volumes`. */
export function getLargestStep(volumes: number[]): number {
  return Math.max(
    ...volumes.map((volume, index) => Math.abs(volume - (volumes[index - 1] ?? volume))),
  )
}

/**
 * Starts the real runtime on fake devices and a fake clock, paired on a paid plan with the
 * in-memory server. The server's time follows the fake clock but not its wall-clock shifts.
 */
export async function startTestHub(
  overrides: Partial<HubDependencies> = {},
  extensions: HubExtension[] = [],
) {
  const clock = createFakeClock()
  const startMs = clock.getNow()
  const getServerNow = () => startMs + clock.getMonotonicMs()
  const server = await startInMemoryServer({ getNow: getServerNow, ackTimeoutMs: WAIT_TIMEOUT_MS })
  server.updateConfig({ limits: PAID_LIMITS })
  const initialPlayback = server.getState().playback

  const client = createClient()
  configureHttpClient(client, {
    apiUrl: server.url,
    getToken: () => HUB_TOKEN,
    onSessionRefused() {},
  })
  const speaker = createFakeSoundPlayers()
  const audioSession = createFakeAudioSession()
  const battery = createFakeBattery()
  const errors: unknown[] = []
  const dependencies: HubDependencies = {
    hubId: server.getState().hub.hubId,
    clock,
    audioSession,
    battery,
    capturePermissions: createFakeCapturePermissions(),
    microphone: createFakeMicrophone(),
    screenBrightness: createFakeScreenBrightness(),
    webRtc: createFakeWebRtc(),
    createSoundPlayer: speaker.createSoundPlayer,
    storage: createMemoryStorage(),
    soundLibrary: bundledSoundLibrary,
    openHubSocket: (onSessionRefused) =>
      openSocket({
        apiUrl: server.url,
        token: HUB_TOKEN,
        onSessionRefused,
        getNow: clock.getNow,
        getMonotonicMs: clock.getMonotonicMs,
        reconnectDelayMs: 20,
      }),
    requestUnpair: () => unpairHub({ client, throwOnError: true }),
    reportError: (error) => errors.push(error),
    ...overrides,
  }

  const hub = {
    runtime: await startHubRuntime(dependencies, extensions),
    server,
    clock,
    speaker,
    audioSession,
    battery,
    errors,
    getServerNow,
    getState: () => hub.runtime.store.getState(),
    getPlayback: () => hub.getState().playback,
    getReportedPlayback: () => server.getState().playback,

    /** Lets `durationMs` pass. Resolves to the output volume at the start and after each step. */
    async advance(durationMs: number) {
      await flushTasks()
      const volumes = [speaker.getOutputVolume()]
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
        clock.advance(STEP_MS)
        speaker.emitProgress()
        await flushTasks()
        volumes.push(speaker.getOutputVolume())
      }
      return volumes
    },

    /** Starts a sound on the Hub and lets it reach its full volume. */
    async play(soundId?: string) {
      hub.runtime.dispatch({ type: 'play', soundId })
      await hub.advance(2000)
    },

    /** Resolves to the response of the commands route: `{ data }` or `{ error }`. */
    sendCommand(action: CommandAction, id: string = randomUUID()) {
      return sendCommand({
        client,
        path: { nurseryId: NURSERY.id },
        body: { id, action },
        throwOnError: false,
      })
    },

    /** Resolves once the Hub has received the new configuration. */
    async configure(changes: Partial<HubConfig>) {
      const previous = hub.getState().config
      server.updateConfig(changes)
      await waitUntil(() => hub.getState().config !== previous)
    },

    async setNetwork(connection: 'online' | 'offline') {
      server.setReachable(connection === 'online')
      await waitUntil(() => hub.getState().connection === connection)
    },

    /** Kills the app and opens it again `downtimeMs` later. */
    async restart({ downtimeMs = 0, hubId = dependencies.hubId } = {}) {
      await flushTasks()
      hub.runtime.dispose()
      clock.advance(downtimeMs)
      hub.runtime = await startHubRuntime({ ...dependencies, hubId }, extensions)
    },

    async close() {
      hub.runtime.dispose()
      await server.close()
    },
  }

  await waitUntil(() => hub.getReportedPlayback() !== initialPlayback)
  return hub
}
