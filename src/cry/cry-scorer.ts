import { ConvLayer } from './conv-layer'
import { FeatureExtractor, HOP_SIZE, WINDOW_SIZE } from './feature-extractor'
import model from './generated/model.json'

/** Scores a stream of samples five times a second. All buffers are allocated at construction. */
export class CryScorer {
  private readonly extractor = new FeatureExtractor()
  private readonly layers = model.layers.map((parameters) => new ConvLayer(parameters))
  private readonly window = new Float32Array(WINDOW_SIZE)
  private readonly logits = new Float64Array(model.scoreWindowSize)
  private readonly attentions = new Float64Array(model.scoreWindowSize)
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
    this.attentions.fill(0)
    this.sampleCount = 0
  }

  private scoreWindow(): number {
    const { layers, logits, attentions } = this
    let frame: Float32Array | null = this.extractor.extractFeatures(this.window)
    for (let index = 0; frame && index < layers.length; index++) {
      frame = layers[index]!.processFrame(frame)
    }
    if (!frame) return -Infinity

    // The bound keeps one loud moment from carrying the mean over a threshold.
    const { logitBound } = model
    appendValue(logits, logitBound * Math.tanh(applyHead(model.logitHead, frame) / logitBound))
    appendValue(attentions, 1 / (1 + Math.exp(-applyHead(model.attentionHead, frame))))
    return averageLogits(logits, attentions)
  }
}

function applyHead(head: { weights: number[]; bias: number }, hidden: Float32Array): number {
  let sum = head.bias
  for (let index = 0; index < hidden.length; index++) sum += head.weights[index]! * hidden[index]!
  return sum
}

function appendValue(history: Float64Array, value: number): void {
  history.copyWithin(0, 1)
  history[history.length - 1] = value
}

/**
 * Attention keeps the pauses between a baby's cries from counting against them. The prior says
 * "no cry", and a brief sound cannot outweigh it.
 */
function averageLogits(logits: Float64Array, attentions: Float64Array): number {
  let weightedSum = -model.logitBound * model.priorWeight
  let totalWeight = model.priorWeight
  for (let index = 0; index < logits.length; index++) {
    weightedSum += attentions[index]! * logits[index]!
    totalWeight += attentions[index]!
  }
  return weightedSum / totalWeight
}
