import type {
  CreateSoundPlayer,
  SoundPlayer,
  SoundPlayerStatus,
  SoundSource,
} from '@/services/sound-player'

export interface FakeSoundPlayer extends SoundPlayer {
  soundId: string
  sourceType: SoundSource['type']
  status: SoundPlayerStatus
  volume: number
  remainingMs?: number
  /** Changes the status as the system would, without being asked. */
  emitStatus(status: SoundPlayerStatus): void
}

export interface FakeSoundPlayers {
  createSoundPlayer: CreateSoundPlayer
  /** The players that have not been released, oldest first. */
  players: FakeSoundPlayer[]
  /** The status that `play()` leads to, by sound id. Other sounds start playing. */
  startStatuses: Map<string, SoundPlayerStatus>
  getPlayingSoundIds(): string[]
  /** The sum of the volumes of all players that are playing. */
  getOutputVolume(): number
  /** Sends the periodic status event of every player that is playing. */
  emitProgress(): void
}

export function createFakeSoundPlayers(): FakeSoundPlayers {
  const players: FakeSoundPlayer[] = []
  const startStatuses = new Map<string, SoundPlayerStatus>()
  const getPlayingPlayers = () => players.filter((player) => player.status === 'playing')

  function createSoundPlayer({ soundId, type }: SoundSource): FakeSoundPlayer {
    const listeners = new Set<(status: SoundPlayerStatus) => void>()
    const player: FakeSoundPlayer = {
      soundId,
      sourceType: type,
      status: 'paused',
      volume: 0,
      emitStatus(status) {
        player.status = status
        listeners.forEach((listener) => listener(status))
      },
      play: () => player.emitStatus(startStatuses.get(soundId) ?? 'playing'),
      pause: () => player.emitStatus('paused'),
      setVolume(volume) {
        player.volume = volume
      },
      subscribe(listener) {
        listeners.add(listener)
        return () => listeners.delete(listener)
      },
      getRemainingMs: () => player.remainingMs,
      release: () => void players.splice(players.indexOf(player), 1),
    }
    players.push(player)
    return player
  }

  return {
    createSoundPlayer,
    players,
    startStatuses,
    getPlayingSoundIds: () => getPlayingPlayers().map((player) => player.soundId),
    getOutputVolume: () => getPlayingPlayers().reduce((sum, player) => sum + player.volume, 0),
    emitProgress: () => getPlayingPlayers().forEach((player) => player.emitStatus('playing')),
  }
}
