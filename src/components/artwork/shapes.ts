import type { SoundAccent } from '@/lib/bundled-sounds'

/** Scenes are cropped from the centre; x 70 to 290 and y 66 to 214 show in every crop. */
export const SCENE_WIDTH = 360
export const SCENE_HEIGHT = 280

/** The props of one SVG path. Repeated marks share a path, which keeps the node count low. */
export type Shape = {
  d: string
  fill: string
  stroke?: string
  strokeWidth?: number
  opacity?: number
  transform?: string
}

export type Scene = { accent: SoundAccent; background: string; drawShapes: () => Shape[] }

export function fillPath(d: string, color: string, opacity?: number): Shape {
  return { d, fill: color, opacity }
}

export function strokePath(d: string, color: string, width: number, opacity?: number): Shape {
  return { d, fill: 'none', stroke: color, strokeWidth: width, opacity }
}

/** Fills `d` and rounds its corners with a stroke of the same colour. */
export function fillRoundedPath(d: string, color: string, strokeWidth = 3): Shape {
  return { d, fill: color, stroke: color, strokeWidth }
}

type Transform = { x: number; y: number; scale?: number; degrees?: number }

export function transformShapes(
  { x, y, scale = 1, degrees = 0 }: Transform,
  shapes: Shape[],
): Shape[] {
  const transform = `translate(${x} ${y}) rotate(${degrees}) scale(${scale})`
  return shapes.map((shape) => ({
    ...shape,
    transform: `${transform} ${shape.transform ?? ''}`.trim(),
  }))
}

export function repeatPath(count: number, getPath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => getPath(index)).join('')
}

export function getEllipsePath(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`
}

export function getCirclePath(x: number, y: number, radius: number): string {
  return getEllipsePath(x, y, radius, radius)
}

export function getRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 0,
): string {
  const arc = `a${radius} ${radius} 0 0 1`
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius]
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}Z`
  )
}

/** A zero-length line, which a round stroke cap turns into a dot. */
export function getDotPath(x: number, y: number): string {
  return `M${x.toFixed(1)} ${y.toFixed(1)}h.01`
}

/** A sine-like line across the scene. A negative `amplitude` starts with a trough. */
export function getWavePath(y: number, halfPeriod: number, amplitude: number, offset = 0): string {
  const segmentCount = Math.ceil((SCENE_WIDTH + offset) / halfPeriod)
  return `M${-offset} ${y}q${halfPeriod / 2} ${-amplitude} ${halfPeriod} 0${`t${halfPeriod} 0`.repeat(segmentCount)}`
}

/** Returns a generator of numbers in [0, 1) that depends only on `seed` (FNV-1a, then SplitMix32). */
export function createRandom(seed: string): () => number {
  let state = 0x811c9dc5
  for (let index = 0; index < seed.length; index += 1) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193)
  }
  return () => {
    state = (state + 0x9e3779b9) | 0
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad)
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97)
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32
  }
}

export type Area = { x?: number; y?: number; width?: number; height?: number }

/** Joins `count` marks at positions in `area` that depend only on `seed`. */
export function scatterPath(
  seed: string,
  count: number,
  { x = 0, y = 0, width = SCENE_WIDTH, height = SCENE_HEIGHT }: Area,
  getPath: (x: number, y: number) => string = getDotPath,
): string {
  const random = createRandom(seed)
  return repeatPath(count, () =>
    getPath(Math.round(x + random() * width), Math.round(y + random() * height)),
  )
}
