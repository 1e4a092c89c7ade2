import { AppRegistry } from 'react-native'

import { quickActionsModule } from '../../../modules/quick-actions'
import type { AndroidHost } from '../quick-action-host'
import { quickActionHost } from './quick-action-host'

jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  Platform: { OS: 'android' },
}))
jest.mock('expo-notifications', () => ({}))
jest.mock('react-native-android-widget', () => ({ registerWidgetTaskHandler: jest.fn() }))
jest.mock('../../../modules/quick-actions', () => ({ quickActionsModule: { claimTap: jest.fn() } }))

const REQUEST = { action: 'play', isShortcut: true, requestedAtMs: 1000 }

async function runTask(isUnreported: boolean) {
  const handler = jest.fn(async () => {})
  const host = quickActionHost as AndroidHost
  jest.mocked(quickActionsModule.claimTap).mockReturnValue(isUnreported)
  host.registerHandler(handler)
  const [, getTask] = jest.mocked(AppRegistry.registerHeadlessTask).mock.lastCall!
  await getTask()({ ...REQUEST, tapId: 7 })
  return handler
}

it('claims a tap and passes it to the handler', async () => {
  const handler = await runTask(true)

  expect(quickActionsModule.claimTap).toHaveBeenCalledWith(7)
  expect(handler).toHaveBeenCalledWith(REQUEST)
})

it('asks for no second toast after the native timeout has reported a tap', async () => {
  const handler = await runTask(false)

  expect(handler).toHaveBeenCalledWith({ ...REQUEST, isShortcut: false })
})
