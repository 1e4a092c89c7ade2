import type { Clock } from './clock'
import type { HubSocket } from './hub-socket'

const HEARTBEAT_INTERVAL_MS = 10_000

/**
 * Calls `onHeartbeat` about every 10 s. The server's pings stand in for the timer while Android
 * suspends it in the background.
 */
export function startHeartbeat(
  { socket }: HubSocket,
  clock: Clock,
  onHeartbeat: () => void,
): () => void {
  let lastHeartbeatMs = clock.getMonotonicMs()
  let cancelTimer = clock.schedule(runHeartbeat, HEARTBEAT_INTERVAL_MS)

  function runHeartbeat() {
    lastHeartbeatMs = clock.getMonotonicMs()
    cancelTimer()
    cancelTimer = clock.schedule(runHeartbeat, HEARTBEAT_INTERVAL_MS)
    onHeartbeat()
  }

  function handlePing() {
    if (clock.getMonotonicMs() - lastHeartbeatMs >= HEARTBEAT_INTERVAL_MS / 2) runHeartbeat()
  }

  socket.io.on('ping', handlePing)

  return () => {
    cancelTimer()
    socket.io.off('ping', handlePing)
  }
}
