import { shallow } from 'zustand/vanilla/shallow'

import { DEFAULT_SOUND_ID } from '@/lib/bundled-sounds'
import { clamp } from '@/lib/clamp'

import { advanceFadeIn, canStartScheduled, canStartSoothing } from './automatic-start'
import { getCommandRefusal } from './get-command-refusal'
import { getRemainingMs } from './get-remaining-ms'
import { hasVolumeControl, isMusicSound } from './music-sound'
import { setNightLight } from './night-light'
import type { PlaybackAction, PlaybackContext } from './playback-action'
import {
  isPlaybackActive,
  type PlaybackLimits,
  type PlaybackState,
  UNKNOWN_SOUND_TITLE,
} from './playback-state'
import { type ResolvedRoutine, resolveQuickTimer, resolveRoutine } from './resolve-routine'
import { skipStart } from './schedule'
import {
  advanceTimer,
  applyFadeDuration,
  applyLimits,
  getAddableMs,
  limitTimer,
  restartTimer,
  setRemainingMs,
  stopPlayback,
} from './sleep-timer'
import { applyVolumeLimit } from './volume-limit'

/** Returns `state` itself when nothing changes, and otherwise a state with the next revision. */
export function reducePlayback(
  state: PlaybackState,
  action: PlaybackAction,
  context: PlaybackContext,
): PlaybackState {
  const current = applyContext(state, context)
  const isRefused = getCommandRefusal(current, action, context) !== null
  const next = isRefused ? current : applyContext(applyAction(current, action, context), context)
  if (shallow(state, next)) return state
  return { ...next, revision: state.revision + 1, updatedAt: context.nowMs }
}

/** Runs on every tick, so each step returns `state` itself when it changes nothing. */
function applyContext(state: PlaybackState, context: PlaybackContext): PlaybackState {
  const { nowMs, fadeSec, limits } = context
  const advanced = advanceTimer(
    applyFadeDuration(advanceTimer(state, nowMs), fadeSec, nowMs),
    nowMs,
  )
  const limited = deselectLockedMusic(applyLimits(advanced, limits), limits)
  return updateTitle(applyVolumeLimit(advanceFadeIn(limited, nowMs), context.volumeLimit), context)
}

function updateTitle(state: PlaybackState, context: PlaybackContext): PlaybackState {
  const soundTitle = context.getSoundTitle(state.soundId) ?? state.soundTitle
  return soundTitle === state.soundTitle ? state : { ...state, soundTitle }
}

/** Music that is playing or paused when the plan lapses continues, but cannot start again. */
function deselectLockedMusic(state: PlaybackState, limits: PlaybackLimits): PlaybackState {
  const isLocked = state.status === 'idle' && !limits.isMusicAllowed && isMusicSound(state.soundId)
  return isLocked ? selectSound(state, DEFAULT_SOUND_ID) : state
}

function applyAction(
  state: PlaybackState,
  action: PlaybackAction,
  context: PlaybackContext,
): PlaybackState {
  switch (action.type) {
    case 'play':
      return startPlayback(
        action.soundId ? claimRun(selectSound(state, action.soundId)) : state,
        context,
      )
    case 'resume':
      return startPlayback(state, context)
    case 'pause':
      return pausePlayback(state, context)
    case 'stop':
      return state.status === 'idle' ? state : { ...stopPlayback(state), silencedAt: context.nowMs }
    case 'next':
      return claimRun(selectSound(state, context.getNextSoundId(state.soundId, action.userId)))
    case 'addTime':
      return claimRun(addTime(state, action.minutes, context))
    case 'setVolume':
      return { ...state, volume: clamp(action.volume, 0, 1) }
    case 'setTimer':
      return claimRun(setTimer(state, action.timerMin, context))
    case 'startRoutine':
    case 'startQuickTimer':
      return startRoutine(state, resolveRoutine(action, context.routineConfig), context)
    case 'startScheduled':
      return startScheduled(state, action.routineId, context)
    case 'startSoothing':
      return startSoothing(state, context)
    case 'setNightLight':
      return setNightLight(state, action)
    case 'skipStart':
      return skipStart(state, action)
    case 'setInterrupted':
      return setInterrupted(state, action.isInterrupted && isPlaybackActive(state))
    case 'soundFailed':
      return fallBackToDefaultSound(state)
    case 'streamTimedOut':
      return { ...fallBackToDefaultSound(state), pendingSoundId: state.soundId }
    case 'downloadFinished':
      return selectSound(state, action.soundId)
    case 'downloadTimedOut':
      return { ...state, pendingSoundId: null }
    case 'tick':
      return state
  }
}

