import { DeleteAccountContainer } from '@/features/account/DeleteAccountContainer'

export default function DeleteAccountRoute() {
  return <DeleteAccountContainer />
}
