import path from 'node:path'

import { readMonoWav } from '../../scripts/lib/wav'
import { CRY_SAMPLE_RATE } from '../../src/cry/cry-detector'

/** Six seconds at 16 kHz that the detector fires on at every sensitivity. */
export const SYNTHESIZED_CRY_PATH = path.join(__dirname, 'generated/synthesized-cry.wav')

export function readSynthesizedCry(): Float32Array {
  return readMonoWav(SYNTHESIZED_CRY_PATH, CRY_SAMPLE_RATE)
}
