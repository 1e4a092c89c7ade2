import { useEffect, useRef, useState } from 'react'

export type ScreenMode = 'dimmed' | 'resting' | 'controls' | 'unpair'

const MODE_TIMEOUTS = {
  unpair: { timeoutMs: 6_000, nextMode: 'resting' },
  controls: { timeoutMs: 8_000, nextMode: 'resting' },
  resting: { timeoutMs: 20_000, nextMode: 'dimmed' },
} as const

/** A screen reader needs longer to reach a control than a finger does. */
const EXTENDED_TIMEOUT_MS = 60_000

type ScreenModeState = {
  mode: ScreenMode
  showControls: () => void
  showUnpair: () => void
  hideUnpair: () => void
  /** Applies `EXTENDED_TIMEOUT_MS` until the next timeout. */
  extendTimeout: () => void
}

/** Every mode but `dimmed` ends by itself, so that a child's touch leaves nothing open. */
export function useScreenMode(): ScreenModeState {
  const [mode, setMode] = useState<ScreenMode>('resting')
  const [isExtended, setIsExtended] = useState(false)
  const restartTimeout = useRef<() => void>(null)

  useEffect(() => {
    if (mode === 'dimmed') return
    const { timeoutMs, nextMode } = MODE_TIMEOUTS[mode]
    const endMode = () => {
      setMode(nextMode)
      setIsExtended(false)
    }
    const startTimeout = () => setTimeout(endMode, isExtended ? EXTENDED_TIMEOUT_MS : timeoutMs)
    let timeout = startTimeout()
    restartTimeout.current = () => {
      clearTimeout(timeout)
      timeout = startTimeout()
    }
    return () => clearTimeout(timeout)
  }, [isExtended, mode])

  return {
    mode,
    showControls() {
      // A touch neither closes the confirmation, whose buttons it may be on, nor extends it.
      if (mode === 'unpair') return
      if (mode === 'controls') restartTimeout.current?.()
      setMode('controls')
    },
    showUnpair: () => setMode('unpair'),
    hideUnpair: () => setMode('resting'),
    extendTimeout: () => setIsExtended(true),
  }
}
