import type { HubExtension } from '@/hub/hub-runtime'
import { clamp } from '@/lib/clamp'
import type { HubState } from '@/stores/hub-store'

import { BACKLIGHT_RAMP_MS, GLOW_TRANSITION_MS } from './light-timing'

const STEP_MS = 40
const MAX_STEP = STEP_MS / BACKLIGHT_RAMP_MS

function selectLightBrightness({ playback }: HubState): number | null {
  return playback.isLightOn ? playback.lightBrightness : null
}

/** Sets the backlight to the night light's brightness, and restores it afterwards. */
export const driveBacklight: HubExtension = ({ store, dispatch }, dependencies) => {
  const { clock, reportError, screenBrightness } = dependencies
  /** Incremented for each change, which cancels the previous ramp. */
  let currentRampId = 0

  const waitForDelay = (delayMs: number) =>
    new Promise<void>((resolve) => clock.schedule(resolve, delayMs))

  async function rampTo(target: number, rampId: number) {
    let brightness = await screenBrightness.getBrightness()
    do {
      if (rampId !== currentRampId) return
      brightness = clamp(target, brightness - MAX_STEP, brightness + MAX_STEP)
      await screenBrightness.setBrightness(brightness)
      await waitForDelay(STEP_MS)
    } while (brightness !== target)
  }

  async function applyBrightness(brightness: number, rampId: number) {
    if (store.getState().originalBrightness === null) {
      store.setState({ originalBrightness: await screenBrightness.getBrightness() })
    }
    await rampTo(brightness, rampId)
  }

  /** Waits for the glow to fade out, since a rising backlight would brighten it first. */
  async function restoreBrightness(rampId: number) {
    await waitForDelay(GLOW_TRANSITION_MS)
    const { originalBrightness } = store.getState()
    if (originalBrightness === null) return
    await rampTo(originalBrightness, rampId)
    if (rampId !== currentRampId) return
    store.setState({ originalBrightness: null })
    await screenBrightness.release()
  }

  function updateBacklight() {
    const rampId = ++currentRampId
    const brightness = selectLightBrightness(store.getState())
    const change =
      brightness === null ? restoreBrightness(rampId) : applyBrightness(brightness, rampId)
    change.catch(reportError)
  }

  const unsubscribe = store.subscribe((state, previous) => {
    if (selectLightBrightness(state) !== selectLightBrightness(previous)) updateBacklight()
    // No Remote could turn it off any more.
    if (state.config === null && previous.config !== null) {
      dispatch({ type: 'setNightLight', isOn: false })
    }
  })
  updateBacklight()

  return () => {
    currentRampId++
    unsubscribe()
    const { originalBrightness } = store.getState()
    if (originalBrightness === null) return
    screenBrightness
      .setBrightness(originalBrightness)
      .then(screenBrightness.release)
      .catch(reportError)
  }
}
