import type { AudioOutput, AudioSession, AudioSessionEvent } from '@/services/audio-session'
import type { SoundPlayer, SoundPlayerStatus, SoundSource } from '@/services/sound-player'

import type { Timer } from './event-loop'
import type { Simulation } from './simulation'

/** The longest interval that the `SoundPlayer` contract allows. */
const STATUS_INTERVAL_MS = 500
const MAX_START_DELAY_MS = 300

/** `dead` stops the sound, sends no event and ignores later calls. */
export type PlayerFault = 'paused' | 'failed' | 'dead'

export interface SimulatedPlayer {
  soundId: string
  /** What comes out of the speaker: the volume while playing, otherwise 0. */
  level: number
  isPlaying: boolean
  isDead: boolean
  updateLevel(): void
  applyFault(fault: PlayerFault): void
}

export type AudioHardware = ReturnType<typeof createAudioHardware>

/**
 * The Hub's players and audio session, which answer late as native ones do. `onLevelChange` is
 * called for each change of a level that the app causes.
 */
export function createAudioHardware(
  { loop, random }: Simulation,
  onLevelChange: (player: SimulatedPlayer, previousLevel: number) => void,
) {
  /** The players that have not been released, oldest first. */
  const players: SimulatedPlayer[] = []
  let sessionListener: ((event: AudioSessionEvent) => void) | undefined

  function createSoundPlayer({ soundId }: SoundSource): SoundPlayer {
    let listener: ((status: SoundPlayerStatus) => void) | undefined
    let statusTimer: Timer | undefined
    let volume = 0
    let isBroken = false

    function updateLevel() {
      const previousLevel = player.level
      player.level = player.isPlaying ? volume : 0
      if (player.level !== previousLevel) onLevelChange(player, previousLevel)
    }

    function reportPlaying() {
      statusTimer = loop.schedule(reportPlaying, STATUS_INTERVAL_MS)
      listener?.('playing')
    }

    function startOutput() {
      if (hardware.isInterrupted) return listener?.('paused')
      player.isPlaying = true
      updateLevel()
      reportPlaying()
    }

    function pause() {
      loop.cancel(statusTimer)
      player.isPlaying = false
      updateLevel()
    }

    const player: SimulatedPlayer = {
      soundId,
      level: 0,
      isPlaying: false,
      isDead: false,
      updateLevel,
      applyFault(fault) {
        if (isBroken) return
        isBroken = fault !== 'paused'
        player.isDead = fault === 'dead'
        player.level = 0
        pause()
        if (fault !== 'dead') listener?.(fault)
      },
    }
    players.push(player)

    return {
      play() {
        if (isBroken || player.isPlaying) return
        loop.cancel(statusTimer)
        statusTimer = loop.schedule(startOutput, random.getInteger(5, MAX_START_DELAY_MS))
      },
      pause,
      setVolume(nextVolume) {
        volume = nextVolume
        updateLevel()
      },
      subscribe(nextListener) {
        listener = nextListener
        return () => (listener = undefined)
      },
      release() {
        pause()
        players.splice(players.indexOf(player), 1)
      },
    }
  }

  const audioSession: AudioSession = {
    async activate() {
      if (hardware.isInterrupted) throw new Error('Another app holds the audio session')
    },
    hold: async () => () => {},
    setNowPlaying() {},
    subscribe(listener) {
      sessionListener = listener
      listener({ type: 'outputChanged', output: hardware.output })
      return () => (sessionListener = undefined)
    },
  }

  function pauseAll() {
    const playingPlayers = players.filter(({ isPlaying }) => isPlaying)
    playingPlayers.forEach((player) => Object.assign(player, { isPlaying: false, level: 0 }))
    playingPlayers.forEach((player) => player.applyFault('paused'))
  }

  const hardware = {
    players,
    audioSession,
    createSoundPlayer,
    isInterrupted: false,
    output: 'speaker' as AudioOutput,
    getLevel: () => players.reduce((sum, { level }) => sum + level, 0),
    emit: (event: AudioSessionEvent) => sessionListener?.(event),

    beginInterruption() {
      hardware.isInterrupted = true
      pauseAll()
      hardware.emit({ type: 'interruptionBegan' })
    },

    endInterruption(isAnnounced: boolean) {
      hardware.isInterrupted = false
      if (isAnnounced) hardware.emit({ type: 'interruptionEnded' })
    },

    /** The system may pause the players before it reports the route, or after. */
    changeOutput(output: AudioOutput, pauseDelayMs: number | null) {
      hardware.output = output
      // The new output starts from silence.
      players.forEach((player) => (player.level = 0))
      if (pauseDelayMs === 0) pauseAll()
      else if (pauseDelayMs !== null) loop.schedule(pauseAll, pauseDelayMs)
      hardware.emit({ type: 'outputChanged', output })
      players.forEach((player) => player.updateLevel())
    },

    /** Frees everything that a killed process held. */
    releaseAll() {
      sessionListener = undefined
      players.splice(0).forEach((player) => player.applyFault('dead'))
    },
  }
  return hardware
}
