import { fireEvent, screen } from '@testing-library/react-native'

import { HUB_SESSION, USER_SESSION } from '../../../test/api-samples'
import { renderWithProviders } from '../../../test/render-with-providers'
import { getAppArea } from './app-area'
import { CrashContainer } from './CrashContainer'

describe('getAppArea', () => {
  it.each([
    ['signIn', null],
    ['roleChoice', { ...USER_SESSION, kind: 'user', role: null }],
    ['remote', { ...USER_SESSION, kind: 'user', role: 'remote' }],
    ['hub', { ...HUB_SESSION, kind: 'hub' }],
  ] as const)('opens %s for its session', (expected, session) => {
    expect(getAppArea(session)).toBe(expected)
  })
})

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
