import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { sizes } from '@/theme/tokens'

const ACTION_LABELS = {
  activate: 'Show volume and output',
  capture: 'Camera and mic',
  unpair: 'Unpair this Hub',
}

export type HubAccessibilityAction = keyof typeof ACTION_LABELS

type HubStatusLineProps = {
  text: string
  isPaired: boolean
  onAction: (action: HubAccessibilityAction) => void
}

/** Also offers the Hub's touch and 3-second press as accessibility actions. */
export function HubStatusLine({ text, isPaired, onAction }: HubStatusLineProps) {
  const actions = Object.entries(ACTION_LABELS)
    .map(([name, label]) => ({ name, label }))
    .filter(({ name }) => isPaired || name === 'activate')

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    onAction(nativeEvent.actionName as HubAccessibilityAction)
  }

  return (
    <View
      accessible
      role="button"
      accessibilityHint="Shows volume and output"
      accessibilityActions={actions}
      onAccessibilityAction={handleAction}
      // iOS reports a double tap here, not as the `activate` action.
      onAccessibilityTap={() => onAction('activate')}
      style={styles.line}
    >
      <Text variant="secondary" isCentered isTabular>
        {text}
      </Text>
      <Text variant="secondary" isCentered>
        {isPaired
          ? 'Hold 3 seconds for camera, mic or to unpair'
          : 'Pause to get a new pairing code'}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { gap: 2, justifyContent: 'flex-end', minHeight: sizes.target },
})
