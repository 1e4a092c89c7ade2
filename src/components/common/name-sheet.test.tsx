import { fireEvent, screen } from '@testing-library/react-native'

import { renderWithProviders } from '../../../test/render-with-providers'
import { NameSheet } from './name-sheet'

async function submitRejectedName() {
  const props = {
    isOpen: true,
    title: 'Rename',
    subtitle: '',
    savedName: 'Attic',
    isSaving: false,
    onSave: jest.fn(),
    onClose: jest.fn(),
  }
  const { rerender } = await renderWithProviders(<NameSheet {...props} error={null} />)
  await fireEvent.changeText(screen.getByLabelText('Name'), '')
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  await rerender(<NameSheet {...props} error={new Error('Request failed')} />)
}

it('shows the error for the submitted name', async () => {
  await submitRejectedName()

  expect(screen.getByRole('alert')).toBeOnTheScreen()
})

it('hides the error when the name is edited', async () => {
  await submitRejectedName()

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Den')

  expect(screen.queryByRole('alert')).toBeNull()
})
