import { EmailEntryContainer } from '@/features/auth/EmailEntryContainer'

export default function EmailEntryRoute() {
  return <EmailEntryContainer />
}
