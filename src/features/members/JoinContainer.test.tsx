import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { NURSERY } from '../../../test/api-samples'
import { renderWithProviders } from '../../../test/render-with-providers'
import { createErrorResponse, stubApi } from '../../../test/stub-api'
import { JoinContainer } from './JoinContainer'

jest.mock('expo-router', () => ({ router: { dismissTo: jest.fn() } }))

const REDEEM_ROUTE = 'POST /invites/redeem'

async function submitCode(text: string) {
  await renderWithProviders(<JoinContainer />)
  await fireEvent.changeText(screen.getByLabelText('Invite code'), text)
  await fireEvent.press(screen.getByRole('button', { name: 'Join Nursery' }))
}

afterEach(() => jest.restoreAllMocks())

it.each(['abcd-ef34', ' ABCD EF34\n', 'ａｂｃｄｅｆ３４', 'abcdef٣٤'])(
  'sends the clean code for %j',
  async (text) => {
    const requests = stubApi({ [REDEEM_ROUTE]: () => Response.json(NURSERY) })

    await submitCode(text)

    await waitFor(() => expect(requests).toMatchObject([{ body: { code: 'ABCDEF34' } }]))
  },
)

it('opens the Nursery List after joining', async () => {
  stubApi({ [REDEEM_ROUTE]: () => Response.json(NURSERY) })

  await submitCode('ABCDEF34')

  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/nurseries'))
})

it('joins with the keyboard’s return key', async () => {
  stubApi({ [REDEEM_ROUTE]: () => Response.json(NURSERY) })
  await renderWithProviders(<JoinContainer linkCode="ABCDEF34" />)

  await fireEvent(screen.getByLabelText('Invite code'), 'submitEditing')

  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/nurseries'))
})

it("fills in a link's code without sending it", async () => {
  const requests = stubApi({})

  await renderWithProviders(<JoinContainer linkCode="abcdef34" />)

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCDEF34')
  expect(requests).toEqual([])
})

it('asks for the rest of an incomplete code', async () => {
  await submitCode('ABC')

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter all 8 characters/)
})

it('shows that a used invite is no longer valid', async () => {
  stubApi({ [REDEEM_ROUTE]: () => createErrorResponse(400, 'inviteInvalid') })

  await submitCode('ABCDEF34')

  expect(await screen.findByText('Invite no longer valid')).toBeOnTheScreen()
})

it('keeps the code when the server is unreachable', async () => {
  stubApi({})

  await submitCode('ABCDEF34')

  expect(await screen.findByText(/^Couldn’t connect/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCDEF34')
})

it('repeats the id of a redemption whose response was lost', async () => {
  const redeemInvite = jest
    .fn(async () => Response.json(NURSERY))
    .mockRejectedValueOnce(new TypeError('Network request failed'))
  const requests = stubApi({ [REDEEM_ROUTE]: redeemInvite })

  await submitCode('ABCDEF34')

  await waitFor(() => expect(router.dismissTo).toHaveBeenCalled())
  expect(requests[0]?.body).toEqual({ id: expect.any(String), code: 'ABCDEF34' })
  expect(requests[1]?.body).toEqual(requests[0]?.body)
})
