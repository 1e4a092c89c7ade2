/** The longest that the backlight takes to reach a new brightness. */
export const BACKLIGHT_RAMP_MS = 1000
/** The duration of each opacity transition of the glow on the Hub's screen. */
export const GLOW_TRANSITION_MS = 1500
