import type { LucideIcon } from 'lucide-react-native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import ListMusic from 'lucide-react-native/icons/list-music'
import Moon from 'lucide-react-native/icons/moon'
import Music from 'lucide-react-native/icons/music'
import Video from 'lucide-react-native/icons/video'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { useCardStyle } from '@/components/ui/card'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import type { Tab } from '@/services/tab-navigator'
import { radius, sizes, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

const BAR_HEIGHT = 64

/** In place of the system's symbols. */
const ICONS_BY_TITLE: Record<string, LucideIcon> = {
  Player: Moon,
  Sounds: Music,
  Routines: ListMusic,
  Monitor: Video,
  More: Ellipsis,
}

function useBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - 10, spacing.row)
}

/** Extends the bottom inset over the floating bar, as iOS does. */
export function TabSafeArea({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets()
  const bottom = useBarOffset() + BAR_HEIGHT
  return <SafeAreaInsetsContext value={{ ...insets, bottom }}>{children}</SafeAreaInsetsContext>
}

type TabBarProps = {
  tabs: readonly Pick<Tab, 'name' | 'title'>[]
  selectedName: string | undefined
  onSelect: (name: string) => void
}

export function TabBar({ tabs, selectedName, onSelect }: TabBarProps) {
  const { colors } = useTheme()
  return (
    <View style={[styles.container, { bottom: useBarOffset() }]}>
      <View role="tablist" style={[useCardStyle(), styles.bar]}>
        {tabs.map(({ name, title }) => {
          const Icon = ICONS_BY_TITLE[title]
          const isSelected = name === selectedName
          const color = isSelected ? colors.text : colors.secondaryText
          return (
            <Pressable
              key={name}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={[styles.tab, isSelected && { backgroundColor: colors.fill }]}
            >
              {Icon && <Icon color={color} size={22} strokeWidth={1.8} />}
              <Text variant="pill" style={[styles.title, { color }]}>
                {title}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    left: spacing.screen,
    position: 'absolute',
    right: spacing.screen,
  },
  bar: {
    borderRadius: radius.full,
    flexDirection: 'row',
    height: BAR_HEIGHT,
    maxWidth: sizes.contentMaxWidth,
    padding: 3,
    width: '100%',
  },
  tab: {
    alignItems: 'center',
    borderRadius: radius.full,
    flex: 1,
    gap: 2,
    justifyContent: 'center',
  },
  title: { fontSize: 11 },
})
