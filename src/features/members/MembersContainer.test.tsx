import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { AccessibilityInfo } from 'react-native'

import { ToastHost } from '@/components/ui/toast-host'
import { hideToast, useToastStore } from '@/lib/toast'
import { NurseryContext } from '@/remote/nursery-context'
import type { Services } from '@/services/services'

import { NURSERY } from '../../../test/api-samples'
import { createFakeDialogs } from '../../../test/fakes/dialogs'
import { renderWithProviders } from '../../../test/render-with-providers'
import { createEmptyResponse, stubApi } from '../../../test/stub-api'
import { MembersContainer } from './MembersContainer'

jest.mock('expo-router', () => ({ router: { dismissTo: jest.fn() } }))

const PATH = `/nurseries/${NURSERY.id}`
const REMOVE_ROUTE = `DELETE ${PATH}/members/user-2`
const OWNER = { userId: 'user-1', displayName: 'Parent', email: 'a@example.com', role: 'owner' }
const CAREGIVER = {
  userId: 'user-2',
  displayName: 'Sitter',
  email: 'b@example.com',
  role: 'caregiver',
}
const INVITE = { id: 'invite-1', code: 'KP7MW4XD', expiresAt: '2027-01-12T20:00:00Z' }

function stubLists(members: object[], invites: object[], handlers = {}) {
  return stubApi({
    [`GET ${PATH}/members`]: () => Response.json(members),
    [`GET ${PATH}/invites`]: () => Response.json(invites),
    ...handlers,
  })
}

function renderMembers(services: Partial<Services> = {}, nursery = NURSERY) {
  const element = (
    <NurseryContext value={nursery}>
      <MembersContainer />
      <ToastHost />
    </NurseryContext>
  )
  return renderWithProviders(element, services)
}

async function renderLoadedMembers(services?: Partial<Services>) {
  stubLists([OWNER, CAREGIVER], [INVITE])
  const result = await renderMembers(services)
  await screen.findByText('Sitter')
  return result
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }))

beforeEach(hideToast)

afterEach(() => jest.restoreAllMocks())

it('shares a link that carries the code', async () => {
  const { services } = await renderLoadedMembers()

  await pressButton('Share invite KP7M-W4XD')

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining('http://api.test/join#KP7MW4XD'),
  )
})

it('drops a revoked invite from the screen', async () => {
  await renderLoadedMembers()
  stubLists([OWNER, CAREGIVER], [], { [`DELETE ${PATH}/invites/invite-1`]: createEmptyResponse })

  await pressButton('Revoke invite KP7M-W4XD')

  await waitFor(() => expect(screen.queryByText('KP7M-W4XD')).toBeNull())
})

it('drops a removed member from the screen', async () => {
  await renderLoadedMembers()
  stubLists([OWNER], [], { [REMOVE_ROUTE]: createEmptyResponse })

  await pressButton('Remove Sitter')

  await waitFor(() => expect(screen.queryByText('Sitter')).toBeNull())
})

it.each([
  ['Create invite', 'Invite created'],
  ['Revoke invite KP7M-W4XD', 'Invite revoked'],
  ['Remove Sitter', 'Caregiver removed'],
])('announces the result of "%s"', async (buttonName, expectedMessage) => {
  await renderLoadedMembers()
  stubLists([OWNER], [], {
    'POST /invites': () => Response.json(INVITE),
    [`DELETE ${PATH}/invites/invite-1`]: createEmptyResponse,
    [REMOVE_ROUTE]: createEmptyResponse,
  })

  await pressButton(buttonName)

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedMessage),
  )
})

it('sends nothing when the removal is cancelled', async () => {
  await renderLoadedMembers({ dialogs: createFakeDialogs(false) })
  const requests = stubApi({})

  await pressButton('Remove Sitter')

  expect(requests).toEqual([])
})

it('reports a failed removal and keeps the member listed', async () => {
  await renderLoadedMembers()

  await pressButton('Remove Sitter')

  await waitFor(() => expect(useToastStore.getState().toast?.tone).toBe('danger'))
  expect(screen.getByText('Sitter')).toBeOnTheScreen()
})

it('tells a caregiver to ask the owner', async () => {
  await renderMembers({}, { ...NURSERY, role: 'caregiver' })

  expect(screen.getByText(/ask the Nursery’s owner/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Create invite' })).toBeNull()
})

it('returns a caregiver who leaves to the Nursery List', async () => {
  stubApi({ [`POST ${PATH}/leave`]: createEmptyResponse })
  await renderMembers({}, { ...NURSERY, role: 'caregiver' })

  await pressButton('Leave Nursery')

  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/nurseries'))
})
