import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleMinus from 'lucide-react-native/icons/circle-minus'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'

import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { Button } from '@/components/ui/button'
import { ListButton } from '@/components/ui/list-button'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { formatPastTime } from '@/lib/format-time'
import { radius, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { type CheckLine, sortFailuresFirst, summarizeCheck } from './bedtime-check-model'

const APPEARANCES = {
  passed: { icon: CircleCheck, color: 'success', label: 'OK' },
  failed: { icon: TriangleAlert, color: 'warning', label: 'Needs fixing' },
  skipped: { icon: CircleMinus, color: 'secondaryText', label: 'Skipped' },
} as const

export type BedtimeCheckViewProps = {
  lines: CheckLine[]
  checkedAtMs: number
  nowMs: number
  onCheck: () => void
  onFixAlerts: () => void
}

export function BedtimeCheckView(props: BedtimeCheckViewProps) {
  const { status, title } = summarizeCheck(props.lines)
  const isPending = status === 'pending'
  const lines = isPending ? props.lines : sortFailuresFirst(props.lines)
  useAnnouncement(title)

  return (
    <Screen
      hasHeader
      footer={
        <Button
          label="Check again"
          variant={status === 'failed' ? 'primary' : 'secondary'}
          isPending={isPending}
          onPress={props.onCheck}
        />
      }
    >
      <View role="status" style={styles.summary}>
        <SoundArtwork
          soundId="brahms-lullaby"
          isDimmed={status !== 'passed'}
          style={styles.artwork}
        />
        <View style={styles.summaryText}>
          <Text variant="heading">{title}</Text>
          <Text variant="secondary">
            {isPending
              ? 'It makes no sound in the room'
              : `Checked ${formatPastTime(props.checkedAtMs, props.nowMs)}`}
          </Text>
        </View>
      </View>
      <ListSection>
        {lines.map((line) => (
          <LineRow key={line.title} line={line} onFix={props.onFixAlerts} />
        ))}
      </ListSection>
    </Screen>
  )
}

function LineRow({ line, onFix }: { line: CheckLine; onFix: () => void }) {
  const { colors } = useTheme()
  const appearance = line.status === 'pending' ? null : APPEARANCES[line.status]
  const statusIcon = (
    <View style={styles.statusIcon}>
      {appearance ? <appearance.icon color={colors[appearance.color]} size={20} /> : <Spinner />}
    </View>
  )
  return (
    <>
      <View
        accessible
        role="group"
        aria-label={[line.title, appearance?.label, line.detail].filter(Boolean).join(', ')}
      >
        <ListRow leading={statusIcon} title={line.title} subtitle={line.detail} />
      </View>
      {line.fixLabel && <ListButton label={line.fixLabel} onPress={onFix} />}
    </>
  )
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', gap: spacing.row, paddingTop: spacing.sm },
  artwork: { borderRadius: radius.full, height: 64, width: 64 },
  summaryText: { flex: 1, gap: 2 },
  statusIcon: { alignItems: 'center', width: 20 },
})
