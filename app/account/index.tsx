import { AccountContainer } from '@/features/account/AccountContainer'

export default function AccountRoute() {
  return <AccountContainer />
}
