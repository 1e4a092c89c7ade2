import { fireEvent, screen } from '@testing-library/react-native'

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

async function renderMonitor(monitor: Partial<MonitorState>, isAvailable = true) {
  const hub = { isCameraAvailable: isAvailable, isMicrophoneAvailable: isAvailable }
  const onTalkHoldChange = jest.fn()
  await renderWithProviders(
    <MonitorView
      status={createSampleStatus({ hub })}
      monitor={{ ...INITIAL_MONITOR_STATE, ...monitor }}
      video={null}
      onListenChange={jest.fn()}
      onTalkHoldChange={onTalkHoldChange}
      onSwitchCamera={jest.fn()}
      onOpenSettings={jest.fn()}
    />,
  )
  return { onTalkHoldChange }
}

it('asks for camera and microphone to be enabled on the Hub', async () => {
  await renderMonitor({}, false)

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

it('lets a screen reader start talking without holding', async () => {
  const { onTalkHoldChange } = await renderMonitor({ report: REPORT })

  await fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), 'accessibilityAction')

  expect(onTalkHoldChange).toHaveBeenCalledWith(true)
})
