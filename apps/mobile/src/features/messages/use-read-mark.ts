import { onlineManager } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'

import type { ConversationResponse, MessageResponse } from '@/api/generated'
import { cacheConversation } from '@/features/conversation/conversation-cache'
import { useIsForeground } from '@/lib/connectivity'
import { compareTimestamps } from '@/lib/timestamps'

import { useSendReadMark } from './read-mark-queue'

/** Moves the read mark to `displayedMessage` while the member can see it. */
export function useReadMark(
  conversation: ConversationResponse,
  displayedMessage: MessageResponse | undefined,
): void {
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const sendReadMark = useSendReadMark()

  const isUnread =
    displayedMessage &&
    compareTimestamps(displayedMessage.created_at, conversation.last_read_at) > 0
  // WhatsApp gets no read receipt in Bot Mode, so the message is reported again in Human Mode.
  const isReceiptDue =
    conversation.source === 'whatsapp' &&
    conversation.mode === 'human' &&
    displayedMessage?.delivery === 'delivered'
  const messageId =
    (isUnread || isReceiptDue) && isFocused && isForeground ? displayedMessage.id : null

  const markDisplayedMessage = useEffectEvent(() => {
    if (!displayedMessage) return
    const { id, created_at } = displayedMessage
    sendReadMark({ conversationId: conversation.id, messageId: id, messageCreatedAt: created_at })
    if (!onlineManager.isOnline() && id === conversation.last_customer_message_id) {
      cacheConversation({ ...conversation, unread_count: 0, last_read_at: created_at })
    }
  })
  useEffect(() => {
    if (messageId) markDisplayedMessage()
  }, [messageId])
}
