import type { HubConfig, RoutineDetails } from '@/api/generated/types.gen'
import { BUNDLED_SOUNDS } from '@/lib/bundled-sounds'
import type { AutomaticStart, PlaybackCommand } from '@/playback/playback-action'

import { MINUTE_MS, SECOND_MS } from './simulation'

const FADE_IN_MS = 15 * SECOND_MS
const SILENCE_HOLD_MS = 30 * MINUTE_MS

export type ExpectedSound = ReturnType<typeof createExpectedSound>

/**
 * What the parents are entitled to hear, written from the product's rules. It shares no logic with
 * the app. All Night is a timer of infinite length, and times are on the Hub's wall clock.
 */
export function createExpectedSound(initialConfig: HubConfig, getWallTime: () => number) {
  let config = initialConfig
  let chosenTimerMs = 30 * MINUTE_MS
  let endTime = 0
  let pausedRemainingMs = 0
  let fadeMs = config.fadeSec * SECOND_MS
  let hasRoutineFade = false
  let isAutomatic = false
  let fadeInStartTime = -Infinity
  let silenceTime = -Infinity

  const getMaxTimerMs = () => config.limits.maxTimerMin * MINUTE_MS
  const getRemainingMs = () =>
    sound.mode === 'playing' ? endTime - getWallTime() : pausedRemainingMs

  function setRemainingMs(remainingMs: number) {
    endTime = getWallTime() + remainingMs
    pausedRemainingMs = remainingMs
  }

  function limitTimerMs(timerMs: number) {
    return config.limits.isAllNightAllowed ? timerMs : Math.min(timerMs, getMaxTimerMs())
  }

  const convertToTimerMs = (timerMin: number | null) => (timerMin ?? Infinity) * MINUTE_MS

  function startRoutine(routine: RoutineDetails) {
    sound.mode = 'playing'
    sound.soundId = routine.soundId
    sound.volume = routine.volume
    fadeMs = routine.fadeSec * SECOND_MS
    hasRoutineFade = true
    isAutomatic = false
    fadeInStartTime = silenceTime = -Infinity
    chosenTimerMs = limitTimerMs(convertToTimerMs(routine.timerMin))
    setRemainingMs(chosenTimerMs)
  }

  function startAutomatically(routine: RoutineDetails) {
    const shouldFadeIn = sound.mode !== 'playing'
    startRoutine(routine)
    isAutomatic = true
    if (shouldFadeIn) fadeInStartTime = getWallTime()
  }

  function expectPlayback() {
    if (sound.mode === 'playing') return
    setRemainingMs(sound.mode === 'paused' ? pausedRemainingMs : chosenTimerMs)
    sound.mode = 'playing'
    isAutomatic = false
    silenceTime = -Infinity
  }

  function expectSilence(mode: 'paused' | 'idle') {
    if (sound.mode === 'idle' || sound.mode === mode) return
    pausedRemainingMs = getRemainingMs()
    sound.mode = mode
    silenceTime = getWallTime()
  }

  function selectSound(soundId: string) {
    sound.soundId = soundId
    isAutomatic = false
  }

  function addTime(minutes: number) {
    const remainingMs = getRemainingMs()
    if (sound.mode === 'idle' || remainingMs >= getMaxTimerMs()) return
    setRemainingMs(Math.min(remainingMs + minutes * MINUTE_MS, getMaxTimerMs()))
    isAutomatic = false
  }

  function setTimer(timerMs: number) {
    if (limitTimerMs(timerMs) !== timerMs) return
    chosenTimerMs = timerMs
    setRemainingMs(timerMs)
    isAutomatic = false
  }

  function applyAction(action: PlaybackCommand | AutomaticStart): void {
    const findRoutine = (routineId?: string) =>
      config.routines.find(({ id, isQuick }) => (routineId ? id === routineId : isQuick))!
    const isHeld = Math.abs(getWallTime() - silenceTime) < SILENCE_HOLD_MS
    switch (action.type) {
      case 'play':
        if (action.soundId) selectSound(action.soundId)
        return expectPlayback()
      case 'resume':
        return expectPlayback()
      case 'pause':
        return expectSilence('paused')
      case 'stop':
        return expectSilence('idle')
      case 'next': {
        const index = BUNDLED_SOUNDS.findIndex(({ id }) => id === sound.soundId)
        return selectSound((BUNDLED_SOUNDS[index + 1] ?? BUNDLED_SOUNDS[0]).id)
      }
      case 'addTime':
        return addTime(action.minutes)
      case 'setTimer':
        return setTimer(convertToTimerMs(action.timerMin))
      case 'setVolume':
        sound.volume = action.volume
        return
      case 'startRoutine':
        return startRoutine(findRoutine(action.routineId))
      case 'startQuickTimer':
        return startRoutine(findRoutine())
      case 'startScheduled': {
        const isBlocked = { idle: false, paused: isHeld, playing: !isAutomatic }[sound.mode]
        if (!isBlocked) startAutomatically(findRoutine(action.routineId))
        return
      }
      case 'startSoothing':
        if (sound.mode === 'idle' && !isHeld) startAutomatically(findRoutine())
    }
  }

  const sound = {
    mode: 'idle' as 'idle' | 'playing' | 'paused',
    soundId: 'white-noise',
    volume: 0.5,
    duckingGain: 1,
    getConfig: () => config,
    getRemainingMs,
    /** How long the level stays as it is if nobody acts. */
    getSteadyMs() {
      if (sound.mode !== 'playing') return Infinity
      return fadeInStartTime === -Infinity ? getRemainingMs() - fadeMs : 0
    },
    getOverrunMs: () => getWallTime() - endTime,

    /** Applies the passage of time and the current settings. */
    advance() {
      if (sound.mode === 'playing' && getRemainingMs() <= 0) sound.mode = 'idle'
      if (sound.mode === 'idle') {
        hasRoutineFade = false
        pausedRemainingMs = Infinity
        chosenTimerMs = limitTimerMs(chosenTimerMs)
      }
      const isFadingIn = sound.mode === 'playing' && getWallTime() - fadeInStartTime < FADE_IN_MS
      if (!isFadingIn) fadeInStartTime = -Infinity
      const configuredFadeMs = config.fadeSec * SECOND_MS
      const isOutsideFades = getRemainingMs() >= Math.max(fadeMs, configuredFadeMs)
      if (!hasRoutineFade && isOutsideFades) fadeMs = configuredFadeMs
      sound.volume = Math.min(sound.volume, config.volumeLimit)
    },

    apply(action: PlaybackCommand | AutomaticStart) {
      sound.advance()
      applyAction(action)
      sound.advance()
    },

    /** Call before the change. Setting the clock forward lets time pass; setting it back does not. */
    changeClock(offsetMs: number) {
      sound.advance()
      if (offsetMs >= 0) return
      endTime += offsetMs
      fadeInStartTime += offsetMs
      silenceTime += offsetMs
    },

    setConfig(nextConfig: HubConfig) {
      sound.advance()
      config = nextConfig
      sound.advance()
    },

    getLevel() {
      if (sound.mode !== 'playing') return 0
      const fadeGain = Math.min(1, getRemainingMs() / fadeMs)
      const fadeInGain = Math.min(1, (getWallTime() - fadeInStartTime) / FADE_IN_MS)
      return sound.volume * fadeGain * fadeInGain * sound.duckingGain
    },
  }
  return sound
}
