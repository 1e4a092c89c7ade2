import { useLocalSearchParams } from 'expo-router'

import { FIRST_ROUTE_NAMES, useAppArea } from '@/features/app-shell/app-area'
import { InviteSignInContainer } from '@/features/members/InviteSignInContainer'
import { JoinContainer } from '@/features/members/JoinContainer'

export default function JoinRoute() {
  // A link that repeats the parameter yields an array.
  const code = useLocalSearchParams().code?.toString()
  const area = useAppArea()

  if (area === 'remote') return <JoinContainer key={code} linkCode={code} />
  return <InviteSignInContainer linkCode={code} signInHref={`/${FIRST_ROUTE_NAMES[area]}`} />
}
