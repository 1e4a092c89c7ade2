import type { SoundAccent } from '@/lib/bundled-sounds'

/** `hub` is the amber-on-black palette of Hub Playing. */
export type Scheme = 'dark' | 'light' | 'hub'

export type Colors = {
  background: string
  card: string
  fill: string
  /** The 1 px outline of a card. */
  ring: string
  text: string
  secondaryText: string
  /** Text and icons on a surface filled with `text` or an accent. */
  inverseText: string
  success: string
  warning: string
  danger: string
  scrim: string
}

export type Theme = {
  scheme: Scheme
  isDark: boolean
  colors: Colors
  accents: Record<SoundAccent, string>
}

const HUB_AMBER = '#b9843a'

export const themes: Record<Scheme, Theme> = {
  dark: {
    scheme: 'dark',
    isDark: true,
    colors: {
      background: '#111111',
      card: '#1b1b1d',
      fill: '#28282b',
      ring: '#ffffff0f',
      text: '#f0f0f0',
      secondaryText: '#9c9ca3',
      inverseText: '#111111',
      success: '#34d399',
      warning: '#fbbf24',
      danger: '#f87171',
      scrim: '#000000a3',
    },
    accents: {
      ocean: '#7cb8ea',
      rain: '#a5b4fc',
      forest: '#7fcfa8',
      heartbeat: '#f29aa9',
      noise: '#c3cad8',
      lullaby: '#bda8f5',
    },
  },
  light: {
    scheme: 'light',
    isDark: false,
    colors: {
      background: '#f5f5f5',
      card: '#ffffff',
      fill: '#e9e9eb',
      ring: '#0000000f',
      text: '#262626',
      secondaryText: '#66666d',
      inverseText: '#ffffff',
      success: '#046c4e',
      warning: '#8f5206',
      danger: '#b72222',
      scrim: '#00000066',
    },
    accents: {
      ocean: '#1f66a8',
      rain: '#4f56b8',
      forest: '#1d7453',
      heartbeat: '#b03a58',
      noise: '#525c70',
      lullaby: '#6a4fb8',
    },
  },
  hub: {
    scheme: 'hub',
    isDark: true,
    colors: {
      background: '#000000',
      card: '#140d04',
      fill: '#1d1306',
      ring: '#b9843a1a',
      text: HUB_AMBER,
      secondaryText: '#a87938',
      inverseText: '#000000',
      success: HUB_AMBER,
      warning: HUB_AMBER,
      danger: '#d0743f',
      scrim: '#000000cc',
    },
    accents: {
      ocean: HUB_AMBER,
      rain: HUB_AMBER,
      forest: HUB_AMBER,
      heartbeat: HUB_AMBER,
      noise: HUB_AMBER,
      lullaby: HUB_AMBER,
    },
  },
}

/** Controls that lie on artwork, which is dark in every scheme. */
export const overlayColors = { fill: '#00000073', icon: '#f0f0f0', highlight: '#f6dfa8' } as const

export const nightLightColor = '#f08a2c'

export const spacing = { xs: 4, sm: 8, row: 12, md: 16, screen: 20, lg: 24, xl: 32 } as const

export const radius = { thumbnail: 10, button: 14, card: 16, artwork: 24, full: 999 } as const

export const sizes = {
  target: 44,
  button: 52,
  playButton: 88,
  contentMaxWidth: 520,
  wideContentMaxWidth: 1120,
} as const

/** A list's `windowSize`, in viewport heights. It is low because rows contain SVG with many paths. */
export const LIST_WINDOW_SIZE = 5

export const DISABLED_OPACITY = 0.45

/** The opacity of a status colour behind text of that colour. */
export const TINT_OPACITY = 0.12

/** Appends an alpha channel to a `#rrggbb` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255)
  return color + alpha.toString(16).padStart(2, '0')
}
