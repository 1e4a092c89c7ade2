import { randomUUID } from 'expo-crypto'

import { ApiError } from '@/api/api-error'
import { getNurseryState, sendCommand as requestCommand } from '@/api/generated/sdk.gen'
import type { CommandAction, CommandRequest, CommandResult } from '@/api/generated/types.gen'
import { useLiveNurseryStore } from '@/stores/live-nursery-store'

/** Both attempts together, so that a failure is on screen within 5 s. */
const COMMAND_TIMEOUT_MS = 4500
/** Earlier than the timeout, so that the Hub never applies a command shown as failed. */
const HUB_DEADLINE_MS = 4000
const RETRY_DELAY_MS = 2000

export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'refusal'
}

/** Settles with the first attempt's result, or with null when it fails or is slow to answer. */
function waitForFirstAttempt(attempt: Promise<CommandResult>): Promise<CommandResult | null> {
  return new Promise((resolve, reject) => {
    const retryTimer = setTimeout(() => resolve(null), RETRY_DELAY_MS)
    attempt
      .then(resolve, (error: unknown) => (isRefusal(error) ? reject(error) : resolve(null)))
      .finally(() => clearTimeout(retryTimer))
  })
}

async function waitUntilMonotonicTime(timeMs: number): Promise<void> {
  const delayMs = timeMs - performance.now()
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs))
}

/** A widget or shortcut, which has its own token and no socket to measure server time. */
type ExtensionCaller = {
  token: string
  serverNowMs: number
  /** The time since the tap, which counts towards the timeout and the deadline. */
  tapAgeMs?: number
}

/** A time that the server has certainly reached, so that no deadline falls later than intended. */
async function getMinServerNow(nurseryId: string, signal: AbortSignal): Promise<number> {
  const { clock } = useLiveNurseryStore.getState()
  if (clock && !clock.isStale()) return clock.getMinServerNow()
  const { data } = await getNurseryState({ path: { nurseryId }, signal, throwOnError: true })
  return Date.parse(data.serverTime)
}

/** Posts `action` and retries once with the same command id, which the server applies once. */
export async function postCommand(
  nurseryId: string,
  action: CommandAction,
  extension?: ExtensionCaller,
): Promise<CommandResult> {
  const tapAgeMs = extension?.tapAgeMs ?? 0
  const deadlineMs = performance.now() + HUB_DEADLINE_MS - tapAgeMs
  const controller = new AbortController()
  const timeout = setTimeout(() => controller.abort(), COMMAND_TIMEOUT_MS - tapAgeMs)

  async function postAttempt(body: CommandRequest): Promise<CommandResult> {
    const { data } = await requestCommand({
      path: { nurseryId },
      body,
      signal: controller.signal,
      throwOnError: true,
      ...(extension && { auth: extension.token }),
    })
    return data
  }

  try {
    const serverNowMs =
      extension?.serverNowMs ?? (await getMinServerNow(nurseryId, controller.signal))
    const deadline = new Date(serverNowMs + deadlineMs - performance.now()).toISOString()
    const body = { id: randomUUID(), action, deadline }
    const firstAttempt = postAttempt(body)
    const result = await waitForFirstAttempt(firstAttempt)
    if (result) return result
    // The first attempt stays open: on a slow network it is still the one that answers sooner.
    const retry = postAttempt(body)
    return await Promise.any([firstAttempt, retry]).catch(async () => {
      // An attempt that got no response may have arrived, and can apply until the deadline.
      await waitUntilMonotonicTime(deadlineMs)
      return retry
    })
  } finally {
    clearTimeout(timeout)
    controller.abort()
  }
}
