import type { ErrorBoundaryProps } from 'expo-router'
import { useEffect } from 'react'

import { useServices } from '@/services/services-context'

import { AppProviders } from './AppProviders'
import { CrashView } from './CrashView'

/** Replaces the root layout, so it mounts the providers itself. */
export function CrashContainer({ error, retry }: ErrorBoundaryProps) {
  const { reportError } = useServices()

  useEffect(() => reportError(error), [error, reportError])

  return (
    <AppProviders>
      <CrashView onRetry={retry} />
    </AppProviders>
  )
}
