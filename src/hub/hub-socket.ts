import type {
  CommandEvent,
  CommandRefusal,
  CommandSuccess,
  HubConfig,
  HubHeartbeat,
  PairRequestEvent,
  PlaybackState,
} from '@/api/generated/types.gen'
import type { SocketConnection } from '@/api/socket'

export type CommandAnswer = CommandSuccess | CommandRefusal

type ServerToHubEvents = {
  'hub:config': (config: HubConfig) => void
  'pair:request': (request: PairRequestEvent) => void
  command: (command: CommandEvent, acknowledge: (answer: CommandAnswer) => void) => void
}

type HubToServerEvents = {
  'hub:status': (heartbeat: HubHeartbeat) => void
  'playback:state': (playback: PlaybackState) => void
}

export type HubSocket = SocketConnection<ServerToHubEvents, HubToServerEvents>
