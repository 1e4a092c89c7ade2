import { act, waitFor } from '@testing-library/react-native'
import { router, Stack } from 'expo-router'
import { renderRouter } from 'expo-router/testing-library'
import { create } from 'zustand'

import { ServicesContext } from '@/services/services-context'

import { createTestServices } from '../../test/create-test-services'
import { createFakeDialogs } from '../../test/fakes/dialogs'
import { useDiscardGuard } from './use-discard-guard'

const useIsSignedIn = create(() => true)

function Layout() {
  return (
    <Stack>
      <Stack.Screen name="index" />
      <Stack.Protected guard={useIsSignedIn()}>
        <Stack.Screen name="form" />
      </Stack.Protected>
    </Stack>
  )
}

async function openForm({ hasChanges = true, isConfirmed = false } = {}) {
  const dialogs = createFakeDialogs(isConfirmed)
  const services = createTestServices({ dialogs })
  function Form() {
    useDiscardGuard(hasChanges)
    return null
  }
  useIsSignedIn.setState(true)
  await renderRouter(
    { _layout: Layout, index: () => null, form: Form },
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  )
  await act(() => router.push('/form'))
  return dialogs
}

it('closes a form without changes and asks nothing', async () => {
  const dialogs = await openForm({ hasChanges: false })

  await act(() => router.back())

  expect(dialogs.requests).toEqual([])
  expect(router.canGoBack()).toBe(false)
})

it('keeps a form open when discarding is declined', async () => {
  const dialogs = await openForm({ isConfirmed: false })

  await act(() => router.back())

  expect(dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }])
  expect(router.canGoBack()).toBe(true)
})

it('closes a form when discarding is confirmed', async () => {
  await openForm({ isConfirmed: true })

  await act(() => router.back())

  await waitFor(() => expect(router.canGoBack()).toBe(false))
})

it('closes a form and asks nothing when the session ends', async () => {
  const dialogs = await openForm()

  await act(() => useIsSignedIn.setState(false))

  expect(dialogs.requests).toEqual([])
  expect(router.canGoBack()).toBe(false)
})
