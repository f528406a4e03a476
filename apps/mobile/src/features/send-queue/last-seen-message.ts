import { getConversationQuery } from '@/features/conversation/conversation-cache'
import { listCachedMessages } from '@/features/messages/message-cache'
import { queryClient } from '@/lib/query/query-client'

/** Returns the arrival time of the conversation's newest message on this phone. */
export function getLastSeenMessageTime(conversationId: string): string | undefined {
  const [newestMessage] = listCachedMessages(conversationId)
  const conversation = queryClient.getQueryData(getConversationQuery(conversationId).queryKey)
  return newestMessage?.created_at ?? conversation?.last_message_at
}
