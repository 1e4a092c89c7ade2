import { ScheduleContainer } from '@/features/schedule/ScheduleContainer'

export default function ScheduleRoute() {
  return <ScheduleContainer />
}
