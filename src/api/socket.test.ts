import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

import { AppState } from 'react-native'
import { Server, type Socket } from 'socket.io'

import type { ErrorCode } from './generated/types.gen'
import { openSocket } from './socket'

const SERVER_TIME = '2027-01-01T20:00:00.000Z'

let server: Server
let apiUrl: string
let closeConnection: () => void

beforeEach(async () => {
  const httpServer = createServer()
  server = new Server(httpServer)
  server.on('connection', (socket) => {
    socket.on('clock:sync', (reply) => reply({ serverTime: SERVER_TIME }))
  })
  await once(httpServer.listen(0, '127.0.0.1'), 'listening')
  apiUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`
})

afterEach(async () => {
  jest.spyOn(Date, 'now').mockRestore()
  closeConnection()
  await server.close()
})

function openTestSocket(options: Partial<Parameters<typeof openSocket>[0]> = {}) {
  const connection = openSocket<Record<string, never>, { note: (text: string) => void }>({
    apiUrl,
    token: 'token-1',
    onSessionRefused: jest.fn(),
    reconnectDelayMs: 5,
    ...options,
  })
  closeConnection = connection.close
  return connection
}

function waitForClient() {
  return new Promise<Socket>((resolve) => server.once('connection', resolve))
}

function waitForEvent(
  { socket }: ReturnType<typeof openTestSocket>,
  name: 'connect' | 'disconnect',
) {
  return new Promise<void>((resolve) => socket.once(name, () => resolve()))
}

function refuseFirstHandshake(code: ErrorCode) {
  const refusal = Object.assign(new Error(code), { data: { code, message: code, details: {} } })
  return server.use(
    jest.fn((_socket, next) => next()).mockImplementationOnce((_socket, next) => next(refusal)),
  )
}

function waitForFirstNote() {
  return new Promise((resolve) =>
    server.once('connection', (socket) => socket.once('note', resolve)),
  )
}

describe('openSocket', () => {
  it('authenticates the handshake with the token', async () => {
    openTestSocket()

    expect((await waitForClient()).handshake.auth).toEqual({ token: 'token-1' })
  })

  it('reconnects after the server disconnects it', async () => {
    openTestSocket()
    const firstClient = await waitForClient()

    firstClient.disconnect(true)

    expect((await waitForClient()).id).not.toBe(firstClient.id)
  })

  it('reconnects after a retryable refusal', async () => {
    refuseFirstHandshake('serviceUnavailable')

    openTestSocket()

    expect((await waitForClient()).connected).toBe(true)
  })

  it('reconnects when the handshake is never answered', async () => {
    server.use(jest.fn((_socket, next) => next()).mockImplementationOnce(() => {}))

    openTestSocket({ responseTimeoutMs: 300 })

    expect((await waitForClient()).connected).toBe(true)
  })

  it('reconnects when an open connection stops answering', async () => {
    server.removeAllListeners('connection')
    openTestSocket({ responseTimeoutMs: 300 })
    const firstClient = await waitForClient()

    const secondClient = await waitForClient()

    expect(secondClient.id).not.toBe(firstClient.id)
  })

  it('reconnects without delay when the app returns to the foreground', async () => {
    const connection = openTestSocket({ reconnectDelayMs: 60_000 })
    await waitForEvent(connection, 'connect')
    server.disconnectSockets(true)
    await waitForEvent(connection, 'disconnect')

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active')

    expect(connection.socket.active).toBe(true)
  })

  it('stops for good when the session is refused', async () => {
    refuseFirstHandshake('unauthenticated')
    let connection!: ReturnType<typeof openTestSocket>

    await new Promise<void>((resolve) => {
      connection = openTestSocket({ onSessionRefused: resolve })
    })

    expect(connection.socket.active).toBe(false)
  })

  it('does not deliver what was emitted while disconnected', async () => {
    const firstNote = waitForFirstNote()
    const connection = openTestSocket()

    connection.emitIfConnected('note', 'dropped')
    connection.socket.emit('note', 'buffered')
    await waitForEvent(connection, 'connect')
    connection.emitIfConnected('note', 'live')

    expect(await firstNote).toBe('live')
  })

  it('reconnects without delay when a forward clock jump is taken for a missed ping', async () => {
    const connection = openTestSocket({ reconnectDelayMs: 60_000 })
    await waitForEvent(connection, 'connect')
    await connection.refreshClock()
    const onBackoffElapsed = jest.fn()
    connection.socket.io.on('reconnect_attempt', onBackoffElapsed)
    const getNow = Date.now

    jest.spyOn(Date, 'now').mockImplementation(() => getNow() + 3_600_000)
    await waitForEvent(connection, 'connect')

    expect(onBackoffElapsed).not.toHaveBeenCalled()
  })

  it('sends a bound ack on the connection that it was bound to', async () => {
    const connection = openTestSocket()
    await waitForEvent(connection, 'connect')
    const acknowledge = jest.fn()

    connection.bindAck(acknowledge)('answer')

    expect(acknowledge).toHaveBeenCalledWith('answer')
  })

  it('drops a bound ack after a reconnection', async () => {
    const connection = openTestSocket()
    await waitForEvent(connection, 'connect')
    const acknowledge = jest.fn()
    const boundAck = connection.bindAck(acknowledge)
    server.disconnectSockets(true)
    await waitForEvent(connection, 'connect')

    boundAck('answer')

    expect(acknowledge).not.toHaveBeenCalled()
  })

  it('takes no sample from a refused time request', async () => {
    server.removeAllListeners('connection')
    server.on('connection', (socket) => {
      socket.on('clock:sync', (reply) => reply({ code: 'rateLimited', message: '', details: {} }))
    })
    const connection = openTestSocket()
    await waitForEvent(connection, 'connect')

    await connection.refreshClock()

    expect(connection.clock.isStale()).toBe(true)
  })

  it("measures the server's time again after the device's clock jumps", async () => {
    let deviceTimeMs = 0
    const connection = openTestSocket({ getNow: () => deviceTimeMs })
    await waitForEvent(connection, 'connect')
    await connection.refreshClock()

    deviceTimeMs += 29 * 60_000
    await connection.refreshClock()

    expect(Math.abs(connection.clock.getServerNow() - Date.parse(SERVER_TIME))).toBeLessThan(5000)
  })
})
