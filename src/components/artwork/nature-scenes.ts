import {
  drawBird,
  drawGround,
  drawHouse,
  drawLeaves,
  drawPines,
  drawSea,
  drawTerrain,
} from './land-motifs'
import {
  fillPath,
  fillRoundedPath,
  getCirclePath,
  getEllipsePath,
  getRectanglePath,
  repeatPath,
  scatterPath,
  type Scene,
  strokePath,
  transformShapes,
} from './shapes'
import {
  drawCloud,
  drawCrescent,
  drawFullMoon,
  drawGlow,
  drawOrb,
  drawRain,
  drawStars,
  LAMPLIGHT,
} from './sky-motifs'

export const NATURE_SCENES = {
  'ocean-waves': {
    accent: 'ocean',
    background: '#0c1c33',
    drawShapes: () => [
      ...drawStars('#cfe0f2'),
      ...drawFullMoon(234, 108, 30, '#e4effb'),
      fillPath('M118 118v38h-24Z', '#cfe0f2'),
      fillPath('M122 126v30h17Z', '#8fb4d9'),
      fillPath('M92 160h50l-9 14h-32Z', '#e9b872'),
      ...drawSea(170, ['#2b6ca3', '#1f5689', '#17426e', '#103155']),
    ],
  },
  'night-rain': {
    accent: 'rain',
    background: '#151833',
    drawShapes: () => [
      ...drawOrb(232, 76, 24, '#dfe3ff'),
      ...drawRain('#a5b4fc', { y: 116, height: 120 }),
      ...drawCloud(-24, 54, 1, '#272c5c'),
      ...drawCloud(256, 62, 0.95, '#272c5c'),
      ...drawCloud(104, 54, 1.08, '#474f9c'),
      drawTerrain(222, 240, 26, '#22265a', 60),
      ...drawHouse(180, 214, 1.15, '#0d0f24', '#474f9c'),
      drawTerrain(254, 220, -22, '#191c45', 30),
    ],
  },
  'forest-birds': {
    accent: 'forest',
    background: '#0f2a26',
    drawShapes: () => [
      ...drawOrb(204, 122, 38, '#e8ebb9'),
      strokePath(
        'M106 87q7-5 12 4q5-9 12-4M136 70q6-4 10 3q4-7 10-3M90 66q4-3 7 2q3-5 7-2',
        '#d5f2df',
        2.2,
      ),
      drawTerrain(176, 170, 40, '#2b6a55', 110),
      drawPines(
        [
          [92, 202, 72],
          [126, 206, 56],
          [282, 202, 74],
          [250, 208, 54],
        ],
        '#1d5242',
      ),
      drawTerrain(210, 200, 26, '#1d5242', 20),
      drawPines(
        [
          [26, 262, 142],
          [72, 270, 104],
          [332, 262, 150],
          [292, 274, 96],
        ],
        '#0b211d',
      ),
      drawTerrain(258, 180, -14, '#0b211d'),
      fillPath(getRectanglePath(160, 204, 30, 70, 5), '#0b211d'),
      ...drawBird(172, 196, 0.85, '#f0a877', '#c97a4e'),
    ],
  },
  stream: {
    accent: 'ocean',
    background: '#12303a',
    drawShapes: () => [
      ...drawStars('#c9eef0', 100),
      ...drawCrescent(120, 78, 17, '#d9f3ee'),
      drawTerrain(122, 190, 34, '#24594f'),
      drawPines(
        [
          [262, 140, 56],
          [292, 146, 72],
          [62, 128, 48],
        ],
        '#173f39',
      ),
      drawTerrain(186, 210, -26, '#1b473f', 30),
      fillPath(
        'M190 121C150 134 160 146 196 158C226 170 130 186 104 216C88 236 70 260 40 280H250C214 250 200 232 236 206C290 166 232 152 198 142C180 136 190 128 206 125Z',
        '#5cb4c9',
      ),
      strokePath('M204 176h26M160 202h36M124 232h30M164 256h42M184 147h10', '#d2f2f5', 3, 0.8),
      fillPath(
        getEllipsePath(118, 194, 22, 13) +
          getEllipsePath(248, 226, 27, 16) +
          getEllipsePath(182, 226, 13, 8),
        '#7e949a',
      ),
      fillPath(getEllipsePath(94, 206, 14, 9) + getEllipsePath(278, 238, 16, 10), '#587077'),
    ],
  },
  waterfall: {
    accent: 'ocean',
    background: '#0d2430',
    drawShapes: () => [
      ...drawStars('#bfe7f0', 70),
      ...drawCrescent(186, 40, 15, '#dff4f7'),
      fillPath(getRectanglePath(130, 72, 100, 160), '#56a9c4'),
      strokePath(
        'M154 80v56M154 152v40M171 96v96M189 80v30M189 126v70M206 88v64M206 168v24',
        '#cdeef5',
        5,
        0.8,
      ),
      fillRoundedPath(
        'M0 52L92 58L136 72L130 124L140 170L124 230H0ZM360 44L276 56L226 72L232 134L222 176L238 230H360Z',
        '#23484d',
        8,
      ),
      drawPines(
        [
          [84, 58, 46],
          [48, 56, 60],
          [284, 56, 50],
          [318, 52, 38],
        ],
        '#2f6b5e',
      ),
      fillRoundedPath(
        'M0 120L64 132L92 180L84 236H0ZM360 112L296 136L272 186L284 236H360Z',
        '#17343a',
        8,
      ),
      drawGround(212, '#2f7f9c'),
      fillPath(
        repeatPath(6, (index) => getCirclePath(128 + index * 21, 208, 13 + (index % 3) * 3)),
        '#e6f7fa',
      ),
      ...drawSea(222, ['#2f7f9c', '#21617d']),
    ],
  },
  'rain-on-the-roof': {
    accent: 'rain',
    background: '#1c2733',
    drawShapes: () => [
      ...drawRain('#a9c6e0', { y: -10, height: 230 }),
      fillPath(
        getRectanglePath(236, 96, 26, 70, 3) + getRectanglePath(231, 90, 36, 10, 3),
        '#7c4740',
      ),
      fillPath('M180 86L350 236V280H10V236Z', '#3a2f3c'),
      strokePath('M4 238L180 84L356 238', '#c06d58', 20),
      strokePath('M4 229L180 75L356 229', '#e09478', 3),
      ...drawGlow(180, 184, 24, LAMPLIGHT),
      fillPath('M152 220v-46a28 28 0 0 1 56 0v46Z', LAMPLIGHT),
      strokePath('M180 144v76M152 182h56', '#3a2f3c', 4),
      strokePath('M144 222h72', '#c06d58', 7),
    ],
  },
  crickets: {
    accent: 'forest',
    background: '#18240f',
    drawShapes: () => [
      ...drawOrb(180, 138, 64, '#dbe48f'),
      strokePath(scatterPath('fireflies', 16, { height: 210 }), '#eef59b', 11, 0.14),
      strokePath(scatterPath('fireflies', 16, { height: 210 }), '#eef59b', 3.5),
      strokePath(
        repeatPath(
          22,
          (index) =>
            `M${index * 17} 280q2-50 ${((index * 7) % 5) * 7 - 14}-${62 + ((index * 13) % 7) * 7}`,
        ),
        '#41602a',
        6,
      ),
      strokePath('M66 280C84 200 150 166 268 186', '#5b8036', 8),
      fillPath(
        'M140 152C158 132 196 132 206 144C204 162 164 166 140 152Z' + getCirclePath(210, 139, 10),
        '#1d2e12',
      ),
      strokePath('M178 152L158 120L150 186M194 154l4 12-4 12M204 150l10 12v16', '#1d2e12', 4),
      strokePath('M213 131q2-28-22-40M216 133q12-18 6-36', '#1d2e12', 1.8),
      strokePath(
        repeatPath(
          15,
          (index) =>
            `M${6 + index * 25} 284q0-26 ${((index * 3) % 4) * 8 - 12}-${36 + ((index * 5) % 4) * 9}`,
        ),
        '#243a17',
        8,
      ),
    ],
  },
  wind: {
    accent: 'forest',
    background: '#1b2f3a',
    drawShapes: () => [
      ...drawStars('#d3e6ea', 120),
      drawTerrain(206, 230, 40, '#38605f', 20),
      fillPath('M100 206C106 180 110 160 124 132L134 136C122 162 120 184 122 206Z', '#8a6650'),
      ...transformShapes({ x: 62, y: 84, degrees: 6 }, drawCloud(0, 0, 1, '#4f8f76')),
      ...transformShapes({ x: 86, y: 68, degrees: 10 }, drawCloud(0, 0, 0.85, '#79b596')),
      strokePath(
        'M150 166h100a17 17 0 1 0-17-17M208 106h56a14 14 0 1 0-14-14M20 168h52M216 188h66a11 11 0 1 1-11 11M16 110h30',
        '#dcefee',
        4.5,
        0.85,
      ),
      ...drawLeaves(
        [
          [202, 134, -24],
          [284, 130, 20],
          [196, 76, -40],
          [300, 168, -30],
        ],
        0.6,
        '#e6bd72',
      ),
      drawTerrain(244, 200, -30, '#254447', 40),
    ],
  },
  campfire: {
    accent: 'heartbeat',
    background: '#1f1418',
    drawShapes: () => [
      ...drawStars('#f7d9b5', 130),
      drawPines(
        [
          [30, 214, 150],
          [78, 212, 100],
          [286, 212, 110],
          [336, 214, 160],
        ],
        '#35222a',
      ),
      drawTerrain(208, 360, 20, '#432a29'),
      ...drawGlow(180, 160, 46, '#ff9d52'),
      fillPath(
        'M180 76C186 106 220 124 220 162C220 188 200 200 180 200S140 188 140 162C140 146 148 134 156 126C158 136 162 140 166 142C162 116 170 94 180 76Z',
        '#ee7f45',
      ),
      fillPath(
        'M182 132C186 150 202 158 202 176C202 192 190 198 180 198S159 192 159 177C159 160 176 152 182 132Z',
        '#fbd27f',
      ),
      strokePath('M136 214L222 196', '#74452f', 14),
      strokePath('M138 196L224 214', '#985c3b', 14),
      strokePath(scatterPath('embers', 9, { x: 136, y: 50, width: 92, height: 60 }), '#fbd27f', 3),
    ],
  },
} satisfies Record<string, Scene>
