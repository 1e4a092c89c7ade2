import { act } from '@testing-library/react-native'
import { type Href, router, Stack, useLocalSearchParams } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { renderRouter, screen } from 'expo-router/testing-library'
import { useEffect } from 'react'

import { ServicesContext } from '@/services/services-context'

import { createTestServices } from '../../../test/create-test-services'
import { createFakeAlertNotifications } from '../../../test/fakes/alert-notifications'
import { useOpenTappedAlert } from './use-open-tapped-alert'

const onMonitorMount = jest.fn()
const onMonitorUnmount = jest.fn()
const EmptyScreen = () => null

function NurseriesLayout() {
  useOpenTappedAlert()
  return <Stack />
}

function MonitorScreen() {
  const { nurseryId } = useLocalSearchParams()
  useEffect(() => {
    onMonitorMount(nurseryId)
    return () => onMonitorUnmount(nurseryId)
  }, [nurseryId])
  return null
}

/** The app's navigators around empty screens. */
const ROUTES = {
  _layout: () => <Stack />,
  store: EmptyScreen,
  'nurseries/_layout': { default: NurseriesLayout, unstable_settings: { anchor: 'index' } },
  'nurseries/index': EmptyScreen,
  'nurseries/[nurseryId]/_layout': {
    default: () => <Stack />,
    unstable_settings: { anchor: '(tabs)' },
  },
  'nurseries/[nurseryId]/settings': EmptyScreen,
  'nurseries/[nurseryId]/(tabs)/_layout': () => (
    <Tabs>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="monitor" />
    </Tabs>
  ),
  'nurseries/[nurseryId]/(tabs)/index': EmptyScreen,
  'nurseries/[nurseryId]/(tabs)/monitor': MonitorScreen,
}

/** Opens `paths` in order from the Nursery List, then taps an alert from the Nursery `a`. */
async function tapAlert(kind: string, paths: Href[] = []) {
  const alertNotifications = createFakeAlertNotifications()
  const services = createTestServices({ alertNotifications })
  await renderRouter(ROUTES, {
    initialUrl: '/nurseries',
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  })
  for (const path of paths) await act(async () => router.navigate(path))
  jest.clearAllMocks()
  await act(async () => alertNotifications.tap({ nurseryId: 'a', kind }))
}

it.each([
  ['cry', '/nurseries/a/monitor'],
  ['monitor', '/nurseries/a/monitor'],
  ['microphoneLost', '/nurseries/a'],
  ['batteryLow', '/nurseries/a'],
])('opens an alert of kind %s at %s', async (kind, expectedPath) => {
  await tapAlert(kind)

  expect(screen).toHavePathname(expectedPath)
})

it('switches to the Monitor from another tab', async () => {
  await tapAlert('cry', ['/nurseries/a'])

  expect(screen).toHavePathname('/nurseries/a/monitor')
})

it('returns to the mounted Monitor from a screen that covers it', async () => {
  await tapAlert('cry', ['/nurseries/a/monitor', '/nurseries/a/settings'])

  expect(screen).toHavePathname('/nurseries/a/monitor')
  expect(onMonitorMount).not.toHaveBeenCalled()
  expect(onMonitorUnmount).not.toHaveBeenCalled()
})

it.each<[string, Href[]]>([
  ['its Monitor', ['/nurseries/b/monitor']],
  ['the Store', ['/nurseries/b/monitor', '/store']],
])('unmounts the Monitor of another Nursery from %s', async (_, paths) => {
  await tapAlert('cry', paths)

  expect(screen).toHavePathname('/nurseries/a/monitor')
  expect(onMonitorUnmount.mock.calls).toEqual([['b']])
})

it('leaves the Nursery List beneath the opened Nursery', async () => {
  await tapAlert('batteryLow', ['/nurseries/b'])

  await act(async () => router.back())

  expect(screen).toHavePathname('/nurseries')
})
