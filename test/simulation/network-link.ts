import type { Simulation } from './simulation'

/**
 * `stall` holds all data until it ends. `outage` loses it, and kills open connections without
 * telling either end. `congestion` delays each message by up to 3 s.
 */
export type LinkFault = 'stall' | 'outage' | 'congestion'

const MAX_CONGESTION_DELAY_MS = 3000

export type NetworkLink = ReturnType<typeof createNetworkLink>

/** The path between one phone and the server. */
export function createNetworkLink({ loop, random }: Simulation) {
  const latencyMs = random.getInteger(5, 80)
  let fault: LinkFault | null = null
  let faultEndMs = -Infinity
  let outageCount = 0

  const getFault = () => (loop.nowMs < faultEndMs ? fault : null)

  function getDelayMs() {
    const delayMs = random.getInteger(latencyMs, 2 * latencyMs)
    if (getFault() === 'stall') return faultEndMs - loop.nowMs + delayMs
    return getFault() === 'congestion' ? random.getInteger(0, MAX_CONGESTION_DELAY_MS) : delayMs
  }

  return {
    getFault,
    getFaultEndMs: () => faultEndMs,

    beginFault(nextFault: LinkFault, durationMs: number) {
      fault = nextFault
      faultEndMs = loop.nowMs + durationMs
      if (fault === 'outage') outageCount += 1
    },

    /** Returns the send function of one direction of a TCP connection, which keeps the order. */
    openStream(): (deliver: () => void) => void {
      const outageCountAtOpen = getFault() === 'outage' ? -1 : outageCount
      let lastArrivalMs = 0
      return (deliver) => {
        if (outageCount !== outageCountAtOpen) return
        lastArrivalMs = Math.max(lastArrivalMs, loop.nowMs + getDelayMs())
        loop.schedule(() => {
          if (outageCount === outageCountAtOpen) deliver()
        }, lastArrivalMs - loop.nowMs)
      }
    },
  }
}
