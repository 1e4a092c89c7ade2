import { act, renderHook } from '@testing-library/react-native'

import { useScreenMode } from './use-screen-mode'

beforeEach(() => jest.useFakeTimers())
afterAll(() => jest.useRealTimers())

it('dims the screen when it is untouched', async () => {
  const { result } = await renderHook(useScreenMode)

  await act(() => jest.advanceTimersByTime(20_000))

  expect(result.current.mode).toBe('dimmed')
})

it('brightens a dimmed screen on a touch', async () => {
  const { result } = await renderHook(useScreenMode)
  await act(() => jest.advanceTimersByTime(20_000))

  await act(() => result.current.showControls())

  expect(result.current.mode).toBe('controls')
})
