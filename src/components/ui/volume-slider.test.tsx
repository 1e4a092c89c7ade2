import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { renderWithProviders } from '../../../test/render-with-providers'
import { VolumeSlider } from './volume-slider'

const getSlider = () => screen.getByRole('adjustable', { name: 'Volume' })

async function renderSlider(props = {}) {
  const onChange = jest.fn()
  await renderWithProviders(<VolumeSlider value={0.4} onChange={onChange} {...props} />)
  await fireEvent(getSlider(), 'layout', { nativeEvent: { layout: { width: 200 } } })
  return onChange
}

async function dragBy(translationX: number, finalState: State = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('volume-drag'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: finalState, translationX },
    ]),
  )
}

async function incrementSlider() {
  await fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })
}

it('changes the volume by the distance dragged', async () => {
  const onChange = await renderSlider()

  await dragBy(50)

  expect(onChange.mock.calls).toEqual([[0.65]])
})

it('stops at silence when dragged past the start', async () => {
  const onChange = await renderSlider()

  await dragBy(-500)

  expect(onChange).toHaveBeenCalledWith(0)
})

it('requests nothing when the system cancels the drag', async () => {
  const onChange = await renderSlider()

  await dragBy(50, State.CANCELLED)

  expect(onChange).not.toHaveBeenCalled()
})

it('returns to the confirmed volume after a drag that was not confirmed', async () => {
  await renderSlider()

  await dragBy(50)

  expect(getSlider()).toHaveAccessibilityValue({ now: 40 })
})

it('steps by 5% for a screen reader', async () => {
  const onChange = await renderSlider()

  await incrementSlider()

  expect(onChange).toHaveBeenCalledWith(0.45)
})

it('ignores a screen reader while disabled', async () => {
  const onChange = await renderSlider({ isDisabled: true })

  await incrementSlider()

  expect(onChange).not.toHaveBeenCalled()
})
