import { screen } from '@testing-library/react-native'

import { renderWithProviders } from '../../../test/render-with-providers'
import { HubGlowView } from './HubGlowView'

it.each([
  [{ isOn: true, areControlsShown: false }, 'auto'],
  [{ isOn: true, areControlsShown: true }, 'none'],
  [{ isOn: false, areControlsShown: false }, 'none'],
] as const)('takes touches only while it hides the controls: %j', async (props, pointerEvents) => {
  await renderWithProviders(<HubGlowView {...props} glowOpacity={1} notices={null} />)

  expect(screen.getByTestId('night-light', { includeHiddenElements: true })).toHaveStyle({
    pointerEvents,
  })
})
