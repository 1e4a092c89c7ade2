import { render } from '@testing-library/react-native'
import { Animated } from 'react-native'

import { useIsMotionReduced } from '@/theme/motion'

import { SoundArtwork } from './sound-artwork'

afterEach(() => jest.restoreAllMocks())

it.each([
  [false, 1],
  [true, 0],
])('with Reduce Motion %s starts %i animation', async (isMotionReduced, expectedCount) => {
  useIsMotionReduced.setState(isMotionReduced)
  const loop = jest.spyOn(Animated, 'loop')

  await render(<SoundArtwork soundId="ocean-waves" isAnimated />)

  expect(loop).toHaveBeenCalledTimes(expectedCount)
})
