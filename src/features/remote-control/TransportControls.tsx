import SkipForward from 'lucide-react-native/icons/skip-forward'
import { StyleSheet, View } from 'react-native'

import { PlayPauseButton } from '@/components/common/play-pause-button'
import { useStatusColor } from '@/components/common/use-status-color'
import { useCardStyle } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Pressable } from '@/components/ui/pressable'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import type { NurseryControl } from '@/remote/use-nursery-control'
import { radius, sizes } from '@/theme/tokens'

import { hasStarted, isActionPending } from './player-model'

const SIDE_BUTTON_SIZE = 66
/** Larger text would not fit the circle. */
const MAX_BUTTON_FONT_SCALE = 1.4

type TransportControlsProps = NurseryControl & {
  addStepMin: number
  onAddTime: () => void
}

export function TransportControls({
  status,
  pendingActions,
  addStepMin,
  onCommand,
  onAddTime,
}: TransportControlsProps) {
  const cardStyle = useCardStyle()
  const color = useStatusColor(status)
  const isAddingTime = isActionPending(pendingActions, 'addTime')

  return (
    <View style={styles.controls}>
      <Pressable
        label={`Add ${addStepMin} minutes`}
        isDisabled={!hasStarted(status)}
        isPending={isAddingTime}
        onPress={onAddTime}
        style={[cardStyle, styles.addTime]}
      >
        {isAddingTime ? (
          <Spinner />
        ) : (
          <>
            <Text variant="cardTitle" maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}>
              +{addStepMin}
            </Text>
            <Text
              variant="pill"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
            >
              min
            </Text>
          </>
        )}
      </Pressable>
      <PlayPauseButton
        status={status}
        pendingActions={pendingActions}
        variant="solid"
        color={color}
        size={sizes.playButton}
        onCommand={onCommand}
      />
      <IconButton
        label="Next"
        icon={SkipForward}
        size={SIDE_BUTTON_SIZE}
        isIconFilled
        isPending={isActionPending(pendingActions, 'next')}
        onPress={() => onCommand({ type: 'next' })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-around' },
  addTime: {
    alignItems: 'center',
    borderRadius: radius.full,
    justifyContent: 'center',
    minHeight: SIDE_BUTTON_SIZE,
    minWidth: SIDE_BUTTON_SIZE,
  },
})
