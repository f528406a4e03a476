import { ListGroup } from '@/components/ui/ListGroup'
import { ChannelsRow } from '@/features/channels/ChannelsRow'
import { SavedRepliesSettingsRow } from '@/features/saved-replies/SavedRepliesSettingsRow'
import { useAccount } from '@/features/session/account-context'
import { TeamRow } from '@/features/team/TeamRow'

export function WorkspaceGroup() {
  const { member } = useAccount()
  const isAdmin = member.role === 'admin'
  return (
    <ListGroup title="Workspace">
      {isAdmin && <TeamRow />}
      {isAdmin && <ChannelsRow />}
      <SavedRepliesSettingsRow />
    </ListGroup>
  )
}
