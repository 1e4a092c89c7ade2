import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'

import { EarlyExitError, waitUntilReady } from '../../scripts/lib/wait-until-ready'

let statuses: number[]
let server: Server
let child: ChildProcess
let url: string

beforeEach(async () => {
  statuses = []
  server = createServer((_, response) => response.writeHead(statuses.shift() ?? 503).end())
  await once(server.listen(0, '127.0.0.1'), 'listening')
  url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  child = spawn(process.execPath, ['--eval', 'process.stdin.resume()'])
})

afterEach(() => {
  child.kill()
  server.closeAllConnections()
  server.close()
})

it('polls until the status is 2xx', async () => {
  statuses = [503, 503, 200]

  await waitUntilReady(child, url)

  expect(statuses).toEqual([])
})

it('rejects when the process exits', async () => {
  child.stdin?.end()

  await expect(waitUntilReady(child, url)).rejects.toThrow(EarlyExitError)
})

it('rejects when a signal ends the process', async () => {
  child.kill('SIGKILL')

  await expect(waitUntilReady(child, url)).rejects.toThrow('exited with SIGKILL')
})
