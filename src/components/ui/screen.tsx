import { type ReactNode, useState } from 'react'
import { RefreshControl, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { sizes, spacing } from '@/theme/tokens'
import { useIsWide } from '@/theme/use-is-wide'
import { useTheme } from '@/theme/use-theme'

import { ScreenTitle, type ScreenTitleProps } from './screen-title'

type ScreenProps = ScreenTitleProps & {
  /** Set when a navigation header above the screen already covers the top inset. */
  hasHeader?: boolean
  /** Lets a grid or a picture use the width of a tablet. `footer` keeps the default width. */
  isWide?: boolean
  /** Stays below the content, and above the keyboard and the tab bar. */
  footer?: ReactNode
  /** Turn off when the content holds its own list. */
  isScrollable?: boolean
  refresh?: { isRefreshing: boolean; onRefresh: () => void }
  contentStyle?: StyleProp<ViewStyle>
  children: ReactNode
}

export function Screen({
  hasHeader = false,
  isWide = false,
  footer,
  isScrollable = true,
  refresh,
  contentStyle,
  children,
  ...titleProps
}: ScreenProps) {
  const { colors } = useTheme()
  // Inside a tab navigator, the bottom inset accounts for the tab bar.
  const insets = useSafeAreaInsets()
  const isWindowWide = useIsWide()
  const [footerHeight, setFooterHeight] = useState(0)
  const bottomPadding = footer ? spacing.sm : insets.bottom + spacing.md
  const columnStyle = [
    styles.column,
    isWide && isWindowWide && styles.wideColumn,
    styles.content,
    { paddingBottom: bottomPadding },
    contentStyle,
  ]

  const content = (
    <>
      <ScreenTitle {...titleProps} />
      {children}
    </>
  )

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: hasHeader ? 0 : insets.top,
        },
      ]}
    >
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + spacing.xl}
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            refresh && (
              <RefreshControl
                refreshing={refresh.isRefreshing}
                onRefresh={refresh.onRefresh}
                tintColor={colors.secondaryText}
              />
            )
          }
          style={styles.fill}
        >
          <View style={columnStyle}>{content}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, columnStyle]}>{content}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}
        >
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.column, styles.footer]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: {
    alignSelf: 'center',
    maxWidth: sizes.contentMaxWidth + 2 * spacing.screen,
    paddingHorizontal: spacing.screen,
    width: '100%',
  },
  wideColumn: {
    maxWidth: sizes.wideContentMaxWidth + 2 * spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingVertical: spacing.sm },
})
