import { differenceInMinutes } from 'date-fns/differenceInMinutes'

import type { InboxConversation } from '@/api/generated'
import {
  MODE_APPEARANCES,
  SOURCE_APPEARANCES,
  STATUS_APPEARANCES,
} from '@/components/common/conversation-appearance'
import { formatBadgeCount } from '@/lib/format/counts'
import { isolateDirection } from '@/lib/format/text-direction'

export function formatWaitTime(awaitingReplySince: string, now: Date): string {
  const minutes = Math.max(1, differenceInMinutes(now, awaitingReplySince))
  if (minutes < 60) return `Waiting ${minutes} min`
  const hours = Math.floor(minutes / 60)
  return hours < 48 ? `Waiting ${hours} h` : `Waiting ${Math.floor(hours / 24)} days`
}

export function formatPreview(conversation: InboxConversation, memberId: string): string {
  const { last_message_sender: sender, last_preview: preview, search_match: match } = conversation
  if (match && match.field !== 'name')
    return match.snippet.prefix + match.snippet.match + match.snippet.suffix
  if (sender === 'bot') return `Bot: ${isolateDirection(preview)}`
  if (sender === 'agent')
    return `${conversation.last_message_member_id === memberId ? 'You' : 'Team'}: ${isolateDirection(preview)}`
  return preview
}

/** The row's content as one sentence, for screen readers. */
export function describeConversation(
  conversation: InboxConversation,
  memberId: string,
  time: string,
): string {
  const parts = [
    conversation.contact.name,
    conversation.unread_count > 0 && `${formatBadgeCount(conversation.unread_count)} unread`,
    formatPreview(conversation, memberId),
    time,
    SOURCE_APPEARANCES[conversation.source].label,
    STATUS_APPEARANCES[conversation.status].label,
    MODE_APPEARANCES[conversation.mode].label,
    conversation.assignee_name ? `assigned to ${conversation.assignee_name}` : 'unassigned',
    conversation.has_failed_delivery && 'message not sent',
  ]
  return parts.filter(Boolean).join(', ')
}
