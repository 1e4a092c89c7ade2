import { GenerateContainer } from '@/features/generation/GenerateContainer'

export default function GenerateRoute() {
  return <GenerateContainer />
}
