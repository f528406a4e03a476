import { useIsFocused } from 'expo-router'
import { AccessibilityInfo } from 'react-native'

import type { ConversationResponse, MessageResponse } from '@/api/generated'
import { useRealtimeEvents } from '@/lib/realtime/events'

import { describeSendFailure } from './failure-texts'

function describeNewMessage(message: MessageResponse, contactName: string): string | null {
  if (message.sender !== 'customer') return null
  return `New message from ${contactName}. ${message.body}`
}

function describeDelivery({ delivery_failure: failure }: MessageResponse): string | null {
  return failure && describeSendFailure(failure)
}

/** The chat on screen gets no notification, so a screen reader speaks what arrives or fails. */
export function useMessageAnnouncements(conversation: ConversationResponse): void {
  const isFocused = useIsFocused()

  useRealtimeEvents((event) => {
    if (event.type !== 'message.new' && event.type !== 'message.delivery') return
    if (!isFocused || event.message.conversation_id !== conversation.id) return
    const announcement =
      event.type === 'message.new'
        ? describeNewMessage(event.message, conversation.contact.name)
        : describeDelivery(event.message)
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement)
  })
}
