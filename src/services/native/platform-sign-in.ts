import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication'
import { Platform } from 'react-native'

import { googleSignInModule } from '../../../modules/google-sign-in'
import type { PlatformCredential, PlatformSignIn } from '../platform-sign-in'
import { AppleSignInButton } from './AppleSignInButton'
import { GoogleSignInButton } from './GoogleSignInButton'

/** Returns null on Android when the app was built without `googleClientId`. */
export function createPlatformSignIn(googleClientId: string | undefined): PlatformSignIn | null {
  if (Platform.OS === 'ios') {
    return {
      provider: 'apple',
      Button: AppleSignInButton,
      requestCredential: requestAppleCredential,
    }
  }
  const googleSignIn = googleSignInModule
  if (!googleSignIn || !googleClientId) return null
  return {
    provider: 'google',
    Button: GoogleSignInButton,
    requestCredential: (nonce) => googleSignIn.requestCredential(googleClientId, nonce),
  }
}

async function requestAppleCredential(nonce: string): Promise<PlatformCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL, AppleAuthenticationScope.FULL_NAME],
    })
    // `signInAsync` rejects when the token is missing.
    return { idToken: identityToken!, authorizationCode, displayName: fullName?.givenName ?? null }
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null
    throw error
  }
}
