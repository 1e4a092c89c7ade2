import type { SoundPlayer, SoundPlayerStatus } from '@/services/sound-player'

import type { HubDependencies } from './hub-dependencies'

/**
 * Returns a player that never throws: an unknown `soundId` or an exception from the native player
 * becomes the `failed` status, from which the Hub recovers.
 */
export function openSoundPlayer(
  soundId: string,
  { createSoundPlayer, soundLibrary, reportError }: HubDependencies,
): SoundPlayer {
  let player: SoundPlayer | undefined
  let statusListener: ((status: SoundPlayerStatus) => void) | undefined

  // The status is reported in a microtask because the caller may be in the middle of a tick.
  function callPlayer(call: () => void) {
    try {
      call()
    } catch (error) {
      reportError(error)
      void Promise.resolve().then(() => statusListener?.('failed'))
    }
  }

  callPlayer(() => {
    const source = soundLibrary.findSource(soundId)
    if (source === null) throw new Error(`No source for soundId "${soundId}"`)
    player = source.type === 'music' ? source.createPlayer() : createSoundPlayer(source)
  })

  return {
    play: () => callPlayer(() => player?.play()),
    pause: () => callPlayer(() => player?.pause()),
    setVolume: (volume) => callPlayer(() => player?.setVolume(volume)),
    getRemainingMs: () => player?.getRemainingMs?.(),
    release: () => callPlayer(() => player?.release()),
    subscribe(listener) {
      statusListener = listener
      const unsubscribe = player?.subscribe(listener)
      return () => {
        statusListener = undefined
        unsubscribe?.()
      }
    },
  }
}
