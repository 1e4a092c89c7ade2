import { act, fireEvent, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { AccessibilityInfo, BackHandler, Platform } from 'react-native'
import {
  createGestureController,
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'

import { HubRuntimeContext } from '@/hub/hub-runtime-context'
import { INITIAL_PLAYBACK } from '@/playback/playback-state'
import { createHubStore, type HubState } from '@/stores/hub-store'

import { renderWithProviders } from '../../../test/render-with-providers'
import { HubPlayerContainer } from './HubPlayerContainer'

const UNPAIR_BUTTON = ['button', { name: 'Unpair' }] as const

async function renderHubPlayer(state: Partial<HubState> = {}) {
  const store = createHubStore()
  store.setState({
    config: { nursery: { id: 'nursery-1', name: 'Nursery A' } } as HubState['config'],
    connection: 'offline',
    playback: {
      ...INITIAL_PLAYBACK,
      status: 'playing',
      endsAt: Date.now() + 600_000,
      durationMs: 1_800_000,
    },
    ...state,
  })
  const runtime = {
    store,
    dispatch: jest.fn(),
    unpair: jest.fn(),
    setCaptureConsent: jest.fn().mockResolvedValue(true),
  }
  const onRender = jest.fn()
  await renderWithProviders(
    <HubRuntimeContext value={runtime as never}>
      <Profiler id="hub-player" onRender={onRender}>
        <HubPlayerContainer />
      </Profiler>
    </HubRuntimeContext>,
  )
  return { runtime, onRender }
}

async function advanceSeconds(secondCount: number) {
  for (let index = 0; index < secondCount * 4; index += 1) {
    await act(() => jest.advanceTimersByTime(250))
  }
}

function touchScreen() {
  return act(() => {
    const gesture = createGestureController('hub-long-press')
    gesture.begin()
    gesture.fail()
  })
}

function longPressScreen() {
  return act(() => fireGestureHandler(getByGestureTestId('hub-long-press')))
}

beforeEach(() => jest.useFakeTimers())
afterAll(() => jest.useRealTimers())
afterEach(() => jest.restoreAllMocks())

describe('playback', () => {
  it('counts down', async () => {
    await renderHubPlayer()

    await advanceSeconds(3)

    expect(screen.getByText('9:57')).toBeOnTheScreen()
  })

  it('renders once a second', async () => {
    const { onRender } = await renderHubPlayer()
    await advanceSeconds(1)
    onRender.mockClear()

    await advanceSeconds(10)

    expect(onRender).toHaveBeenCalledTimes(10)
  })

  it.each([
    ['idle', 'Play', 'play'],
    ['playing', 'Pause', 'pause'],
    ['fading', 'Pause', 'pause'],
    ['paused', 'Resume', 'resume'],
  ] as const)('while %s and offline, %s sends %s', async (status, name, type) => {
    const { runtime } = await renderHubPlayer({ playback: { ...INITIAL_PLAYBACK, status } })

    await fireEvent.press(screen.getByRole('button', { name }))

    expect(runtime.dispatch).toHaveBeenCalledWith({ type })
  })
})

describe('volume and output', () => {
  it('appear on a touch', async () => {
    await renderHubPlayer()

    await touchScreen()

    expect(screen.getByLabelText('Volume')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Change output, now Speaker' })).toBeEnabled()
  })

  it('disappear when untouched', async () => {
    await renderHubPlayer()
    await touchScreen()

    await advanceSeconds(8)

    expect(screen.queryByLabelText('Volume')).toBeNull()
    expect(screen.queryByRole('button', { name: /Change output/ })).toBeNull()
  })

  it('stay while the screen is being touched', async () => {
    await renderHubPlayer()
    await touchScreen()
    await advanceSeconds(6)

    await touchScreen()
    await advanceSeconds(6)

    expect(screen.getByLabelText('Volume')).toBeOnTheScreen()
  })

  it('send a volume change to the runtime', async () => {
    const { runtime } = await renderHubPlayer()
    await touchScreen()

    await fireEvent(screen.getByLabelText('Volume'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    })

    expect(runtime.dispatch).toHaveBeenCalledWith({ type: 'setVolume', volume: 0.45 })
  })
})

describe('unpairing', () => {
  it('needs a press of 3 seconds', async () => {
    await renderHubPlayer()

    expect(getByGestureTestId('hub-long-press').config).toMatchObject({ minDurationMs: 3_000 })
  })

  it('only asks when the screen is held', async () => {
    const { runtime } = await renderHubPlayer()

    await longPressScreen()

    expect(screen.getByRole(...UNPAIR_BUTTON)).toBeOnTheScreen()
    expect(runtime.unpair).not.toHaveBeenCalled()
  })

  it('closes the confirmation by itself, even when the screen is touched again', async () => {
    const { runtime } = await renderHubPlayer()
    await longPressScreen()

    await advanceSeconds(4)
    await touchScreen()
    await advanceSeconds(2)

    expect(screen.queryByRole(...UNPAIR_BUTTON)).toBeNull()
    expect(runtime.unpair).not.toHaveBeenCalled()
  })

  it('unpairs when confirmed', async () => {
    const { runtime } = await renderHubPlayer()
    await longPressScreen()

    await fireEvent.press(screen.getByRole(...UNPAIR_BUTTON))

    expect(runtime.unpair).toHaveBeenCalledTimes(1)
  })

  it('is not offered on a Hub that is already unpaired', async () => {
    await renderHubPlayer({ config: null })

    await longPressScreen()

    expect(screen.queryByRole(...UNPAIR_BUTTON)).toBeNull()
  })
})

describe('camera and mic', () => {
  async function openCaptureSheet() {
    await longPressScreen()
    await fireEvent.press(screen.getByRole('button', { name: 'Camera and mic' }))
  }

  it('are out of reach of a short touch', async () => {
    await renderHubPlayer()

    await touchScreen()

    expect(screen.queryByRole('button', { name: 'Camera and mic' })).toBeNull()
  })

  it('explain a refused system permission', async () => {
    const { runtime } = await renderHubPlayer()
    runtime.setCaptureConsent.mockResolvedValue(false)
    await openCaptureSheet()

    await fireEvent(screen.getByLabelText('Camera'), 'valueChange', true)

    expect(screen.getByText('Allow the camera in Settings')).toBeOnTheScreen()
  })

  it('have a sheet that closes by itself', async () => {
    await renderHubPlayer()
    await openCaptureSheet()

    await advanceSeconds(31)

    expect(screen.queryByText('For live view')).toBeNull()
  })
})

describe('with a screen reader', () => {
  const getStatusLine = () => screen.getByRole('button', { name: /^(Nursery A|Not paired)/ })

  function performAction(actionName: string) {
    return fireEvent(getStatusLine(), 'accessibilityAction', { nativeEvent: { actionName } })
  }

  it('shows the volume on a double tap in TalkBack', async () => {
    await renderHubPlayer()

    await performAction('activate')

    expect(screen.getByRole('adjustable', { name: 'Volume' })).toBeOnTheScreen()
  })

  it('shows the volume on a double tap in VoiceOver', async () => {
    await renderHubPlayer()

    await fireEvent(getStatusLine(), 'accessibilityTap')

    expect(screen.getByRole('adjustable', { name: 'Volume' })).toBeOnTheScreen()
  })

  it('opens camera and mic without a long press', async () => {
    await renderHubPlayer()

    await performAction('capture')

    expect(screen.getByRole('switch', { name: 'Camera' })).toBeOnTheScreen()
  })

  it('announces the unpair confirmation without a long press', async () => {
    await renderHubPlayer()

    await performAction('unpair')

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Unpair this Hub?')
  })

  it.each([
    [55, 1],
    [61, 0],
  ])('after %i s shows %i Unpair button', async (secondCount, expectedCount) => {
    await renderHubPlayer()
    await performAction('unpair')

    await act(() => jest.advanceTimersByTime(secondCount * 1000))

    expect(screen.queryAllByRole(...UNPAIR_BUTTON)).toHaveLength(expectedCount)
  })

  it('offers only the controls on an unpaired Hub', async () => {
    await renderHubPlayer({ config: null })

    expect(getStatusLine().props.accessibilityActions).toMatchObject([{ name: 'activate' }])
  })

  it('announces a pause', async () => {
    const { runtime } = await renderHubPlayer()

    await act(() => runtime.store.setState({ playback: { ...INITIAL_PLAYBACK, status: 'paused' } }))

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'White noise, Paused',
    )
  })
})

it('says that it cannot hear crying when the microphone is lost', async () => {
  await renderHubPlayer({
    device: { ...createHubStore().getState().device, cryDetection: 'lost' },
  })

  expect(screen.getByText(/^Can’t hear crying/)).toBeOnTheScreen()
})

it('shows who is watching', async () => {
  await renderHubPlayer({
    monitorViewers: [{ name: 'Grandparent', isListening: false, isTalking: false }],
  })

  expect(screen.getByText('Grandparent is watching')).toBeOnTheScreen()
})

it('asks to be plugged in while on battery', async () => {
  await renderHubPlayer({
    device: { ...createHubStore().getState().device, charging: false },
  })

  expect(screen.getByText('Keep open & plugged in')).toBeOnTheScreen()
})

it('consumes the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  await renderHubPlayer()

  const isConsumed = addListener.mock.lastCall?.[1]({} as never)

  expect(isConsumed).toBe(true)
})
