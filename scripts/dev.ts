import { spawn } from 'node:child_process'
import { once } from 'node:events'

import getPort from 'get-port'

import { ServerExitError, startDevServer } from './lib/dev-server'
import { EXPO_CLI_PATH, PREVIEW_PROJECT_DIRECTORY } from './lib/paths'

const serverPort = Number(process.env.PORT ?? 8000)
// 8081 stays free for the bundler that `npm run ios` and `npm run android` start.
const previewPort = Number(process.env.PREVIEW_PORT ?? 8082)

async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is in use. Free it, or set ${variableName} to another port.`)
  }
}

function printInstructions(): void {
  console.log(`
Preview  Open http://localhost:${previewPort} in two tabs: one is the Hub, the other the Remote.
         Sign-in codes appear in this terminal.
Phone    Restart with HOST=0.0.0.0, then run in a second terminal:
         EXPO_PUBLIC_API_URL=http://<this computer's address>:${serverPort} npm run ios  (or android)
Stop     Ctrl-C
`)
}

async function main(): Promise<void> {
  await assertPortIsFree(serverPort, 'PORT')
  await assertPortIsFree(previewPort, 'PREVIEW_PORT')
  const server = await startDevServer({ port: serverPort })
  const polyfillPath = require.resolve('./lib/promise-with-resolvers.js')
  const nodeArguments = ['--require', polyfillPath, EXPO_CLI_PATH]
  const bundler = spawn(process.execPath, [...nodeArguments, 'start', '--port', `${previewPort}`], {
    cwd: PREVIEW_PROJECT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: server.url,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  })
  printInstructions()

  const [exitReason] = await Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    once(server.process, 'exit'),
    once(bundler, 'exit'),
  ])
  bundler.kill()
  await server.stop()
  process.exitCode = typeof exitReason === 'number' ? exitReason : 0
}

main().catch((error: Error) => {
  if (!(error instanceof ServerExitError)) console.error(error.message)
  process.exitCode = 1
})
