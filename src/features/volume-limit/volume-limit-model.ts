import type { StatusRowProps } from '@/components/common/status-row'
import { formatPercent } from '@/lib/format-percent'
import { hasVolumeControl } from '@/playback/music-sound'
import { NO_VOLUME_LIMIT } from '@/playback/playback-state'
import type { NurseryStatus } from '@/remote/nursery-status'

/** Says that a limit holds only once the Hub has reported it. */
export function describeVolumeLimit(volumeLimit: number, status: NurseryStatus): StatusRowProps {
  const appliedLimit = status.playback?.volumeLimit ?? NO_VOLUME_LIMIT
  if (appliedLimit !== volumeLimit) {
    return {
      title: 'The Hub doesn’t have this limit yet',
      message:
        status.reachability === 'online' ? 'Sending it now.' : 'It applies when the Hub connects.',
      tone: status.reachability === 'online' ? 'neutral' : 'warning',
    }
  }
  if (volumeLimit === NO_VOLUME_LIMIT) {
    return { title: 'No limit', message: 'The Hub can play at any volume.', tone: 'neutral' }
  }
  if (!hasVolumeControl(status.soundId)) {
    const message = 'It plays at the level of the Hub’s volume buttons.'
    return { title: 'The limit can’t lower Apple Music', message, tone: 'warning' }
  }
  return {
    title: `The Hub stays at or below ${formatPercent(volumeLimit)}`,
    message: 'For everyone, and for routines and talk-back.',
    tone: 'success',
  }
}
