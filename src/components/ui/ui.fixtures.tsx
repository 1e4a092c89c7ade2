import BatteryCharging from 'lucide-react-native/icons/battery-charging'
import Check from 'lucide-react-native/icons/check'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import Ear from 'lucide-react-native/icons/ear'
import ListMusic from 'lucide-react-native/icons/list-music'
import Lock from 'lucide-react-native/icons/lock'
import LogOut from 'lucide-react-native/icons/log-out'
import Mail from 'lucide-react-native/icons/mail'
import Pause from 'lucide-react-native/icons/pause'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import Timer from 'lucide-react-native/icons/timer'
import User from 'lucide-react-native/icons/user'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { StyleSheet, View } from 'react-native'

import { defineFixtures, noop } from '@/lib/fixtures'
import { sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { Banner } from './banner'
import { Button } from './button'
import { CodeField } from './code-field'
import { IconButton } from './icon-button'
import { ListRow } from './list-row'
import { ListSection } from './list-section'
import { Pill } from './pill'
import { ProgressBar } from './progress-bar'
import { SegmentedControl } from './segmented-control'
import { Sheet } from './sheet'
import { EmptyState, ErrorState, LoadingState } from './states'
import { Stepper } from './stepper'
import { SwitchRow } from './switch-row'
import { TextField } from './text-field'
import { ToastMessage } from './toast-host'
import { VolumeSlider } from './volume-slider'

const SOURCES = ['Bundled', 'Catalog', 'Music', 'Generated'].map((label) => ({
  label,
  value: label,
}))

function Controls() {
  const { accents } = useTheme()
  return (
    <>
      <SegmentedControl
        label="Source"
        role="tab"
        options={SOURCES}
        value="Bundled"
        onChange={noop}
      />
      <View style={styles.row}>
        <IconButton label="Account" icon={User} />
        <IconButton
          label="Pause"
          icon={Pause}
          variant="solid"
          color={accents.ocean}
          size={sizes.playButton}
          isIconFilled
        />
        <IconButton label="Next" icon={SkipForward} size={64} isIconFilled />
        <IconButton label="Play" icon={Pause} variant="fill" isPending />
      </View>
      <ProgressBar label="Time left" value={0.8} color={accents.ocean} />
      <VolumeSlider value={0.45} color={accents.ocean} onChange={noop} />
      <Button label="Continue with email" icon={Mail} />
      <Button label="Saving" variant="secondary" isPending />
      <Button label="Delete routine" variant="danger" />
      <Button label="Unavailable" isDisabled />
      <Button label="Join with invite code" variant="plain" />
    </>
  )
}

function Messages() {
  return (
    <>
      <ToastMessage message="Couldn't reach the Hub" tone="danger" />
      <View style={styles.row}>
        <Pill label="Hub online" tone="success" hasDot />
        <Pill label="82%" icon={BatteryCharging} />
        <Pill label="14%, plug in" tone="warning" />
        <Pill label="Hub offline" tone="danger" hasDot />
      </View>
      <Banner
        icon={CirclePause}
        tone="warning"
        title="Paused on Hub"
        action={{ label: 'Resume', onPress: noop }}
      />
      <Banner
        icon={WifiOff}
        tone="danger"
        title="Last heard from the Hub at 8:11 PM"
        message="It may still be playing. Check its power."
      />
      <ListSection title="Nursery" footer="Changes reach the Hub at once.">
        <SwitchRow
          icon={Ear}
          title="Listen"
          subtitle="The sound is lowered while you listen"
          value
          onChange={noop}
        />
        <SwitchRow icon={Ear} title="Cry alerts" value={false} onChange={noop} />
        <ListRow icon={ListMusic} title="Quick Timer" value="Bedtime" onPress={noop} />
        <ListRow
          title="Add time"
          trailing={
            <Stepper
              label="add time"
              value={15}
              minimum={5}
              maximum={120}
              step={5}
              formatValue={(value) => `${value} min`}
              onChange={noop}
            />
          }
        />
        <ListRow icon={LogOut} title="Sign out" isDestructive onPress={noop} />
      </ListSection>
    </>
  )
}

function Fields() {
  return (
    <>
      <TextField label="Email" placeholder="you@example.com" hint="We send you a code." />
      <TextField label="Nursery name" error="Give the Nursery a name." />
      <CodeField label="Code" length={6} value="482" onChange={noop} />
      <CodeField
        label="Invite code"
        kind="alphanumeric"
        length={8}
        value="K7MW4QXD"
        error="Invite no longer valid"
        onChange={noop}
      />
    </>
  )
}

function TimerSheet() {
  const { colors } = useTheme()
  return (
    <Sheet
      isOpen
      onClose={noop}
      title="Sleep timer"
      subtitle="The sound fades out over the last minute."
    >
      <ListRow
        icon={Timer}
        title="30 min"
        onPress={noop}
        trailing={<Check color={colors.success} size={20} />}
      />
      <ListRow
        icon={Timer}
        title="60 min"
        onPress={noop}
        trailing={<Lock color={colors.secondaryText} size={18} />}
      />
    </Sheet>
  )
}

const frame = { isPartial: true }

export const controls = defineFixtures(Controls, { all: {} }, { ...frame, tab: 'Sounds' })
export const messages = defineFixtures(Messages, { all: {} }, frame)
export const fields = defineFixtures(Fields, { all: {} }, { ...frame, header: 'Fields' })
export const sheet = defineFixtures(TimerSheet, { open: {} }, frame)
export const loadingState = defineFixtures(LoadingState, { loading: {} }, frame)
export const errorState = defineFixtures(
  ErrorState,
  { offline: { message: 'Check your connection and try again.', onRetry: noop } },
  frame,
)
export const emptyState = defineFixtures(
  EmptyState,
  {
    withAction: {
      icon: ListMusic,
      title: 'No routines yet',
      message: 'Save a sound, volume and timer to start them with one tap.',
      action: { label: 'New routine', onPress: noop },
    },
  },
  frame,
)

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'center',
  },
})
