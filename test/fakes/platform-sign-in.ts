import { GoogleSignInButton } from '@/services/native/GoogleSignInButton'
import type { PlatformSignIn } from '@/services/platform-sign-in'

/** Signs in as `email` at once. Only the development server accepts its ID tokens. */
export function createFakePlatformSignIn(email = 'google-user@example.com'): PlatformSignIn {
  return {
    provider: 'google',
    Button: GoogleSignInButton,
    requestCredential: async (nonce) => ({
      idToken: JSON.stringify({ email, nonce }),
      displayName: null,
    }),
  }
}
