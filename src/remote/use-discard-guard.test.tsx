import { act, waitFor } from '@testing-library/react-native'
import { router, Stack } from 'expo-router'
import { renderRouter } from 'expo-router/testing-library'

import { ServicesContext } from '@/services/services-context'

import { createTestServices } from '../../test/create-test-services'
import { createFakeDialogs } from '../../test/fakes/dialogs'
import { useDiscardGuard } from './use-discard-guard'

/** Android's back button and the header's dispatch the same action as `router.back`. */
async function goBackFromForm({ hasChanges = true, isConfirmed = true }) {
  const dialogs = createFakeDialogs(isConfirmed)
  const services = createTestServices({ dialogs })
  function Form() {
    useDiscardGuard(hasChanges)
    return null
  }
  await renderRouter(
    { _layout: () => <Stack />, index: () => null, form: Form },
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  )
  await act(() => router.push('/form'))
  await act(() => router.back())
  return dialogs
}

it('closes a form without changes and asks nothing', async () => {
  const dialogs = await goBackFromForm({ hasChanges: false })

  expect(dialogs.requests).toEqual([])
  expect(router.canGoBack()).toBe(false)
})

it('keeps a form open when discarding is declined', async () => {
  const dialogs = await goBackFromForm({ isConfirmed: false })

  expect(dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }])
  expect(router.canGoBack()).toBe(true)
})

it('closes a form when discarding is confirmed', async () => {
  await goBackFromForm({ isConfirmed: true })

  await waitFor(() => expect(router.canGoBack()).toBe(false))
})
