import Lock from 'lucide-react-native/icons/lock'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Repeat from 'lucide-react-native/icons/repeat'
import Trash from 'lucide-react-native/icons/trash-2'
import Unplug from 'lucide-react-native/icons/unplug'
import { StyleSheet, View } from 'react-native'

import type { NurseryDetails } from '@/api/generated/types.gen'
import { getStatusPills, StatusPills } from '@/components/common/status-pills'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import type { NurseryStatus } from '@/remote/nursery-status'
import { spacing } from '@/theme/tokens'

import type { ManageAction } from './manage-nursery-model'

export type ManageNurseryViewProps = {
  nursery: NurseryDetails
  status: NurseryStatus
  pendingAction: ManageAction | null
  onRename: () => void
  onPairHub: () => void
  onAction: (action: ManageAction) => void
}

export function ManageNurseryView({
  nursery,
  status,
  pendingAction,
  onRename,
  onPairHub,
  onAction,
}: ManageNurseryViewProps) {
  if (nursery.role !== 'owner') {
    return (
      <Screen hasHeader>
        <EmptyState
          icon={Lock}
          title="The owner manages this"
          message="To rename this Nursery or change its Hub, ask the Nursery’s owner."
        />
      </Screen>
    )
  }

  const getActionProps = (action: ManageAction) => ({
    isPending: pendingAction === action,
    isDisabled: pendingAction !== null && pendingAction !== action,
    onPress: () => onAction(action),
  })

  return (
    <Screen hasHeader contentStyle={styles.content}>
      <ListSection title="Name">
        <ListRow
          title={nursery.name}
          label={`Rename ${nursery.name}`}
          icon={Pencil}
          onPress={onRename}
        />
      </ListSection>
      <ListSection title="Hub" footer="Routines, settings and members stay when the Hub changes.">
        {nursery.hasHub ? (
          <>
            <View style={styles.status}>
              <StatusPills pills={getStatusPills(status, { hasOutput: true })} />
            </View>
            <ListRow
              title="Replace Hub"
              subtitle="Move to another phone or tablet"
              icon={Repeat}
              {...getActionProps('replaceHub')}
            />
            <ListRow
              title="Remove Hub"
              subtitle="If it’s lost, sold or given away"
              icon={Unplug}
              isDestructive
              {...getActionProps('removeHub')}
            />
          </>
        ) : (
          <ListRow
            title="Pair a Hub"
            subtitle="This Nursery has no Hub"
            icon={Plus}
            onPress={onPairHub}
          />
        )}
      </ListSection>
      <ListSection footer="Deletes its routines, members and Insights for everyone.">
        <ListRow title="Delete Nursery" icon={Trash} isDestructive {...getActionProps('delete')} />
      </ListSection>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.md },
  status: { padding: spacing.md, paddingBottom: spacing.xs },
})
