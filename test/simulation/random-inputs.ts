import type { CommandAction, HubConfig, RoutineDetails } from '@/api/generated/types.gen'
import { BUNDLED_SOUNDS } from '@/lib/bundled-sounds'

import type { Random } from './random'
import { NURSERY_ID } from './relay-server'
import { MINUTE_MS } from './simulation'

const TIMER_CHOICES = [30, 30, 60, 90, 120, 180, null]
const FADE_CHOICES = [10, 60, 60, 300]
const ROUTINE_IDS = ['quick', 'scheduled']
const PLAN_CHOICES: HubConfig['limits'][] = [
  { maxTimerMin: 30, isAllNightAllowed: false, isMusicAllowed: false, maxNurseryCount: 1 },
  { maxTimerMin: 180, isAllNightAllowed: true, isMusicAllowed: true, maxNurseryCount: 5 },
]

function pickTimer(random: Random) {
  const timerMin = random.pickItem(TIMER_CHOICES)
  return { timerMin, allNight: timerMin === null }
}

function createRoutine(random: Random, id: string): RoutineDetails {
  const hasSchedule = id === 'scheduled' && random.hasChance(0.5)
  const time = `${random.pickItem(['19', '21', '23', '02'])}:${random.getInteger(10, 59)}`
  return {
    id,
    name: id,
    ...pickTimer(random),
    soundId: random.pickItem(BUNDLED_SOUNDS).id,
    volume: random.getInteger(10, 100) / 100,
    fadeSec: random.pickItem(FADE_CHOICES),
    isQuick: id === 'quick',
    lightBrightness: random.pickItem([null, 0.4]),
    schedule: hasSchedule ? { time, weekdays: [0, 1, 2, 3, 4, 5, 6] } : null,
  }
}

export function pickSettings(random: Random) {
  return {
    limits: random.pickItem(PLAN_CHOICES),
    fadeSec: random.pickItem(FADE_CHOICES),
    volumeLimit: random.pickItem([1, 1, 0.7, 0.3]),
    autoSootheEnabled: random.hasChance(0.6),
    cryAlertsEnabled: random.hasChance(0.8),
  } satisfies Partial<HubConfig>
}

export function createConfig(random: Random): HubConfig {
  return {
    ...pickSettings(random),
    nursery: { id: NURSERY_ID, name: 'Nursery A' },
    crySensitivity: 'med',
    insightsEnabled: false,
    goToSoundId: null,
    routines: ROUTINE_IDS.map((id) => createRoutine(random, id)),
  }
}

export function pickAction(random: Random): CommandAction {
  return random.pickItem<CommandAction>([
    { type: 'play' },
    { type: 'play', soundId: random.pickItem(BUNDLED_SOUNDS).id },
    { type: 'pause' },
    { type: 'resume' },
    { type: 'stop' },
    { type: 'next' },
    { type: 'addTime', minutes: random.pickItem([5, 15, 120]) },
    { type: 'setVolume', volume: random.getInteger(0, 100) / 100 },
    { type: 'setTimer', ...pickTimer(random) },
    { type: 'startRoutine', routineId: random.pickItem(ROUTINE_IDS) },
    { type: 'startQuickTimer' },
    { type: 'setNightLight', isOn: random.hasChance(0.5) },
  ])
}

/** From a correction by the network to a person setting the time. */
export function pickClockShiftMs(random: Random): number {
  const maxShiftMs = random.pickItem([1500, MINUTE_MS, 60 * MINUTE_MS])
  return random.getInteger(-maxShiftMs, maxShiftMs)
}
