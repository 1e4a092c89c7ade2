import { type ChildProcess, execFileSync, spawn, type StdioOptions } from 'node:child_process'
import { once } from 'node:events'

import which from 'which'

import { SERVER_DIRECTORY } from './paths'
import { waitUntilReady } from './wait-until-ready'

const POETRY_ARGUMENTS = ['run', 'python', '-m', 'dev']

export type DevServer = {
  url: string
  process: ChildProcess
  stop: (signal?: NodeJS.Signals) => Promise<void>
}

type DevServerOptions = { port: number; env?: Record<string, string>; stdio?: StdioOptions }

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

  await waitUntilReady(child, `${url}/health/ready`)
  return { url, process: child, stop }
}

export function dropDatabase(databaseUrl: string): void {
  execFileSync('poetry', [...POETRY_ARGUMENTS, '--drop-database'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  })
}
