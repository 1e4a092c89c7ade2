import { shallow } from 'zustand/vanilla/shallow'

import { INITIAL_PLAYBACK } from '@/playback/playback-state'
import type { HubState, HubStore } from '@/stores/hub-store'

import { createHubRecord, type HubRecordDependencies } from './hub-record'

const STORAGE_KEY = 'hub'
/** Raise it, and convert older records in `loadHubState`, when a stored field changes shape. */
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

function createStateRecord(dependencies: HubRecordDependencies) {
  return createHubRecord<{ state: StoredState }>(STORAGE_KEY, STORAGE_VERSION, dependencies)
}

function selectStoredState(state: HubState): StoredState {
  return Object.fromEntries(STORED_KEYS.map((key) => [key, state[key]])) as StoredState
}

export async function loadHubState(
  dependencies: HubRecordDependencies,
): Promise<StoredState | undefined> {
  const state = (await createStateRecord(dependencies).load())?.state
  // A field that was added to `playback` after the record was written takes its initial value.
  return state && { ...state, playback: { ...INITIAL_PLAYBACK, ...state.playback } }
}

/**
 * Saves after every change. Changes made in one synchronous run share a write, so a command's
 * effect is never stored without its id.
 */
export function persistHubState(store: HubStore, dependencies: HubRecordDependencies): () => void {
  const record = createStateRecord(dependencies)
  let isSaveScheduled = false

  function saveState() {
    isSaveScheduled = false
    return record.save({ state: selectStoredState(store.getState()) })
  }

  return store.subscribe((state, previous) => {
    if (isSaveScheduled || shallow(selectStoredState(state), selectStoredState(previous))) return
    isSaveScheduled = true
    void Promise.resolve().then(saveState)
  })
}
