import { useLocalSearchParams } from 'expo-router'

import { AddHubContainer } from '@/features/pairing/AddHubContainer'
import { ReplaceHubContainer } from '@/features/pairing/ReplaceHubContainer'

export default function AddHubRoute() {
  const { nurseryId } = useLocalSearchParams<{ nurseryId?: string }>()
  return nurseryId ? <ReplaceHubContainer nurseryId={nurseryId} /> : <AddHubContainer />
}
