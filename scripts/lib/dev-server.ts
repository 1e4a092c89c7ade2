import { type ChildProcess, execFileSync, spawn, type StdioOptions } from 'node:child_process'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'

import which from 'which'

import { SERVER_DIRECTORY } from './paths'

const STARTUP_TIMEOUT_MS = 120_000
const POLL_INTERVAL_MS = 200
const POETRY_ARGUMENTS = ['run', 'python', '-m', 'dev']

export type DevServer = {
  url: string
  process: ChildProcess
  stop: (signal?: NodeJS.Signals) => Promise<void>
}

type DevServerOptions = { port: number; env?: Record<string, string>; stdio?: StdioOptions }

/** The server exited during start-up, after printing the cause itself. */
export class ServerExitError extends Error {}

/** Starts the server's dev entry and resolves once it answers its readiness route. */
export async function startDevServer({ port, env, stdio }: DevServerOptions): Promise<DevServer> {
  if (!which.sync('poetry', { nothrow: true })) {
    throw new Error('poetry is not on PATH. Install it, then run: poetry -C server install')
  }
  const url = `http://127.0.0.1:${port}`
  const child = spawn('poetry', POETRY_ARGUMENTS, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env, PORT: String(port), PYTHONUNBUFFERED: '1' },
    stdio: stdio ?? ['ignore', 'inherit', 'inherit'],
  })
  const exited = once(child, 'exit')
  const stop = async (signal?: NodeJS.Signals): Promise<void> => {
    child.kill(signal)
    await exited
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS
  while (!(await isServerReady(url))) {
    if (child.exitCode !== null) {
      throw new ServerExitError(`The server exited with status ${child.exitCode}.`)
    }
    if (Date.now() > deadline) {
      await stop()
      throw new Error(`${url} was not ready within ${STARTUP_TIMEOUT_MS} ms.`)
    }
    await sleep(POLL_INTERVAL_MS)
  }
  return { url, process: child, stop }
}

export function dropDatabase(databaseUrl: string): void {
  execFileSync('poetry', [...POETRY_ARGUMENTS, '--drop-database'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  })
}

async function isServerReady(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health/ready`).catch(() => null)
  return response?.ok ?? false
}
