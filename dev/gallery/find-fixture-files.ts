import path from 'node:path'

import { globSync } from 'tinyglobby'

/** Returns the absolute paths of the fixtures files whose path in the project matches `pattern`. */
export function findFixtureFiles(pattern = /./): string[] {
  const rootDirectory = path.resolve(__dirname, '../..')
  const files = globSync('{src,dev}/**/*.fixtures.{ts,tsx}', { cwd: rootDirectory })
    .filter((file) => pattern.test(file))
    .sort()
  if (files.length === 0) throw new Error(`No fixtures file matches pattern=${pattern}.`)
  return files.map((file) => path.join(rootDirectory, file))
}
