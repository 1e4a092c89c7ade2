import { ApiError } from '@/api/api-error'
import { defineFixtures, noop } from '@/lib/fixtures'
import { SAMPLE_NOW_MS } from '@/remote/nursery-status.samples'

import { SAMPLE_REPORT } from './bedtime-check.samples'
import { type CheckInput, listCheckLines } from './bedtime-check-model'
import { BedtimeCheckView, type BedtimeCheckViewProps } from './BedtimeCheckView'

function createProps(input: Partial<CheckInput>): BedtimeCheckViewProps {
  const defaults = {
    report: null,
    error: null,
    cryAlertsEnabled: true,
    reach: 'reachable',
  } as const
  return {
    lines: listCheckLines({ ...defaults, ...input }),
    checkedAtMs: SAMPLE_NOW_MS,
    nowMs: SAMPLE_NOW_MS,
    onCheck: noop,
    onFixAlerts: noop,
  }
}

export const bedtimeCheck = defineFixtures(
  BedtimeCheckView,
  {
    checking: createProps({ reach: 'checking' }),
    ready: createProps({ report: SAMPLE_REPORT }),
    withoutAlerts: createProps({
      report: { ...SAMPLE_REPORT, microphone: 'unused' },
      cryAlertsEnabled: false,
    }),
    failures: createProps({
      report: {
        ...SAMPLE_REPORT,
        device: { batteryPct: 14, charging: false, output: 'speaker', isMuted: true },
        soundTitle: 'All Through the Night',
        soundAvailability: 'streamed',
        microphone: 'disabled',
      },
      reach: 'permissionDenied',
    }),
    hubOffline: createProps({
      error: new ApiError({ code: 'hubUnreachable', message: 'Hub is offline.', details: {} }),
    }),
    phoneOffline: createProps({ error: new ApiError('network') }),
  },
  { header: 'Bedtime check' },
)
