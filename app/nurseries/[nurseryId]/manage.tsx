import { ManageNurseryContainer } from '@/features/members/ManageNurseryContainer'

export default function ManageNurseryRoute() {
  return <ManageNurseryContainer />
}
