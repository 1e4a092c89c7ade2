import { Redirect, useLocalSearchParams } from 'expo-router'

import { CodeEntryContainer } from '@/features/auth/CodeEntryContainer'

export default function CodeEntryRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>()
  return email ? <CodeEntryContainer email={email} /> : <Redirect href="/sign-in/email" />
}
