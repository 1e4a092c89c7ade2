import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { type PropsWithChildren, useEffect } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { ToastHost } from '@/components/ui/toast-host'
import { useServices } from '@/services/services-context'
import { useSettingsStore } from '@/stores/settings-store'
import { themes } from '@/theme/tokens'
import { useAppFonts } from '@/theme/use-app-fonts'
import { ThemeProvider } from '@/theme/use-theme'

/** Hides the splash screen once the first screen can be drawn in its own typeface and colours. */
export function AppProviders({ children }: PropsWithChildren) {
  const { setNativeColorScheme } = useServices()
  const areFontsReady = useAppFonts()
  const appearance = useSettingsStore((state) => state.appearance)
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark'
  const { scheme, isDark, colors } = themes[appearance === 'system' ? systemScheme : appearance]

  useEffect(() => setNativeColorScheme(appearance), [appearance, setNativeColorScheme])

  useEffect(() => {
    void setBackgroundColorAsync(colors.background)
  }, [colors.background])

  useEffect(() => {
    if (areFontsReady) hideSplashScreen()
  }, [areFontsReady])

  if (!areFontsReady) return null

  const navigationTheme = {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      background: colors.background,
      border: colors.ring,
      card: colors.background,
      notification: colors.danger,
      primary: colors.text,
      text: colors.text,
    },
  }

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider scheme={scheme}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
