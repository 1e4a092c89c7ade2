import type { ComponentType } from 'react'

import type { IdentityProvider } from '@/api/generated/types.gen'

export type PlatformCredential = {
  idToken: string
  displayName: string | null
  /** Apple only. The server needs it to revoke the grant when the account is deleted. */
  authorizationCode?: string | null
}

export type PlatformSignInButtonProps = {
  isDark: boolean
  isDisabled: boolean
  height: number
  cornerRadius: number
  onPress: () => void
}

/** Apple's sign-in on iOS, and Google's on Android. */
export type PlatformSignIn = {
  provider: IdentityProvider
  /** The button that the provider's brand rules require. */
  Button: ComponentType<PlatformSignInButtonProps>
  /** Returns an ID token that contains `nonce`, or null when the user cancels. */
  requestCredential: (nonce: string) => Promise<PlatformCredential | null>
}
