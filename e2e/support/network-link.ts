import { once } from 'node:events'
import { type AddressInfo, connect, createServer, type Socket } from 'node:net'

/** A TCP proxy between one device and the server, which a test can stall or cut. */
export type NetworkLink = {
  url: string
  /** Holds all traffic without closing connections, as a dead Wi-Fi link does. */
  stall: () => void
  /** Resets all connections and refuses new ones, as a restarting router does. */
  cut: () => void
  /** Delivers held traffic and accepts connections again. */
  restore: () => void
  close: () => void
}

export async function createNetworkLink(targetUrl: string): Promise<NetworkLink> {
  const target = new URL(targetUrl)
  const sockets = new Set<Socket>()
  let mode: 'open' | 'stalled' | 'cut' = 'open'

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source)
    source.setNoDelay()
    source.on('data', (chunk) => destination.write(chunk))
    source.on('error', () => destination.destroy())
    source.on('close', () => {
      sockets.delete(source)
      destination.end()
    })
    if (mode === 'stalled') source.pause()
  }

  const server = createServer((client) => {
    if (mode === 'cut') return client.destroy()
    const upstream = connect(Number(target.port), target.hostname)
    forwardData(client, upstream)
    forwardData(upstream, client)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  function cut(): void {
    mode = 'cut'
    sockets.forEach((socket) => socket.destroy())
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stall: () => {
      mode = 'stalled'
      sockets.forEach((socket) => socket.pause())
    },
    cut,
    restore: () => {
      mode = 'open'
      sockets.forEach((socket) => socket.resume())
    },
    close: () => {
      cut()
      server.close()
    },
  }
}
