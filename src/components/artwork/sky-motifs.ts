import {
  type Area,
  fillPath,
  fillRoundedPath,
  getCirclePath,
  repeatPath,
  scatterPath,
  type Shape,
  strokePath,
  transformShapes,
} from './shapes'

export const GOLD = '#f6dfa8'
export const LAMPLIGHT = '#f5c878'

const CLOUD_PATH =
  'M22 60a22 22 0 0 1-2-43.9A32 32 0 0 1 80 6a25 25 0 0 1 34 14a20.2 20.2 0 0 1-2 40Z'
const CRESCENT_PATH = 'M6-49.6A50 50 0 1 0 47.5 15.5A40 40 0 0 1 6-49.6Z'

/** Stars in `color` down to `height`. The colour also seeds their positions. */
export function drawStars(color: string, height = 170): Shape[] {
  return [
    strokePath(scatterPath(`dim ${color}`, 34, { height }), color, 1.5, 0.4),
    strokePath(scatterPath(`bright ${color}`, 14, { height }), color, 2.4, 0.75),
  ]
}

export function drawGlow(x: number, y: number, radius: number, color: string): Shape[] {
  return [3, 2.2, 1.5].map((scale) => fillPath(getCirclePath(x, y, radius * scale), color, 0.055))
}

export function drawOrb(x: number, y: number, radius: number, color: string): Shape[] {
  return [...drawGlow(x, y, radius, color), fillPath(getCirclePath(x, y, radius), color)]
}

export function drawFullMoon(x: number, y: number, radius: number, color: string): Shape[] {
  const craters = getCirclePath(-10, -7, 5) + getCirclePath(10, 10, 7) + getCirclePath(11, -12, 3)
  return [
    ...drawOrb(x, y, radius, color),
    ...transformShapes({ x, y, scale: radius / 30 }, [fillPath(craters, '#2b3a67', 0.12)]),
  ]
}

export function drawCrescent(x: number, y: number, radius: number, color: string): Shape[] {
  return [
    ...drawGlow(x, y, radius, color),
    ...transformShapes({ x, y, scale: radius / 50 }, [fillPath(CRESCENT_PATH, color)]),
  ]
}

export function drawSleepingMoon(x: number, y: number, radius: number): Shape[] {
  const face = [
    strokePath('M-33 6q6 6 13 1', '#a9834a', 2),
    fillPath(getCirclePath(-29, 19, 4.5), '#f2bf98'),
  ]
  return [
    ...drawCrescent(x, y, radius, GOLD),
    ...transformShapes({ x, y, scale: radius / 50 }, face),
  ]
}

export function drawSleepingFace(x: number, y: number, scale: number, color: string): Shape[] {
  return transformShapes({ x, y, scale }, [
    strokePath('M-19-3q6 6 12 0M7-3q6 6 12 0M-4 10q4 3 8 0', color, 2.2),
    fillPath(getCirclePath(-21, 8, 4.5) + getCirclePath(21, 8, 4.5), '#f09a8c', 0.55),
  ])
}

/** `x` and `y` are the top left of a cloud that is 132 by 60 at scale 1. */
export function drawCloud(x: number, y: number, scale: number, color: string): Shape[] {
  return transformShapes({ x, y, scale }, [fillPath(CLOUD_PATH, color)])
}

export function drawCloudBank(farColor: string, middleColor: string, nearColor: string): Shape[] {
  return [
    ...drawCloud(-30, 196, 1.3, farColor),
    ...drawCloud(232, 186, 1.4, farColor),
    ...drawCloud(96, 214, 1.4, middleColor),
    ...drawCloud(-44, 246, 1.5, nearColor),
    ...drawCloud(220, 242, 1.5, nearColor),
  ]
}

export type Sparkle = [x: number, y: number, radius: number]

export function drawSparkles(sparkles: Sparkle[], color: string): Shape {
  const paths = sparkles.map(([x, y, radius]) => {
    const curve = `Q${x} ${y}`
    return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`
  })
  return fillPath(paths.join(''), color)
}

export function drawStar(x: number, y: number, radius: number, color: string): Shape {
  const points = repeatPath(10, (index) => {
    const distance = index % 2 === 0 ? radius : radius * 0.56
    const angle = (index * Math.PI) / 5
    return `${index === 0 ? 'M' : 'L'}${(x + distance * Math.sin(angle)).toFixed(1)} ${(y - distance * Math.cos(angle)).toFixed(1)}`
  })
  return fillRoundedPath(`${points}Z`, color, radius / 4)
}

export function drawRain(color: string, area: Area): Shape[] {
  return [0.3, 0.65].map((opacity) =>
    strokePath(
      scatterPath(`${opacity} ${color}`, 40, area, (x, y) => `M${x} ${y}l-4 13`),
      color,
      1.6,
      opacity,
    ),
  )
}

export function drawNotes(x: number, y: number, scale: number, color: string): Shape[] {
  return transformShapes({ x, y, scale, degrees: -8 }, [
    strokePath('M0 12V-10L16-14V8M0-5L16-9', color, 2.4),
    fillPath(getCirclePath(-3.8, 12, 5) + getCirclePath(12.2, 8, 5), color),
  ])
}
