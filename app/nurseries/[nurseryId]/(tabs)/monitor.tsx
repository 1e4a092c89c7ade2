import { MonitorContainer } from '@/features/monitor/MonitorContainer'
import { useNursery } from '@/remote/nursery-context'

export default function MonitorRoute() {
  return <MonitorContainer key={useNursery().id} />
}
