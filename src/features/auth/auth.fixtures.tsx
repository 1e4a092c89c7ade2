import { ApiError } from '@/api/api-error'
import { ERROR_MESSAGES, getErrorMessage } from '@/api/error-messages'
import { defineFixtures, noop } from '@/lib/fixtures'

import { INVALID_EMAIL_MESSAGE } from './auth-model'
import { CodeEntryView } from './CodeEntryView'
import { EmailEntryView } from './EmailEntryView'
import { RoleChoiceView } from './RoleChoiceView'
import { WelcomeView } from './WelcomeView'

const EMAIL = 'parent@example.com'
const LONG_EMAIL = 'a.very.long.address.for.one.tired.parent@mail.subdomain.example.com'
const OFFLINE_MESSAGE = getErrorMessage(new ApiError('network'))

const welcomeProps = {
  isHubPending: false,
  isPlatformPending: false,
  error: null,
  onContinueWithPlatform: noop,
  onContinueWithEmail: noop,
  onUseAsHub: noop,
}

export const welcome = defineFixtures(WelcomeView, {
  default: welcomeProps,
  hubPending: { ...welcomeProps, isHubPending: true },
  platformPending: { ...welcomeProps, isPlatformPending: true },
  platformRefused: { ...welcomeProps, error: ERROR_MESSAGES.idTokenInvalid },
  offline: { ...welcomeProps, error: OFFLINE_MESSAGE },
})

const emailProps = {
  email: EMAIL,
  error: null,
  isPending: false,
  onChangeEmail: noop,
  onSubmit: noop,
}

export const emailEntry = defineFixtures(
  EmailEntryView,
  {
    empty: { ...emailProps, email: '' },
    sending: { ...emailProps, isPending: true },
    invalid: { ...emailProps, email: 'parent.example.com', error: INVALID_EMAIL_MESSAGE },
    offline: { ...emailProps, email: LONG_EMAIL, error: OFFLINE_MESSAGE },
  },
  { header: 'Sign in' },
)

const codeProps = {
  email: EMAIL,
  code: '',
  error: null,
  isVerifying: false,
  isResending: false,
  cooldownMs: 24_000,
  onChangeCode: noop,
  onSubmit: noop,
  onResend: noop,
}

export const codeEntry = defineFixtures(
  CodeEntryView,
  {
    empty: codeProps,
    verifying: { ...codeProps, code: '482913', isVerifying: true },
    wrongCode: { ...codeProps, error: ERROR_MESSAGES.emailCodeInvalid, cooldownMs: 0 },
    resending: { ...codeProps, isResending: true, cooldownMs: 0 },
    offline: { ...codeProps, email: LONG_EMAIL, code: '482913', error: OFFLINE_MESSAGE },
  },
  { header: 'Sign in' },
)

const roleProps = {
  email: EMAIL,
  isHubPending: false,
  error: null,
  onUseAsRemote: noop,
  onUseAsHub: noop,
  onSignOut: noop,
}

export const roleChoice = defineFixtures(RoleChoiceView, {
  default: roleProps,
  hubPending: { ...roleProps, isHubPending: true },
  offline: { ...roleProps, email: LONG_EMAIL, error: OFFLINE_MESSAGE },
})
