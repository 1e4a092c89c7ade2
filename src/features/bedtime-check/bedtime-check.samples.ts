import type { BedtimeReport } from '@/api/generated/types.gen'

export const SAMPLE_REPORT: BedtimeReport = {
  device: { batteryPct: 82, charging: true, output: 'bluetooth', isMuted: false },
  isVolumeZero: false,
  soundTitle: 'Ocean waves',
  soundAvailability: 'stored',
  microphone: 'working',
}
