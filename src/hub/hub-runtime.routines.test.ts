import { ROUTINE } from '../../test/api-samples'
import { getLargestStep, startTestHub, type TestHub, waitUntil } from '../../test/start-test-hub'
import { selectPinnedSoundIds } from './pinned-sounds'

const GO_TO_ROUTINE = { ...ROUTINE, id: 'go-to-routine', soundId: 'goTo', volume: 0.9 }

let hub: TestHub

beforeEach(async () => {
  hub = await startTestHub()
  hub.server.updateConfig({ routines: [ROUTINE, GO_TO_ROUTINE], goToSoundId: 'ocean-waves' })
  await waitUntil(() => hub.getState().config?.goToSoundId === 'ocean-waves')
})

afterEach(() => hub.close())

it('plays the Go-To Sound for a routine that follows it', async () => {
  await hub.sendCommand({ type: 'startRoutine', routineId: GO_TO_ROUTINE.id })

  expect(hub.speaker.getPlayingSoundIds()).toEqual(['ocean-waves'])
})

it('ramps to the routine’s volume while the same sound plays', async () => {
  await hub.play('ocean-waves')

  hub.runtime.dispatch({ type: 'startRoutine', routineId: GO_TO_ROUTINE.id })

  const volumes = await hub.advance(2000)
  expect(volumes.at(-1)).toBeCloseTo(0.9)
  expect(getLargestStep([0.5, ...volumes])).toBeLessThan(0.1)
})

it('refuses a deleted routine and stays silent', async () => {
  const { error } = await hub.sendCommand({ type: 'startRoutine', routineId: 'deleted' })

  expect(error).toMatchObject({ code: 'routineNotFound' })
  expect(hub.speaker.getPlayingSoundIds()).toEqual([])
})

it('starts the Quick Timer by itself after a restart with no network', async () => {
  await hub.setNetwork('offline')
  await hub.restart()

  hub.runtime.dispatch({ type: 'startQuickTimer' })

  await hub.advance(2000)
  expect(hub.speaker.getPlayingSoundIds()).toEqual(['ocean-waves'])
})

it('falls back to white noise when the routine’s sound is gone', async () => {
  hub.server.updateConfig({ routines: [{ ...ROUTINE, soundId: 'deleted' }] })
  await waitUntil(() => hub.getState().config?.routines.length === 1)

  await hub.sendCommand({ type: 'startRoutine', routineId: ROUTINE.id })

  await hub.advance(2000)
  expect(hub.speaker.getPlayingSoundIds()).toEqual(['white-noise'])
})

it('pins the Go-To Sound and the routines’ sounds', () => {
  const expected = new Set(['white-noise', 'ocean-waves', 'night-rain'])

  expect(new Set(selectPinnedSoundIds(hub.getState()))).toEqual(expected)
})
