interface Timer {
  /** Epoch milliseconds, or an ISO 8601 string as the server sends it. */
  endsAt: number | string | null
  remainingMs: number | null
}

/**
 * Returns null when no timer is running or paused (idle, or All Night). `nowMs` must come from the
 * same clock as `endsAt`: the Hub's clock on the Hub, the server's clock on a Remote.
 */
export function getRemainingMs({ endsAt, remainingMs }: Timer, nowMs: number): number | null {
  if (endsAt === null) return remainingMs
  return Math.max(0, (typeof endsAt === 'string' ? Date.parse(endsAt) : endsAt) - nowMs)
}
