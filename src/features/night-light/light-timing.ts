/** The longest that the backlight takes to reach a new brightness. */
export const BACKLIGHT_RAMP_MS = 1000
/** How long the glow on the Hub's screen takes to come, go or change. */
export const GLOW_TRANSITION_MS = 1500
