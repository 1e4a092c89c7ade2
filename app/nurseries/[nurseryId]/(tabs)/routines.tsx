import { RoutinesContainer } from '@/features/routines/RoutinesContainer'

export default function RoutinesRoute() {
  return <RoutinesContainer />
}
