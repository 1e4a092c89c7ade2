import { RoleChoiceContainer } from '@/features/auth/RoleChoiceContainer'

export default function RoleChoiceRoute() {
  return <RoleChoiceContainer />
}
