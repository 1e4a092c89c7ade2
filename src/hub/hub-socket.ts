import type {
  BedtimeReport,
  CommandEvent,
  CommandRefusal,
  CommandSuccess,
  CryDetection,
  ErrorResponse,
  HubConfig,
  HubHeartbeat,
  InsightBatch,
  MonitorAnswer,
  MonitorIce,
  MonitorIceEvent,
  MonitorLease,
  MonitorOfferEvent,
  MonitorRefusal,
  MonitorRevocation,
  MusicPage,
  MusicQuery,
  MusicRefusal,
  PairRequestEvent,
  PlaybackState,
} from '@/api/generated/types.gen'
import type { SocketConnection } from '@/api/socket'

export type CommandAnswer = CommandSuccess | CommandRefusal
export type MusicAnswer = MusicPage | MusicRefusal

type ServerToHubEvents = {
  'bedtime:check': (request: object, acknowledge: (report: BedtimeReport) => void) => void
  'hub:config': (config: HubConfig) => void
  'monitor:offer': (offer: MonitorOfferEvent) => void
  'monitor:ice': (ice: MonitorIceEvent) => void
  'monitor:revoke': (revocation: MonitorRevocation) => void
  'music:list': (query: MusicQuery, acknowledge: (answer: MusicAnswer) => void) => void
  'pair:request': (request: PairRequestEvent) => void
  command: (command: CommandEvent, acknowledge: (answer: CommandAnswer) => void) => void
}

type HubToServerEvents = {
  'hub:status': (heartbeat: HubHeartbeat) => void
  'monitor:answer': (answer: MonitorAnswer) => void
  'monitor:refusal': (refusal: MonitorRefusal) => void
  'monitor:ice': (ice: MonitorIce) => void
  'monitor:lease': (
    lease: MonitorLease,
    onAck: (ack?: MonitorLease | ErrorResponse) => void,
  ) => void
  'playback:state': (playback: PlaybackState) => void
  'cry:detected': (detection: CryDetection) => void
  'insights:upload': (batch: InsightBatch, acknowledge: (refusal?: ErrorResponse) => void) => void
}

export type HubSocket = SocketConnection<ServerToHubEvents, HubToServerEvents>
