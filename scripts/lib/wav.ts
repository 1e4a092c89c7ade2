import { readdirSync, readFileSync } from 'node:fs'

import { WaveFile } from 'wavefile'

const FULL_SCALE_BY_BIT_DEPTH: Record<string, number> = {
  '16': 2 ** 15,
  '24': 2 ** 23,
  '32': 2 ** 31,
  '32f': 1,
  '64': 1,
}

export function listWavFileNames(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => /\.wav$/i.test(fileName))
    .sort()
}

/** Returns samples in [-1, 1]. Throws unless the file is mono at `expectedSampleRate`. */
export function readMonoWav(filePath: string, expectedSampleRate: number): Float32Array {
  const wav = new WaveFile(readFileSync(filePath))
  const { sampleRate, numChannels } = wav.fmt as { sampleRate: number; numChannels: number }
  if (sampleRate !== expectedSampleRate || numChannels !== 1) {
    throw new Error(
      `Expected 1 channel at ${expectedSampleRate} Hz, got ${numChannels} at ${sampleRate} Hz.`,
    )
  }
  const fullScale = FULL_SCALE_BY_BIT_DEPTH[wav.bitDepth]
  if (!fullScale) throw new Error(`Bit depth ${wav.bitDepth} is not supported.`)
  return new Float32Array(wav.getSamples()).map((sample) => sample / fullScale)
}
