import { fireEvent, render, screen } from '@testing-library/react-native'
import { Animated } from 'react-native'

import { useIsMotionReduced } from '@/theme/motion'

import { Pressable } from './pressable'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.restoreAllMocks())

it.each([
  [false, 1],
  [true, 0],
])('with Reduce Motion %s a press starts %i animation', async (isMotionReduced, expectedCount) => {
  useIsMotionReduced.setState(isMotionReduced)
  const spring = jest.spyOn(Animated, 'spring')
  await render(<Pressable label="Play" />)

  await fireEvent(screen.getByRole('button', { name: 'Play' }), 'pressIn')

  expect(spring).toHaveBeenCalledTimes(expectedCount)
})
