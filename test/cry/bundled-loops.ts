import path from 'node:path'

import { listWavFileNames, readMonoWav } from '../../scripts/lib/wav'
import { CRY_SAMPLE_RATE } from '../../src/cry/cry-detector'

const BUNDLED_DIRECTORY = path.join(__dirname, '../../assets/sounds')

export const BUNDLED_LOOP_FILE_NAMES = listWavFileNames(BUNDLED_DIRECTORY)

/** Returns a bundled loop at `CRY_SAMPLE_RATE`, which is half of its own rate. */
export function readBundledLoop(fileName: string): Float32Array {
  const samples = readMonoWav(path.join(BUNDLED_DIRECTORY, fileName), 2 * CRY_SAMPLE_RATE)
  return new Float32Array(samples.length / 2).map(
    (_, index) => (samples[2 * index]! + samples[2 * index + 1]!) / 2,
  )
}
