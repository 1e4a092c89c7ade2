import type { NetworkLink } from './network-link'
import type { RelayServer } from './relay-server'
import type { Simulation } from './simulation'

const HTTP_FAULTS = ['request lost', 'request repeated', 'response lost', 'response reset'] as const
const HTTP_FAULT_PROBABILITY = 0.12

interface TransportOptions {
  simulation: Simulation
  link: NetworkLink
  server: RelayServer
  /** Runs `task` in the app's process, once that is able to. */
  runTask(task: () => void): void
}

/** The part of the WebSocket API that Engine.IO uses. */
export interface SimulatedWebSocket {
  onopen?(): void
  onclose?(): void
  onmessage?(event: { data: string }): void
  send(data: string): void
  close(): void
}

export function openWebSocket({ link, server, runTask }: TransportOptions): SimulatedWebSocket {
  const sendUp = link.openStream()
  const sendDown = link.openStream()
  const deliverTask = (task: () => void) => sendDown(() => runTask(task))
  let connection: ReturnType<RelayServer['acceptSocket']> | undefined

  const webSocket: SimulatedWebSocket = {
    send: (data) => sendUp(() => connection?.receive(data)),
    close: () => sendUp(() => connection?.close()),
  }
  sendUp(() => {
    deliverTask(() => webSocket.onopen?.())
    connection = server.acceptSocket({
      send: (data) => deliverTask(() => webSocket.onmessage?.({ data })),
      close: () => deliverTask(() => webSocket.onclose?.()),
    })
  })
  return webSocket
}

/** An aborted request still reaches the server. A single fault is one that the retry must hide. */
export function createFetch({ simulation, link, server, runTask }: TransportOptions) {
  const { random } = simulation
  const seenBodies = new Set<unknown>()

  function pickFault(body: unknown) {
    if (!body || seenBodies.delete(body) || !random.hasChance(HTTP_FAULT_PROBABILITY)) return null
    const fault = random.pickItem(HTTP_FAULTS)
    seenBodies.add(body)
    simulation.recordEvent(`HTTP ${fault}`)
    return fault
  }

  return (_url: string, { body, signal }: { body?: string; signal: AbortSignal }) =>
    new Promise<Response>((resolve, reject) => {
      signal.throwIfAborted()
      signal.addEventListener('abort', () => reject(signal.reason))
      const fault = pickFault(body)
      const sendDown = link.openStream()

      async function answerRequest() {
        const response = await server.handleRequest(body)
        if (fault === 'response lost') return
        const failRequest = () => reject(new TypeError('Network request failed'))
        sendDown(() => runTask(fault === 'response reset' ? failRequest : () => resolve(response)))
      }

      if (fault !== 'request lost') link.openStream()(answerRequest)
      if (fault === 'request repeated') {
        simulation.loop.schedule(() => server.handleRequest(body), random.getInteger(500, 20_000))
      }
    })
}
