import { waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { getLiveNursery, useLiveNurseryStore } from '@/stores/live-nursery-store'

import {
  type InMemoryServer,
  NURSERY,
  startInMemoryServer,
} from '../../dev/in-memory-server/start-in-memory-server'
import { getNurseryStatus } from './nursery-status'
import { openRemoteConnection } from './open-remote-connection'

const SERVER_NOW_MS = Date.parse('2020-05-01T20:00:00Z')

let server: InMemoryServer
let closeConnection: () => void
let onNurseriesChanged: jest.Mock

function getStatus() {
  const { connectionStatus, clock } = useLiveNurseryStore.getState()
  return getNurseryStatus({
    hasHub: true,
    live: getLiveNursery(NURSERY.id),
    connectionStatus,
    nowMs: Date.now(),
    clockOffsetMs: clock?.getOffsetMs() ?? 0,
  })
}

function waitForStatus(expected: object) {
  return waitFor(() => expect(getStatus()).toMatchObject(expected), { timeout: 20_000 })
}

function resumeApp() {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'))
}

beforeEach(async () => {
  jest.spyOn(AppState, 'addEventListener').mockClear().mockReturnValue({ remove: jest.fn() })
  server = await startInMemoryServer({ getNow: () => SERVER_NOW_MS })
  onNurseriesChanged = jest.fn()
  closeConnection = openRemoteConnection({
    apiUrl: server.url,
    token: 'remote-token',
    reconnectDelayMs: 20,
    onSessionRefused: jest.fn(),
    onNurseriesChanged,
  }).close
  await waitForStatus({ reachability: 'online' })
  onNurseriesChanged.mockClear()
})

afterEach(async () => {
  jest.restoreAllMocks()
  closeConnection()
  await server.close()
})

it('shows the right time left although the phone clock is years off', async () => {
  server.dispatchOnHub({ type: 'play' })
  await waitForStatus({ isPlaying: true })

  expect(Math.round(Number(getStatus().remainingMs) / 60_000)).toBe(30)
})

it('reports a Hub that the server has lost', async () => {
  server.updateHub({ online: false })

  await waitForStatus({ reachability: 'hubOffline' })
})

it('reports its own lost connection, not an offline Hub', async () => {
  server.setReachable(false)

  await waitForStatus({ reachability: 'phoneOffline' })
})

it('catches up without a touch after the router restarts', async () => {
  server.setReachable(false)
  await waitForStatus({ reachability: 'phoneOffline' })
  server.dispatchOnHub({ type: 'play', soundId: 'night-rain' })

  server.setReachable(true)

  await waitForStatus({ reachability: 'online', isPlaying: true, soundId: 'night-rain' })
  expect(onNurseriesChanged).toHaveBeenCalled()
})

it('reports a change of the Nursery list', async () => {
  server.updateConfig({ fadeSec: 90 })

  await waitFor(() => expect(onNurseriesChanged).toHaveBeenCalledTimes(1), { timeout: 20_000 })
})

it('shows connecting, not an offline Hub, when the app wakes after a long suspension', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_000)

  resumeApp()
  await new Promise(setImmediate)

  expect(getStatus().reachability).toBe('connecting')
})

it('keeps a live connection when the app returns after a moment', () => {
  resumeApp()

  expect(getStatus().reachability).toBe('online')
})

it('forgets every Nursery when it closes', () => {
  closeConnection()

  expect(useLiveNurseryStore.getState().nurseries).toEqual({})
})
