import type { ScreenBrightness } from '@/services/screen-brightness'

export interface FakeScreenBrightness extends ScreenBrightness {
  /** Every value so far, starting with the system's. */
  history: number[]
  isOverridden: boolean
}

/** Like iOS, it stays at the last value that was set. */
export function createFakeScreenBrightness(systemBrightness = 0.8): FakeScreenBrightness {
  const screen: FakeScreenBrightness = {
    history: [systemBrightness],
    isOverridden: false,
    getBrightness: async () => screen.history.at(-1)!,
    async setBrightness(brightness) {
      screen.history.push(brightness)
      screen.isOverridden = true
    },
    async release() {
      screen.isOverridden = false
    },
  }
  return screen
}
