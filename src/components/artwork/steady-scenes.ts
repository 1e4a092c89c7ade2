import { drawTerrain } from './land-motifs'
import {
  fillPath,
  fillRoundedPath,
  getCirclePath,
  getDotPath,
  getEllipsePath,
  getWavePath,
  repeatPath,
  scatterPath,
  type Scene,
  strokePath,
  transformShapes,
} from './shapes'
import { drawGlow, drawOrb, drawSleepingFace, drawSparkles, drawStars } from './sky-motifs'

const HEART_PATH = 'M0 34C-8 28-38 10-38-10C-38-34-8-38 0-18C8-38 38-34 38-10C38 10 8 28 0 34Z'

function getDotRingPath(ringNumber: number): string {
  const dotCount = ringNumber * 7
  return repeatPath(dotCount, (index) => {
    const angle = (index * 2 * Math.PI) / dotCount + ringNumber * 0.35
    return getDotPath(
      180 + ringNumber * 18 * Math.cos(angle),
      140 + ringNumber * 18 * Math.sin(angle),
    )
  })
}

/** Noise and body sounds. */
export const STEADY_SCENES = {
  'white-noise': {
    accent: 'noise',
    background: '#1d222d',
    drawShapes: () => [
      // The dots vanish in a thumbnail, so the discs carry the scene there.
      ...Object.entries({ '#262d3c': 124, '#323b4e': 90, '#434e66': 56, '#5d6a86': 26 }).map(
        ([color, discRadius]) => fillPath(getCirclePath(180, 140, discRadius), color),
      ),
      ...Array.from({ length: 12 }, (_, index) =>
        strokePath(getDotRingPath(index + 1), '#dfe5f0', 6 - index * 0.32, 0.92 - index * 0.07),
      ),
      fillPath(getCirclePath(180, 140, 8), '#f2f5fa'),
    ],
  },
  heartbeat: {
    accent: 'heartbeat',
    background: '#26101b',
    drawShapes: () =>
      Object.entries({
        '#321523': 4.7,
        '#451c2e': 3.5,
        '#63263d': 2.45,
        '#9a3d56': 1.55,
        '#f29aa9': 0.8,
      }).flatMap(([color, scale]) =>
        transformShapes({ x: 180, y: 134, scale }, [fillRoundedPath(HEART_PATH, color, 8)]),
      ),
  },
  'pink-noise': {
    accent: 'heartbeat',
    background: '#33152f',
    drawShapes: () =>
      Array.from({ length: 13 }, (_, index) => {
        const distance = Math.abs(index - 6)
        return strokePath(
          getWavePath(14 + index * 21, 72, 40 - distance * 5, 70 + index * 4),
          '#f7aed2',
          9 - distance,
          0.95 / (1 + distance * distance * 0.22),
        )
      }),
  },
  'brown-noise': {
    accent: 'noise',
    background: '#261812',
    drawShapes: () => [
      ...drawOrb(180, 128, 40, '#ecc08e'),
      ...['#a5693f', '#845032', '#643b27', '#472a1e'].map((color, index) =>
        drawTerrain(152 + index * 33, 200, index % 2 ? -46 : 46, color, 30 + index * 8),
      ),
      strokePath(scatterPath('sand', 120, { y: 170, height: 110 }), '#ecc08e', 1.6, 0.25),
    ],
  },
  shushing: {
    accent: 'rain',
    background: '#1c2040',
    drawShapes: () => [
      ...drawStars('#cfd5ff', 280),
      ...drawGlow(150, 140, 48, '#cfd5ff'),
      ...transformShapes({ x: 148, y: 142, degrees: -18 }, [
        fillPath('M-44-26C-44-84 44-84 44-26C46 30 30 72 0 72S-46 30-44-26Z', '#8f9be6'),
        fillPath('M-44-8C-20 16 10 28 36 40C28 60 16 72 0 72C-28 72-44 36-44-8Z', '#b4bdf7'),
        fillPath('M44-8C24 14-8 28-36 40C-28 60-16 72 0 72C28 72 44 36 44-8Z', '#d3d8fb'),
        fillPath(getCirclePath(0, -26, 31), '#f3cfb0'),
        strokePath('M-2-56q10 6 2 12', '#8a5a44', 2.4),
        ...drawSleepingFace(0, -24, 0.95, '#8a5a44'),
      ]),
      ...[0, 1, 2].map((index) =>
        strokePath(
          `M${216 + index * 22} ${114 - index * 14}q${16 + index * 7} ${24 + index * 14} 0 ${48 + index * 28}`,
          '#cfd5ff',
          6,
          0.85 - index * 0.27,
        ),
      ),
    ],
  },
  womb: {
    accent: 'heartbeat',
    background: '#2e1114',
    drawShapes: () => [
      ...['#40181a', '#5a2222', '#7d322c', '#ab4d3e'].flatMap((color, index) =>
        transformShapes({ x: 180, y: 140, degrees: index * 38 - 20 }, [
          fillPath(getEllipsePath(0, 0, 190 - index * 37, 160 - index * 30), color),
        ]),
      ),
      fillPath(
        'M146 140C134 176 166 200 198 192C226 184 232 152 212 144C202 140 194 146 190 134Z',
        '#eea487',
      ),
      strokePath('M164 160q12 8 22-4M192 176q18-4 14-18', '#c9735c', 3),
      fillPath(getCirclePath(168, 116, 31), '#f8c5a8'),
      ...transformShapes({ x: 173, y: 120, degrees: -18 }, drawSleepingFace(0, 0, 0.8, '#a3523f')),
      drawSparkles(
        [
          [268, 88, 7],
          [92, 186, 6],
          [84, 92, 4],
        ],
        '#f8c5a8',
      ),
    ],
  },
} satisfies Record<string, Scene>
