import { type ReactNode, useEffect, useState } from 'react'

import { useServices } from '@/services/services-context'
import { useSessionStore } from '@/stores/session-store'

import type { HubExtension, HubRuntime } from './hub-runtime'
import { HubRuntimeContext } from './hub-runtime-context'
import { getSessionRuntime } from './hub-session'

interface HubRuntimeProviderProps {
  /** Read once, when the runtime starts. */
  extensions?: readonly HubExtension[]
  children: ReactNode
}

/** Renders `children` once the Hub's stored state has been restored. */
export function HubRuntimeProvider({ extensions, children }: HubRuntimeProviderProps) {
  const services = useServices()
  const session = useSessionStore((state) => state.session)
  const [runtime, setRuntime] = useState<HubRuntime | null>(null)

  useEffect(() => {
    if (session?.kind !== 'hub') return
    void getSessionRuntime(session, services, extensions).then(setRuntime)
  }, [session, services, extensions])

  return runtime && <HubRuntimeContext value={runtime}>{children}</HubRuntimeContext>
}
