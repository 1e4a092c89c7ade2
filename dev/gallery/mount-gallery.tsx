import type { ReactNode } from 'react'
import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'

import { ServicesContext } from '@/services/services-context'
import { useAppFonts } from '@/theme/use-app-fonts'
import { ThemeProvider } from '@/theme/use-theme'

import { createPreviewServices } from '../create-preview-services'
import { FixtureScreen } from './fixture-screen'
import { type Fixture, listFixtures } from './list-fixtures'

const services = createPreviewServices()

function GalleryProviders({ children }: { children: ReactNode }) {
  if (!useAppFonts()) return null
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView testID="fixture" style={{ flex: 1 }}>
        <KeyboardProvider>{children}</KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  )
}

/** The gallery's entry point. `modules` holds the exports of each fixtures file by its name. */
export function mountGallery(modules: Record<string, Record<string, unknown>>): void {
  const fixtures = new Map<string, Fixture>(
    Object.entries(modules).flatMap(([moduleName, moduleExports]) =>
      listFixtures(moduleExports).map(
        (fixture) => [`${moduleName}.${fixture.id}`, fixture] as const,
      ),
    ),
  )
  const root = createRoot(document.body.appendChild(document.createElement('main')))

  window.gallery = {
    fixtureIds: [...fixtures.keys()],
    showFixture({ id, scheme, insets }) {
      const fixture = fixtures.get(id)
      if (!fixture) throw new Error(`No fixture has id=${id}.`)
      flushSync(() =>
        root.render(
          <GalleryProviders>
            <SafeAreaInsetsContext value={insets}>
              <ThemeProvider scheme={scheme}>
                <FixtureScreen key={id} {...fixture} />
              </ThemeProvider>
            </SafeAreaInsetsContext>
          </GalleryProviders>,
        ),
      )
    },
  }
}
