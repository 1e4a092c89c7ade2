import { ApiError, getErrorCode } from './api-error'
import type { ErrorCode } from './generated/types.gen'

const UNEXPECTED_MESSAGE = 'Something went wrong. Try again.'
const HUB_UNREACHABLE_MESSAGE = "Couldn't reach the Hub"
const UPDATE_MESSAGE = 'That didn’t work. Update Tiptoe and try again.'

/** The server checks a name's length, since it can count an emoji as one character. */
export const INVALID_NAME_MESSAGE = 'Use a name of 1 to 30 characters.'

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  invalidRequest: 'Check what you entered and try again.',
  unauthenticated: 'You’ve been signed out. Sign in again.',
  forbidden: 'You don’t have access to that.',
  notFound: 'That’s no longer available.',
  methodNotAllowed: UPDATE_MESSAGE,
  payloadTooLarge: 'That’s too large to send.',
  rateLimited: 'Too many tries. Wait a little and try again.',
  internalError: UNEXPECTED_MESSAGE,
  serviceUnavailable: 'Tiptoe is busy right now. Try again in a moment.',

  emailCodeInvalid: 'That code isn’t right. Check the latest email and try again.',
  emailCodeExpired: 'That code has expired. Send a new one.',
  emailCodeAttemptsExceeded: 'Too many wrong tries. Send a new code.',
  emailDeliveryFailed: 'We couldn’t send the email. Check the address and try again.',

  idTokenInvalid: 'That sign-in didn’t work. Try again, or continue with email.',
  platformEmailUnverified: 'Continue with email to confirm your address.',
  platformNotConfigured: 'That sign-in isn’t available. Continue with email.',

  receiptInvalid: 'The store couldn’t confirm that purchase.',
  purchasePending: 'The store is still waiting for the payment.',
  purchaseOwnedByAnotherAccount:
    'That purchase belongs to another Tiptoe account. Sign in with that one to use it.',
  storeUnavailable: 'Couldn’t reach the store. Try again in a moment.',
  storeNotConfigured: 'Purchases aren’t available right now. Try again later.',

  nurseryNotFound: 'This Nursery is no longer available.',
  ownerRequired: 'Only the Nursery’s owner can do that.',
  nurseryLimitReached: 'Your plan has no room for another Nursery.',

  inviteInvalid: 'Invite no longer valid',
  inviteCodeTaken: 'Couldn’t create the invite. Try again.',
  inviteAlreadyUsed: 'Someone has already joined with that invite.',
  inviteLimitReached: 'You have several open invites. Cancel one first.',
  alreadyMember: 'You’re already in this Nursery. The invite still works for someone else.',
  memberLimitReached: 'This Nursery is full. Its owner can remove someone to make room.',
  joinLimitReached: 'You’ve joined as many Nurseries as you can. Leave one first.',
  ownerCannotLeave: 'An owner can’t leave. Delete the Nursery instead.',

  pairingCodeInvalid: 'That code isn’t right. Check the code on the Hub and keep its screen open.',
  pairingCodeExpired: 'That code has expired. Enter the new one on the Hub.',
  pairingCodeTaken: 'Couldn’t get a code. Try again.',
  pairingClaimPending: 'The Hub is showing a request already. Answer it there, then try again.',
  pairingClaimClosed: 'That request has ended. Enter the code on your phone again.',
  hubAlreadyPaired: 'This Hub is already paired.',
  hubNotPaired: 'This Nursery has no Hub. Pair one first.',

  hubUnreachable: HUB_UNREACHABLE_MESSAGE,
  commandExpired: HUB_UNREACHABLE_MESSAGE,
  commandIdConflict: UNEXPECTED_MESSAGE,
  timerLocked: 'Longer timers come with paid access.',
  nothingPlaying: 'Nothing is playing. Tap Play to start.',
  addTimeInAllNight: 'All Night plays until you stop it.',
  timerLimitReached: 'The timer is already at its longest.',
  soundNotFound: 'That sound isn’t available. Choose another.',
  playbackFailed: 'The Hub couldn’t play that sound. Try another.',

  routineNotFound: 'That routine has been deleted.',
  routineLimitReached: 'This Nursery has as many routines as it can. Delete one to make room.',

  musicLocked: 'Your own music comes with paid access.',
  musicNeedsPhone: 'Music needs a phone as the Hub.',
  musicNotAuthorized: 'Allow music on the Hub first.',
  musicUnavailable: 'The Hub couldn’t open its music. Try again in a moment.',

  noCredits: 'You’re out of lullaby credits. Get more in the Store.',
  soundLimitReached: 'Your lullaby list is full. Delete one to make room.',
}

/** The text that users see for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return UNEXPECTED_MESSAGE
  if (error.kind === 'timeout')
    return 'This is taking too long. Check your connection and try again.'
  if (error.code === null) return 'Couldn’t connect. Check your connection and try again.'

  const { retryAfterSec } = error.details
  if (error.code === 'rateLimited' && typeof retryAfterSec === 'number') {
    const minutes = Math.ceil(retryAfterSec / 60)
    return `Too many tries. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`
  }
  // A newer server can send a code that this build does not know.
  return ERROR_MESSAGES[error.code] ?? UNEXPECTED_MESSAGE
}

/** For a request whose only typed field is a name. */
export function getNameErrorMessage(error: unknown): string {
  return getErrorCode(error) === 'invalidRequest' ? INVALID_NAME_MESSAGE : getErrorMessage(error)
}
