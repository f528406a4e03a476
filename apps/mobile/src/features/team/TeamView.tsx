import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'

import type { InvitationResponse, MemberResponse } from '@/api/generated'
import { Button } from '@/components/ui/Button'
import { ListGroup } from '@/components/ui/ListGroup'

import { InvitationRow } from './InvitationRow'
import { MemberRow } from './MemberRow'

interface TeamViewProps {
  members: MemberResponse[]
  invitations: InvitationResponse[]
  onInvite: () => void
}

export function TeamView({ members, invitations, onInvite }: TeamViewProps) {
  const admins = members.filter((member) => member.role === 'admin')
  const agents = members.filter((member) => member.role === 'agent')
  return (
    <>
      <Button label="Invite a teammate" icon={UserRoundPlus} onPress={onInvite} />
      <ListGroup title="Admins">
        {admins.map((member) => (
          <MemberRow key={member.id} member={member} isLastAdmin={admins.length === 1} />
        ))}
      </ListGroup>
      {agents.length > 0 && (
        <ListGroup title="Agents">
          {agents.map((member) => (
            <MemberRow key={member.id} member={member} isLastAdmin={false} />
          ))}
        </ListGroup>
      )}
      {invitations.length > 0 && (
        <ListGroup title="Pending invitations">
          {invitations.map((invitation) => (
            <InvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </ListGroup>
      )}
    </>
  )
}
