import { useEffect, useState } from 'react'

/** The device's time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = 1000): number {
  const [nowMs, setNowMs] = useState(Date.now)

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), intervalMs)
    return () => clearInterval(interval)
  }, [intervalMs])

  return nowMs
}
