import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import { SoundArtwork } from '@/components/artwork/sound-artwork'
import { getStatusPills, StatusPills } from '@/components/common/status-pills'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { describePlayback } from '@/remote/describe-playback'
import type { NurseryStatus } from '@/remote/nursery-status'
import { radius, spacing } from '@/theme/tokens'

export type MoreRow = {
  title: string
  subtitle?: string
  value?: string
  icon: LucideIcon
  onPress: () => void
}

type MoreViewProps = {
  nurseryName: string
  status: NurseryStatus
  bedtimeRows: MoreRow[]
  rows: MoreRow[]
}

export function MoreView({ nurseryName, status, bedtimeRows, rows }: MoreViewProps) {
  return (
    <Screen title="More">
      <Card style={styles.card}>
        <View style={styles.identity}>
          <SoundArtwork
            soundId={status.soundId}
            isDimmed={status.reachability !== 'online'}
            style={styles.artwork}
          />
          <View style={styles.text}>
            <Text variant="cardTitle">{nurseryName}</Text>
            <Text variant="secondary">{describePlayback(status)}</Text>
          </View>
        </View>
        <StatusPills pills={getStatusPills(status, { hasOutput: true })} />
      </Card>
      <ListSection>
        {bedtimeRows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListSection>
      <ListSection footer="For all-night use, keep Tiptoe open on the Hub and leave it plugged in.">
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListSection>
    </Screen>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.row },
  identity: { alignItems: 'center', flexDirection: 'row', gap: spacing.row },
  artwork: { borderRadius: radius.button, height: 56, width: 56 },
  text: { flex: 1, gap: 2 },
})
