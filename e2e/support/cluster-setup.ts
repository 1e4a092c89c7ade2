import { spawn } from 'node:child_process'
import { once } from 'node:events'

import getPort from 'get-port'

import { startRoundRobinProxy } from '../../scripts/lib/round-robin-proxy'
import { startTestServer, startTestStack, type TestServer } from '../../scripts/lib/test-stack'
import { publishStack } from './global-setup'

/** Starts Redis, two server processes on one database, and a round-robin proxy before them. */
async function startCluster(): Promise<TestServer> {
  const redisPort = await getPort()
  const redisArguments = ['--bind', '127.0.0.1', '--port', String(redisPort), '--save', '']
  const redis = spawn('redis-server', redisArguments, { stdio: 'ignore' })
  await once(redis, 'spawn')

  const server = await startTestServer({
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
    TRUSTED_PROXIES: '127.0.0.1',
  })
  const secondProcess = await server.startProcess(await getPort())
  const proxy = await startRoundRobinProxy([server.apiUrl, secondProcess.url])
  return {
    apiUrl: proxy.url,
    stop: async () => {
      proxy.close()
      await server.stop()
      redis.kill()
    },
  }
}

export default async function setUpCluster(): Promise<() => Promise<void>> {
  return publishStack(await startTestStack(startCluster))
}
