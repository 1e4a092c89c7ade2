import { lightFormat } from 'date-fns/lightFormat'

import { ROUTINE } from '../../../test/api-samples'
import { startTestHub, type TestHub, waitUntil } from '../../../test/start-test-hub'
import { runSchedules } from './run-schedules'

const MINUTE_MS = 60_000
const DELAY_MS = 5 * MINUTE_MS

let hub: TestHub

const getReportedStarts = () => hub.server.getState().hub.upcomingStarts ?? []

beforeEach(async () => {
  hub = await startTestHub({}, [runSchedules])
  const time = lightFormat(hub.clock.getNow() + DELAY_MS, 'HH:mm')
  await hub.configure({
    routines: [{ ...ROUTINE, schedule: { time, weekdays: [0, 1, 2, 3, 4, 5, 6] } }],
  })
  await waitUntil(() => getReportedStarts().length > 0)
})

afterEach(async () => {
  await hub.close()
  expect(hub.errors).toEqual([])
})

it('plays the routine on time with no network', async () => {
  await hub.setNetwork('offline')

  hub.clock.advance(DELAY_MS)
  await hub.advance(1000)

  expect(hub.speaker.getPlayingSoundIds()).toEqual([ROUTINE.soundId])
})

it('still starts after a restart with no network', async () => {
  await hub.setNetwork('offline')
  await hub.restart({ downtimeMs: MINUTE_MS })

  hub.clock.advance(DELAY_MS - MINUTE_MS)

  expect(hub.getPlayback().startReason).toBe('schedule')
})

it('does not start late after the Hub was off', async () => {
  await hub.restart({ downtimeMs: DELAY_MS + MINUTE_MS })

  await hub.advance(11_000)

  expect(hub.getPlayback().status).toBe('idle')
})

it('does not start again after a restart in the same minute', async () => {
  hub.clock.advance(DELAY_MS)
  hub.runtime.dispatch({ type: 'stop' })

  await hub.restart({ downtimeMs: 2000 })

  expect(hub.getPlayback().status).toBe('idle')
})

it('does not start again after the clock is set back', () => {
  hub.clock.advance(DELAY_MS)
  hub.runtime.dispatch({ type: 'stop' })

  hub.clock.shiftWallClock(-MINUTE_MS)
  hub.clock.advance(2 * MINUTE_MS)

  expect(hub.getPlayback().status).toBe('idle')
})

it('does not start later because a person’s sound ends just after its time', async () => {
  await hub.play('heartbeat')
  hub.clock.advance(DELAY_MS)

  hub.runtime.dispatch({ type: 'stop' })
  await hub.advance(11_000)

  expect(hub.getPlayback().status).toBe('idle')
})

it('remembers a skip across a restart', async () => {
  await hub.sendCommand({ type: 'skipStart', startId: getReportedStarts()[0]!.id, isSkipped: true })
  await hub.restart()

  hub.clock.advance(DELAY_MS + MINUTE_MS)

  expect(hub.getPlayback().status).toBe('idle')
})

it('starts after a skip is undone', async () => {
  const startId = getReportedStarts()[0]!.id
  await hub.sendCommand({ type: 'skipStart', startId, isSkipped: true })
  await hub.sendCommand({ type: 'skipStart', startId, isSkipped: false })

  hub.clock.advance(DELAY_MS)

  expect(hub.getPlayback().startReason).toBe('schedule')
})

it('reports a skipped start together with the next one', async () => {
  await hub.sendCommand({ type: 'skipStart', startId: getReportedStarts()[0]!.id, isSkipped: true })

  expect(getReportedStarts()).toMatchObject([{ isSkipped: true }, { isSkipped: false }])
})

it('drops the schedule with its routine', async () => {
  await hub.configure({ routines: [] })

  expect(hub.getState().device.upcomingStarts).toEqual([])
})
