import {
  fillPath,
  fillRoundedPath,
  getCirclePath,
  getEllipsePath,
  getRectanglePath,
  getWavePath,
  repeatPath,
  SCENE_HEIGHT,
  type Shape,
  strokePath,
  transformShapes,
} from './shapes'
import { LAMPLIGHT } from './sky-motifs'

/** Fills the scene below a wave line: a sea with a short `halfPeriod`, hills with a long one. */
export function drawTerrain(
  y: number,
  halfPeriod: number,
  amplitude: number,
  color: string,
  offset = 0,
): Shape {
  return fillPath(
    `${getWavePath(y, halfPeriod, amplitude, offset)}V${SCENE_HEIGHT}H${-offset}Z`,
    color,
  )
}

export function drawGround(y: number, color: string): Shape {
  return drawTerrain(y, 360, 0, color)
}

export function drawSea(y: number, colors: string[]): Shape[] {
  return colors.map((color, index) =>
    drawTerrain(y + index * 27, 46 + index * 18, 9 + index * 4, color, 20 + (index % 2) * 40),
  )
}

export type Tree = [x: number, baseY: number, height: number]

export function drawPines(trees: Tree[], color: string): Shape {
  const paths = trees.map(([x, baseY, height]) => {
    const tiers = repeatPath(3, (index) => {
      const halfWidth = height * (0.14 + index * 0.06)
      return `M${x} ${baseY - height * (1 - index * 0.22)}l${halfWidth} ${height * 0.42}h${-2 * halfWidth}Z`
    })
    return tiers + getRectanglePath(x - 2, baseY - height * 0.2, 4, height * 0.2)
  })
  return fillRoundedPath(paths.join(''), color)
}

/** `x` and `y` are the middle of the base. */
export function drawHouse(
  x: number,
  y: number,
  scale: number,
  wallColor: string,
  roofColor: string,
): Shape[] {
  return transformShapes({ x, y, scale }, [
    fillRoundedPath('M-20 0V-26L0-44L20-26V0ZM9-34V-45H14V-30Z', wallColor, 2),
    strokePath('M-25-23L0-45L25-23', roofColor, 4),
    fillPath(getRectanglePath(-7, -24, 14, 14, 2), LAMPLIGHT),
    strokePath('M0-24v14M-7-17h14', wallColor, 1.2),
  ])
}

export function drawBird(
  x: number,
  y: number,
  scale: number,
  color: string,
  wingColor: string,
): Shape[] {
  return transformShapes({ x, y, scale }, [
    fillRoundedPath('M22-24l10 4-10 4Z', LAMPLIGHT, 1),
    fillPath('M-34-18L-8-14C-4-38 26-38 24-14C23 2 6 6-6 2C-18-1-28-8-34-18Z', color),
    fillPath('M-16-11C-6-17 8-16 8-9C6 0-8 0-16-11Z', wingColor),
    strokePath('M11-23q3 3 6 0M2 3v7M9 2v8', '#3a2a2a', 1.6),
  ])
}

export function drawSheep(x: number, y: number, scale: number, degrees = 0): Shape[] {
  const wool = repeatPath(9, (index) => {
    const angle = (index * 2 * Math.PI) / 9
    return getCirclePath(28 * Math.cos(angle), 17 * Math.sin(angle), 14)
  })
  return transformShapes({ x, y, scale, degrees }, [
    strokePath('M-20 22l-10 18M-10 24l-8 19M14 24l9 18M23 20l12 16', '#6b5d72', 5),
    fillPath(wool + getEllipsePath(0, 0, 28, 17), '#f3efe6'),
    fillPath(getEllipsePath(44, -8, 15, 13) + getEllipsePath(29, -12, 9, 5), '#6b5d72'),
    fillPath(getCirclePath(38, -21, 7) + getCirclePath(47, -21, 6), '#ffffff'),
    strokePath('M44-8q4 4 8 0', '#f3efe6', 1.8),
  ])
}

export function drawLeaves(
  leaves: [x: number, y: number, degrees: number][],
  scale: number,
  color: string,
): Shape[] {
  return leaves.flatMap(([x, y, degrees]) =>
    transformShapes({ x, y, scale, degrees }, [fillPath('M0 0Q12-13 30 0Q12 13 0 0Z', color)]),
  )
}

/** A wall with wallpaper stripes, and a floor from `floorY` down. */
export function drawRoom(stripeColor: string, floorY: number, floorColor: string): Shape[] {
  return [
    strokePath(
      repeatPath(9, (index) => `M${20 + index * 40} 0V${floorY}`),
      stripeColor,
      18,
    ),
    drawGround(floorY, floorColor),
  ]
}
