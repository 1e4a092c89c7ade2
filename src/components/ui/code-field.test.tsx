import { fireEvent, render, screen } from '@testing-library/react-native'

import { CodeField } from './code-field'

async function enterText(value: string, text: string) {
  const onComplete = jest.fn()
  await render(
    <CodeField
      label="Code"
      length={4}
      value={value}
      onChange={jest.fn()}
      onComplete={onComplete}
    />,
  )
  await fireEvent.changeText(screen.getByLabelText('Code'), text)
  return onComplete
}

it('completes with a pasted code', async () => {
  expect(await enterText('', '48 27')).toHaveBeenCalledWith('4827')
})

it('does not complete before the last digit', async () => {
  expect(await enterText('48', '482')).not.toHaveBeenCalled()
})

it('does not complete again when a digit is typed into a full field', async () => {
  expect(await enterText('4827', '48271')).not.toHaveBeenCalled()
})
