import { createContext, use } from 'react'

import type { NurseryDetails } from '@/api/generated/types.gen'

export const NurseryContext = createContext<NurseryDetails | null>(null)

/** The Nursery of the enclosing `/nurseries/[nurseryId]` route, already loaded. */
export function useNursery(): NurseryDetails {
  const nursery = use(NurseryContext)
  if (!nursery) throw new Error('useNursery requires a NurseryContext provider')
  return nursery
}
