import Mic from 'lucide-react-native/icons/mic'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import Video from 'lucide-react-native/icons/video'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { Sheet } from '@/components/ui/sheet'
import { SwitchRow } from '@/components/ui/switch-row'
import type { CaptureDevice } from '@/services/capture-permissions'
import type { HubDeviceStatus } from '@/stores/hub-store'
import { spacing } from '@/theme/tokens'

export type CaptureSheetProps = {
  isOpen: boolean
  device: Pick<HubDeviceStatus, 'isCameraAvailable' | 'isMicrophoneAvailable'>
  /** The device whose system permission was just refused. */
  deniedDevice: CaptureDevice | null
  onChange: (device: CaptureDevice, isEnabled: boolean) => void
  onOpenSettings: () => void
  onClose: () => void
}

export function CaptureSheet({
  isOpen,
  device,
  deniedDevice,
  onChange,
  onOpenSettings,
  onClose,
}: CaptureSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Camera and mic"
      subtitle="Only this Nursery’s members can use them. Nothing is recorded."
    >
      <SwitchRow
        icon={Video}
        title="Camera"
        subtitle="For live view"
        value={device.isCameraAvailable}
        onChange={(isEnabled) => onChange('camera', isEnabled)}
      />
      <SwitchRow
        icon={Mic}
        title="Microphone"
        subtitle="For Listen and cry alerts"
        value={device.isMicrophoneAvailable}
        onChange={(isEnabled) => onChange('microphone', isEnabled)}
      />
      {deniedDevice && (
        <View style={styles.notice}>
          <Banner
            icon={ShieldAlert}
            tone="warning"
            title={`Allow the ${deniedDevice} in Settings`}
            message="Then turn it on here."
            action={{ label: 'Open Settings', onPress: onOpenSettings }}
          />
        </View>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({ notice: { padding: spacing.sm } })
