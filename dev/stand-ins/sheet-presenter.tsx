import { Modal, Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { SheetPresenterProps } from '@/services/sheet-presenter'
import { radius, sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

export function SheetPresenter({
  isOpen,
  onClose,
  backgroundColor,
  children,
}: SheetPresenterProps) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()

  return (
    <Modal aria-label="Sheet" onRequestClose={onClose} transparent visible={isOpen}>
      <View style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={[styles.fill, styles.backdrop]}
        />
        <View style={[styles.sheet, { backgroundColor, paddingBottom: insets.bottom }]}>
          <View style={styles.grabber} />
          {children}
        </View>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    alignSelf: 'center',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    maxWidth: sizes.contentMaxWidth,
    width: '100%',
  },
  grabber: {
    alignSelf: 'center',
    backgroundColor: '#78788066',
    borderRadius: radius.full,
    height: 5,
    marginVertical: spacing.sm,
    width: 36,
  },
})
