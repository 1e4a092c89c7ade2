import path from 'node:path'

import { renderWithProviders } from '../../test/render-with-providers'
import { findFixtureFiles } from './find-fixture-files'
import { FixtureScreen } from './fixture-screen'
import { listFixtures } from './list-fixtures'

const fixtures = findFixtureFiles().flatMap((file) =>
  listFixtures(jest.requireActual(file)).map((fixture) => ({
    file: path.basename(file),
    ...fixture,
  })),
)

afterEach(() => jest.restoreAllMocks())

it.each(fixtures)('renders $id of $file without errors', async (fixture) => {
  const logError = jest.spyOn(console, 'error')

  await renderWithProviders(<FixtureScreen {...fixture} />)

  expect(logError).not.toHaveBeenCalled()
})
