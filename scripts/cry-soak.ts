import path from 'node:path'
import { parseArgs } from 'node:util'

import { CRY_SAMPLE_RATE, CRY_THRESHOLDS } from '../src/cry/cry-detector'
import { CryScorer } from '../src/cry/cry-scorer'
import { createRandom, simulateRoom } from '../test/cry/simulate-room'
import { listWavFileNames, readMonoWav } from './lib/wav'

const USAGE = 'Usage: npm run cry:soak -- [--minutes MINUTES_PER_SOUND] DIRECTORY'

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { minutes: { type: 'string', default: '120' } },
})
const sampleCount = Number(values.minutes) * 60 * CRY_SAMPLE_RATE
const directory = positionals[0] && path.resolve(process.env.INIT_CWD ?? '.', positionals[0])
if (!directory || !(sampleCount > 0)) throw new Error(USAGE)

const fileNames = listWavFileNames(directory)
if (fileNames.length === 0) throw new Error(`${directory} has no WAV files.`)

// One scorer hears every sound, so the changes of sound and volume are covered too.
const scorer = new CryScorer()
const random = createRandom(1)
for (const fileName of fileNames) {
  const sound = readMonoWav(path.join(directory, fileName), CRY_SAMPLE_RATE)
  let maxScore = -Infinity
  for (let processedCount = 0; processedCount < sampleCount; processedCount += sound.length) {
    maxScore = Math.max(maxScore, scorer.processSamples(simulateRoom(sound, random)))
  }
  // High has the lowest threshold, so a pass holds for every sensitivity.
  const hasAlert = maxScore >= CRY_THRESHOLDS.high
  console.log(`${hasAlert ? 'ALERT' : 'ok'} ${fileName}: highest score ${maxScore.toFixed(2)}`)
  if (hasAlert) process.exitCode = 1
}
