import { renderHook } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { useAnnouncement, useChangeAnnouncement } from './use-announcement'

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility)

it('useAnnouncement announces the first message and each change, once', async () => {
  const { rerender } = await renderHook(useAnnouncement, { initialProps: 'Offline' })

  await rerender('Offline')
  await rerender('Online')

  expect(announce.mock.calls).toEqual([['Offline'], ['Online']])
})

it('useChangeAnnouncement announces changes only', async () => {
  const { rerender } = await renderHook(useChangeAnnouncement, { initialProps: 'Offline' })

  await rerender('Online')
  await rerender('Offline')

  expect(announce.mock.calls).toEqual([['Online'], ['Offline']])
})