function setInterrupted(state: PlaybackState, isInterrupted: boolean): PlaybackState {
  return isInterrupted === state.isInterrupted ? state : { ...state, isInterrupted }
}

/** Makes the run a person's, which no schedule replaces. */
function claimRun(state: PlaybackState): PlaybackState {
  return state.status === 'idle' ? state : { ...state, startReason: 'person' }
}

function selectSound(state: PlaybackState, soundId: string): PlaybackState {
  const soundTitle = soundId === state.soundId ? state.soundTitle : UNKNOWN_SOUND_TITLE
  return { ...state, soundId, soundTitle, failedSoundTitle: null, pendingSoundId: null }
}

function fallBackToDefaultSound(state: PlaybackState): PlaybackState {
  const failedSoundTitle = isPlaybackActive(state) ? state.soundTitle : null
  return { ...selectSound(state, DEFAULT_SOUND_ID), failedSoundTitle }
}

/** Starts the chosen timer from idle, continues a paused one and leaves a running one alone. */
function startPlayback(state: PlaybackState, { nowMs }: PlaybackContext): PlaybackState {
  if (isPlaybackActive(state)) return state
  const playing = claimRun({ ...state, status: 'playing', pausedBy: null, silencedAt: null })
  if (state.status === 'paused') return setRemainingMs(playing, state.remainingMs, nowMs)
  return restartTimer({ ...playing, failedSoundTitle: null, startedAt: nowMs }, nowMs)
}

/** Replaces whatever is playing or paused, with a full timer. */
function startRoutine(
  state: PlaybackState,
  resolved: ResolvedRoutine | null,
  context: PlaybackContext,
): PlaybackState {
  if (resolved === null) return state
  const { routine, soundId } = resolved
  const timerMin = limitTimer(resolved.timerMin, context.limits)
  const started: PlaybackState = {
    ...selectSound(state, soundId),
    status: 'playing',
    pausedBy: null,
    volume: routine?.volume ?? state.volume,
    timerMin,
    allNight: timerMin === null,
    fadeSec: routine?.fadeSec ?? context.fadeSec,
    routineId: routine?.id ?? null,
    isTimerShortened: timerMin !== resolved.timerMin,
    startReason: 'person',
    startedAt: context.nowMs,
    isFadingIn: false,
    silencedAt: null,
  }
  const brightness = routine?.lightBrightness
  const light = brightness ? { isOn: true, isTimed: true, brightness } : {}
  return restartTimer(setNightLight(started, light), context.nowMs)
}

function startScheduled(
  state: PlaybackState,
  routineId: string,
  context: PlaybackContext,
): PlaybackState {
  const resolved = resolveRoutine({ type: 'startRoutine', routineId }, context.routineConfig)
  if (resolved === null || !canStartScheduled(state, context.nowMs)) return state
  const started = startRoutine(state, resolved, context)
  return { ...started, startReason: 'schedule', isFadingIn: !isPlaybackActive(state) }
}

/** The Quick Timer without its light, and with a sound that can rise from silence. */
function startSoothing(state: PlaybackState, context: PlaybackContext): PlaybackState {
  if (!canStartSoothing(state, context.nowMs)) return state
  const { routine, soundId, timerMin } = resolveQuickTimer(null, context.routineConfig)
  const resolved = {
    routine: routine && { ...routine, lightBrightness: null },
    soundId: hasVolumeControl(soundId) ? soundId : DEFAULT_SOUND_ID,
    timerMin,
  }
  return { ...startRoutine(state, resolved, context), startReason: 'autoSoothe', isFadingIn: true }
}

function pausePlayback(state: PlaybackState, { nowMs, origin }: PlaybackContext): PlaybackState {
  if (!isPlaybackActive(state)) return state
  const paused: PlaybackState = {
    ...state,
    status: 'paused',
    pausedBy: origin,
    silencedAt: nowMs,
    isInterrupted: false,
  }
  return setRemainingMs(paused, getRemainingMs(state, nowMs), nowMs)
}

function addTime(state: PlaybackState, minutes: number, context: PlaybackContext): PlaybackState {
  const remainingMs = getRemainingMs(state, context.nowMs)
  if (remainingMs === null || state.durationMs === null) return state
  const addedMs = getAddableMs(remainingMs, minutes, context.limits)
  const extended = { ...state, durationMs: state.durationMs + addedMs }
  return setRemainingMs(extended, remainingMs + addedMs, context.nowMs)
}

function setTimer(
  state: PlaybackState,
  timerMin: number | null,
  { nowMs }: PlaybackContext,
): PlaybackState {
  const chosen = { ...state, timerMin, allNight: timerMin === null, isTimerShortened: false }
  return state.status === 'idle' ? chosen : restartTimer(chosen, nowMs)
}
