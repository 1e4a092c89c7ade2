import { randomUUID } from 'node:crypto'

import type { EventLoop } from './event-loop'

export const PING_INTERVAL_MS = 10_000
const PING_TIMEOUT_MS = 10_000
const PACKET_PATTERN = /^(4?\d)(\d*)(.*)$/

export interface Wire {
  send(data: string): void
  close(): void
}

interface SocketHandlers {
  onConnect(token: string): void
  /** The result is sent as the ack, if the client asked for one. */
  onEvent(name: string, payload: never): unknown
  onClose(): void
}

export type ServerSocket = ReturnType<typeof createServerSocket>

/** The server's end of one connection: Engine.IO 4 and Socket.IO 5 text packets. */
export function createServerSocket(loop: EventLoop, wire: Wire, handlers: SocketHandlers) {
  const ackCallbacks = new Map<string, (answer: never) => void>()
  let nextAckId = 1
  let isOpen = true
  let pingTimer = loop.schedule(sendPing, PING_INTERVAL_MS)

  function sendPacket(prefix: string, payload?: unknown) {
    if (isOpen) wire.send(prefix + (JSON.stringify(payload) ?? ''))
  }

  function sendPing() {
    sendPacket('2')
    pingTimer = loop.schedule(close, PING_TIMEOUT_MS)
  }

  function close() {
    if (!isOpen) return
    isOpen = false
    loop.cancel(pingTimer)
    wire.close()
    handlers.onClose()
  }

  function receive(data: string) {
    if (!isOpen) return
    const [, type, ackId = '', json] = PACKET_PATTERN.exec(data) ?? []
    const payload = json && JSON.parse(json)
    if (type === '3') {
      loop.cancel(pingTimer)
      pingTimer = loop.schedule(sendPing, PING_INTERVAL_MS)
    } else if (type === '40') {
      handlers.onConnect(payload.token)
      sendPacket('40', { sid: randomUUID() })
    } else if (type === '42') {
      const answer = handlers.onEvent(payload[0], payload[1] as never)
      if (ackId) sendPacket(`43${ackId}`, answer ? [answer] : [])
    } else if (type === '43') {
      ackCallbacks.get(ackId)?.(payload[0] as never)
      ackCallbacks.delete(ackId)
    } else {
      close()
    }
  }

  sendPacket('0', {
    sid: 'engine',
    upgrades: [],
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  })

  return {
    receive,
    close,
    emit: (name: string, payload: unknown) => sendPacket('42', [name, payload]),
    call(name: string, payload: unknown, onAnswer: (answer: never) => void) {
      ackCallbacks.set(String(nextAckId), onAnswer)
      sendPacket(`42${nextAckId++}`, [name, payload])
    },
  }
}
