import type { TextStyle } from 'react-native'

export const fonts = {
  light: 'Geist_300Light',
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  mono: 'GeistMono_400Regular',
} as const

export const MAX_FONT_SCALE = 2

export const typography = {
  display: { fontFamily: fonts.light, fontSize: 64, lineHeight: 72, letterSpacing: -2 },
  time: { fontFamily: fonts.medium, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  title: { fontFamily: fonts.semibold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  button: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.mono, fontSize: 30, lineHeight: 38 },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography
