import { useMutation } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'

import { isTransientError } from '@/api/errors'
import type { ConversationResponse, MessageResponse } from '@/api/generated'
import { markConversationReadMutation } from '@/api/generated/@tanstack/react-query.gen'
import { cacheConversation } from '@/features/conversation/conversation-cache'
import { useIsForeground, useIsOnline } from '@/lib/connectivity'
import { compareTimestamps } from '@/lib/timestamps'

/** Moves the read mark to the newest displayed customer message while the member can see it. */
export function useReadMark(conversation: ConversationResponse, messages: MessageResponse[]): void {
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const isOnline = useIsOnline()
  const { mutate } = useMutation({
    ...markConversationReadMutation(),
    onSuccess: cacheConversation,
    retry: (failureCount, error) => isTransientError(error) && failureCount < 3,
  })

  const newestMessage = messages.find((message) => message.sender === 'customer')
  const isUnread =
    newestMessage && compareTimestamps(newestMessage.created_at, conversation.last_read_at) > 0
  const messageId = isUnread && isFocused && isForeground && isOnline ? newestMessage.id : null

  useEffect(() => {
    if (messageId)
      mutate({ path: { conversation_id: conversation.id }, body: { message_id: messageId } })
  }, [mutate, conversation.id, messageId])
}
