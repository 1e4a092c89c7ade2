import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { noop } from '@/lib/fixtures'
import { createSampleStatus, getSampleTime } from '@/remote/nursery-status.samples'

import { renderWithProviders } from '../../../test/render-with-providers'
import { ScheduleView } from './ScheduleView'

const START = {
  id: 'start-1',
  routineName: 'Bedtime',
  localTime: '2027-01-09T21:00',
  startsAt: getSampleTime(46 * 60_000),
}

function createView(isSkipped: boolean, onCommand = jest.fn()) {
  return (
    <ScheduleView
      status={createSampleStatus({ hub: { upcomingStarts: [{ ...START, isSkipped }] } })}
      pendingActions={[]}
      routines={[]}
      loadError={null}
      goToSoundId={null}
      onCommand={onCommand}
      onCreate={noop}
      onEdit={noop}
    />
  )
}

it.each([
  ['Skip tonight', false],
  ['Undo skip', true],
])('sends the command of "%s"', async (name, isSkipped) => {
  const onCommand = jest.fn()
  await renderWithProviders(createView(isSkipped, onCommand))

  await fireEvent.press(screen.getByRole('button', { name }))

  expect(onCommand).toHaveBeenCalledWith({
    type: 'skipStart',
    startId: START.id,
    isSkipped: !isSkipped,
  })
})

it('announces a skip once the Hub has reported it', async () => {
  await renderWithProviders(createView(false))

  await screen.rerender(createView(true))

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Skipped: Bedtime, Tonight at/),
  )
})
