import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'

import type { InvitationResponse, MemberResponse, MemberRole } from '@/api/generated'
import { formatCount } from '@/lib/format/counts'

export const LAST_ADMIN_MESSAGE = 'Make someone else an admin first.'

export function describeRoleChange(role: MemberRole, isSelf: boolean): string {
  if (role === 'admin')
    return 'They will be able to assign any chat, change the workspace and remove members, including you.'
  if (isSelf)
    return 'You will no longer manage the team or workspace. Invitations you sent will be revoked.'
  return 'They will no longer manage the team or workspace. Invitations they sent will be revoked.'
}

export function describeRemoval(member: MemberResponse, isSelf: boolean): string {
  const chatCount = member.open_conversation_count
  const sentences = [
    `${isSelf ? 'You' : 'They'} will be signed out and lose access to this workspace.`,
    chatCount > 0 && `${formatCount(chatCount, 'open chat')} will be unassigned.`,
    member.role === 'admin' && `Invitations ${isSelf ? 'you' : 'they'} sent will be revoked.`,
  ]
  return sentences.filter(Boolean).join(' ')
}

export function describeCompletedRemoval(name: string, waitingChatCount: number): string {
  if (waitingChatCount === 0) return `${name} was removed`
  return `${name} was removed, with ${formatCount(waitingChatCount, 'chat')} waiting for a reply`
}

export function describeInvitationState(invitation: InvitationResponse, now: Date): string {
  if (invitation.has_failed_delivery) return 'Email not delivered'
  if (new Date(invitation.expires_at) <= now) return 'Expired'
  return `Expires in ${formatDistanceStrict(invitation.expires_at, now)}`
}
