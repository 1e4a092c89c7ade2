import { Stack } from 'expo-router'

import { FIRST_ROUTE_NAMES, useAppArea } from '@/features/app-shell/app-area'
import { AppProviders } from '@/features/app-shell/AppProviders'
import { usePurchaseRecovery } from '@/features/billing/use-purchase-recovery'
import { getStackOptions } from '@/theme/stack-options'
import { useTheme } from '@/theme/use-theme'

export { CrashContainer as ErrorBoundary } from '@/features/app-shell/CrashContainer'

const WITHOUT_HEADER = { headerShown: false } as const
const FIRST_SCREEN = { headerShown: false, animation: 'fade' } as const

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  )
}

function RootStack() {
  const area = useAppArea()
  const redirectTo = FIRST_ROUTE_NAMES[area]
  usePurchaseRecovery()

  return (
    <Stack screenOptions={getStackOptions(useTheme())}>
      <Stack.Screen name="index" options={FIRST_SCREEN} />
      <Stack.Protected guard={area === 'signIn'} redirectTo={redirectTo}>
        <Stack.Screen name="welcome" options={FIRST_SCREEN} />
        <Stack.Screen name="sign-in/email" options={{ title: 'Sign in' }} />
        <Stack.Screen name="sign-in/code" options={{ title: 'Sign in' }} />
      </Stack.Protected>
      <Stack.Protected guard={area === 'roleChoice'} redirectTo={redirectTo}>
        <Stack.Screen name="role" options={FIRST_SCREEN} />
      </Stack.Protected>
      <Stack.Protected guard={area === 'remote'} redirectTo={redirectTo}>
        <Stack.Screen name="nurseries" options={FIRST_SCREEN} />
        <Stack.Screen name="add-hub" options={{ title: 'Add Hub' }} />
        <Stack.Screen name="store/index" options={{ title: 'Tiptoe Plus' }} />
        <Stack.Screen name="store/credits" options={{ title: 'Credit packs' }} />
        <Stack.Screen name="account/index" options={{ title: 'Account' }} />
        <Stack.Screen name="account/delete" options={{ title: 'Delete account' }} />
      </Stack.Protected>
      <Stack.Protected guard={area === 'hub'} redirectTo={redirectTo}>
        <Stack.Screen name="hub" options={FIRST_SCREEN} />
      </Stack.Protected>
      <Stack.Protected guard={area !== 'hub'} redirectTo={redirectTo}>
        <Stack.Screen name="join" options={{ title: 'Join' }} />
      </Stack.Protected>
      <Stack.Screen name="+not-found" options={WITHOUT_HEADER} />
    </Stack>
  )
}
