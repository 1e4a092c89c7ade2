import { millisecondsInDay } from 'date-fns/constants'

import type { BedtimeReport, SoundAvailability } from '@/api/generated/types.gen'
import type { HubExtension } from '@/hub/hub-runtime'
import type { SoundLibrary } from '@/hub/sound-library'
import { parseMusicSoundId } from '@/playback/music-sound'
import { UNKNOWN_SOUND_TITLE } from '@/playback/playback-state'
import { EMPTY_ROUTINE_CONFIG, resolveQuickTimer, resolveSoundId } from '@/playback/resolve-routine'
import { listUpcomingStarts } from '@/playback/schedule'
import type { HubState } from '@/stores/hub-store'

import { checkMicrophone } from './check-microphone'

/** The next scheduled sound within a day, the Player's sound and the Quick Timer's. */
function listTonightSoundIds({ config, handledStartIds, playback }: HubState, nowMs: number) {
  const routineConfig = config ?? EMPTY_ROUTINE_CONFIG
  const { skippedStartIds } = playback
  const scheduledSoundIds = listUpcomingStarts({
    routines: routineConfig.routines,
    handledStartIds,
    skippedStartIds,
    now: new Date(nowMs),
  })
    .filter(
      ({ id, date }) => !skippedStartIds.includes(id) && date.getTime() - nowMs < millisecondsInDay,
    )
    .map(({ routine }) => resolveSoundId(routine.soundId, routineConfig.goToSoundId))
  const runningSoundIds = playback.status === 'idle' ? [] : [playback.soundId]
  const quickSoundId = resolveQuickTimer(null, routineConfig).soundId
  return [...runningSoundIds, ...scheduledSoundIds, playback.soundId, quickSoundId]
}

function getAvailability(soundId: string, soundLibrary: SoundLibrary): SoundAvailability {
  const source = soundLibrary.findSource(soundId)
  if (source === null) return 'missing'
  if (source.type === 'stream') return 'streamed'
  return parseMusicSoundId(soundId)?.provider === 'apple' ? 'unknown' : 'stored'
}

/** Makes no sound, and changes nothing on the Hub's screen. */
export const answerBedtimeChecks: HubExtension = ({ store, hubSocket }, dependencies) => {
  const { clock, reportError, soundLibrary } = dependencies
  let pendingReport: Promise<BedtimeReport> | undefined

  async function createReport(): Promise<BedtimeReport> {
    const microphone = await checkMicrophone(store.getState(), dependencies)
    const state = store.getState()
    const sounds = listTonightSoundIds(state, clock.getNow()).map((soundId) => ({
      soundTitle: soundLibrary.getTitle(soundId) ?? UNKNOWN_SOUND_TITLE,
      soundAvailability: getAvailability(soundId, soundLibrary),
    }))
    const failingSound = sounds.find(({ soundAvailability }) =>
      ['streamed', 'missing'].includes(soundAvailability),
    )
    const isVolumeZero = state.playback.volume === 0
    return { ...(failingSound ?? sounds[0]!), device: state.device, isVolumeZero, microphone }
  }

  /** Two members who check at once share one microphone test. */
  function handleCheck(_request: object, acknowledge: (report: BedtimeReport) => void) {
    pendingReport ??= createReport().finally(() => (pendingReport = undefined))
    pendingReport.then(acknowledge, reportError)
  }

  hubSocket.socket.on('bedtime:check', handleCheck)
  return () => void hubSocket.socket.off('bedtime:check', handleCheck)
}
