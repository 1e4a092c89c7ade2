import { createContext, use } from 'react'
import { useStore } from 'zustand'

import type { HubState } from '@/stores/hub-store'

import type { HubRuntime } from './hub-runtime'

export const HubRuntimeContext = createContext<HubRuntime | null>(null)

export function useHubRuntime(): HubRuntime {
  const runtime = use(HubRuntimeContext)
  if (runtime === null) throw new Error('useHubRuntime requires a HubRuntimeProvider ancestor')
  return runtime
}

export function useHubState<Selection>(selector: (state: HubState) => Selection): Selection {
  return useStore(useHubRuntime().store, selector)
}
