import { isPlaybackActive } from '@/playback/playback-state'
import type { SoundPlayer } from '@/services/sound-player'

import { type AudioChannel, type AudioFrame, createAudioChannel } from './audio-channel'

/** Holds a loaded channel for the chosen sound, and crossfades from the previous ones. */
export interface AudioMixer {
  getChannel(): AudioChannel
  /** Replaces the channel with a paused one, so that a later start has no delay. */
  loadSound(soundId: string): void
  /** Replaces the channel with a new one for the same sound. */
  reloadSound(): void
  render(frame: AudioFrame): void
  isRamping(): boolean
  /** Pauses every channel at once. */
  stop(): void
  release(): void
}

interface AudioMixerOptions {
  initialSoundId: string
  createPlayer(soundId: string): SoundPlayer
  onStatus(): void
}

export function createAudioMixer(options: AudioMixerOptions): AudioMixer {
  const outgoingChannels = new Set<AudioChannel>()
  let soundId = options.initialSoundId
  let channel = createChannel()

  function createChannel() {
    return createAudioChannel(options.createPlayer(soundId), options.onStatus)
  }

  function reloadSound() {
    channel.retire()
    outgoingChannels.add(channel)
    channel = createChannel()
  }

  function releaseOutgoing(outgoing: AudioChannel) {
    outgoingChannels.delete(outgoing)
    outgoing.release()
  }

  return {
    getChannel: () => channel,
    loadSound(nextSoundId) {
      soundId = nextSoundId
      reloadSound()
    },
    reloadSound,
    render(frame) {
      channel.render(frame)
      // The previous sound fills the time that the next one takes to load.
      const isLoading = isPlaybackActive(frame.playback) && channel.getStatus() !== 'playing'
      for (const outgoing of outgoingChannels) {
        outgoing.render(isLoading ? frame : { ...frame, duckingGain: 0 })
        if (outgoing.isSilent()) releaseOutgoing(outgoing)
      }
    },
    isRamping: () => channel.isRamping() || outgoingChannels.size > 0,
    stop() {
      outgoingChannels.forEach(releaseOutgoing)
      channel.stop()
    },
    release() {
      outgoingChannels.forEach(releaseOutgoing)
      channel.release()
    },
  }
}
