import { ConvLayer } from './conv-layer'
import { FeatureExtractor, HOP_SIZE, measureContrast, WINDOW_SIZE } from './feature-extractor'
import model from './generated/model.json'

/** Scores a stream of samples ten times a second. All buffers are allocated at construction. */
export class CryScorer {
  private readonly extractor = new FeatureExtractor()
  private readonly layers = model.layers.map((parameters) => new ConvLayer(parameters))
  private readonly window = new Float32Array(WINDOW_SIZE)
  private readonly logits = new Float64Array(model.scoreWindowSize).fill(-model.logitBound)
  private readonly contrasts = new Float64Array(model.scoreWindowSize)
  private sampleCount = 0

  /** Returns the highest score reached within `samples`, or -Infinity if none was due. */
  processSamples(samples: Float32Array): number {
    const { window } = this
    let maxScore = -Infinity
    for (let index = 0; index < samples.length; index++) {
      const sample = samples[index]!
      // One NaN would stay in the noise floor and silence the detector until a reset.
      window[this.sampleCount++] = sample > -Infinity && sample < Infinity ? sample : 0
      if (this.sampleCount === window.length) {
        maxScore = Math.max(maxScore, this.scoreWindow())
        window.copyWithin(0, HOP_SIZE)
        this.sampleCount -= HOP_SIZE
      }
    }
    return maxScore
  }

  reset(): void {
    this.extractor.reset()
    this.layers.forEach((layer) => layer.reset())
    this.logits.fill(-model.logitBound)
    this.contrasts.fill(0)
    this.sampleCount = 0
  }

  private scoreWindow(): number {
    const { layers, logits, contrasts } = this
    const features = this.extractor.extractFeatures(this.window)
    let frame: Float32Array | null = features
    for (let index = 0; frame && index < layers.length; index++) {
      frame = layers[index]!.processFrame(frame)
    }
    if (!frame) return -Infinity

    logits.copyWithin(0, 1)
    logits[logits.length - 1] = computeLogit(frame)
    contrasts.copyWithin(0, 1)
    contrasts[contrasts.length - 1] = measureContrast(features)
    let logitSum = 0
    let peakContrast = 0
    for (let index = 0; index < logits.length; index++) {
      logitSum += logits[index]!
      peakContrast = Math.max(peakContrast, contrasts[index]!)
    }
    // A playing sound lowers both terms, so one threshold serves quiet and masked rooms.
    return logitSum / logits.length - model.contrastPenalty * peakContrast
  }
}

/** The bound keeps one loud moment from carrying the mean over a threshold. */
function computeLogit(hidden: Float32Array): number {
  let sum = model.head.bias
  for (let index = 0; index < hidden.length; index++) {
    sum += model.head.weights[index]! * hidden[index]!
  }
  return model.logitBound * Math.tanh(sum / model.logitBound)
}
