import BellOff from 'lucide-react-native/icons/bell-off'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Mic from 'lucide-react-native/icons/mic'
import Pointer from 'lucide-react-native/icons/pointer'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Watch from 'lucide-react-native/icons/watch'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { SelectionMark } from '@/components/ui/selection-mark'
import { SwitchRow } from '@/components/ui/switch-row'
import { spacing } from '@/theme/tokens'

const GUIDES = {
  apple: [
    {
      icon: LayoutGrid,
      title: 'Widgets',
      subtitle: 'Touch and hold your Home Screen or Lock Screen, then add Tiptoe.',
    },
    {
      icon: SlidersHorizontal,
      title: 'Controls',
      subtitle: 'Add them to Control Center, the Lock Screen or the Action button.',
    },
    { icon: Mic, title: 'Siri', subtitle: 'Say “Start the Quick Timer in Tiptoe”.' },
    { icon: Watch, title: 'Apple Watch', subtitle: 'Install Tiptoe from the Watch app.' },
  ],
  android: [
    {
      icon: LayoutGrid,
      title: 'Widget',
      subtitle: 'Touch and hold your home screen, then choose Widgets.',
    },
    { icon: Pointer, title: 'Shortcuts', subtitle: 'Touch and hold the Tiptoe icon.' },
  ],
}

export type QuickActionSettingsViewProps = {
  platform: keyof typeof GUIDES
  nurseries: { id: string; name: string }[]
  defaultNurseryId: string | null
  isNotificationEnabled: boolean
  isPermissionDenied: boolean
  onNurseryChange: (nurseryId: string) => void
  onNotificationChange: (isEnabled: boolean) => void
  onOpenSystemSettings: () => void
}

export function QuickActionSettingsView(props: QuickActionSettingsViewProps) {
  return (
    <View style={styles.sections}>
      <ListSection title="Without opening Tiptoe">
        {props.platform === 'android' && (
          <SwitchRow
            icon={Smartphone}
            title="Lock-screen controls"
            subtitle="A silent notification, also shown on a paired watch."
            value={props.isNotificationEnabled}
            onChange={props.onNotificationChange}
          />
        )}
        {GUIDES[props.platform].map((guide) => (
          <ListRow key={guide.title} {...guide} />
        ))}
      </ListSection>
      {props.isPermissionDenied && (
        <Banner
          title="Notifications are off"
          message="Allow them for Tiptoe, then try again."
          icon={BellOff}
          tone="warning"
          action={{ label: 'Open Settings', onPress: props.onOpenSystemSettings }}
        />
      )}
      {props.nurseries.length > 1 && (
        <ListSection
          title="Nursery for widgets and shortcuts"
          footer={
            props.platform === 'apple'
              ? 'Each widget, control and shortcut can also be set to its own Nursery.'
              : undefined
          }
        >
          <View role="radiogroup" aria-label="Nursery for widgets and shortcuts">
            {props.nurseries.map(({ id, name }) => (
              <ListRow
                key={id}
                role="radio"
                aria-checked={id === props.defaultNurseryId}
                title={name}
                trailing={<SelectionMark isSelected={id === props.defaultNurseryId} />}
                onPress={() => props.onNurseryChange(id)}
              />
            ))}
          </View>
        </ListSection>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
})
