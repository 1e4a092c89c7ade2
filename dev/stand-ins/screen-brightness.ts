import type { ScreenBrightness } from '@/services/screen-brightness'

const SYSTEM_BRIGHTNESS = 0.8

/** A browser has no backlight control, so the value shows as `<html data-brightness>`. */
export const previewScreenBrightness: ScreenBrightness = {
  getBrightness: async () =>
    Number(document.documentElement.dataset.brightness ?? SYSTEM_BRIGHTNESS),
  async setBrightness(brightness) {
    document.documentElement.dataset.brightness = String(brightness)
  },
  async release() {
    delete document.documentElement.dataset.brightness
  },
}
