import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { getSoundAccent } from '@/components/artwork/sound-accent'
import { useCardStyle } from '@/components/ui/card'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'
import { fonts } from '@/theme/typography'
import { useTheme } from '@/theme/use-theme'

import { describeEntry, describeNight } from './describe-night'
import type { Night, NightEntry } from './insights-model'
import { NightTimeline } from './NightTimeline'

type NightCardProps = { night: Night; isInitiallyExpanded: boolean }

export function NightCard({ night, isInitiallyExpanded }: NightCardProps) {
  const { colors } = useTheme()
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded)
  const summary = describeNight(night)
  const Chevron = isExpanded ? ChevronUp : ChevronDown

  return (
    <View style={useCardStyle()}>
      <Pressable
        label={`${night.title}, ${summary}`}
        aria-expanded={isExpanded}
        pressedScale={0.98}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.overview}
      >
        <View style={styles.header}>
          <View style={styles.heading}>
            <Text variant="label" style={styles.title}>
              {night.title}
            </Text>
            <Text variant="secondary">{summary}</Text>
          </View>
          <Chevron color={colors.secondaryText} size={16} style={styles.chevron} />
        </View>
        <NightTimeline night={night} />
      </Pressable>
      {isExpanded && (
        <View style={styles.entries}>
          {night.entries.map((entry, index) => (
            <EntryRow key={index} entry={entry} />
          ))}
        </View>
      )}
    </View>
  )
}

function EntryRow({ entry }: { entry: NightEntry }) {
  const { colors, accents } = useTheme()
  const { title, time } = describeEntry(entry)
  const color = entry.type === 'cry' ? colors.warning : accents[getSoundAccent(entry.soundId)]

  return (
    <View accessible style={styles.entry}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant="label" numberOfLines={2} style={styles.entryTitle}>
        {title}
      </Text>
      <Text variant="secondary" isTabular style={styles.entryTime}>
        {time}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  overview: { gap: 6, padding: spacing.md, paddingBottom: spacing.row },
  header: { flexDirection: 'row', gap: 6 },
  heading: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: { fontFamily: fonts.semibold },
  chevron: { marginTop: 3 },
  entries: { gap: 10, paddingBottom: spacing.md, paddingHorizontal: spacing.md },
  entry: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  dot: { borderRadius: 4, height: 8, width: 8 },
  entryTitle: { flex: 1, fontFamily: fonts.regular },
  entryTime: { maxWidth: '55%', textAlign: 'right' },
})
