import Share from 'lucide-react-native/icons/share'
import { StyleSheet, View } from 'react-native'

import type { InviteDetails } from '@/api/generated/types.gen'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'

import { formatExpiry, formatInviteCode } from './invite-model'

type InviteCardProps = {
  invite: InviteDetails
  isRevoking: boolean
  onShare: () => void
  onRevoke: () => void
}

export function InviteCard({ invite, isRevoking, onShare, onRevoke }: InviteCardProps) {
  const code = formatInviteCode(invite.code)
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="label" color="secondaryText" isCentered>
          Invite code
        </Text>
        <View accessible role="img" aria-label={`Invite code ${[...invite.code].join(' ')}`}>
          <Text variant="code" isCentered selectable style={styles.code}>
            {code}
          </Text>
        </View>
        <Text variant="secondary" isCentered>
          Works once, until {formatExpiry(invite.expiresAt)}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label="Revoke"
          aria-label={`Revoke invite ${code}`}
          variant="secondary"
          isCompact
          isPending={isRevoking}
          onPress={onRevoke}
          style={styles.action}
        />
        <Button
          label="Share"
          aria-label={`Share invite ${code}`}
          icon={Share}
          isCompact
          isDisabled={isRevoking}
          onPress={onShare}
          style={styles.action}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { gap: spacing.xs },
  code: { letterSpacing: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
})
