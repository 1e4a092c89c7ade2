import { PlayerContainer } from '@/features/remote-control/PlayerContainer'
import { NextStartContainer } from '@/features/schedule/NextStartContainer'

export default function PlayerRoute() {
  return <PlayerContainer overlay={<NextStartContainer />} />
}
