import {
  drawBird,
  drawGround,
  drawHouse,
  drawLeaves,
  drawPines,
  drawRoom,
  drawSea,
  drawSheep,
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
  type Shape,
  strokePath,
  transformShapes,
} from './shapes'
import {
  drawCloud,
  drawCrescent,
  drawFullMoon,
  drawGlow,
  drawNotes,
  drawSleepingFace,
  drawSparkles,
  drawStar,
  drawStars,
  GOLD,
} from './sky-motifs'

function drawPaperBoat(x: number, y: number, scale: number, color: string): Shape[] {
  return transformShapes({ x, y, scale, degrees: -4 }, [
    fillRoundedPath('M-28-8L0-52L28-8ZM-56-24L0-8L56-24L32 16H-32Z', color, 2),
    fillPath('M0-52L26-15L0-8ZM-56-24L0-8L-32 16Z', '#1c3a4a', 0.2),
  ])
}

export const CATALOG_LULLABY_SCENES = {
  'hush-little-baby': {
    accent: 'heartbeat',
    background: '#2c1c30',
    drawShapes: () => [
      ...drawStars('#f8dde2', 280),
      ...drawGlow(166, 140, 50, '#f8dde2'),
      strokePath('M-10 214C80 180 200 180 320 200M60 194q14 24 44 32', '#7a5148', 8),
      ...drawLeaves(
        [
          [70, 190, -110],
          [262, 192, -45],
          [286, 196, 35],
          [100, 224, 10],
        ],
        1.1,
        '#6f9a80',
      ),
      fillPath(
        getCirclePath(40, 194, 10) +
          getCirclePath(236, 192, 9) +
          getCirclePath(320, 200, 11) +
          getCirclePath(84, 216, 8),
        '#f4a9bd',
      ),
      ...drawBird(166, 164, 2.1, '#cfdcf0', '#8ea5cf'),
      ...drawNotes(250, 96, 1.1, GOLD),
      ...drawNotes(286, 132, 0.7, '#f4a9bd'),
    ],
  },
  'schlaf-kindlein-schlaf': {
    accent: 'forest',
    background: '#172a3d',
    drawShapes: () => [
      ...drawStars('#e2eefa'),
      ...drawCrescent(276, 84, 17, GOLD),
      drawTerrain(206, 240, 34, '#3a7562', 50),
      strokePath('M142 176v38M172 174v38M202 176v38M130 186h84M130 200h84', '#cfa878', 6),
      ...drawSheep(164, 114, 1.1, -10),
      drawTerrain(240, 200, -26, '#28584d', 20),
      ...drawSheep(66, 204, 0.42),
    ],
  },
  'silent-night': {
    accent: 'ocean',
    background: '#0d1730',
    drawShapes: () => [
      ...drawStars('#dce7fb'),
      ...drawGlow(180, 96, 24, GOLD),
      fillPath('M180 100L250 230H110Z', GOLD, 0.08),
      fillPath('M180 58L185 91L210 96L185 101L180 142L175 101L150 96L175 91Z', '#fff1c9'),
      strokePath('M168 84l24 24M192 84l-24 24', '#fff1c9', 2),
      drawTerrain(200, 180, 36, '#2c4475', 90),
      drawPines(
        [
          [52, 222, 70],
          [306, 222, 78],
          [334, 228, 54],
        ],
        '#14234a',
      ),
      ...drawHouse(122, 216, 0.85, '#111d3d', '#b7c9ee'),
      ...drawHouse(238, 216, 0.8, '#111d3d', '#b7c9ee'),
      ...drawHouse(180, 216, 1.2, '#182850', '#dce7fb'),
      drawTerrain(216, 180, 8, '#5a76b0'),
      drawTerrain(250, 220, -26, '#3f5890', 30),
    ],
  },
  'the-moon-has-risen': {
    accent: 'noise',
    background: '#241f33',
    drawShapes: () => [
      ...drawStars('#fbe5c6', 130),
      ...drawFullMoon(180, 124, 50, '#f7c987'),
      drawPines(
        Array.from({ length: 15 }, (_, index) => [
          index * 26 - 2,
          196,
          18 + Math.abs(index - 7) * 10 + (index % 2) * 10,
        ]),
        '#15121f',
      ),
      drawGround(188, '#37304d'),
      strokePath(
        repeatPath(
          6,
          (index) =>
            `M${138 + index * 6 + (index % 2) * 10} ${199 + index * 13}h${76 - index * 12}`,
        ),
        '#f7c987',
        4,
        0.7,
      ),
      strokePath('M10 184h96M40 202h60M256 180h90M246 212h60', '#d9d2ea', 7, 0.2),
    ],
  },
  'little-sandman': {
    accent: 'lullaby',
    background: '#2a1c3d',
    drawShapes: () => [
      ...drawGlow(180, 140, 54, GOLD),
      strokePath('M-10 230C80 260 110 190 180 150S300 110 370 40', GOLD, 40, 0.06),
      ...drawStars('#f6dfa8', 280),
      ...transformShapes({ x: 180, y: 140, degrees: 14 }, [
        fillPath(
          'M-38-62H38C38-22 7-14 7 0S38 22 38 62H-38C-38 22-7 14-7 0S-38-22-38-62Z',
          '#6a56a0',
        ),
        fillPath(
          'M-28-36H28C20-18 3-14 1 0V34C14 38 30 48 33 62H-33C-30 48-14 38-1 34V0C-3-14-20-18-28-36Z',
          '#f7d488',
        ),
        strokePath('M-44-65H44M-44 65H44', '#c58f6b', 10),
      ]),
      drawStar(90, 110, 11, '#f7d488'),
      drawStar(272, 176, 9, '#f7d488'),
      drawSparkles(
        [
          [270, 96, 11],
          [88, 186, 8],
        ],
        '#d9c8ff',
      ),
    ],
  },
  greensleeves: {
    accent: 'forest',
    background: '#12291c',
    drawShapes: () => [
      ...drawStars('#dcf0cf'),
      ...drawCrescent(96, 90, 18, '#e9f0c2'),
      drawTerrain(196, 150, 36, '#24513a', 120),
      fillPath(
        `M142 210V124H166V150H202V104H232V210ZM166 150${repeatPath(3, () => 'h3v-7h7v7h2')}Z`,
        '#a9c4a0',
      ),
      fillRoundedPath(
        'M138 124L154 94L170 124ZM197 104L217 68L237 104ZM217 68V54l14 5-14 5',
        '#4f9a6c',
        2,
      ),
      fillPath(
        'M174 204v-20a10 10 0 0 1 20 0v20Z' +
          getRectanglePath(212, 118, 10, 17, 5) +
          getRectanglePath(150, 136, 8, 14, 4),
        '#24513a',
      ),
      drawTerrain(226, 300, 52, '#37744e', 0),
      strokePath('M184 204C170 226 220 236 176 284', '#a9c4a0', 9, 0.5),
      ...drawLeaves(
        [
          [20, 280, -70],
          [30, 284, -30],
          [340, 280, -110],
          [330, 286, -150],
        ],
        2.4,
        '#183a27',
      ),
    ],
  },
  'paper-boats': {
    accent: 'ocean',
    background: '#10303a',
    drawShapes: () => [
      ...drawStars('#d8f3f0', 140),
      ...drawGlow(164, 150, 44, '#d8f3f0'),
      ...drawPaperBoat(274, 148, 0.45, '#f3b3a6'),
      ...drawSea(154, ['#257682']),
      ...drawPaperBoat(156, 170, 1.25, '#f6f1e4'),
      ...drawSea(184, ['#1d626f', '#164e5b', '#113d49']),
      drawSparkles(
        [
          [250, 86, 11],
          [84, 92, 7],
        ],
        GOLD,
      ),
    ],
  },
  'night-light-waltz': {
    accent: 'heartbeat',
    background: '#2b1b26',
    drawShapes: () => [
      ...drawRoom('#31202c', 208, '#553540'),
      ...drawGlow(180, 138, 50, '#ffc98a'),
      fillPath(getEllipsePath(180, 214, 70, 9), '#ffc98a', 0.18),
      fillRoundedPath('M168 140H192L200 210H160Z', '#fbe8c8', 8),
      fillRoundedPath('M122 142C122 66 238 66 238 142Z', '#f2946f', 10),
      fillPath(
        getCirclePath(152, 120, 9) +
          getCirclePath(184, 102, 8) +
          getCirclePath(210, 126, 10) +
          getCirclePath(180, 134, 5),
        '#fff0cf',
      ),
      ...drawNotes(82, 112, 0.9, GOLD),
      drawStar(278, 98, 9, GOLD),
      drawSparkles(
        [
          [282, 160, 8],
          [88, 172, 6],
        ],
        GOLD,
      ),
    ],
  },
  'first-snow': {
    accent: 'noise',
    background: '#22324a',
    drawShapes: () => [
      drawTerrain(196, 200, 30, '#7590b5', 130),
      drawPines(
        [
          [74, 204, 84],
          [40, 210, 58],
          [288, 200, 66],
        ],
        '#35517a',
      ),
      drawTerrain(226, 340, 40, '#b3c6e0'),
      fillPath(getCirclePath(180, 176, 38) + getCirclePath(180, 120, 27), '#f2f6fc'),
      ...drawSleepingFace(180, 119, 0.75, '#35517a'),
      strokePath('M160 143q20 10 40 0M194 148l5 22', '#de7468', 9),
      fillRoundedPath('M158 102C160 78 200 78 202 102Z' + getCirclePath(180, 80, 4), '#de7468', 4),
      strokePath('M144 166l-24-16M216 166l24-16', '#6a4d3e', 3.5),
      strokePath(scatterPath('large flakes', 26, { height: 220 }), '#ffffff', 5, 0.8),
      strokePath(scatterPath('small flakes', 50, { height: 230 }), '#ffffff', 2.5, 0.5),
    ],
  },
  'drifting-clouds': {
    accent: 'rain',
    background: '#2b3566',
    drawShapes: () => [
      ...drawStars('#f1ecff', 280),
      ...drawCloud(-30, 64, 0.9, '#454f8f'),
      ...drawCloud(250, 40, 0.85, '#454f8f'),
      ...drawCloud(226, 164, 1, '#9a8cc9'),
      ...drawCloud(4, 190, 0.95, '#6d6fb3'),
      ...drawCloud(92, 98, 1.3, '#ece6fa'),
      ...drawSleepingFace(176, 142, 1.1, '#6d6fb3'),
      ...drawCloud(130, 246, 1.1, '#454f8f'),
    ],
  },
} satisfies Record<string, Scene>
