import fc from 'fast-check'

import { ROUTINE } from '../../test/api-samples'
import { applyActions } from '../../test/apply-actions'
import { commandArbitrary } from '../../test/playback-arbitraries'

const startArbitrary = fc.constantFrom(
  { type: 'startRoutine', routineId: ROUTINE.id } as const,
  { type: 'startScheduled', routineId: ROUTINE.id } as const,
  { type: 'startQuickTimer' } as const,
  { type: 'startSoothing' } as const,
)

it('holds a requested volume at the limit', () => {
  expect(applyActions([{ type: 'setVolume', volume: 0.9 }], { volumeLimit: 0.6 }).volume).toBe(0.6)
})

it('lowers a routine’s volume to the limit', () => {
  const state = applyActions([{ type: 'startRoutine', routineId: ROUTINE.id }], {
    volumeLimit: 0.2,
  })

  expect(state.volume).toBe(0.2)
})

it('does not raise the volume when the limit is lifted', () => {
  const limited = applyActions([{ type: 'play' }], { volumeLimit: 0.2 })

  expect(applyActions([{ type: 'tick' }], { volumeLimit: 1 }, limited).volume).toBe(0.2)
})

it('never exceeds the limit, whatever is asked for', () => {
  const actionsArbitrary = fc.array(fc.oneof(commandArbitrary, startArbitrary), { minLength: 1 })

  fc.assert(
    fc.property(actionsArbitrary, fc.integer({ min: 10, max: 100 }), (actions, limitPct) => {
      const volumeLimit = limitPct / 100
      expect(applyActions(actions, { volumeLimit }).volume).toBeLessThanOrEqual(volumeLimit)
    }),
  )
})
