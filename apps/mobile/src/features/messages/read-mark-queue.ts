import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'

import { getErrorCode, isTransientError } from '@/api/errors'
import { markConversationRead } from '@/api/generated'
import { cacheConversation } from '@/features/conversation/conversation-cache'
import { createMemberStore } from '@/features/session/member-store'
import { compareTimestamps } from '@/lib/timestamps'

const MAX_RETRY_COUNT = 3

interface ReadMark {
  conversationId: string
  messageId: string
  messageCreatedAt: string
}

/** The latest mark of each conversation that the server has not confirmed. */
const pendingMarkStore = createMemberStore<Record<string, ReadMark | undefined>>('read-marks', {})

function storePendingMark(mark: ReadMark): void {
  const storedMark = pendingMarkStore.getState()[mark.conversationId]
  if (storedMark && compareTimestamps(storedMark.messageCreatedAt, mark.messageCreatedAt) > 0)
    return
  pendingMarkStore.setState({ [mark.conversationId]: mark })
}

function removePendingMark({ conversationId, messageId }: ReadMark): void {
  if (pendingMarkStore.getState()[conversationId]?.messageId !== messageId) return
  pendingMarkStore.setState({ [conversationId]: undefined })
}

async function postReadMark({ conversationId, messageId }: ReadMark) {
  const path = { conversation_id: conversationId }
  return (await markConversationRead({ path, body: { message_id: messageId } })).data
}

/** Returns a function that sends a mark, and keeps it on the phone until the server answers. */
export function useSendReadMark(): (mark: ReadMark) => void {
  const { mutate } = useMutation({
    mutationFn: postReadMark,
    // One request at a time, so that an older unread count cannot overwrite a newer one.
    scope: { id: 'read-mark' },
    // While offline the request waits for the reconnection, also after the chat closes.
    networkMode: 'online',
    retry: (failureCount, error) => isTransientError(error) && failureCount < MAX_RETRY_COUNT,
    onMutate: storePendingMark,
    onSuccess: (conversation, mark) => {
      removePendingMark(mark)
      cacheConversation(conversation)
    },
    onError: (error, mark) => {
      const canSucceedLater = isTransientError(error) || getErrorCode(error) === 'unauthenticated'
      if (!canSucceedLater) removePendingMark(mark)
    },
  })
  return mutate
}

/** Sends the marks that were pending when the app or the member's session last ended. */
export function usePendingReadMarks(): void {
  const sendReadMark = useSendReadMark()
  useEffect(() => {
    for (const mark of Object.values(pendingMarkStore.getState())) {
      if (mark) sendReadMark(mark)
    }
  }, [sendReadMark])
}
