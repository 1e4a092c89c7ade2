import type {
  CommandAction,
  CommandEvent,
  HubConfig,
  PlaybackState as WirePlaybackState,
} from '@/api/generated/types.gen'
import type { CommandAnswer } from '@/hub/hub-socket'
import { serializePlayback } from '@/hub/serialize-playback'
import { bundledSoundLibrary } from '@/hub/sound-library'
import { getCommandRefusal } from '@/playback/get-command-refusal'
import { type ActionOrigin, INITIAL_PLAYBACK } from '@/playback/playback-state'
import { reducePlayback } from '@/playback/reduce-playback'

export interface VirtualHub {
  getPlayback(): WirePlaybackState
  applyCommand(event: CommandEvent): CommandAnswer
  /** Acts as a person at the Hub. */
  dispatch(action: CommandAction): void
}

/** Answers commands with the real state machine and plays nothing. */
export function createVirtualHub(getConfig: () => HubConfig, getNow: () => number): VirtualHub {
  const answers = new Map<string, CommandAnswer>()
  let playback = INITIAL_PLAYBACK

  function applyAction(action: CommandAction, origin: ActionOrigin): CommandAnswer {
    const { limits, fadeSec, volumeLimit } = getConfig()
    const { getNextSoundId, getTitle: getSoundTitle } = bundledSoundLibrary
    const context = {
      nowMs: getNow(),
      origin,
      limits,
      fadeSec,
      volumeLimit,
      routineConfig: getConfig(),
      getNextSoundId,
      getSoundTitle,
    }
    const errorCode = getCommandRefusal(playback, action, context)
    if (errorCode) return { errorCode }
    playback = reducePlayback(playback, action, context)
    return { playback: serializePlayback(playback, 0) }
  }

  return {
    getPlayback: () => serializePlayback(playback, 0),
    applyCommand({ id, deadline, action }) {
      const firstAnswer = answers.get(id)
      if (firstAnswer) return firstAnswer
      if (getNow() > Date.parse(deadline)) return { errorCode: 'commandExpired' }
      const answer = applyAction(action, 'remote')
      answers.set(id, answer)
      return answer
    },
    dispatch: (action) => void applyAction(action, 'hub'),
  }
}
