import type { AudioSessionEvent } from '@/services/audio-session'
import type { BatteryStatus } from '@/services/battery'

import type { FakeBilling } from '../../test/fakes/billing'

/**
 * What a test or the browser console can simulate, for example:
 * `dispatchEvent(new CustomEvent('tiptoe:audio', { detail: { type: 'interruptionBegan' } }))`
 */
export type DeviceEvents = {
  'tiptoe:audio': AudioSessionEvent
  'tiptoe:battery': BatteryStatus
  /** A silenced microphone delivers zeros, as on a phone when another app has taken it. */
  'tiptoe:microphone': { isSilenced: boolean }
  /** How the following purchases end. `purchased` also approves the pending ones. */
  'tiptoe:billing': Pick<FakeBilling, 'outcome'>
}

export function dispatchDeviceEvent<Name extends keyof DeviceEvents>(
  name: Name,
  detail: DeviceEvents[Name],
): void {
  window.dispatchEvent(new CustomEvent(name, { detail }))
}

export function subscribeToDeviceEvent<Name extends keyof DeviceEvents>(
  name: Name,
  listener: (detail: DeviceEvents[Name]) => void,
): () => void {
  const handleEvent = (event: Event) => listener((event as CustomEvent).detail)
  window.addEventListener(name, handleEvent)
  return () => window.removeEventListener(name, handleEvent)
}
