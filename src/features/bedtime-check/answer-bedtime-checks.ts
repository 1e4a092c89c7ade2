import type { BedtimeReport, SoundAvailability } from '@/api/generated/types.gen'
import type { HubExtension } from '@/hub/hub-runtime'
import type { SoundLibrary } from '@/hub/sound-library'
import { listTonightSoundIds } from '@/playback/bedtime-check'
import { parseMusicSoundId } from '@/playback/music-sound'
import { UNKNOWN_SOUND_TITLE } from '@/playback/playback-state'
import { EMPTY_ROUTINE_CONFIG } from '@/playback/resolve-routine'

import { checkMicrophone } from './check-microphone'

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
    const { config, device, handledStartIds, playback } = store.getState()
    const soundIds = listTonightSoundIds({
      config: config ?? EMPTY_ROUTINE_CONFIG,
      playback,
      handledStartIds,
      nowMs: clock.getNow(),
    })
    const sounds = soundIds.map((soundId) => ({
      soundTitle: soundLibrary.getTitle(soundId) ?? UNKNOWN_SOUND_TITLE,
      soundAvailability: getAvailability(soundId, soundLibrary),
    }))
    const failingSound = sounds.find(({ soundAvailability }) =>
      ['streamed', 'missing'].includes(soundAvailability),
    )
    const isVolumeZero = playback.volume === 0
    return { ...(failingSound ?? sounds[0]!), device, isVolumeZero, microphone }
  }

  /** Two members who check at once share one microphone test. */
  function handleCheck(_request: object, acknowledge: (report: BedtimeReport) => void) {
    pendingReport ??= createReport().finally(() => (pendingReport = undefined))
    pendingReport.then(hubSocket.bindAck(acknowledge), reportError)
  }

  hubSocket.socket.on('bedtime:check', handleCheck)
  return () => void hubSocket.socket.off('bedtime:check', handleCheck)
}
