import { io } from 'socket.io-client'

import { type InMemoryServer, NURSERY, startInMemoryServer } from './start-in-memory-server'

let server: InMemoryServer

function postPlay() {
  return fetch(`${server.url}/nurseries/${NURSERY.id}/commands`, {
    method: 'POST',
    body: JSON.stringify({ id: 'command-1', action: { type: 'play' } }),
  }).then((response) => response.json())
}

beforeEach(async () => {
  server = await startInMemoryServer({ ackTimeoutMs: 50, getNow: () => 0 })
})

afterEach(() => server.close())

it('acks a command with the new state', async () => {
  expect(await postPlay()).toMatchObject({ playback: { status: 'playing' } })
})

it('fails a dropped command without delivering it', async () => {
  server.setCommandMode('drop')

  const response = await postPlay()

  expect(response).toMatchObject({ code: 'hubUnreachable' })
  expect(server.commandAnswers).toEqual([])
})

it('delivers a delayed command when the delay ends', async () => {
  server.setCommandMode('delay')
  await postPlay()

  server.setCommandMode('ack')
  await new Promise(setImmediate)

  expect(server.commandAnswers).toHaveLength(1)
})

it('sends a Remote the playback state on connect', async () => {
  const socket = io(server.url, { transports: ['websocket'], auth: { token: 'remote' } })

  const event = await new Promise((resolve) => socket.once('playback:state', resolve))
  socket.close()

  expect(event).toMatchObject({ nurseryId: NURSERY.id, playback: { status: 'idle' } })
})
