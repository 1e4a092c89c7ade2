import { fireEvent, screen } from '@testing-library/react-native'

import { renderWithProviders } from '../../../test/render-with-providers'
import { CrashContainer } from './CrashContainer'

describe('CrashContainer', () => {
  it('reports the error', async () => {
    const error = new Error('Render failed.')

    const { services } = await renderWithProviders(
      <CrashContainer error={error} retry={jest.fn()} />,
    )

    expect(services.reportError).toHaveBeenCalledWith(error)
  })

  it('offers another try', async () => {
    const retry = jest.fn()
    await renderWithProviders(<CrashContainer error={new Error('Render failed.')} retry={retry} />)

    await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }))

    expect(retry).toHaveBeenCalledTimes(1)
  })
})
