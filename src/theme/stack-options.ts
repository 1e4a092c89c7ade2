import type { Theme } from './tokens'
import { fonts, typography } from './typography'

/** Returns the `screenOptions` that give a native stack the theme's colours and typeface. */
export function getStackOptions({ colors }: Theme) {
  return {
    contentStyle: { backgroundColor: colors.background },
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.text,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: fonts.semibold, fontSize: typography.cardTitle.fontSize },
  } as const
}
