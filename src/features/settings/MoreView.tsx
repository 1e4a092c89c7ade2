import UserRound from 'lucide-react-native/icons/user-round'
import { StyleSheet, View } from 'react-native'

import type { NurseryDetails } from '@/api/generated/types.gen'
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
import { useIsTextLarge } from '@/theme/use-is-text-large'

import { listBedtimeRows, listNurseryRows, type MoreRouteName, type MoreRow } from './more-model'

type MoreViewProps = {
  nursery: NurseryDetails
  status: NurseryStatus
  onOpen: (routeName: MoreRouteName) => void
  onOpenAccount: () => void
}

export function MoreView({ nursery, status, onOpen, onOpenAccount }: MoreViewProps) {
  const hasThumbnail = !useIsTextLarge()
  const renderRow = ({ routeName, ...row }: MoreRow) => (
    <ListRow key={routeName} {...row} onPress={() => onOpen(routeName)} />
  )

  return (
    <Screen title="More">
      <Card style={styles.card}>
        <View style={styles.identity}>
          {hasThumbnail && (
            <SoundArtwork
              soundId={status.soundId}
              isDimmed={status.reachability !== 'online'}
              style={styles.artwork}
            />
          )}
          <View style={styles.text}>
            <Text variant="cardTitle">{nursery.name}</Text>
            <Text variant="secondary">{describePlayback(status)}</Text>
          </View>
        </View>
        <StatusPills pills={getStatusPills(status, { hasOutput: true })} />
      </Card>
      <ListSection>{listBedtimeRows(nursery, status).map(renderRow)}</ListSection>
      <ListSection footer="For all-night use, keep Tiptoe open on the Hub and leave it plugged in.">
        {listNurseryRows(nursery).map(renderRow)}
      </ListSection>
      <ListSection>
        <ListRow
          title="Your account"
          subtitle="Plan, credits and appearance"
          icon={UserRound}
          onPress={onOpenAccount}
        />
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
