import type { ChildProcess } from 'node:child_process'
import { setTimeout as sleep } from 'node:timers/promises'

const STARTUP_TIMEOUT_MS = 120_000
const POLL_INTERVAL_MS = 200

/** A child process exited during start-up, after printing the cause itself. */
export class EarlyExitError extends Error {}

async function isReady(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null)
  return response?.ok ?? false
}

/** Resolves once `url`, which `child` serves, answers with a 2xx status. Kills `child` on timeout. */
export async function waitUntilReady(child: ChildProcess, url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS
  while (!(await isReady(url))) {
    const exitReason = child.exitCode ?? child.signalCode
    if (exitReason !== null) {
      throw new EarlyExitError(`The process for ${url} exited with ${exitReason}.`)
    }
    if (Date.now() > deadline) {
      child.kill()
      throw new Error(`${url} was not ready within ${STARTUP_TIMEOUT_MS} ms.`)
    }
    await sleep(POLL_INTERVAL_MS)
  }
}
