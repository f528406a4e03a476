import Bot from 'lucide-react-native/icons/bot'
import Lock from 'lucide-react-native/icons/lock'
import Workflow from 'lucide-react-native/icons/workflow'

import type { MessageResponse } from '@/api/generated'
import { getFirstName } from '@/lib/format/names'

import type { SenderLabel } from './BubbleFrame'

type AuthoredMessage = Pick<MessageResponse, 'sender' | 'member_id' | 'member_name' | 'type'>

export function getSenderName(
  message: AuthoredMessage,
  viewerMemberId: string,
  contactName: string,
): string {
  if (message.sender === 'customer') return contactName
  if (message.sender === 'bot') return 'Assistant'
  if (message.sender === 'system') return 'Automatic message'
  if (message.member_id === viewerMemberId) return 'You'
  return message.member_name ?? 'WhatsApp Business app'
}

export function getNoteLabel(authorName: string): SenderLabel {
  return { text: `Note from ${authorName} · team only`, icon: Lock }
}

/** The customer's and the viewer's own messages have no label: their side and color name them. */
export function getSenderLabel(
  message: AuthoredMessage,
  viewerMemberId: string,
  senderName: string,
): SenderLabel | undefined {
  const isOwn = message.member_id === viewerMemberId
  if (message.type === 'note') return getNoteLabel(isOwn ? 'you' : getFirstName(senderName))
  if (message.sender === 'bot') return { text: senderName, icon: Bot }
  if (message.sender === 'system') return { text: senderName, icon: Workflow }
  return message.sender === 'customer' || isOwn ? undefined : { text: senderName }
}
