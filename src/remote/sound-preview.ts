import type { Services } from '@/services/services'
import type { SoundPlayer } from '@/services/sound-player'

import type { SoundSummary } from './use-sounds'

const PREVIEW_DURATION_MS = 30_000
const LOAD_TIMEOUT_MS = 20_000
const PREVIEW_VOLUME = 0.7

export type PreviewStatus = 'loading' | 'playing' | 'ended' | 'failed'

/** Plays the start of `sound` on this phone. Returns the function that stops it early. */
export function startSoundPreview(
  { id: soundId, audioUrl }: SoundSummary,
  services: Pick<Services, 'apiUrl' | 'audioSession' | 'createSoundPlayer'>,
  onStatus: (status: PreviewStatus) => void,
): () => void {
  let player: SoundPlayer | undefined
  let unsubscribe: (() => void) | undefined
  let hasStarted = false
  let isStopped = false
  let timeout = setTimeout(() => finishPreview('failed'), LOAD_TIMEOUT_MS)

  function stopPreview() {
    if (isStopped) return
    isStopped = true
    clearTimeout(timeout)
    unsubscribe?.()
    player?.release()
  }

  function finishPreview(status: 'ended' | 'failed') {
    if (isStopped) return
    stopPreview()
    onStatus(status)
  }

  function startPlayer() {
    if (isStopped) return
    player = services.createSoundPlayer(
      audioUrl
        ? { type: 'stream', soundId, uri: services.apiUrl + audioUrl }
        : { type: 'bundled', soundId },
    )
    unsubscribe = player.subscribe((status) => {
      if (status === 'failed') finishPreview('failed')
      // A call or unplugged headphones end the preview; the system must not resume it.
      if (status === 'paused' && hasStarted) finishPreview('ended')
      if (status !== 'playing' || hasStarted) return
      hasStarted = true
      clearTimeout(timeout)
      timeout = setTimeout(() => finishPreview('ended'), PREVIEW_DURATION_MS)
      onStatus('playing')
    })
    player.setVolume(PREVIEW_VOLUME)
    player.play()
  }

  services.audioSession
    .activate()
    .then(startPlayer)
    .catch(() => finishPreview('failed'))
  return stopPreview
}
