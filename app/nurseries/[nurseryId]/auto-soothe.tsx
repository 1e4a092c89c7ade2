import { AutoSootheContainer } from '@/features/auto-soothe/AutoSootheContainer'

export default function AutoSootheRoute() {
  return <AutoSootheContainer />
}
