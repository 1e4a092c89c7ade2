import { useEffect, useRef, useState } from 'react'

export type ScreenMode = 'dimmed' | 'resting' | 'controls' | 'unpair'

const MODE_TIMEOUTS = {
  unpair: { timeoutMs: 6_000, nextMode: 'resting' },
  controls: { timeoutMs: 8_000, nextMode: 'resting' },
  resting: { timeoutMs: 20_000, nextMode: 'dimmed' },
} as const

type ScreenModeState = {
  mode: ScreenMode
  showControls: () => void
  showUnpair: () => void
  hideUnpair: () => void
}

/** Every mode but `dimmed` ends by itself, so that a child's touch leaves nothing open. */
export function useScreenMode(): ScreenModeState {
  const [mode, setMode] = useState<ScreenMode>('resting')
  const restartTimeout = useRef<() => void>(null)

  useEffect(() => {
    if (mode === 'dimmed') return
    const { timeoutMs, nextMode } = MODE_TIMEOUTS[mode]
    const startTimeout = () => setTimeout(() => setMode(nextMode), timeoutMs)
    let timeout = startTimeout()
    restartTimeout.current = () => {
      clearTimeout(timeout)
      timeout = startTimeout()
    }
    return () => clearTimeout(timeout)
  }, [mode])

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
  }
}
