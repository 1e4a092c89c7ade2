import type { CommandAction, CommandEvent } from '@/api/generated/types.gen'
import { EMPTY_ROUTINE_CONFIG, resolveRoutine } from '@/playback/resolve-routine'
import type { CommandOutcome, HubStore } from '@/stores/hub-store'

import type { CommandAnswer, HubSocket } from './hub-socket'
import type { PlaybackEngine } from './playback-engine'
import { serializePlayback } from './serialize-playback'
import type { SoundLibrary } from './sound-library'

const MAX_OUTCOME_COUNT = 50
/** The commands that decide whether a sound plays, and which. */
const TRANSPORT_TYPES: CommandAction['type'][] = [
  'play',
  'pause',
  'resume',
  'stop',
  'next',
  'startRoutine',
  'startQuickTimer',
]

interface CommandHandlerOptions {
  store: HubStore
  engine: PlaybackEngine
  hubSocket: HubSocket
  soundLibrary: SoundLibrary
}

/**
 * Applies a command at most once, and never after its deadline. A repeated id gets the first
 * outcome; a success carries the current state, so that an old one cannot replace a newer one.
 */
export function createCommandHandler({
  store,
  engine,
  hubSocket,
  soundLibrary,
}: CommandHandlerOptions): (command: CommandEvent) => Promise<CommandAnswer> {
  let arrivalCount = 0
  let lastTransportIndex = 0

  function applyAction(
    { action, userId }: CommandEvent,
    arrivalIndex: number,
  ): CommandOutcome['errorCode'] {
    if (TRANSPORT_TYPES.includes(action.type)) {
      // A later one overtook it while its sound was looked up. The answer carries the later state.
      if (arrivalIndex < lastTransportIndex) return null
      lastTransportIndex = arrivalIndex
    }
    if (action.type === 'play' && action.soundId && !soundLibrary.findSource(action.soundId)) {
      return 'soundNotFound'
    }
    return engine.dispatch(action.type === 'next' ? { ...action, userId } : action, 'remote')
  }

  function findRequestedSoundId(action: CommandAction) {
    if (action.type === 'play') return action.soundId
    if (action.type !== 'startRoutine' && action.type !== 'startQuickTimer') return null
    return resolveRoutine(action, store.getState().config ?? EMPTY_ROUTINE_CONFIG)?.soundId
  }

  function applyOnce(command: CommandEvent, arrivalIndex: number, timeLeftMs: number) {
    const { id } = command
    const { commandOutcomes, config } = store.getState()
    if (config === null) return 'hubNotPaired'
    const firstOutcome = commandOutcomes.find((outcome) => outcome.id === id)
    if (firstOutcome) return firstOutcome.errorCode
    if (timeLeftMs <= 0) return 'commandExpired'

    const errorCode = applyAction(command, arrivalIndex)
    store.setState({
      commandOutcomes: [...commandOutcomes, { id, errorCode }].slice(-MAX_OUTCOME_COUNT),
    })
    return errorCode
  }

  function getTimeLeftMs(deadline: string) {
    const serverClock = hubSocket.clock
    // Without a valid offset, nothing shows that the deadline is still ahead.
    if (serverClock.isStale()) return 0
    return Date.parse(deadline) - serverClock.getMaxServerNow()
  }

  return async function handleCommand(command) {
    const arrivalIndex = ++arrivalCount
    const soundId = findRequestedSoundId(command.action)
    // A lullaby can be played the moment it exists, before the Hub has fetched the new list.
    if (soundId) await soundLibrary.prepareSound(soundId)
    await hubSocket.refreshClock()
    const timeLeftMs = getTimeLeftMs(command.deadline)
    const errorCode = applyOnce(command, arrivalIndex, timeLeftMs)
    if (errorCode) return { errorCode }

    // A player that has not started by the deadline is reported as interrupted, not as a failure:
    // the Hub keeps trying, and a command that failed must not take effect later.
    await engine.waitUntilSettled(Math.max(0, timeLeftMs))
    return { playback: serializePlayback(store.getState().playback, hubSocket.clock.getOffsetMs()) }
  }
}
