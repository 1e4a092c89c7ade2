import { act, render, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { hideToast, showToast } from '@/lib/toast'

import { ToastHost } from './toast-host'

beforeEach(() => {
  jest.useFakeTimers()
  hideToast()
})
afterEach(() => jest.useRealTimers())

it('shows a toast and announces it', async () => {
  await render(<ToastHost />)

  await act(async () => showToast('Saved'))

  expect(screen.getByRole('alert')).toHaveTextContent('Saved')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved')
})

it('hides the toast after a few seconds', async () => {
  await render(<ToastHost />)
  await act(async () => showToast('Saved'))

  await act(() => jest.advanceTimersByTimeAsync(5000))

  expect(screen.queryByRole('alert')).toBeNull()
})

it('gives a repeated toast its full duration again', async () => {
  await render(<ToastHost />)
  await act(async () => showToast('Saved'))
  await act(() => jest.advanceTimersByTimeAsync(4000))

  await act(async () => showToast('Saved'))
  await act(() => jest.advanceTimersByTimeAsync(4000))

  expect(screen.getByRole('alert')).toBeOnTheScreen()
})
