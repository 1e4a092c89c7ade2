import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { hideToast, useToastStore } from '@/lib/toast'
import { startUserSession, useSessionStore } from '@/stores/session-store'
import { useSettingsStore } from '@/stores/settings-store'

import { HUB_SESSION, NURSERY, USER_SESSION } from '../../../test/api-samples'
import { createFakeDialogs } from '../../../test/fakes/dialogs'
import { renderWithProviders } from '../../../test/render-with-providers'
import { createEmptyResponse, stubApi } from '../../../test/stub-api'
import { AccountContainer } from './AccountContainer'
import { DeleteAccountContainer } from './DeleteAccountContainer'

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }))

const PLAN = { tier: 'lifetime', expiresAt: null, credits: 7, limits: NURSERY.limits }

async function renderAccount(handlers = {}) {
  stubApi({ 'GET /me': () => Response.json({ ...USER_SESSION.user, plan: PLAN }), ...handlers })
  await renderWithProviders(<AccountContainer />)
  await screen.findByText(USER_SESSION.user.email)
}

const pressButton = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }))
const getSession = () => useSessionStore.getState().session
const waitForFailureToast = () =>
  waitFor(() => expect(useToastStore.getState().toast?.tone).toBe('danger'))

beforeEach(() => {
  hideToast()
  startUserSession(USER_SESSION)
})

afterEach(() => jest.restoreAllMocks())

describe('Account', () => {
  it('shows the plan and the credits', async () => {
    await renderAccount()

    expect(screen.getByRole('button', { name: 'Tiptoe Plus, Lifetime' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Lullaby credits, 7' })).toBeOnTheScreen()
  })

  it('shows the saved display name', async () => {
    const profile = { ...USER_SESSION.user, displayName: 'Grandparent' }
    await renderAccount({ 'PATCH /me': () => Response.json(profile) })
    await pressButton(/^Edit your name/)
    await fireEvent.changeText(screen.getByLabelText('Name'), ' Grandparent ')

    await pressButton('Save')

    expect(await screen.findByText('Grandparent')).toBeOnTheScreen()
  })

  it('opens the privacy policy', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue()
    await renderAccount()

    await fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }))

    expect(openUrl).toHaveBeenCalledWith('https://example.com/privacy')
  })

  it('changes the appearance', async () => {
    await renderAccount()

    await fireEvent.press(screen.getByRole('radio', { name: 'Light' }))

    expect(useSettingsStore.getState().appearance).toBe('light')
  })

  it('replaces the personal session when the device becomes a Hub', async () => {
    await renderAccount({ 'POST /auth/device': () => Response.json(HUB_SESSION) })

    await pressButton('Use this device as a Hub')

    await waitFor(() => expect(getSession()).toEqual({ kind: 'hub', ...HUB_SESSION }))
  })

  it('signs out while the account cannot be loaded', async () => {
    stubApi({})
    await renderWithProviders(<AccountContainer />)
    await screen.findByText('Couldn’t load your account')

    await pressButton('Sign out')

    await waitFor(() => expect(getSession()).toBeNull())
  })

  it('ends this session after signing out everywhere', async () => {
    await renderAccount({ 'DELETE /me/sessions': createEmptyResponse })

    await pressButton('Sign out everywhere')

    await waitFor(() => expect(getSession()).toBeNull())
  })

  it('stays signed in when signing out everywhere fails', async () => {
    await renderAccount()

    await pressButton('Sign out everywhere')

    await waitForFailureToast()
    expect(getSession()).not.toBeNull()
  })
})

describe('Delete account', () => {
  it('ends the session once the account is deleted', async () => {
    stubApi({ 'DELETE /me': createEmptyResponse })
    await renderWithProviders(<DeleteAccountContainer />)

    await pressButton('Delete my account')

    await waitFor(() => expect(getSession()).toBeNull())
  })

  it('sends nothing when the confirmation is cancelled', async () => {
    const requests = stubApi({})
    await renderWithProviders(<DeleteAccountContainer />, { dialogs: createFakeDialogs(false) })

    await pressButton('Delete my account')

    expect(requests).toEqual([])
  })

  it('stays signed in when the deletion fails', async () => {
    stubApi({})
    await renderWithProviders(<DeleteAccountContainer />)

    await pressButton('Delete my account')

    await waitForFailureToast()
    expect(getSession()).not.toBeNull()
  })
})
