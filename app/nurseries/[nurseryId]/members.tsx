import { MembersContainer } from '@/features/members/MembersContainer'

export default function MembersRoute() {
  return <MembersContainer />
}
