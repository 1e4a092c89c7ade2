import path from 'node:path'

import { globSync } from 'tinyglobby'

/** Returns the absolute path of every fixtures file. */
export function findFixtureFiles(): string[] {
  const rootDirectory = path.resolve(__dirname, '../..')
  return globSync('{src,dev}/**/*.fixtures.{ts,tsx}', { cwd: rootDirectory, absolute: true }).sort()
}
