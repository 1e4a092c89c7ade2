import Lock from 'lucide-react-native/icons/lock'
import { StyleSheet, View } from 'react-native'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { StatusRow } from '@/components/common/status-row'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { VolumeSlider } from '@/components/ui/volume-slider'
import { MIN_VOLUME_LIMIT } from '@/playback/volume-limit'
import type { NurseryStatus } from '@/remote/nursery-status'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { PlacementAdvice } from './PlacementAdvice'
import { describeVolumeLimit } from './volume-limit-model'

export type VolumeLimitViewProps = {
  nursery: NurseryDetails
  status: NurseryStatus
  isSaving: boolean
  onChange: (volumeLimit: number) => void
}

export function VolumeLimitView({ nursery, status, isSaving, onChange }: VolumeLimitViewProps) {
  const { accents } = useTheme()
  const isOwner = nursery.role === 'owner'
  return (
    <Screen hasHeader contentStyle={styles.content}>
      <PlacementAdvice />
      <View style={styles.field}>
        <View style={styles.heading}>
          <Text variant="label" role="heading">
            Highest volume
          </Text>
          {isOwner && <Text variant="secondary">Drag to change</Text>}
        </View>
        <VolumeSlider
          label="Volume limit"
          color={accents.lullaby}
          minimum={MIN_VOLUME_LIMIT}
          value={nursery.volumeLimit}
          isDisabled={!isOwner}
          isPending={isSaving}
          onChange={onChange}
        />
        <ListSection footer="The limit is a share of the Hub’s own volume. Its volume buttons and your speaker still change how loud it is, and Apple Music can’t be limited.">
          <StatusRow {...describeVolumeLimit(nursery.volumeLimit, status)} />
          {!isOwner && <ListRow icon={Lock} title="Only the owner can change it" />}
        </ListSection>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  field: { gap: spacing.sm },
  heading: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
})
