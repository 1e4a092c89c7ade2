import { millisecondsInMinute } from 'date-fns/constants'

import type { MusicKind, MusicQuery } from '@/api/generated/types.gen'
import type { MusicService } from '@/services/music'

import type { HubExtension } from './hub-runtime'
import type { MusicAnswer } from './hub-socket'
import type { MusicIndex } from './music-index'
import { selectMusicPage } from './music-page'

/** Reading a large library can outlast a request. The retry then finds the result. */
const MAX_INDEX_AGE_MS = 30_000
/** Time for a parent to walk to the Hub. */
const ACCESS_REQUEST_TIMEOUT_MS = 10 * millisecondsInMinute

/** Answers the pages that Remotes ask for, and asks on the Hub's screen for missing access. */
export function createMusicServer(music: MusicService, index: MusicIndex): HubExtension {
  return ({ store, hubSocket }, { clock, reportError }) => {
    const loadTimesMs = new Map<MusicKind, number>()
    let cancelAccessRequest: (() => void) | undefined

    function setAccessRequested(isMusicAccessRequested: boolean) {
      cancelAccessRequest?.()
      store.setState({ isMusicAccessRequested })
      if (!isMusicAccessRequested) return
      cancelAccessRequest = clock.schedule(
        () => setAccessRequested(false),
        ACCESS_REQUEST_TIMEOUT_MS,
      )
    }

    /** Later pages come from the same list as the first, so that no item repeats. */
    async function getItems({ kind, offset }: MusicQuery) {
      const items = index.getItems(kind)
      const ageMs = clock.getMonotonicMs() - (loadTimesMs.get(kind) ?? -Infinity)
      if (items?.length && (offset || ageMs < MAX_INDEX_AGE_MS)) return items
      const loadedItems = await index.loadItems(kind)
      loadTimesMs.set(kind, clock.getMonotonicMs())
      return loadedItems
    }

    async function answerQuery(query: MusicQuery): Promise<MusicAnswer> {
      if (store.getState().config === null) return { errorCode: 'musicUnavailable' }
      const isAuthorized = await music.isAuthorized()
      setAccessRequested(!isAuthorized)
      if (!isAuthorized) return { errorCode: 'musicNotAuthorized' }
      return { provider: music.provider, ...selectMusicPage(await getItems(query), query) }
    }

    function handleQuery(query: MusicQuery, acknowledge: (answer: MusicAnswer) => void) {
      const sendAnswer = hubSocket.bindAck(acknowledge)
      answerQuery(query).then(sendAnswer, (error: unknown) => {
        reportError(error)
        sendAnswer({ errorCode: 'musicUnavailable' })
      })
    }

    hubSocket.socket.on('music:list', handleQuery)
    return () => {
      hubSocket.socket.off('music:list', handleQuery)
      cancelAccessRequest?.()
    }
  }
}
