import { render, screen } from '@testing-library/react-native'

import type { HubStatus } from '@/api/generated/types.gen'
import { createSampleStatus, SAMPLE_NURSERY } from '@/remote/nursery-status.samples'

import { NurseryCard } from './NurseryCard'

function renderCard(hub: Partial<HubStatus>) {
  return render(
    <NurseryCard
      nursery={SAMPLE_NURSERY}
      status={createSampleStatus({ hub })}
      pendingActions={[]}
      onCommand={jest.fn()}
      onOpen={jest.fn()}
      onPairHub={jest.fn()}
    />,
  )
}

it.each([
  ['lost', /Can’t hear crying/],
  ['unavailable', /Can’t hear crying/],
  ['paused', /Cry detection paused/],
] as const)('warns when cry detection is %s', async (cryDetection, name) => {
  await renderCard({ cryDetection })

  expect(screen.getByRole('button', { name })).toBeOnTheScreen()
})

it.each([
  { cryDetection: 'off' },
  { cryDetection: 'starting' },
  { cryDetection: 'listening' },
  { cryDetection: 'lost', online: false },
] as const)('shows no cry detection warning for %j', async (hub) => {
  await renderCard(hub)

  expect(screen.queryByText(/cry/i)).toBeNull()
})
