import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'

import getPort from 'get-port'

import { startDevServer } from './lib/dev-server'
import { EXPO_CLI_PATH, PREVIEW_PROJECT_DIRECTORY } from './lib/paths'
import { EarlyExitError, waitUntilReady } from './lib/wait-until-ready'

const serverPort = Number(process.env.PORT ?? 8000)
// 8081 stays free for the bundler that `npm run ios` and `npm run android` start.
const previewPort = Number(process.env.PREVIEW_PORT ?? 8082)
const previewUrl = `http://localhost:${previewPort}`

async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is in use. Free it, or set ${variableName} to another port.`)
  }
}

function printInstructions(): void {
  console.log(`
Preview  Open ${previewUrl} in two tabs: one is the Hub, the other the Remote.
         The page stays blank for about a minute while the first bundle is built.
         Sign-in codes appear in this terminal.
Phone    Restart with HOST=0.0.0.0, then run in a second terminal:
         EXPO_PUBLIC_API_URL=http://<this computer's address>:${serverPort} npm run ios  (or android)
Stop     Ctrl-C
`)
}

function startBundler(apiUrl: string): ChildProcess {
  const polyfillPath = require.resolve('./lib/promise-with-resolvers.js')
  const nodeArguments = ['--require', polyfillPath, EXPO_CLI_PATH]
  return spawn(process.execPath, [...nodeArguments, 'start', '--port', `${previewPort}`], {
    cwd: PREVIEW_PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  })
}

/** Resolves to the exit status: 0 after a stop signal, 1 when one of `children` has exited. */
function waitForShutdown(children: ChildProcess[]): Promise<number> {
  return Promise.race([
    ...['SIGINT', 'SIGTERM'].map((signal) => once(process, signal).then(() => 0)),
    ...children.map((child) => once(child, 'exit').then(() => 1)),
  ])
}

async function main(): Promise<void> {
  await assertPortIsFree(serverPort, 'PORT')
  await assertPortIsFree(previewPort, 'PREVIEW_PORT')
  const server = await startDevServer({ port: serverPort })
  const bundler = startBundler(server.url)
  const shutdown = waitForShutdown([server.process, bundler])
  try {
    await Promise.race([shutdown, waitUntilReady(bundler, previewUrl).then(printInstructions)])
    process.exitCode = await shutdown
  } finally {
    bundler.kill()
    await server.stop()
  }
}

main().catch((error: Error) => {
  if (!(error instanceof EarlyExitError)) console.error(error.message)
  process.exitCode = 1
})
