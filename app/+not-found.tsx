import { NotFoundContainer } from '@/features/app-shell/NotFoundContainer'

export default function NotFoundRoute() {
  return <NotFoundContainer />
}
