import path from 'node:path'
import { parseArgs } from 'node:util'

import {
  createCryDetector,
  CRY_SAMPLE_RATE,
  CRY_THRESHOLDS,
  type CrySensitivity,
} from '../src/cry/cry-detector'
import { listWavFileNames, readMonoWav } from './lib/wav'

const USAGE = 'Usage: npm run cry:score -- [--sensitivity low|med|high] DIRECTORY'

function isSensitivity(value: string): value is CrySensitivity {
  return Object.hasOwn(CRY_THRESHOLDS, value)
}

function reportError(context: string, error: unknown): void {
  console.error(`${context}: ${error instanceof Error ? error.message : String(error)}`)
  process.exitCode = 1
}

function scoreDirectory(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { sensitivity: { type: 'string', default: 'med' } },
  })
  const { sensitivity } = values
  const [directoryArgument] = positionals
  if (!isSensitivity(sensitivity)) throw new Error(`Unknown sensitivity "${sensitivity}". ${USAGE}`)
  if (!directoryArgument || positionals.length > 1) throw new Error(USAGE)

  // npm runs scripts in the project's root and passes the caller's directory in INIT_CWD.
  const directory = path.resolve(process.env.INIT_CWD ?? '.', directoryArgument)
  const fileNames = listWavFileNames(directory)
  if (fileNames.length === 0) throw new Error(`${directory} has no WAV files.`)

  for (const fileName of fileNames) {
    try {
      const samples = readMonoWav(path.join(directory, fileName), CRY_SAMPLE_RATE)
      const isCryDetected = createCryDetector({ sensitivity }).processSamples(samples)
      console.log(JSON.stringify({ file_name: fileName, is_cry_detected: isCryDetected }))
    } catch (error) {
      reportError(fileName, error)
    }
  }
}

try {
  scoreDirectory()
} catch (error) {
  reportError('cry:score', error)
}
