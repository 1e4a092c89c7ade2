import CloudOff from 'lucide-react-native/icons/cloud-off'
import UserMinus from 'lucide-react-native/icons/user-minus'
import UserPlus from 'lucide-react-native/icons/user-plus'

import type { InviteDetails, Member } from '@/api/generated/types.gen'
import { Illustration } from '@/components/artwork/illustration'
import { Avatar } from '@/components/common/avatar'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'
import { Screen } from '@/components/ui/screen'
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states'

import { InviteCard } from './InviteCard'

export type MembersViewProps = {
  /** Each list is undefined until it has loaded once. */
  members: Member[] | undefined
  invites: InviteDetails[] | undefined
  errorMessage: string | null
  isRetrying: boolean
  isCreatingInvite: boolean
  /** The id of the member being removed or the invite being revoked. */
  pendingId: string | null
  onRetry: () => void
  onCreateInvite: () => void
  onShareInvite: (invite: InviteDetails) => void
  onRevokeInvite: (invite: InviteDetails) => void
  onRemoveMember: (member: Member) => void
}

export function MembersView(props: MembersViewProps) {
  const { members, invites, errorMessage, isRetrying, pendingId, onRetry } = props

  if (!members || !invites) {
    return (
      <Screen hasHeader>
        {errorMessage === null ? (
          <LoadingState label="Loading members" />
        ) : (
          <ErrorState
            title="Couldn’t load members"
            message={errorMessage}
            isRetrying={isRetrying}
            onRetry={onRetry}
          />
        )}
      </Screen>
    )
  }

  return (
    <Screen
      hasHeader
      footer={
        <Button
          label="Create invite"
          icon={UserPlus}
          variant={invites.length === 0 ? 'primary' : 'secondary'}
          isPending={props.isCreatingInvite}
          onPress={props.onCreateInvite}
        />
      }
    >
      {errorMessage !== null && (
        <Banner
          icon={CloudOff}
          tone="warning"
          title="This list may be out of date"
          action={{ label: 'Try again', isPending: isRetrying, onPress: onRetry }}
        />
      )}
      {invites.map((invite) => (
        <InviteCard
          key={invite.id}
          invite={invite}
          isRevoking={pendingId === invite.id}
          onShare={() => props.onShareInvite(invite)}
          onRevoke={() => props.onRevokeInvite(invite)}
        />
      ))}
      <ListSection footer="Caregivers control the sound and the monitor. Only you can invite people, see Insights and change the plan.">
        {members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            isRemoving={pendingId === member.userId}
            onRemove={() => props.onRemoveMember(member)}
          />
        ))}
      </ListSection>
      {members.length === 1 && invites.length === 0 && (
        <EmptyState
          illustration={<Illustration soundId="paper-boats" />}
          title="Share the night shift"
          message="Invite a partner, grandparent or sitter. They join free, on their own phone."
        />
      )}
    </Screen>
  )
}

type MemberRowProps = { member: Member; isRemoving: boolean; onRemove: () => void }

function MemberRow({ member, isRemoving, onRemove }: MemberRowProps) {
  const isOwner = member.role === 'owner'
  return (
    <ListRow
      title={member.displayName}
      subtitle={isOwner ? 'You, the owner' : member.email}
      leading={<Avatar userId={member.userId} name={member.displayName} />}
      trailing={
        !isOwner && (
          <IconButton
            label={`Remove ${member.displayName}`}
            icon={UserMinus}
            variant="fill"
            isPending={isRemoving}
            onPress={onRemove}
          />
        )
      }
    />
  )
}
