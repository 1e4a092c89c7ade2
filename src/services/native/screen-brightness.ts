import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness'

import type { ScreenBrightness } from '../screen-brightness'

/** Android overrides the app's window only, with no permission. iOS changes the screen itself. */
export const screenBrightness: ScreenBrightness = {
  getBrightness: getBrightnessAsync,
  setBrightness: setBrightnessAsync,
  release: restoreSystemBrightnessAsync,
}
