import { shallow } from 'zustand/vanilla/shallow'

import type { HubState, HubStore } from '@/stores/hub-store'

import type { HubDependencies } from './hub-dependencies'

const STORAGE_KEY = 'hub'
/** Raise it, and convert older records in `loadHubState`, when `StoredState` changes shape. */
const STORAGE_VERSION = 1

const STORED_KEYS = [
  'captureConsent',
  'commandOutcomes',
  'config',
  'handledStartIds',
  'isUnpairPending',
  'lastActiveAt',
  'originalBrightness',
  'playback',
  'sootheStreak',
] as const

type StoredState = Pick<HubState, (typeof STORED_KEYS)[number]>

interface StoredRecord {
  version: number
  hubId: string
  state: StoredState
}

function selectStoredState(state: HubState): StoredState {
  return Object.fromEntries(STORED_KEYS.map((key) => [key, state[key]])) as StoredState
}

/** Resolves to undefined when the record is missing, unreadable or from another device session. */
export async function loadHubState({
  hubId,
  storage,
  reportError,
}: HubDependencies): Promise<StoredState | undefined> {
  try {
    const record: StoredRecord | null = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null')
    return record?.version === STORAGE_VERSION && record.hubId === hubId ? record.state : undefined
  } catch (error) {
    reportError(error)
    return undefined
  }
}

/**
 * Saves after every change. Changes made in one synchronous run share a write, so a command's
 * effect is never stored without its id.
 */
export function persistHubState(
  store: HubStore,
  { hubId, storage, reportError }: HubDependencies,
): () => void {
  let isSaveScheduled = false

  function saveState() {
    isSaveScheduled = false
    const state = selectStoredState(store.getState())
    const record: StoredRecord = { version: STORAGE_VERSION, hubId, state }
    return storage.setItem(STORAGE_KEY, JSON.stringify(record))
  }

  return store.subscribe((state, previous) => {
    if (isSaveScheduled || shallow(selectStoredState(state), selectStoredState(previous))) return
    isSaveScheduled = true
    Promise.resolve().then(saveState).catch(reportError)
  })
}
