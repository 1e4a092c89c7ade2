import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { AccessibilityInfo } from 'react-native'

import { ERROR_MESSAGES } from '@/api/error-messages'
import { clearSession, startUserSession, useSessionStore } from '@/stores/session-store'

import { HUB_SESSION, USER_SESSION } from '../../../test/api-samples'
import { renderWithProviders } from '../../../test/render-with-providers'
import { createEmptyResponse, createErrorResponse, stubApi } from '../../../test/stub-api'
import { INVALID_EMAIL_MESSAGE, RESEND_COOLDOWN_MS } from './auth-model'
import { CodeEntryContainer } from './CodeEntryContainer'
import { EmailEntryContainer } from './EmailEntryContainer'
import { RoleChoiceContainer } from './RoleChoiceContainer'
import { WelcomeContainer } from './WelcomeContainer'

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }))

const EMAIL = 'parent@example.com'

function pressButton(name: string) {
  return fireEvent.press(screen.getByRole('button', { name }))
}

function getSession() {
  return useSessionStore.getState().session
}

beforeEach(() => {
  jest.useFakeTimers()
  clearSession()
})

describe('Welcome', () => {
  it('signs in as a Hub of this kind of device', async () => {
    const requests = stubApi({ 'POST /auth/device': () => Response.json(HUB_SESSION) })
    await renderWithProviders(<WelcomeContainer />, { deviceKind: 'tablet' })

    await pressButton('Use as Hub')

    await waitFor(() => expect(getSession()).toEqual({ ...HUB_SESSION, kind: 'hub' }))
    expect(requests[0]?.body).toEqual({ platform: 'tablet' })
  })

  it('says so when the server is unreachable', async () => {
    stubApi({})
    await renderWithProviders(<WelcomeContainer />)

    await pressButton('Use as Hub')

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen()
  })
})

describe('email entry', () => {
  async function submitEmail(text: string) {
    await renderWithProviders(<EmailEntryContainer />)
    await fireEvent.changeText(screen.getByLabelText('Email'), text)
    await pressButton('Send code')
  }

  it.each([
    ' Parent@Example.com ',
    'ｐａｒｅｎｔ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    '\u200eparent@example.com\n',
  ])('sends a code to the clean form of %j', async (text) => {
    const requests = stubApi({ 'POST /auth/email/request': createEmptyResponse })

    await submitEmail(text)

    await waitFor(() =>
      expect(router.navigate).toHaveBeenCalledWith({
        pathname: '/sign-in/code',
        params: { email: EMAIL },
      }),
    )
    expect(requests[0]?.body).toEqual({ email: EMAIL })
  })

  it('rejects text that is no address without a request', async () => {
    const requests = stubApi({})

    await submitEmail('parent.example.com')

    expect(screen.getByText(INVALID_EMAIL_MESSAGE)).toBeOnTheScreen()
    expect(requests).toEqual([])
  })

  it('explains an address that the server rejects, and keeps it', async () => {
    stubApi({ 'POST /auth/email/request': () => createErrorResponse(422, 'invalidRequest') })

    await submitEmail('parent@example')

    expect(await screen.findByText(INVALID_EMAIL_MESSAGE)).toBeOnTheScreen()
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('parent@example')
  })
})

describe('code entry', () => {
  async function enterCode(text: string) {
    await renderWithProviders(<CodeEntryContainer email={EMAIL} />)
    await fireEvent.changeText(screen.getByLabelText('6-digit code'), text)
  }

  it.each(['123456', '123 456', '１２３４５６', '١٢٣٤٥٦'])('signs in with %j', async (text) => {
    const requests = stubApi({ 'POST /auth/email/verify': () => Response.json(USER_SESSION) })

    await enterCode(text)

    await waitFor(() => expect(getSession()).toEqual({ ...USER_SESSION, kind: 'user', role: null }))
    expect(requests[0]?.body).toEqual({ email: EMAIL, code: '123456' })
  })

  it('clears a wrong code and says why', async () => {
    stubApi({ 'POST /auth/email/verify': () => createErrorResponse(400, 'emailCodeInvalid') })

    await enterCode('000000')

    expect(await screen.findByText(ERROR_MESSAGES.emailCodeInvalid)).toBeOnTheScreen()
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('')
  })

  it('announces a wrong code', async () => {
    stubApi({ 'POST /auth/email/verify': () => createErrorResponse(400, 'emailCodeInvalid') })

    await enterCode('000000')

    await screen.findByText(ERROR_MESSAGES.emailCodeInvalid)
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      ERROR_MESSAGES.emailCodeInvalid,
    )
  })

  it('keeps the code when the server is unreachable', async () => {
    stubApi({})

    await enterCode('123456')

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen()
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456')
  })

  it('offers no new code during the cooldown', async () => {
    await renderWithProviders(<CodeEntryContainer email={EMAIL} />)

    await act(() => jest.advanceTimersByTime(RESEND_COOLDOWN_MS - 1000))

    expect(screen.getByText('Send a new code in 0:01')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull()
  })

  it('restarts the cooldown after sending a new code', async () => {
    const requests = stubApi({ 'POST /auth/email/request': createEmptyResponse })
    await renderWithProviders(<CodeEntryContainer email={EMAIL} />)
    await act(() => jest.advanceTimersByTime(RESEND_COOLDOWN_MS))

    await pressButton('Send a new code')

    expect(await screen.findByText(/Send a new code in/)).toBeOnTheScreen()
    expect(requests[0]?.body).toEqual({ email: EMAIL })
  })
})

describe('role choice', () => {
  beforeEach(() => startUserSession(USER_SESSION))

  it('keeps the personal session on a Remote', async () => {
    await renderWithProviders(<RoleChoiceContainer />)

    await pressButton('Use as Remote')

    expect(getSession()).toMatchObject({ token: USER_SESSION.token, role: 'remote' })
  })

  it('revokes the personal session on a Hub', async () => {
    const requests = stubApi({
      'POST /auth/device': () => Response.json(HUB_SESSION),
      'POST /auth/sign-out': createEmptyResponse,
    })
    await renderWithProviders(<RoleChoiceContainer />)

    await pressButton('Use as Hub')

    await waitFor(() =>
      expect(requests[1]).toMatchObject({
        route: 'POST /auth/sign-out',
        authorization: 'Bearer user-token',
      }),
    )
    expect(getSession()).toEqual({ ...HUB_SESSION, kind: 'hub' })
  })

  it('keeps the personal session when the Hub sign-in fails', async () => {
    stubApi({})
    await renderWithProviders(<RoleChoiceContainer />)

    await pressButton('Use as Hub')

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen()
    expect(getSession()?.kind).toBe('user')
  })
})
