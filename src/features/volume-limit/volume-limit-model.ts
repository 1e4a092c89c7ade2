import type { StatusRowProps } from '@/components/common/status-row'
import { formatPercent } from '@/lib/format-percent'
import { hasVolumeControl } from '@/playback/music-sound'
import { NO_VOLUME_LIMIT } from '@/playback/playback-state'
import type { NurseryStatus, Reachability } from '@/remote/nursery-status'

const NOT_APPLIED_TITLE = 'The Hub doesn’t have this limit yet'

/** For a limit that differs from the last one that the Hub reported. */
const UNCONFIRMED_TEXTS: Record<Reachability, StatusRowProps> = {
  online: { title: NOT_APPLIED_TITLE, message: 'Sending it now.', tone: 'neutral' },
  hubOffline: {
    title: NOT_APPLIED_TITLE,
    message: 'It applies when the Hub connects.',
    tone: 'warning',
  },
  unpaired: {
    title: 'No Hub in this Nursery',
    message: 'The limit applies once you pair one.',
    tone: 'warning',
  },
  connecting: { title: 'Checking the Hub', message: 'This takes a moment.', tone: 'neutral' },
  phoneOffline: {
    title: 'Can’t check the Hub’s limit',
    message: 'This phone can’t connect. Check its Wi-Fi or mobile data.',
    tone: 'warning',
  },
}

/** Says that a limit holds only once the Hub has reported it. */
export function describeVolumeLimit(volumeLimit: number, status: NurseryStatus): StatusRowProps {
  const appliedLimit = status.playback?.volumeLimit ?? NO_VOLUME_LIMIT
  if (appliedLimit !== volumeLimit) return UNCONFIRMED_TEXTS[status.reachability]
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
