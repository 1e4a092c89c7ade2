import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ERROR_MESSAGES } from '@/api/error-messages'
import type { PlatformSignIn } from '@/services/platform-sign-in'
import { clearSession, useSessionStore } from '@/stores/session-store'

import { USER_SESSION } from '../../../test/api-samples'
import { createFakePlatformSignIn } from '../../../test/fakes/platform-sign-in'
import { renderWithProviders } from '../../../test/render-with-providers'
import { createErrorResponse, stubApi } from '../../../test/stub-api'
import { WelcomeContainer } from './WelcomeContainer'

const BUTTON = { name: 'Continue with Google' }

function stubSignIn(response = Response.json(USER_SESSION)) {
  return stubApi({
    'POST /auth/platform/nonce': () => Response.json({ nonce: 'nonce-1' }),
    'POST /auth/platform': () => response,
  })
}

async function signIn(requestCredential: PlatformSignIn['requestCredential']) {
  const platformSignIn = { ...createFakePlatformSignIn(), requestCredential }
  const { queryClient } = await renderWithProviders(<WelcomeContainer />, { platformSignIn })
  await fireEvent.press(screen.getByRole('button', BUTTON))
  await waitFor(() => expect(queryClient.isMutating()).toBe(0))
}

beforeEach(clearSession)

afterEach(() => jest.restoreAllMocks())

it('exchanges a token for the server’s nonce for a session', async () => {
  const requests = stubSignIn()

  await signIn(async (nonce) => ({ idToken: `token-${nonce}`, displayName: 'Parent' }))

  expect(requests.at(-1)?.body).toEqual({
    provider: 'google',
    idToken: 'token-nonce-1',
    displayName: 'Parent',
  })
  expect(useSessionStore.getState().session).toMatchObject(USER_SESSION)
})

it('shows no error when the user cancels', async () => {
  stubSignIn()

  await signIn(async () => null)

  expect(await screen.findByRole('button', BUTTON)).toBeOnTheScreen()
  expect(screen.queryByText(ERROR_MESSAGES.idTokenInvalid)).toBeNull()
})

it('points to email when the platform fails', async () => {
  stubSignIn()

  await signIn(() => Promise.reject(new Error('No credential provider')))

  expect(await screen.findByText(ERROR_MESSAGES.idTokenInvalid)).toBeOnTheScreen()
})

it('points to email when the address is not verified', async () => {
  stubSignIn(createErrorResponse(403, 'platformEmailUnverified'))

  await signIn(async () => ({ idToken: 'token', displayName: null }))

  expect(await screen.findByText(ERROR_MESSAGES.platformEmailUnverified)).toBeOnTheScreen()
})

it('has no platform button in a build without one', async () => {
  await renderWithProviders(<WelcomeContainer />, { platformSignIn: null })

  expect(screen.queryByRole('button', BUTTON)).toBeNull()
})
