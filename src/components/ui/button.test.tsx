import { fireEvent, render, screen } from '@testing-library/react-native'

import { Button } from './button'

it.each([
  ['calls onPress', {}, 1],
  ['ignores a press while pending', { isPending: true }, 0],
  ['ignores a press while disabled', { isDisabled: true }, 0],
])('%s', async (_description, props, expectedCallCount) => {
  const onPress = jest.fn()
  await render(<Button label="Save" onPress={onPress} {...props} />)

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount)
})
