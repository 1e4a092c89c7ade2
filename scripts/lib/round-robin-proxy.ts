import { once } from 'node:events'
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http'
import { type AddressInfo, connect } from 'node:net'
import { type Duplex, pipeline } from 'node:stream'

import { ofetch } from 'ofetch'

/** Each process keeps its own list for these routes, so the proxy joins the lists. */
const PER_PROCESS_ROUTE = /^\/dev\/(emails|pushes)\b/

export type Proxy = { url: string; close: () => void }

function createRotation(urls: string[]): () => URL {
  let requestCount = 0
  return () => new URL(urls[requestCount++ % urls.length]!)
}

function forwardRequest(
  upstreamUrl: URL,
  incoming: IncomingMessage,
  response: ServerResponse,
): void {
  const headers = { ...incoming.headers, 'x-forwarded-for': incoming.socket.remoteAddress }
  const options = { method: incoming.method, path: incoming.url, headers, agent: false }
  const outgoing = request(upstreamUrl, options, (upstreamResponse) => {
    response.writeHead(upstreamResponse.statusCode!, upstreamResponse.headers)
    pipeline(upstreamResponse, response, () => {})
  })
  outgoing.on('error', () => response.destroy())
  incoming.pipe(outgoing)
}

function forwardWebSocket(upstreamUrl: URL, incoming: IncomingMessage, client: Duplex): void {
  const upstream = connect(Number(upstreamUrl.port), upstreamUrl.hostname).setNoDelay()
  const headerLines = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}`)
  upstream.write([`GET ${incoming.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'))
  pipeline(client, upstream, client, () => {})
}

/** Sends each request, and each WebSocket, to the next of `upstreamUrls`. */
export async function startRoundRobinProxy(upstreamUrls: string[]): Promise<Proxy> {
  const getNextRequestUrl = createRotation(upstreamUrls)
  const getNextSocketUrl = createRotation(upstreamUrls)

  const server = createServer(async (incoming, response) => {
    if (!PER_PROCESS_ROUTE.test(incoming.url!)) {
      return forwardRequest(getNextRequestUrl(), incoming, response)
    }
    const lists = await Promise.all(upstreamUrls.map((url) => ofetch(url + incoming.url)))
    response.setHeader('content-type', 'application/json').end(JSON.stringify(lists.flat()))
  })
  // A client that reuses a connection at the instant of its idle timeout gets a reset.
  server.keepAliveTimeout = 0
  server.on('upgrade', (incoming, client) => forwardWebSocket(getNextSocketUrl(), incoming, client))
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => {
      server.closeAllConnections()
      server.close()
    },
  }
}
