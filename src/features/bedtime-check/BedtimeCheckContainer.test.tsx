import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import type { BedtimeReport } from '@/api/generated/types.gen'
import { SAMPLE_NURSERY } from '@/remote/nursery-status.samples'

import { renderInNursery } from '../../../test/render-in-nursery'
import { createErrorResponse, stubApi } from '../../../test/stub-api'
import { SAMPLE_REPORT } from './bedtime-check.samples'
import { BedtimeCheckContainer } from './BedtimeCheckContainer'

const ROUTE = `POST /nurseries/${SAMPLE_NURSERY.id}/bedtime-check`

async function renderCheck(changes: Partial<BedtimeReport>) {
  stubApi({ [ROUTE]: () => Response.json({ ...SAMPLE_REPORT, ...changes }) })
  await renderInNursery(<BedtimeCheckContainer />)
}

afterEach(() => jest.restoreAllMocks())

it('is ready when the only other lines do not apply', async () => {
  await renderCheck({ microphone: 'unused' })

  expect(await screen.findByText('Ready for bedtime')).toBeOnTheScreen()
})

it.each<[Partial<BedtimeReport>, RegExp]>([
  [{ device: { ...SAMPLE_REPORT.device, charging: false } }, /^Power, Needs fixing, .*Plug/],
  [{ device: { ...SAMPLE_REPORT.device, isMuted: true } }, /^Volume, Needs fixing, .*buttons/],
  [{ isVolumeZero: true }, /^Volume, Needs fixing, .*Raise/],
  [{ soundAvailability: 'streamed' }, /^Tonight’s sound, Needs fixing, .*Wi-Fi/],
  [{ microphone: 'disabled' }, /^Microphone, Needs fixing, .*Hold/],
  [
    { microphone: 'busy', device: { ...SAMPLE_REPORT.device, cryDetection: 'paused' } },
    /^Microphone, Needs fixing, .*Listen off/,
  ],
])('says how to fix %j', async (changes, label) => {
  await renderCheck(changes)

  expect(await screen.findByLabelText(label)).toBeOnTheScreen()
})

it('lists a failure first', async () => {
  await renderCheck({ microphone: 'disabled' })

  await screen.findByText('1 thing to fix')

  expect(screen.getAllByLabelText(/, (OK|Needs fixing), /)[0]).toHaveAccessibleName(/^Microphone/)
})

it('announces the result', async () => {
  await renderCheck({ isVolumeZero: true })

  await screen.findByText('1 thing to fix')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 thing to fix')
})

it('drops the previous report when the Hub no longer responds', async () => {
  await renderCheck({})
  await screen.findByText('Ready for bedtime')
  stubApi({ [ROUTE]: () => createErrorResponse(504, 'hubUnreachable') })

  await fireEvent.press(screen.getByRole('button', { name: 'Check again' }))

  expect(await screen.findByLabelText('Power, Skipped, Not checked')).toBeOnTheScreen()
})

it('reports this phone’s connection when the server is unreachable', async () => {
  stubApi({})

  await renderInNursery(<BedtimeCheckContainer />)

  expect(await screen.findByText(/^This phone can’t connect/)).toBeOnTheScreen()
})
