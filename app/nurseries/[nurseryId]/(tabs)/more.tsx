import { MoreContainer } from '@/features/settings/MoreContainer'

export default function MoreRoute() {
  return <MoreContainer />
}
