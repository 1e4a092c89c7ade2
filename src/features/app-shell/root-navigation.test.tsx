import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act } from '@testing-library/react-native'
import { router } from 'expo-router'
import { renderRouter, screen } from 'expo-router/testing-library'
import { Text } from 'react-native'

import { ServicesContext } from '@/services/services-context'
import {
  chooseRemoteRole,
  clearSession,
  startHubSession,
  startUserSession,
} from '@/stores/session-store'

import RootLayout from '../../../app/_layout'
import IndexRoute from '../../../app/index'
import { HUB_SESSION, USER_SESSION } from '../../../test/api-samples'
import { createTestServices } from '../../../test/create-test-services'

const SCREEN_NAMES = [
  'welcome',
  'sign-in/email',
  'sign-in/code',
  'role',
  'nurseries',
  'add-hub',
  'store/index',
  'store/credits',
  'account/index',
  'account/delete',
  'join',
  'hub',
  '+not-found',
]

/** Renders the real root layout over screens that only show their names. */
async function renderApp(initialUrl = '/') {
  const services = createTestServices()
  const queryClient = new QueryClient()
  await renderRouter(
    {
      _layout: RootLayout,
      index: IndexRoute,
      ...Object.fromEntries(SCREEN_NAMES.map((name) => [name, () => <Text>{name}</Text>])),
    },
    {
      initialUrl,
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
      ),
    },
  )
}

function signInAsRemote() {
  startUserSession(USER_SESSION)
  chooseRemoteRole()
}

beforeEach(clearSession)

describe('root navigation', () => {
  it('opens Welcome when signed out', async () => {
    await renderApp()

    expect(await screen.findByText('welcome')).toBeOnTheScreen()
  })

  it('opens the Nursery List on a Remote', async () => {
    signInAsRemote()

    await renderApp()

    expect(await screen.findByText('nurseries')).toBeOnTheScreen()
  })

  it('moves from Welcome to the Hub after a device sign-in', async () => {
    await renderApp('/welcome')

    await act(() => startHubSession(HUB_SESSION))

    expect(await screen.findByText('hub')).toBeOnTheScreen()
  })

  it('leaves no way back from the role choice to sign-in', async () => {
    await renderApp('/welcome')
    await act(() => router.navigate('/sign-in/email'))
    await act(() => router.navigate('/sign-in/code'))

    await act(() => startUserSession(USER_SESSION))

    expect(await screen.findByText('role')).toBeOnTheScreen()
    expect(router.canGoBack()).toBe(false)
  })

  it('returns to Welcome when the session ends', async () => {
    signInAsRemote()
    await renderApp('/add-hub')

    await act(clearSession)

    expect(await screen.findByText('welcome')).toBeOnTheScreen()
  })

  it("keeps a Hub on its screen when a Remote's link is opened", async () => {
    startHubSession(HUB_SESSION)

    await renderApp('/add-hub')

    expect(await screen.findByText('hub')).toBeOnTheScreen()
  })
})
