import { useMutation } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'

import { isTransientError } from '@/api/errors'
import type { ConversationResponse, MessageResponse } from '@/api/generated'
import { markConversationReadMutation } from '@/api/generated/@tanstack/react-query.gen'
import { cacheConversation } from '@/features/conversation/conversation-cache'
import { useIsForeground } from '@/lib/connectivity'
import { compareTimestamps } from '@/lib/timestamps'

/** Moves the read mark to `displayedMessage` while the member can see it. */
export function useReadMark(
  conversation: ConversationResponse,
  displayedMessage: MessageResponse | undefined,
): void {
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const { mutate } = useMutation({
    ...markConversationReadMutation(),
    // One request at a time, so that an older unread count cannot overwrite a newer one.
    scope: { id: `read-mark:${conversation.id}` },
    // While offline the request waits for the reconnection, also after the chat closes.
    networkMode: 'online',
    onSuccess: cacheConversation,
    retry: (failureCount, error) => isTransientError(error) && failureCount < 3,
  })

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

  useEffect(() => {
    if (messageId)
      mutate({ path: { conversation_id: conversation.id }, body: { message_id: messageId } })
  }, [mutate, conversation.id, messageId])
}
