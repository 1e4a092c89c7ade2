import { screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { renderWithProviders } from '../../test/render-with-providers'
import { stubApi } from '../../test/stub-api'
import { createSampleLullaby, SAMPLE_CATALOG } from './sound.samples'
import { useSoundTitles } from './use-sounds'

function SoundTitles({ soundIds }: { soundIds: string[] }) {
  const getTitle = useSoundTitles(soundIds)
  return <Text>{soundIds.map(getTitle).join()}</Text>
}

afterEach(() => jest.restoreAllMocks())

it('requests only the titles that no list has', async () => {
  const requests = stubApi({
    'GET /sounds': () => Response.json(SAMPLE_CATALOG),
    'GET /sounds/shared': () => Response.json(createSampleLullaby('shared', 'Moonlit Waltz')),
  })

  await renderWithProviders(<SoundTitles soundIds={['heartbeat', 'fan', 'shared']} />)

  expect(await screen.findByText('Heartbeat,Fan,Moonlit Waltz')).toBeOnTheScreen()
  expect(requests.map(({ route }) => route)).toEqual(['GET /sounds', 'GET /sounds/shared'])
})
