import { ApiError } from '@/api/api-error'
import { ERROR_MESSAGES, getErrorMessage } from '@/api/error-messages'
import type { InviteDetails, Member } from '@/api/generated/types.gen'
import { NameSheet, type NameSheetProps } from '@/components/common/name-sheet'
import { defineFixtures, noop } from '@/lib/fixtures'
import {
  getSampleTime,
  LONGEST_NURSERY_NAME,
  SAMPLE_NURSERY,
  SAMPLE_STATUSES,
} from '@/remote/nursery-status.samples'

import { CaregiverView } from './CaregiverView'
import { InviteSignInView } from './InviteSignInView'
import { getJoinErrors, INCOMPLETE_CODE_ERRORS } from './join-model'
import { JoinView, type JoinViewProps } from './JoinView'
import { ManageNurseryView, type ManageNurseryViewProps } from './ManageNurseryView'
import { MembersView, type MembersViewProps } from './MembersView'

const NETWORK_ERROR = new ApiError('network')

function createMember(userId: string, displayName: string, role: Member['role']): Member {
  const email = `${displayName.toLowerCase().replaceAll(' ', '.')}@example.com`
  return { userId, displayName, email, role, joinedAt: getSampleTime(0) }
}

const owner = createMember('user-1', 'Parent', 'owner')
const invite: InviteDetails = { id: 'invite-1', code: 'KP7MW4XD', expiresAt: getSampleTime(1.7e8) }

const ownerOnly: MembersViewProps = {
  members: [owner],
  invites: [],
  errorMessage: null,
  isRetrying: false,
  isCreatingInvite: false,
  pendingId: null,
  onRetry: noop,
  onCreateInvite: noop,
  onShareInvite: noop,
  onRevokeInvite: noop,
  onRemoveMember: noop,
}
const withCaregivers = {
  ...ownerOnly,
  members: [
    owner,
    createMember('user-2', 'Grandparent', 'caregiver'),
    createMember('user-3', 'Sitter', 'caregiver'),
  ],
}

export const members = defineFixtures(
  MembersView,
  {
    loading: { ...ownerOnly, members: undefined },
    error: { ...ownerOnly, members: undefined, errorMessage: getErrorMessage(NETWORK_ERROR) },
    empty: ownerOnly,
    openInvite: { ...withCaregivers, invites: [invite] },
    removing: { ...withCaregivers, pendingId: 'user-3' },
    offline: { ...withCaregivers, errorMessage: getErrorMessage(NETWORK_ERROR) },
    longestText: {
      ...ownerOnly,
      members: [
        createMember('user-1', 'Parent on the early night duty', 'owner'),
        createMember('user-2', 'Weekend and holiday babysitter', 'caregiver'),
        { ...createMember('user-4', 'Moon', 'caregiver'), displayName: '🌙'.repeat(30) },
      ],
      invites: [{ ...invite, code: 'WWWWMMMM' }],
    },
  },
  { header: 'Members' },
)

export const caregiver = defineFixtures(
  CaregiverView,
  { locked: { nurseryName: LONGEST_NURSERY_NAME, isLeaving: false, onLeave: noop } },
  { header: 'Members' },
)

const emptyJoin: JoinViewProps = {
  code: '',
  errors: {},
  isFromLink: false,
  isPending: false,
  onChangeCode: noop,
  onJoin: noop,
  onDecline: noop,
}
const filledJoin = { ...emptyJoin, code: invite.code }

export const join = defineFixtures(
  JoinView,
  {
    empty: emptyJoin,
    fromLink: { ...filledJoin, isFromLink: true },
    joining: { ...filledJoin, isPending: true },
    incomplete: { ...emptyJoin, code: 'KP7', errors: INCOMPLETE_CODE_ERRORS },
    invalid: {
      ...filledJoin,
      errors: getJoinErrors(new ApiError({ code: 'inviteInvalid', message: '', details: {} })),
    },
    alreadyMember: { ...filledJoin, errors: { form: ERROR_MESSAGES.alreadyMember } },
    offline: { ...filledJoin, errors: getJoinErrors(NETWORK_ERROR) },
  },
  { header: 'Join' },
)

export const inviteSignIn = defineFixtures(
  InviteSignInView,
  { signedOut: { onContinue: noop } },
  { header: 'Join' },
)

const paired: ManageNurseryViewProps = {
  nursery: SAMPLE_NURSERY,
  status: SAMPLE_STATUSES.playing,
  pendingAction: null,
  onRename: noop,
  onPairHub: noop,
  onAction: noop,
}

export const manageNursery = defineFixtures(
  ManageNurseryView,
  {
    paired,
    removingOfflineHub: {
      ...paired,
      status: SAMPLE_STATUSES.hubOffline,
      pendingAction: 'removeHub',
    },
    noHub: {
      ...paired,
      nursery: { ...SAMPLE_NURSERY, name: LONGEST_NURSERY_NAME, hasHub: false },
      status: SAMPLE_STATUSES.unpaired,
    },
    locked: { ...paired, nursery: { ...SAMPLE_NURSERY, role: 'caregiver' } },
  },
  { header: 'Manage Nursery' },
)

const renaming: NameSheetProps = {
  isOpen: true,
  title: 'Rename Nursery',
  subtitle: 'Everyone in it sees the new name.',
  savedName: SAMPLE_NURSERY.name,
  isSaving: false,
  error: null,
  onSave: noop,
  onClose: noop,
}

export const nameSheet = defineFixtures(
  NameSheet,
  { editing: renaming, saveFailed: { ...renaming, error: NETWORK_ERROR } },
  { isPartial: true },
)
