import { PlayerContainer } from '@/features/remote-control/PlayerContainer'

export default function PlayerRoute() {
  return <PlayerContainer />
}
