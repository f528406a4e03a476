import type { ConversationResponse } from '@/api/generated'
import {
  MODE_APPEARANCES,
  SOURCE_APPEARANCES,
  STATUS_APPEARANCES,
} from '@/components/common/conversation-appearance'
import { formatBadgeCount } from '@/lib/format/counts'

export function formatPreview(conversation: ConversationResponse, memberId: string): string {
  const { last_message_sender: sender, last_preview: preview } = conversation
  if (sender === 'bot') return `Bot: ${preview}`
  if (sender === 'agent')
    return `${conversation.last_message_member_id === memberId ? 'You' : 'Team'}: ${preview}`
  return preview
}

/** The row's content as one sentence, for screen readers. */
export function describeConversation(
  conversation: ConversationResponse,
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
