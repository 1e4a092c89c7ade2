import { Alert } from 'react-native'

import { dialogs } from './dialogs'

function openAlert() {
  const showAlert = jest.spyOn(Alert, 'alert')
  const answer = dialogs.confirm({ title: 'Sign out?', confirmLabel: 'Sign out' })
  const [, , buttons, options] = showAlert.mock.lastCall!
  return { answer, buttons, options }
}

it.each([
  ['Sign out', true],
  ['Cancel', false],
])('resolves the button "%s" to %s', async (label, expectedAnswer) => {
  const { answer, buttons } = openAlert()

  buttons?.find((button) => button.text === label)?.onPress?.()

  await expect(answer).resolves.toBe(expectedAnswer)
})

it('resolves to false when the alert is dismissed', async () => {
  const { answer, options } = openAlert()

  options?.onDismiss?.()

  await expect(answer).resolves.toBe(false)
})
