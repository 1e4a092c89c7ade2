import { ApiError } from '@/api/api-error'
import { ERROR_MESSAGES, getErrorMessage } from '@/api/error-messages'
import { defineFixtures, noop } from '@/lib/fixtures'

import { findMissingInput, getClaimStatusErrors } from './add-hub-model'
import { AddHubView } from './AddHubView'
import { AwaitingConfirmationView } from './AwaitingConfirmationView'
import { HubPairingView } from './HubPairingView'
import { PairingRequestView } from './PairingRequestView'

const LONGEST_NAME = 'W'.repeat(30)
const OFFLINE_MESSAGE = getErrorMessage(new ApiError('network'))

const pairingProps = { onRetry: noop, onUseAsRemote: noop }

export const hubPairing = defineFixtures(HubPairingView, {
  live: { ...pairingProps, codeState: { status: 'live', code: '4827', remainingMs: 552_000 } },
  loading: { ...pairingProps, codeState: { status: 'loading' } },
  offline: { ...pairingProps, codeState: { status: 'offline' } },
  failed: { ...pairingProps, codeState: { status: 'failed', message: ERROR_MESSAGES.rateLimited } },
})

const requestProps = {
  claimantName: 'parent',
  nurseryName: 'Baby’s room',
  pendingAnswer: null,
  error: null,
  onAnswer: noop,
}

export const pairingRequest = defineFixtures(PairingRequestView, {
  default: requestProps,
  approving: { ...requestProps, pendingAnswer: 'approve' },
  offline: {
    ...requestProps,
    claimantName: LONGEST_NAME,
    nurseryName: LONGEST_NAME,
    error: OFFLINE_MESSAGE,
  },
})

const addHubProps = {
  code: '4827',
  name: 'Baby’s room',
  isExistingNursery: false,
  errors: {},
  isPending: false,
  onChangeCode: noop,
  onChangeName: noop,
  onSubmit: noop,
  onOpenStore: noop,
}

export const addHub = defineFixtures(
  AddHubView,
  {
    empty: { ...addHubProps, code: '', name: '' },
    incomplete: { ...addHubProps, code: '48', name: '', errors: findMissingInput('48', '') ?? {} },
    pairing: { ...addHubProps, isPending: true },
    wrongCode: { ...addHubProps, errors: { code: ERROR_MESSAGES.pairingCodeInvalid } },
    declined: { ...addHubProps, errors: getClaimStatusErrors('declined') },
    locked: {
      ...addHubProps,
      errors: { form: ERROR_MESSAGES.nurseryLimitReached, isLocked: true },
    },
    offline: { ...addHubProps, errors: { form: OFFLINE_MESSAGE } },
    existingNursery: { ...addHubProps, name: LONGEST_NAME, isExistingNursery: true },
  },
  { header: 'Add Hub' },
)

export const awaitingConfirmation = defineFixtures(
  AwaitingConfirmationView,
  {
    waiting: { isOffline: false, onChangeCode: noop },
    offline: { isOffline: true, onChangeCode: noop },
  },
  { header: 'Add Hub' },
)
