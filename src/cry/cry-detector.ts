import { CryScorer } from './cry-scorer'
import model from './generated/model.json'

export { CRY_SAMPLE_RATE } from './feature-extractor'

export const CRY_THRESHOLDS = model.thresholds

export type CrySensitivity = keyof typeof CRY_THRESHOLDS

export interface CryDetector {
  /**
   * Takes the next mono samples at CRY_SAMPLE_RATE, in a chunk of any length, and returns whether
   * a cry was detected within it. Detections repeat while the crying lasts.
   */
  processSamples(samples: Float32Array): boolean
  /** Forgets earlier audio. Call it after a gap in the stream. */
  reset(): void
}

export function createCryDetector({ sensitivity }: { sensitivity: CrySensitivity }): CryDetector {
  const scorer = new CryScorer()
  return {
    processSamples: (samples) => scorer.processSamples(samples) >= CRY_THRESHOLDS[sensitivity],
    reset: () => scorer.reset(),
  }
}
