import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { createSampleStatus } from '@/remote/nursery-status.samples'

import { renderWithProviders } from '../../../test/render-with-providers'
import { MonitorView } from './MonitorView'
import { INITIAL_MONITOR_STATE, type MonitorState } from './remote-monitor'

const REPORT = {
  isListening: false,
  isTalking: false,
  isOtherViewerTalking: false,
  facing: 'environment',
  hasCameraFailed: false,
  hasMicrophoneFailed: false,
} as const

const LISTENING = {
  report: { ...REPORT, isListening: true },
  isListenRequested: true,
  isAudioLive: true,
}
const TALKING = { report: { ...REPORT, isTalking: true }, isTalkHeld: true }
const CAPTURING_HUB = { isCameraAvailable: true, isMicrophoneAvailable: true }

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility)
const onTalkHoldChange = jest.fn()

const getTalkButton = () => screen.getByRole('button', { name: 'Hold to talk' })

function createView(
  monitor: Partial<MonitorState>,
  status = createSampleStatus({ hub: CAPTURING_HUB }),
) {
  return (
    <MonitorView
      nurseryName="Upstairs room"
      status={status}
      monitor={{ ...INITIAL_MONITOR_STATE, ...monitor }}
      video={null}
      onListenChange={jest.fn()}
      onTalkHoldChange={onTalkHoldChange}
      onSwitchCamera={jest.fn()}
      onOpenSettings={jest.fn()}
    />
  )
}

function renderMonitor(...parameters: Parameters<typeof createView>) {
  return renderWithProviders(createView(...parameters))
}

it('names the Nursery', async () => {
  await renderMonitor({})

  expect(screen.getByText('Upstairs room')).toBeOnTheScreen()
})

it('asks for camera and microphone to be enabled on the Hub', async () => {
  await renderMonitor({}, createSampleStatus())

  expect(screen.getByText('Enable camera/mic on the Hub')).toBeOnTheScreen()
})

it('does not say Live on a connection without frames', async () => {
  await renderMonitor({ report: REPORT, isVideoLive: false })

  expect(screen.queryByText('Live')).toBeNull()
})

it('tells a third viewer why there is no picture', async () => {
  await renderMonitor({ failure: 'viewerLimit' })

  expect(screen.getByText('Two people are already watching')).toBeOnTheScreen()
})

it('shows Listen as off until the Hub confirms it', async () => {
  await renderMonitor({ report: REPORT, isListenRequested: true })

  expect(screen.getByLabelText('Listen')).not.toBeChecked()
})

it('says that a listener hears nothing during an outage', async () => {
  await renderMonitor({ failure: 'lost', isListenRequested: true })

  expect(screen.getByText('No sound. Reconnecting')).toBeOnTheScreen()
})

it.each([
  ['ocean-waves', 'The sound is lowered while you listen'],
  ['music:device:album:1', 'The sound is lowered while you listen'],
  ['music:apple:album:1', 'Apple Music can’t be lowered'],
])('tells a listener what happens to the volume of %s', async (soundId, expectedText) => {
  await renderMonitor(LISTENING, createSampleStatus({ hub: CAPTURING_HUB, playback: { soundId } }))

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it('warns when the Hub has lost its microphone', async () => {
  await renderMonitor({}, createSampleStatus({ hub: { ...CAPTURING_HUB, cryDetection: 'lost' } }))

  expect(screen.getByText('The Hub can’t hear crying')).toBeOnTheScreen()
})

describe('with a screen reader', () => {
  describe.each([
    ['TalkBack', 'accessibilityAction'],
    ['VoiceOver', 'accessibilityTap'],
  ])('a double tap in %s', (_screenReader, eventName) => {
    it('starts talking', async () => {
      await renderMonitor({ report: REPORT })

      await fireEvent(getTalkButton(), eventName)

      expect(onTalkHoldChange.mock.calls).toEqual([[true]])
    })

    it('stops talking', async () => {
      await renderMonitor(TALKING)

      await fireEvent(getTalkButton(), eventName)

      expect(onTalkHoldChange.mock.calls).toEqual([[false]])
    })
  })

  it('announces that the microphone is on', async () => {
    const { rerender } = await renderMonitor({ report: REPORT })

    await rerender(createView(TALKING))

    expect(announce).toHaveBeenLastCalledWith('Microphone on')
  })

  it('announces that Listen has lost its sound', async () => {
    const { rerender } = await renderMonitor(LISTENING)

    await rerender(createView({ failure: 'lost', isListenRequested: true }))

    expect(announce).toHaveBeenLastCalledWith('No sound. Reconnecting')
  })
})
