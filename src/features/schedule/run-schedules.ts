import { lightFormat } from 'date-fns/lightFormat'
import { shallow } from 'zustand/vanilla/shallow'

import type { UpcomingStart } from '@/api/generated/types.gen'
import { startHeartbeat } from '@/hub/heartbeat'
import type { HubExtension } from '@/hub/hub-runtime'
import {
  listDueStarts,
  listUpcomingStarts,
  MAX_START_DELAY_MS,
  type ScheduledStart,
  type ScheduleInput,
} from '@/playback/schedule'

const MAX_HANDLED_START_COUNT = 200

/** Starts routines by the Hub's own clock and time zone, and reports what comes next. */
export const runSchedules: HubExtension = ({ store, hubSocket, dispatch }, { clock }) => {
  let cancelTimer: (() => void) | undefined

  function getInput(): ScheduleInput {
    const { config, handledStartIds, playback } = store.getState()
    return {
      routines: config?.routines ?? [],
      handledStartIds,
      skippedStartIds: playback.skippedStartIds,
      now: new Date(clock.getNow()),
    }
  }

  /** Of routines that share a time, the oldest plays. It is also the one that Remotes name. */
  function handleDueStarts() {
    const input = getInput()
    const dueStarts = listDueStarts(input)
    if (dueStarts.length === 0) return
    const handledStartIds = [...input.handledStartIds, ...dueStarts.map(({ id }) => id)]
    store.setState({ handledStartIds: handledStartIds.slice(-MAX_HANDLED_START_COUNT) })
    const start = dueStarts.find(({ id }) => !input.skippedStartIds.includes(id))
    if (start) dispatch({ type: 'startScheduled', routineId: start.routine.id })
  }

  function serializeStart({ id, routine, date }: ScheduledStart): UpcomingStart {
    return {
      id,
      routineName: routine.name,
      localTime: lightFormat(date, "yyyy-MM-dd'T'HH:mm"),
      startsAt: new Date(date.getTime() + hubSocket.clock.getOffsetMs()).toISOString(),
      isSkipped: store.getState().playback.skippedStartIds.includes(id),
    }
  }

  function reportUpcomingStarts(upcomingStarts: UpcomingStart[]) {
    const { device } = store.getState()
    const previous = device.upcomingStarts ?? []
    const isUnchanged =
      previous.length === upcomingStarts.length &&
      previous.every((start, index) => shallow(start, upcomingStarts[index]))
    if (!isUnchanged) store.setState({ device: { ...device, upcomingStarts } })
  }

  function checkSchedules() {
    handleDueStarts()
    const starts = listUpcomingStarts(getInput())
    reportUpcomingStarts(starts.map(serializeStart))

    // A long timer would not follow a clock change, so it only covers the last seconds.
    cancelTimer?.()
    const delayMs = (starts[0]?.date.getTime() ?? Infinity) - clock.getNow()
    cancelTimer = delayMs < MAX_START_DELAY_MS ? clock.schedule(checkSchedules, delayMs) : undefined
  }

  const unsubscribe = store.subscribe((state, previous) => {
    const hasSkipChanged = state.playback.skippedStartIds !== previous.playback.skippedStartIds
    if (hasSkipChanged || state.config !== previous.config) checkSchedules()
    if (state.connection === 'online' && previous.connection !== 'online') {
      void hubSocket.refreshClock().then(checkUnlessStopped)
    }
  })
  const stopHeartbeat = startHeartbeat(hubSocket, clock, checkSchedules)
  let isStopped = false

  function checkUnlessStopped() {
    if (!isStopped) checkSchedules()
  }

  checkSchedules()
  return () => {
    isStopped = true
    unsubscribe()
    stopHeartbeat()
    cancelTimer?.()
  }
}
