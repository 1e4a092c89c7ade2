import { WelcomeContainer } from '@/features/auth/WelcomeContainer'

export default function WelcomeRoute() {
  return <WelcomeContainer />
}
