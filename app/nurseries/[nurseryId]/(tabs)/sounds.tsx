import { SoundsContainer } from '@/features/sounds/SoundsContainer'

export default function SoundsRoute() {
  return <SoundsContainer />
}
