import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import {
  FlatList,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'

import { useServices } from '@/services/services-context'
import { LIST_WINDOW_SIZE, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { Text } from './text'

type SheetFrameProps = { isOpen: boolean; onClose: () => void; title: string; subtitle?: string }

type SheetProps = SheetFrameProps & {
  /** Pads the content to line up with the title. A `ListRow` lines up without it. */
  isPadded?: boolean
  children: ReactNode
}

type ListSheetProps<Item> = SheetFrameProps & {
  items: readonly Item[]
  renderItem: (item: Item) => ReactElement
  /** Shown between the title and the rows. */
  header?: ReactNode
  emptyState: ReactElement
}

const MAX_HEIGHT_FRACTION = 0.8
const INITIAL_ROW_COUNT = 12

export function Sheet({ isPadded, children, ...frame }: SheetProps) {
  const scrollProps = useScrollProps()
  return (
    <SheetFrame {...frame}>
      <ScrollView {...scrollProps}>
        <SheetTitle {...frame} />
        <View style={isPadded && styles.padded}>{children}</View>
      </ScrollView>
    </SheetFrame>
  )
}

/** A sheet for a list of any length, which mounts only the rows near the viewport. */
export function ListSheet<Item>({
  items,
  renderItem,
  header,
  emptyState,
  ...frame
}: ListSheetProps<Item>) {
  const scrollProps = useScrollProps()
  return (
    <SheetFrame {...frame}>
      <FlatList
        {...scrollProps}
        data={items}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={LIST_WINDOW_SIZE}
        ListHeaderComponent={
          <>
            <SheetTitle {...frame} />
            {header}
          </>
        }
        ListEmptyComponent={emptyState}
      />
    </SheetFrame>
  )
}

function useScrollProps(): ScrollViewProps {
  const { height } = useWindowDimensions()
  return {
    alwaysBounceVertical: false,
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    nestedScrollEnabled: true,
    style: { maxHeight: height * MAX_HEIGHT_FRACTION },
  }
}

function SheetFrame({ isOpen, onClose, children }: PropsWithChildren<SheetFrameProps>) {
  const { SheetPresenter } = useServices()
  const { colors } = useTheme()
  return (
    <SheetPresenter isOpen={isOpen} onClose={onClose} backgroundColor={colors.card}>
      {children}
    </SheetPresenter>
  )
}

function SheetTitle({ title, subtitle }: SheetFrameProps) {
  return (
    <View style={styles.header}>
      <Text variant="heading">{title}</Text>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { padding: spacing.sm },
  header: { gap: 2, paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
  padded: { gap: spacing.row, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
})
