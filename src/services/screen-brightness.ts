/** The backlight, from 0 to 1, while the app is on screen. */
export interface ScreenBrightness {
  getBrightness(): Promise<number>
  setBrightness(brightness: number): Promise<void>
  /** Hands the backlight back to the system's own setting, where the system keeps one. */
  release(): Promise<void>
}
