import Lamp from 'lucide-react-native/icons/lamp'
import Sun from 'lucide-react-native/icons/sun'
import Timer from 'lucide-react-native/icons/timer'
import { StyleSheet } from 'react-native'

import type { SetNightLightAction } from '@/api/generated/types.gen'
import { ReachabilityNotice } from '@/components/common/reachability-notice'
import { ListSection } from '@/components/ui/list-section'
import { MediaScreen } from '@/components/ui/media-screen'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { VolumeSlider } from '@/components/ui/volume-slider'
import { MIN_LIGHT_BRIGHTNESS } from '@/playback/night-light'
import { INITIAL_PLAYBACK } from '@/playback/playback-state'
import type { NurseryControl } from '@/remote/use-nursery-control'
import { nightLightColor, spacing } from '@/theme/tokens'

import { describeNightLight, getGlowOpacity } from './night-light-model'
import { RoomPreview } from './RoomPreview'

type LightChange = Omit<SetNightLightAction, 'type'>

export function NightLightView(props: NurseryControl) {
  const { playback, reachability } = props.status
  const brightness = playback?.lightBrightness ?? INITIAL_PLAYBACK.lightBrightness
  const isLit = reachability === 'online' && playback?.isLightOn

  return (
    <MediaScreen
      hasHeader
      controls={playback && <LightControls {...props} brightness={brightness} />}
    >
      <ReachabilityNotice
        reachability={reachability}
        offlineMessage="You can change the light once it’s connected again."
      />
      <RoomPreview glowOpacity={isLit ? getGlowOpacity(brightness) : 0} />
      <Text variant="secondary" isCentered style={styles.note}>
        The Hub’s screen glows while Tiptoe is open on it. A routine can turn it on too.
      </Text>
    </MediaScreen>
  )
}

function LightControls(props: NurseryControl & { brightness: number }) {
  const { status, pendingActions, brightness, onCommand } = props
  const isDisabled = status.reachability !== 'online'
  const changeLight = (change: LightChange) => onCommand({ type: 'setNightLight', ...change })
  const isPending = (field: keyof LightChange) =>
    pendingActions.some((action) => action.type === 'setNightLight' && field in action)

  return (
    <>
      <ListSection>
        <SwitchRow
          icon={Lamp}
          title="Night light"
          subtitle={describeNightLight(status)}
          value={status.playback?.isLightOn ?? false}
          isDisabled={isDisabled}
          isPending={isPending('isOn')}
          onChange={(value) => changeLight({ isOn: value })}
        />
        <SwitchRow
          icon={Timer}
          title="Fade with the timer"
          subtitle="It goes out when the sound ends"
          value={status.playback?.isLightTimed ?? true}
          isDisabled={isDisabled}
          isPending={isPending('isTimed')}
          onChange={(isTimed) => changeLight({ isTimed })}
        />
      </ListSection>
      <VolumeSlider
        label="Brightness"
        icon={Sun}
        color={nightLightColor}
        minimum={MIN_LIGHT_BRIGHTNESS}
        value={brightness}
        isDisabled={isDisabled}
        isPending={isPending('brightness')}
        onChange={(value) => changeLight({ brightness: value })}
      />
    </>
  )
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
})
