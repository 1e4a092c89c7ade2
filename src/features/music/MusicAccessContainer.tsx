import { useState } from 'react'

import { useHubRuntime, useHubState } from '@/hub/hub-runtime-context'
import { useServices } from '@/services/services-context'

import { MusicAccessView } from './MusicAccessView'

/** Shown on the Hub for a while after a Remote has asked for music that is not allowed yet. */
export function MusicAccessContainer() {
  const { music, reportError } = useServices()
  const { store } = useHubRuntime()
  const isRequested = useHubState((state) => state.isMusicAccessRequested && state.config !== null)
  const [isDenied, setIsDenied] = useState(false)

  async function authorizeMusic() {
    const isAuthorized = await music.authorize()
    setIsDenied(!isAuthorized)
    if (isAuthorized) store.setState({ isMusicAccessRequested: false })
  }

  if (!isRequested) return null
  return (
    <MusicAccessView
      isDenied={isDenied}
      onAllow={() => void authorizeMusic().catch(reportError)}
      onOpenSettings={() => {
        setIsDenied(false)
        music.openSettings().catch(reportError)
      }}
    />
  )
}
