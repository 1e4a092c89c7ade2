import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const MAX_BYTECODE_BYTES = 8_000_000
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\/|\.(fixtures|test)\.tsx?$/

/** Returns the problems of one platform's bundle in an `expo export --source-maps` directory. */
function checkBundle(exportDirectory: string, platform: string): string[] {
  const directory = path.join(exportDirectory, '_expo/static/js', platform)
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'))
  if (!fileName) return [`${directory} holds no .hbc file`]

  const bytecodePath = path.join(directory, fileName)
  const byteCount = statSync(bytecodePath).size
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'))
  console.log(`${platform}: ${byteCount} bytes of bytecode from ${sources.length} modules`)

  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `${platform} bundle contains development module ${source}`)
  if (byteCount > MAX_BYTECODE_BYTES) {
    problems.push(`${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`)
  }
  return problems
}

const exportDirectory = process.argv[2] ?? 'dist'
const problems = ['ios', 'android'].flatMap((platform) => checkBundle(exportDirectory, platform))
problems.forEach((problem) => console.error(problem))
process.exitCode = problems.length > 0 ? 1 : 0
