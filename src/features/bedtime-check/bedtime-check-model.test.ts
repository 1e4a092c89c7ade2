import type { AlertReach } from '@/remote/alert-reach'

import { SAMPLE_REPORT } from './bedtime-check.samples'
import { listCheckLines, summarizeCheck } from './bedtime-check-model'

it.each<[AlertReach, boolean, string]>([
  ['reachable', false, 'passed'],
  ['permissionDenied', false, 'failed'],
  ['foregroundOnly', false, 'passed'],
  ['foregroundOnly', true, 'failed'],
])(
  'with reach %s and cryAlertsEnabled %s, the check has %s',
  (reach, cryAlertsEnabled, expected) => {
    const lines = listCheckLines({ report: SAMPLE_REPORT, error: null, cryAlertsEnabled, reach })

    expect(summarizeCheck(lines).status).toBe(expected)
  },
)

it.each(['working', 'unused', 'busy'] as const)(
  'says that cry alerts are off with microphone=%s',
  (microphone) => {
    const report = { ...SAMPLE_REPORT, microphone }

    const lines = listCheckLines({
      report,
      error: null,
      cryAlertsEnabled: false,
      reach: 'reachable',
    })

    expect(lines.find(({ title }) => title === 'Microphone')?.detail).toMatch(/^Cry alerts are off/)
  },
)
