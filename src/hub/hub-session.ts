import { listSounds, unpairHub } from '@/api/generated/sdk.gen'
import type { HubSession } from '@/api/generated/types.gen'
import { openSocket } from '@/api/socket'
import { isPlaybackActive } from '@/playback/playback-state'
import type { Services } from '@/services/services'
import type { HubState } from '@/stores/hub-store'
import { clearSession, useSessionStore } from '@/stores/session-store'

import { systemClock } from './clock'
import { type HubExtension, type HubRuntime, startHubRuntime } from './hub-runtime'
import { addMusicToLibrary } from './music-sound-library'
import { loadServerSoundLibrary } from './server-sound-library'

const runtimesByToken = new Map<string, Promise<HubRuntime>>()

/**
 * Returns the one runtime of `session`, and starts it if needed. It lasts as long as the session,
 * so the sound continues when Android destroys the activity and React unmounts.
 */
export function getSessionRuntime(
  session: HubSession,
  services: Services,
  extensions?: readonly HubExtension[],
): Promise<HubRuntime> {
  const runtime =
    runtimesByToken.get(session.token) ?? startSessionRuntime(session, services, extensions)
  runtimesByToken.set(session.token, runtime)
  return runtime
}

async function startSessionRuntime(
  { hubId, token }: HubSession,
  services: Services,
  extensions: readonly HubExtension[] = [],
): Promise<HubRuntime> {
  const { apiUrl } = services
  const { soundLibrary: serverSoundLibrary, syncSounds } = await loadServerSoundLibrary({
    ...services,
    hubId,
    fetchSounds: async () => (await listSounds({ throwOnError: true })).data,
  })
  const { soundLibrary, serveMusic } = addMusicToLibrary(serverSoundLibrary, services)
  const runtime = await startHubRuntime(
    {
      ...services,
      hubId,
      clock: systemClock,
      soundLibrary,
      openHubSocket: (onSessionRefused) => openSocket({ apiUrl, token, onSessionRefused }),
      requestUnpair: () => unpairHub({ throwOnError: true }),
    },
    [syncSounds, serveMusic, ...extensions],
  )

  const unsubscribeHub = runtime.store.subscribe(signOutIfRevoked)
  const unsubscribeSession = useSessionStore.subscribe(disposeIfSignedOut)

  function disposeIfSignedOut() {
    if (useSessionStore.getState().session?.token === token) return
    unsubscribeHub()
    unsubscribeSession()
    runtimesByToken.delete(token)
    runtime.dispose()
  }

  disposeIfSignedOut()
  return runtime
}

/** Revocation does not stop a sound, so a revoked Hub signs out only once it is silent. */
function signOutIfRevoked({ connection, playback }: HubState): void {
  // Deferred, because the runtime must not be disposed in the middle of its own tick.
  if (connection === 'revoked' && !isPlaybackActive(playback)) queueMicrotask(clearSession)
}
