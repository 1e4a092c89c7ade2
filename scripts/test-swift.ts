/**
 * Runs the tests of targets/TiptoeKit against the real server. The argument names the Swift
 * program: `npm run test:swift -- .ci/swift`. The default is `swift`.
 */
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

import { startTestServer } from './lib/test-stack'
import { createTestNursery, type TestNursery } from './swift-tests/test-nursery'

async function runSwiftTests(swiftPath: string): Promise<number> {
  const server = await startTestServer()
  let nursery: TestNursery | undefined

  async function runStep(name: string): Promise<object> {
    if (name === 'createNursery') {
      nursery?.close()
      nursery = await createTestNursery(server.apiUrl)
      return nursery.describe()
    }
    const step = nursery?.steps[name]
    if (!nursery || !step) throw new Error(`Step '${name}' is unknown or precedes createNursery.`)
    await step()
    return nursery.describe()
  }

  const harness = createServer((request, response) => {
    runStep(request.url?.slice(1) ?? '').then(
      (reply) => response.end(JSON.stringify(reply)),
      (error: unknown) => {
        console.error(error)
        response.writeHead(500).end()
      },
    )
  })

  try {
    await once(harness.listen(0, '127.0.0.1'), 'listening')
    const { port } = harness.address() as AddressInfo
    const swift = spawn(swiftPath, ['test', '--package-path', 'targets/TiptoeKit'], {
      env: { ...process.env, HARNESS_URL: `http://127.0.0.1:${port}` },
      stdio: 'inherit',
    })
    const [exitCode] = (await once(swift, 'exit')) as [number | null]
    return exitCode ?? 1
  } finally {
    nursery?.close()
    harness.close()
    await server.stop()
  }
}

void runSwiftTests(process.argv[2] ?? 'swift').then((exitCode) => {
  process.exitCode = exitCode
})
