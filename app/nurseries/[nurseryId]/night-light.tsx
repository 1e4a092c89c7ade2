import { NightLightContainer } from '@/features/night-light/NightLightContainer'

export default function NightLightRoute() {
  return <NightLightContainer />
}
