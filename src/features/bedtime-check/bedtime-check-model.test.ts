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
