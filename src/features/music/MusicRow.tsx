import Play from 'lucide-react-native/icons/play'
import { memo } from 'react'

import type { MusicItem } from '@/api/generated/types.gen'
import { SoundRow } from '@/components/common/sound-row'
import { Pill } from '@/components/ui/pill'
import type { NurseryControl } from '@/remote/use-nursery-control'
import { useTheme } from '@/theme/use-theme'

type MusicRowProps = Pick<NurseryControl, 'onCommand'> & {
  item: MusicItem
  activity: string | null
  isPending: boolean
}

/** Memoized, because the list renders again on each tick of the Nursery's status. */
export const MusicRow = memo(function MusicRow({
  item: { soundId, title, subtitle },
  activity,
  isPending,
  onCommand,
}: MusicRowProps) {
  const { colors } = useTheme()
  return (
    <SoundRow
      label={[title, subtitle, activity].filter(Boolean).join(', ')}
      accessibilityHint="Plays on the Hub"
      {...{ soundId, title, subtitle, isPending }}
      maxLineCount={2}
      trailing={
        activity ? (
          <Pill label={activity} tone={activity === 'Playing' ? 'success' : 'neutral'} />
        ) : (
          <Play color={colors.secondaryText} size={18} />
        )
      }
      onPress={() => onCommand({ type: 'play', soundId })}
    />
  )
})
