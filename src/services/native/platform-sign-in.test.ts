import { type AppleAuthenticationCredential, signInAsync } from 'expo-apple-authentication'
import { Platform } from 'react-native'

import { googleSignInModule } from '../../../modules/google-sign-in'
import { createPlatformSignIn } from './platform-sign-in'

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}))
jest.mock('../../../modules/google-sign-in', () => ({
  googleSignInModule: { requestCredential: jest.fn() },
}))

function createSignInOn(platform: 'ios' | 'android', googleClientId?: string) {
  jest.replaceProperty(Platform, 'OS', platform)
  return createPlatformSignIn(googleClientId)
}

afterEach(() => jest.restoreAllMocks())

it('gives Apple the nonce and returns its token, its code and the given name', async () => {
  const response = {
    identityToken: 'token',
    authorizationCode: 'code',
    fullName: { givenName: 'Parent' },
  }
  jest.mocked(signInAsync).mockResolvedValue(response as AppleAuthenticationCredential)

  const credential = await createSignInOn('ios')?.requestCredential('nonce-1')

  expect(credential).toEqual({ idToken: 'token', authorizationCode: 'code', displayName: 'Parent' })
  expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'nonce-1' }))
})

it('returns null when Apple’s sheet is cancelled', async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' })

  expect(await createSignInOn('ios')?.requestCredential('nonce-1')).toBeNull()
})

it('gives Google the client id and the nonce', async () => {
  await createSignInOn('android', 'client-1')?.requestCredential('nonce-1')

  expect(googleSignInModule?.requestCredential).toHaveBeenCalledWith('client-1', 'nonce-1')
})

it('offers no sign-in on Android without a client id', () => {
  expect(createSignInOn('android')).toBeNull()
})
