import { setImmediate as flushPromises } from 'node:timers/promises'

import { addBatteryStateListener, BatteryState, getPowerStateAsync } from 'expo-battery'

import { battery } from './battery'

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }))
jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getPowerStateAsync: jest.fn(),
  addBatteryLevelListener: jest.fn(() => ({ remove: jest.fn() })),
  addBatteryStateListener: jest.fn(() => ({ remove: jest.fn() })),
}))

function setPowerState(batteryLevel: number, batteryState: BatteryState) {
  jest
    .mocked(getPowerStateAsync)
    .mockResolvedValue({ batteryLevel, batteryState, lowPowerMode: false })
}

it.each([
  [0.639, 'UNPLUGGED', { batteryPct: 64, charging: false }],
  [1, 'FULL', { batteryPct: 100, charging: true }],
  [0.8, 'NOT_CHARGING', { batteryPct: 80, charging: true }],
  [-1, 'UNKNOWN', { batteryPct: null, charging: true }],
] as const)('reports level %d in state %s as %j', async (level, stateName, expected) => {
  setPowerState(level, BatteryState[stateName])

  const status = await new Promise((resolve) => battery.subscribe(resolve))

  expect(status).toEqual(expected)
})

it('reads the level again on a state event', async () => {
  const listener = jest.fn()
  setPowerState(0.2, BatteryState.UNPLUGGED)
  battery.subscribe(listener)

  setPowerState(0.19, BatteryState.UNPLUGGED)
  jest.mocked(addBatteryStateListener).mock.lastCall?.[0]({ batteryState: BatteryState.UNPLUGGED })
  await flushPromises()

  expect(listener).toHaveBeenLastCalledWith({ batteryPct: 19, charging: false })
})

it('reports nothing after unsubscribing', async () => {
  const listener = jest.fn()
  setPowerState(0.5, BatteryState.CHARGING)

  battery.subscribe(listener)()
  await flushPromises()

  expect(listener).not.toHaveBeenCalled()
})
