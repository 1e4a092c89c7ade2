import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import type { ComponentProps } from 'react'

import type { CommandAction } from '@/api/generated/types.gen'
import { IconButton } from '@/components/ui/icon-button'
import { getTransportAction } from '@/remote/nursery-status'
import type { NurseryControl } from '@/remote/use-nursery-control'

const TRANSPORT_TYPES: CommandAction['type'][] = ['play', 'pause', 'resume', 'stop']

type PlayPauseButtonProps = Pick<ComponentProps<typeof IconButton>, 'variant' | 'color' | 'size'> &
  NurseryControl & {
    /** Added to the accessible name where several Nurseries share a screen. */
    nurseryName?: string
  }

export function PlayPauseButton({
  status,
  pendingActions,
  nurseryName,
  onCommand,
  ...buttonProps
}: PlayPauseButtonProps) {
  const verb = status.isPlaying ? 'Pause' : 'Play'
  return (
    <IconButton
      {...buttonProps}
      label={nurseryName ? `${verb} in ${nurseryName}` : verb}
      icon={status.isPlaying ? Pause : Play}
      isIconFilled
      isPending={pendingActions.some(({ type }) => TRANSPORT_TYPES.includes(type))}
      onPress={() => onCommand(getTransportAction(status))}
    />
  )
}
