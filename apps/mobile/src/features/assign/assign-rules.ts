import type { ConversationResponse, MemberResponse, ProfileResponse } from '@/api/generated'
import { formatCount } from '@/lib/format/counts'
import { getFirstName } from '@/lib/format/names'

/** Returns why `member` cannot assign the chat to someone else, or null when they can. */
export function getAssignRestriction(
  conversation: ConversationResponse,
  member: ProfileResponse,
): string | null {
  if (member.role === 'admin' || conversation.assignee_member_id === member.id) return null
  if (!conversation.assignee_name) return 'Claim this chat first to pass it to a teammate.'
  return `Only an admin or ${getFirstName(conversation.assignee_name)} can assign this chat.`
}

function getAvailabilityRank(member: MemberResponse): number {
  if (!member.online) return 2
  return member.available ? 0 : 1
}

/** Lists the other members, starting with those who can answer now. */
export function listTeammates(members: MemberResponse[], memberId: string): MemberResponse[] {
  return members
    .filter((member) => member.id !== memberId)
    .sort((first, second) => getAvailabilityRank(first) - getAvailabilityRank(second))
}

export function describeTeammate(member: MemberResponse): string {
  const parts = [
    member.online ? 'Online' : 'Offline',
    !member.available && 'Away',
    formatCount(member.open_conversation_count, 'open chat'),
  ]
  return parts.filter(Boolean).join(' · ')
}
